import { Big } from 'big.js';
import * as fc from 'fast-check';

import { amountArbitrary } from '../../tests/arbitraries';
import { assertProperty } from '../../tests/assertProperty';
import { calculateNetSalary, comparePensionBases, getContributionSalary } from './netSalary';

const inputs = {
  basic: 10000,
  housing: 5000,
  transport: 0,
  other: 0,
  pensionOn: true,
  pensionRate: 11,
  deductions: [{ name: 'Loan', amount: 500 }],
};

test('net is gross less pension and deductions', () => {
  expect(calculateNetSalary(inputs)).toStrictEqual({
    gross: 15000,
    pension: 1650,
    deductionsTotal: 500,
    net: 12850,
  });
});

test('no pension is deducted while it is off', () => {
  expect(calculateNetSalary({ ...inputs, pensionOn: false })).toMatchObject({
    pension: 0,
    net: 14500,
  });
});

test('net is negative when deductions exceed the pay', () => {
  expect(calculateNetSalary({ ...inputs, deductions: [{ name: 'Loan', amount: 14000 }] }).net).toBe(
    -650,
  );
});

test('half a fils of pension rounds up', () => {
  expect(calculateNetSalary({ ...inputs, basic: 1000.5, housing: 0 }).pension).toBe(110.06);
});

test.each([
  [undefined, undefined, 80000, 80000],
  ['basicAndHousing', 'law2023', 500, 500],
  ['contractSalary', undefined, 80000, 70000],
  ['contractSalary', 'law2023', 500, 3000],
  ['contractSalary', 'law2023', 9000, 9300],
  ['contractSalary', 'law1999', 80000, 50000],
  ['contractSalary', 'law1999', 500, 1000],
])(
  'base %s under scheme %s with basic %d has a contribution salary of %d',
  (pensionBase, pensionScheme, basic, expected) => {
    expect(
      getContributionSalary({
        basic,
        housing: 0,
        transport: 200,
        other: 100,
        pensionBase,
        pensionScheme,
      }),
    ).toBe(expected);
  },
);

test('the chosen base decides the pension', () => {
  expect(
    calculateNetSalary({ ...inputs, other: 1000, pensionBase: 'contractSalary' }).pension,
  ).toBe(1760);
});

test('the bases differ when there are other allowances', () => {
  expect(comparePensionBases({ ...inputs, basic: 15000, housing: 6000, other: 4000 })).toEqual({
    isDifferent: true,
    amounts: { basicAndHousing: 2310, contractSalary: 2750 },
  });
});

test.each([
  ['pay is only basic and housing', {}],
  ['pension is off', { other: 4000, pensionOn: false }],
  ['the rate is 0', { other: 4000, pensionRate: 0 }],
])('the bases agree when %s', (_, changes) => {
  expect(comparePensionBases({ ...inputs, ...changes }).isDifferent).toBe(false);
});

test('the rows add up to the net salary', () => {
  assertProperty(
    fc.property(
      amountArbitrary,
      amountArbitrary,
      fc.array(amountArbitrary),
      (basic, other, amounts) => {
        const deductions = amounts.map((amount) => ({ name: 'Loan', amount }));
        const { pension, net } = calculateNetSalary({ ...inputs, basic, other, deductions });
        const rows = [basic, inputs.housing, other, -pension, ...amounts.map((amount) => -amount)];
        expect(rows.reduce((sum, row) => sum.plus(row), Big(0)).toNumber()).toBe(net);
      },
    ),
  );
});
