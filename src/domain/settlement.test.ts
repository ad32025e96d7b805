import { Big } from 'big.js';
import * as fc from 'fast-check';

import { gratuityInputsArbitrary } from '../../tests/arbitraries';
import { assertProperty } from '../../tests/assertProperty';
import { calculateSettlement } from './settlement';

const inputs = {
  basicSalary: 9000,
  monthlyAllowanceTotal: 3000,
  startDate: '2020-01-01',
  endDate: '2026-12-31',
  unpaidLeaveDays: 0,
  unusedLeaveDays: 10,
  unpaidSalaryDays: 15,
  unservedNoticeDays: 0,
  noticePayer: 'employer',
  additions: [],
  deductions: [],
};

test('leave is paid on basic and salary on gross, due in 14 days', () => {
  expect(calculateSettlement(inputs)).toStrictEqual({
    gratuity: expect.objectContaining({ total: 49549.32 }),
    leaveEncashment: 3000,
    unpaidSalary: 6000,
    noticePay: 0,
    total: 58549.32,
    paymentDueDate: '2027-01-14',
  });
});

test.each([
  ['employer', 30, 12000, 70549.32],
  ['employee', 30, -12000, 46549.32],
  ['employee', 0, 0, 58549.32],
])(
  'notice paid by the %s for %i days is %d',
  (noticePayer, unservedNoticeDays, noticePay, total) => {
    expect(calculateSettlement({ ...inputs, noticePayer, unservedNoticeDays })).toMatchObject({
      noticePay,
      total,
    });
  },
);

test('additions raise the total and deductions lower it', () => {
  const additions = [{ name: 'Air ticket', amount: 1500.1 }];
  const deductions = [{ name: 'Loan', amount: 2000.2 }];
  expect(calculateSettlement({ ...inputs, additions, deductions }).total).toBe(58049.22);
});

test('17.5 unused leave days are paid in full', () => {
  expect(calculateSettlement({ ...inputs, unusedLeaveDays: 17.5 }).leaveEncashment).toBe(5250);
});

test('the total is negative when the employee owes more than is due', () => {
  expect(
    calculateSettlement({
      ...inputs,
      startDate: '2026-06-01',
      noticePayer: 'employee',
      unservedNoticeDays: 30,
    }).total,
  ).toBe(-3000);
});

test('the rounded lines add up to the total', () => {
  assertProperty(
    fc.property(
      gratuityInputsArbitrary,
      fc.nat(90),
      fc.constantFrom('employer', 'employee'),
      (gratuityInputs, unservedNoticeDays, noticePayer) => {
        const result = calculateSettlement({
          ...inputs,
          ...gratuityInputs,
          unservedNoticeDays,
          noticePayer,
        });
        const sum = Big(result.gratuity.total)
          .plus(result.leaveEncashment)
          .plus(result.unpaidSalary)
          .plus(result.noticePay);
        expect(sum.toNumber()).toBe(result.total);
      },
    ),
  );
});
