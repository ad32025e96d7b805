import { createCalculation, createSettlementEstimate } from '../../../dev/sampleCalculations';
import { createTranslator } from '../../stores/createTranslator';
import { buildEmployerComparison } from './employerComparison';

const localization = { t: createTranslator('en').t, language: 'en' };

function compareAmounts(employerAmounts, inputChanges = {}) {
  const deductions = [{ name: 'Loan', amount: 1_000 }];
  const calculation = createCalculation(
    createSettlementEstimate({ deductions, ...inputChanges }),
    '',
  );
  return buildEmployerComparison({ ...calculation, employerAmounts }, localization);
}

test.each([
  ['leaveEncashment', 3_000, 'Matches the estimate', 'primary'],
  ['leaveEncashment', 2_999, 'Matches within AED 1', 'primary'],
  ['leaveEncashment', 0, 'AED 3,000.00 less than the estimate', 'warning'],
  ['noticePay', 400, 'AED 400.00 more than the estimate', 'neutral'],
  ['deduction:0', 1_200, 'Deducts AED 200.00 more than the estimate', 'warning'],
  ['deduction:0', 800, 'Deducts AED 200.00 less than the estimate', 'neutral'],
])('an employer’s %s of %d reads "%s"', (lineId, amount, difference, tone) => {
  expect(compareAmounts({ [lineId]: amount }).rows).toMatchObject([{ difference, tone }]);
});

test('an amount for a line that the result lacks is ignored', () => {
  expect(compareAmounts({ 'addition:3': 100 }).rows).toEqual([]);
});

test('a gratuity within AED 1 needs no explanation', () => {
  expect(compareAmounts({ gratuity: 49_549 }).findings).toEqual([]);
});

test('a method outside the 2021 law is named as such', () => {
  expect(compareAmounts({ gratuity: 44_134.52 }).findings).toEqual([
    {
      tone: 'warning',
      title: 'Your employer’s method may not follow the 2021 law',
      message:
        'This matches 21 days for every year. The law gives 30 days for each year after the fifth.',
    },
  ]);
});

test('causes from both groups are listed separately', () => {
  expect(compareAmounts({ gratuity: 49_500 }).findings).toMatchObject([
    {
      title: expect.stringMatching(/another common method/),
      message: expect.stringMatching(/29 February/),
    },
    { title: expect.stringMatching(/2021 law/), message: expect.stringMatching(/whole years/) },
  ]);
});

test('a gratuity that no method reproduces says what to ask HR', () => {
  expect(compareAmounts({ gratuity: 40_000 }).findings).toMatchObject([
    { message: expect.stringMatching(/^Ask HR for their calculation/) },
  ]);
});

test.each([
  [40_000, 'warning'],
  [60_000, 'primary'],
])('an unexplained gratuity of %d has the %s tone', (gratuity, tone) => {
  expect(compareAmounts({ gratuity }).findings).toMatchObject([{ tone }]);
});

describe('an amount in the opposite direction', () => {
  test('is a deduction when no notice pay is estimated', () => {
    expect(compareAmounts({ oppositeNoticePay: 12_000 }).rows).toMatchObject([
      {
        label: 'Notice pay you owe',
        estimate: '0.00',
        difference: 'Deducts AED 12,000.00 more than the estimate',
        tone: 'warning',
      },
    ]);
  });

  test('adds to the shortfall when the estimate is due to the employee', () => {
    expect(compareAmounts({ oppositeTotal: 2_000 }).rows).toMatchObject([
      {
        label: 'Total',
        employer: '−2,000.00',
        difference: 'AED 59,549.32 less than the estimate',
        tone: 'warning',
      },
    ]);
  });

  test('is a payment when the estimate is owed by the employee', () => {
    const { rows } = compareAmounts(
      { oppositeNoticePay: 1_000 },
      { unservedNoticeDays: 10, noticePayer: 'employee' },
    );

    expect(rows).toMatchObject([
      {
        label: 'Notice pay to you',
        estimate: '−4,000.00',
        difference: 'AED 5,000.00 more than the estimate',
      },
    ]);
  });

  test('of 0 leaves the line’s own amount as it is', () => {
    expect(compareAmounts({ total: 57_549.32, oppositeTotal: 0 }).rows).toMatchObject([
      { label: 'Total', difference: 'Matches the estimate' },
    ]);
  });
});
