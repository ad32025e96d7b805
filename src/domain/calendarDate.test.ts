import { runInTimeZone } from '../../tests/runInTimeZone';
import {
  addDays,
  addMonths,
  addYears,
  countInclusiveDays,
  countLeapDays,
  createClampedDate,
  getCalendarDuration,
  getDateParts,
  getDayDifference,
  isCalendarDate,
} from './calendarDate';

test.each([
  ['2024-02-29', true],
  ['2000-02-29', true],
  ['2100-02-29', false],
  ['2023-02-29', false],
  ['2022-04-31', false],
  ['2022-13-01', false],
  ['2022-00-10', false],
  ['2022-01-00', false],
  ['2022-1-1', false],
  ['2022-01-01T00:00', false],
  ['', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test('getDateParts numbers the months from 1', () => {
  expect(getDateParts('2027-01-09')).toEqual({ year: 2027, month: 1, day: 9 });
});

test.each([
  [2027, 2, 31, '2027-02-28'],
  [2028, 2, 31, '2028-02-29'],
  [2027, 14, 31, '2028-02-29'],
  [2027, 0, 15, '2026-12-15'],
])('createClampedDate(%i, %i, %i) is %s', (year, month, day, expected) => {
  expect(createClampedDate(year, month, day)).toBe(expected);
});

test.each([
  ['2026-12-31', 14, '2027-01-14'],
  ['2024-02-28', 1, '2024-02-29'],
  ['1970-01-01', -1, '1969-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2027-11-30', 3, '2028-02-29'],
  ['2027-03-31', -13, '2026-02-28'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('a leap day plus one year is 28 February', () => {
  expect(addYears('2024-02-29', 1)).toBe('2025-02-28');
});

test('the day difference to an earlier date is negative', () => {
  expect(getDayDifference('2027-01-10', '2026-12-31')).toBe(-10);
});

test.each([
  ['2025-01-01', '2025-01-01', 1],
  ['2020-01-01', '2026-12-31', 2557],
  ['2025-01-10', '2025-01-01', 0],
])('%s to %s is %i inclusive days', (startDate, endDate, expected) => {
  expect(countInclusiveDays(startDate, endDate)).toBe(expected);
});

test.each([
  ['2020-01-01', '2026-12-31', 2],
  ['2024-02-29', '2024-02-29', 1],
  ['2020-03-01', '2024-02-28', 0],
  ['2000-01-01', '2000-12-31', 1],
])('%s to %s includes %i leap days', (startDate, endDate, expected) => {
  expect(countLeapDays(startDate, endDate)).toBe(expected);
});

test.each([
  ['2020-01-01', '2026-12-31', 7, 0, 0],
  ['2020-01-01', '2027-01-10', 7, 0, 10],
  ['2018-01-01', '2024-12-29', 6, 11, 29],
  ['2025-01-01', '2025-06-30', 0, 6, 0],
  ['2025-03-15', '2025-03-15', 0, 0, 1],
  ['2025-01-31', '2025-03-29', 0, 1, 30],
  ['2024-02-29', '2025-02-27', 1, 0, 0],
  ['2025-03-15', '2024-01-01', 0, 0, 0],
])('%s to %s lasts %i years, %i months and %i days', (startDate, endDate, years, months, days) => {
  expect(getCalendarDuration(startDate, endDate)).toEqual({ years, months, days });
});

test.each([
  ['Pacific/Kiritimati', '2027-01-11'],
  ['Pacific/Pago_Pago', '2027-01-09'],
])('toCalendarDate gives the local date in %s', (timeZone, expected) => {
  const date = runInTimeZone(
    timeZone,
    `const { toCalendarDate } = require('./src/domain/calendarDate');
     return toCalendarDate(new Date('2027-01-10T10:30:00Z'));`,
  );
  expect(date).toBe(expected);
});

test('toLocalDate keeps the local hour across a daylight saving change', () => {
  const instants = runInTimeZone(
    'Europe/London',
    `const { toLocalDate } = require('./src/domain/calendarDate');
     return [toLocalDate('2027-03-27', 9), toLocalDate('2027-03-28', 9)];`,
  );
  expect(instants).toEqual(['2027-03-27T09:00:00.000Z', '2027-03-28T08:00:00.000Z']);
});
