import { Big } from 'big.js';
import * as fc from 'fast-check';

import { gratuityInputsArbitrary } from '../../tests/arbitraries';
import { assertProperty } from '../../tests/assertProperty';
import publishedCases from '../../tests/cases/published-gratuity.json';
import { runInTimeZone } from '../../tests/runInTimeZone';
import { addDays } from './calendarDate';
import { calculateGratuity, getEligibilityDate } from './gratuity';

function calculateForDates(basicSalary, startDate, endDate, unpaidLeaveDays = 0) {
  return calculateGratuity({ basicSalary, startDate, endDate, unpaidLeaveDays });
}

test.each(publishedCases)(
  'a published case gives $expectedTotal: $note',
  ({ inputs, expectedTotal }) => {
    expect(calculateGratuity(inputs).total).toBe(expectedTotal);
  },
);

test('the result has every field of the breakdown', () => {
  expect(calculateForDates(9000, '2020-01-01', '2026-12-31')).toStrictEqual({
    serviceDays: 2557,
    serviceYears: expect.closeTo(7.0055, 4),
    dailyWage: 300,
    first5Amount: 31500,
    after5Amount: 18049.32,
    capped: false,
    total: 49549.32,
    eligible: true,
  });
});

test.each([
  [10000, '2020-01-01', '2022-12-31', 0, 21019.18],
  [9000, '2018-01-01', '2024-12-29', 0, 49500],
  [9000, '2020-01-01', '2027-01-10', 0, 49795.89],
  [9000, '2020-01-01', '2026-12-31', 2, 49500],
])(
  '%d from %s to %s with %i unpaid days gives %d',
  (basicSalary, startDate, endDate, unpaidLeaveDays, expected) => {
    expect(calculateForDates(basicSalary, startDate, endDate, unpaidLeaveDays).total).toBe(
      expected,
    );
  },
);

test('1 January to 31 December 2025 is one full year', () => {
  expect(calculateForDates(10000, '2025-01-01', '2025-12-31')).toMatchObject({
    eligible: true,
    total: 7000,
  });
});

test('exactly five years lie wholly in the first band', () => {
  expect(calculateForDates(9000, '2021-01-01', '2025-12-30')).toMatchObject({
    serviceDays: 1825,
    first5Amount: 31500,
    after5Amount: 0,
  });
});

test('the day after five years earns the second rate', () => {
  expect(calculateForDates(9000, '2021-01-01', '2025-12-31').after5Amount).toBe(24.66);
});

test('1.4 years are paid pro rata and not cut to 1', () => {
  expect(calculateForDates(10000, '2025-01-01', '2026-05-26')).toMatchObject({
    serviceYears: 1.4,
    total: 9800,
  });
});

test('30 days a year apply only to the years after the fifth', () => {
  expect(calculateForDates(9000, '2018-01-01', '2024-12-29')).toMatchObject({
    first5Amount: 31500,
    after5Amount: 18000,
  });
});

test.each([
  ['Asia/Dubai', -240],
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
])('the result does not change with the time zone %s', (timeZone, utcOffset) => {
  // The span starts in standard time and ends in daylight saving time.
  const output = runInTimeZone(
    timeZone,
    `const { calculateGratuity } = require('./src/domain/gratuity');
     const inputs = { basicSalary: 9000, startDate: '2020-01-01', endDate: '2026-07-01', unpaidLeaveDays: 0 };
     return { ...calculateGratuity(inputs), utcOffset: new Date(2020, 0, 1).getTimezoneOffset() };`,
  );
  expect(output).toMatchObject({ utcOffset, serviceDays: 2374, total: 45036.99 });
});

test.each([
  ['200 days', '2025-07-19', 0],
  ['364 days', '2025-12-30', 0],
  ['a year with one unpaid day', '2025-12-31', 1],
  ['only unpaid days', '2025-12-31', 365],
])('service of %s earns nothing', (_, endDate, unpaidLeaveDays) => {
  expect(calculateForDates(10000, '2025-01-01', endDate, unpaidLeaveDays)).toMatchObject({
    eligible: false,
    first5Amount: 0,
    after5Amount: 0,
    total: 0,
  });
});

test('the cap limits the total and leaves the two amounts as earned', () => {
  expect(calculateForDates(5000, '1995-01-01', '2024-12-23')).toMatchObject({
    first5Amount: 17500,
    after5Amount: 125000,
    capped: true,
    total: 120000,
  });
});

test('a sum that equals the cap is not capped', () => {
  expect(calculateForDates(1, '2000-01-01', '2025-06-25')).toMatchObject({
    first5Amount: 3.5,
    after5Amount: 20.5,
    capped: false,
    total: 24,
  });
});

test('the rounded daily wage does not enter the total', () => {
  expect(calculateForDates(10000, '2021-01-01', '2025-12-30')).toMatchObject({
    dailyWage: 333.33,
    total: 35000,
  });
});

test('half a fils rounds up', () => {
  // 1,000.05 × 0.7 is 700.035.
  expect(calculateForDates(1000.05, '2025-01-01', '2025-12-31').total).toBe(700.04);
});

test.each([
  ['2025-01-01', 0, '2025-12-31'],
  ['2024-01-01', 0, '2024-12-30'],
  ['2025-01-01', 10, '2026-01-10'],
])(
  'a start on %s with %i unpaid days becomes eligible on %s',
  (startDate, unpaidLeaveDays, expected) => {
    expect(getEligibilityDate({ startDate, unpaidLeaveDays })).toBe(expected);
  },
);

test('gratuity never falls as service grows', () => {
  assertProperty(
    fc.property(gratuityInputsArbitrary, fc.integer({ min: 1, max: 400 }), (inputs, dayCount) => {
      const laterInputs = { ...inputs, endDate: addDays(inputs.endDate, dayCount) };
      expect(calculateGratuity(laterInputs).total).toBeGreaterThanOrEqual(
        calculateGratuity(inputs).total,
      );
    }),
  );
});

test('gratuity never exceeds 24 months of basic salary', () => {
  assertProperty(
    fc.property(gratuityInputsArbitrary, (inputs) => {
      expect(calculateGratuity(inputs).total).toBeLessThanOrEqual(
        Big(inputs.basicSalary).times(24).toNumber(),
      );
    }),
  );
});

test('the two amounts add up to a total that is not capped', () => {
  assertProperty(
    fc.property(gratuityInputsArbitrary, (inputs) => {
      const { first5Amount, after5Amount, capped, total } = calculateGratuity(inputs);
      fc.pre(!capped);
      expect(Big(first5Amount).plus(after5Amount).toNumber()).toBe(total);
    }),
  );
});
