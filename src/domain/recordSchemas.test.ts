import * as v from 'valibot';

import { createCalculation, createGratuityEstimate } from '../../dev/sampleCalculations';
import { createReminder } from '../../dev/sampleReminders';
import { calculationSchema, rememberedInputsSchema, reminderSchema } from './recordSchemas';
import { calculateSettlement } from './settlement';

const OUT_OF_RANGE_INPUTS = [
  { basicSalary: 1e308 },
  { basicSalary: 1_000_000.01 },
  { unpaidLeaveDays: 1e9 },
  { unpaidLeaveDays: 0.5 },
  { startDate: '1969-12-31' },
  { endDate: '2100-01-01' },
];

test.each([...OUT_OF_RANGE_INPUTS, { housing: 1e308 }, { pensionRate: 101 }])(
  'remembered inputs of %j are invalid',
  (inputs) => {
    expect(v.is(rememberedInputsSchema, inputs)).toBe(false);
  },
);

test.each(OUT_OF_RANGE_INPUTS)('a calculation with inputs of %j is invalid', (changes) => {
  const calculation = createCalculation(createGratuityEstimate(), '');
  const inputs = { ...calculation.inputs, ...changes };

  expect(v.is(calculationSchema, { ...calculation, inputs })).toBe(false);
});

test('a calculation with a total of 1e308 is invalid', () => {
  const calculation = createCalculation(createGratuityEstimate(), '');
  const result = { ...calculation.result, total: 1e308 };

  expect(v.is(calculationSchema, { ...calculation, result })).toBe(false);
});

test.each(['employer', 'employee'])(
  'a settlement with every input at its limit and notice paid by the %s is valid',
  (noticePayer) => {
    const inputs = {
      basicSalary: 1_000_000,
      startDate: '1970-01-01',
      endDate: '2099-12-31',
      unpaidLeaveDays: 9_999,
      monthlyAllowanceTotal: 1_000_000,
      unusedLeaveDays: 9_999,
      unpaidSalaryDays: 9_999,
      unservedNoticeDays: 9_999,
      noticePayer,
      additions: Array(50).fill({ name: '', amount: 1_000_000 }),
      deductions: [],
    };
    const estimate = { type: 'settlement', inputs, result: calculateSettlement(inputs) };

    expect(v.is(calculationSchema, createCalculation(estimate, ''))).toBe(true);
  },
);

test('a reminder due after the last date that can be typed is valid', () => {
  const reminder = createReminder({
    id: 'payment',
    type: 'custom',
    title: 'Payment',
    dueDate: '2100-01-14',
  });

  expect(v.is(reminderSchema, reminder)).toBe(true);
});
