import {
  formatDayAndMonth,
  formatLongDate,
  formatNumericDate,
  formatShortDate,
} from './formatDate';

test('a numeric date is day-first and padded', () => {
  expect(formatNumericDate('2020-03-01')).toBe('01/03/2020');
});

test.each([
  ['en', '1 January 2020'],
  ['ar', '1 يناير 2020'],
])('a long date in %s is %s', (language, expected) => {
  expect(formatLongDate('2020-01-01', language)).toBe(expected);
});

test.each([
  ['en', '29 Sep 2027'],
  ['ar', '29 سبتمبر 2027'],
])('a short date in %s is %s', (language, expected) => {
  expect(formatShortDate('2027-09-29', language)).toBe(expected);
});

test.each([
  ['en', '22 Dec'],
  ['ar', '22 ديسمبر'],
])('a day and month in %s is %s', (language, expected) => {
  expect(formatDayAndMonth('2027-12-22', language)).toBe(expected);
});
