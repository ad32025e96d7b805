import { getDailyGratuityGrowth, getGratuityMilestones } from './gratuityProjection';

const inputs = {
  basicSalary: 9000,
  startDate: '2020-01-01',
  endDate: '2027-01-10',
  unpaidLeaveDays: 0,
};

test.each([
  [0, '2020-12-30', '2024-12-29', '2045-06-25'],
  [10, '2021-01-09', '2025-01-08', '2045-07-05'],
])(
  'with %i unpaid days the milestones are %s, %s and %s',
  (unpaidLeaveDays, oneYearDate, fiveYearDate, capDate) => {
    expect(getGratuityMilestones({ ...inputs, unpaidLeaveDays })).toEqual({
      oneYearDate,
      fiveYearDate,
      capDate,
    });
  },
);

test.each([
  ['before one year', '2020-12-29', 0],
  ['at one year', '2020-12-30', 17.26],
  ['a day before five years', '2024-12-28', 17.26],
  ['at five years', '2024-12-29', 24.66],
  ['a day before the cap', '2045-06-24', 12.33],
  ['at the cap', '2045-06-25', 0],
])('the daily growth %s (%s) is %d', (_, date, expected) => {
  expect(getDailyGratuityGrowth(inputs, date)).toBe(expected);
});

test('the daily growth defaults to the end date', () => {
  expect(getDailyGratuityGrowth(inputs)).toBe(24.66);
});
