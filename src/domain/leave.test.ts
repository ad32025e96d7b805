import {
  calculateLeave,
  canCountLeaveYear,
  describeLeaveAccrual,
  getLeaveYearStartDate,
} from './leave';

function calculateForDates(startDate, asOfDate, changes = {}) {
  return calculateLeave({ startDate, asOfDate, taken: 0, carried: 0, ...changes });
}

test.each([
  ['2025-06-29', 0],
  ['2025-06-30', 12],
  ['2025-07-30', 12],
  ['2025-07-31', 14],
  ['2025-12-30', 22],
  ['2025-12-31', 30],
  ['2026-01-01', 30.08],
  ['2026-12-31', 60],
])('service from 1 January 2025 to %s accrues %d days', (asOfDate, expected) => {
  expect(calculateForDates('2025-01-01', asOfDate).accrued).toBe(expected);
});

test.each([
  [undefined, 195.04, 188.04],
  [null, 195.04, 188.04],
  ['2027-01-01', 14.96, 7.96],
])(
  'leaveYearStartDate %s accrues %d days and leaves %d',
  (leaveYearStartDate, accrued, balance) => {
    expect(
      calculateForDates('2021-01-01', '2027-07-01', { carried: 5, taken: 12, leaveYearStartDate }),
    ).toStrictEqual({ accrued, balance });
  },
);

test('17.5 days taken are not rounded', () => {
  expect(calculateForDates('2025-01-01', '2025-12-31', { taken: 17.5 }).balance).toBe(12.5);
});

test('a leap year accrues no more than 30 days in one leave year', () => {
  expect(
    calculateForDates('2021-01-01', '2028-12-31', { leaveYearStartDate: '2028-01-01' }).accrued,
  ).toBe(30);
});

test.each([
  ['in the first year', '2025-06-30', null, 0],
  ['since the start date', '2026-12-31', null, 54],
  ['in a leave year', '2026-12-31', '2026-01-01', 24],
  ['in a wholly unpaid leave year', '2026-03-14', '2026-01-01', 0],
])('leave does not accrue during unpaid leave %s', (_, asOfDate, leaveYearStartDate, expected) => {
  expect(
    calculateForDates('2025-01-01', asOfDate, { unpaidLeaveDays: 73, leaveYearStartDate }).accrued,
  ).toBe(expected);
});

test('the balance is negative when more was taken than accrued', () => {
  expect(calculateForDates('2025-01-01', '2025-06-30', { taken: 15 }).balance).toBe(-3);
});

test('a leave year is ignored in the first 12 months', () => {
  expect(
    calculateForDates('2026-07-01', '2027-01-31', { leaveYearStartDate: '2027-01-01' }).accrued,
  ).toBe(14);
});

test('a chosen leave year holds when unpaid leave brings service under 12 months', () => {
  expect(
    calculateForDates('2026-03-01', '2027-03-10', {
      leaveYearStartDate: '2027-01-01',
      unpaidLeaveDays: 20,
    }).accrued,
  ).toBe(4.03);
});

test.each([
  ['2025-12-30', false],
  ['2025-12-31', true],
])('canCountLeaveYear from 1 January 2025 to %s is %s', (asOfDate, expected) => {
  expect(canCountLeaveYear('2025-01-01', asOfDate)).toBe(expected);
});

test.each([
  ['2025-04-15', null, { rule: 'underSixMonths', monthCount: 3 }],
  ['2025-08-31', null, { rule: 'monthly', monthCount: 8 }],
  ['2026-12-31', null, { rule: 'sinceStart', dayCount: 730 }],
  ['2027-07-01', '2027-01-01', { rule: 'leaveYear', dayCount: 182 }],
  ['2028-12-31', '2028-01-01', { rule: 'leaveYearCapped', dayCount: 366 }],
])(
  'accrual to %s with leaveYearStartDate %s is described as %j',
  (asOfDate, leaveYearStartDate, expected) => {
    expect(describeLeaveAccrual({ startDate: '2025-01-01', asOfDate, leaveYearStartDate })).toEqual(
      expected,
    );
  },
);

test.each([
  ['sinceStart', '2021-03-15', '2027-07-01', null],
  ['calendarYear', '2021-03-15', '2027-07-01', '2027-01-01'],
  ['calendarYear', '2027-03-15', '2027-07-01', '2027-03-15'],
  ['anniversaryYear', '2021-03-15', '2027-03-15', '2027-03-15'],
  ['anniversaryYear', '2021-03-15', '2027-03-14', '2026-03-15'],
  ['anniversaryYear', '2024-02-29', '2027-03-01', '2027-02-28'],
  ['customYear', '2021-03-15', '2027-07-01', '2027-04-01'],
])('period %s from %s as of %s starts on %s', (period, startDate, asOfDate, expected) => {
  expect(getLeaveYearStartDate(period, startDate, asOfDate, '2027-04-01')).toBe(expected);
});
