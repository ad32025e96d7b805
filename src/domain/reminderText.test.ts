import { createTranslator } from '../stores/createTranslator';
import { describeDaysLeft, formatDateList, getDisplayTitle } from './reminderText';

const english = createTranslator('en').t;
const arabic = createTranslator('ar').t;

test.each([
  [1, 'غداً'],
  [2, 'بعد يومين'],
  [4, 'بعد 4 أيام'],
  [19, 'بعد 19 يوماً'],
  [1_200, 'بعد 1,200 يوم'],
  [-2, 'انتهت منذ يومين'],
])('describeDaysLeft writes %i days in Arabic as "%s"', (daysLeft, expectedText) => {
  expect(describeDaysLeft('residency', daysLeft, arabic)).toBe(expectedText);
});

test('describeDaysLeft says in Arabic that a date other than a document’s has passed', () => {
  expect(describeDaysLeft('custom', -2, arabic)).toBe('فات منذ يومين');
});

test.each([
  [['2027-01-22'], '22 Jan'],
  [['2027-01-22', '2027-01-28', '2027-01-29'], '22, 28 and 29 Jan'],
  [['2028-01-22'], '22 Jan 2028'],
  [['2027-01-29', '2027-02-21', '2027-02-28'], '29 Jan, 21 Feb and 28 Feb'],
  [['2027-12-30', '2028-01-05', '2028-01-06'], '30 Dec 2027, 5 Jan and 6 Jan 2028'],
])('formatDateList writes %j as "%s"', (dates, expectedText) => {
  expect(formatDateList(dates, '2027-01-10', english, 'en')).toBe(expectedText);
});

test('getDisplayTitle translates a default title stored in another language', () => {
  expect(getDisplayTitle({ type: 'passport', title: 'جواز السفر' }, english)).toBe('Passport');
});

test('getDisplayTitle keeps a title that the user wrote', () => {
  expect(getDisplayTitle({ type: 'passport', title: 'My passport' }, arabic)).toBe('My passport');
});
