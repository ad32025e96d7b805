import { createCalculation, createSettlementEstimate } from '../../../dev/sampleCalculations';
import { createTranslator } from '../../stores/createTranslator';
import { buildEmployerComparison } from './employerComparison';

const localization = { t: createTranslator('en').t, language: 'en' };

function compareAmounts(employerAmounts) {
  const deductions = [{ name: 'Loan', amount: 1_000 }];
  const calculation = createCalculation(createSettlementEstimate({ deductions }), '');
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
      title: 'The gratuity matches a method that the 2021 law does not provide for',
      message:
        'This matches 21 days for every year. The law gives 30 days for each year after the fifth.',
    },
  ]);
});

test('causes from both groups are listed separately', () => {
  expect(compareAmounts({ gratuity: 49_500 }).findings).toMatchObject([
    { title: expect.stringMatching(/common use/), message: expect.stringMatching(/29 February/) },
    { title: expect.stringMatching(/2021 law/), message: expect.stringMatching(/whole years/) },
  ]);
});

test('a gratuity that no method reproduces says what to ask HR', () => {
  expect(compareAmounts({ gratuity: 40_000 }).findings).toMatchObject([
    { message: expect.stringMatching(/^Ask HR for their calculation/) },
  ]);
});
