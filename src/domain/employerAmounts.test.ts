import { createCalculation, createSettlementEstimate } from '../../dev/sampleCalculations';
import { carryEmployerAmounts } from './employerAmounts';

const LOAN = { name: 'Loan', amount: 1_000 };
const PHONE = { name: 'Phone', amount: 1_000 };

function carryAmounts(employerAmounts, previousInputs, nextInputs) {
  const previous = createCalculation(createSettlementEstimate(previousInputs), '');
  return carryEmployerAmounts(
    { ...previous, employerAmounts },
    createSettlementEstimate(nextInputs),
  );
}

function createUnnamedItems(...amounts) {
  return amounts.map((amount) => ({ name: '', amount }));
}

test.each([
  [
    'follows its item when an earlier one is removed',
    [LOAN, PHONE],
    [PHONE],
    { 'deduction:0': 900 },
  ],
  [
    'follows a moved item with a new amount',
    [LOAN, PHONE],
    [{ ...PHONE, amount: 5 }],
    { 'deduction:0': 900 },
  ],
  [
    'stays with one of two equal items in an unchanged list',
    [LOAN, LOAN],
    [LOAN, LOAN],
    { 'deduction:1': 900 },
  ],
  [
    'stays with an unnamed item with a new amount',
    createUnnamedItems(1, 2),
    createUnnamedItems(1, 3),
    { 'deduction:1': 900 },
  ],
  [
    'is dropped when another item replaces its own',
    [LOAN, PHONE],
    [LOAN, { name: 'Visa', amount: 1_000 }],
    undefined,
  ],
  [
    'is dropped when its item is ambiguous',
    createUnnamedItems(1, 2),
    createUnnamedItems(3),
    undefined,
  ],
])('the second deduction’s amount %s', (_, previousItems, items, expectedAmounts) => {
  expect(
    carryAmounts({ 'deduction:1': 900 }, { deductions: previousItems }, { deductions: items }),
  ).toEqual(expectedAmounts);
});

test('notice pay keeps its payer when the estimate changes direction', () => {
  const nextInputs = { unservedNoticeDays: 30, noticePayer: 'employee' };

  expect(carryAmounts({ oppositeNoticePay: 12_000 }, {}, nextInputs)).toEqual({
    noticePay: 12_000,
  });
});

test('the total keeps its payer when the estimate becomes negative', () => {
  const nextInputs = { deductions: createUnnamedItems(100_000) };

  expect(carryAmounts({ total: 500 }, {}, nextInputs)).toEqual({ oppositeTotal: 500 });
});
