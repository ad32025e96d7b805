import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createGratuityEstimate,
  createLeaveEstimate,
  createNetEstimate,
  createSettlementEstimate,
} from '../../dev/sampleCalculations';
import { COLORS } from '../../src/constants/theme';
import { isolateLeftToRight } from '../../src/domain/bidi';
import { openTab, pressControl, renderApp } from '../renderApp';
import {
  calculateGratuity,
  readStoredCalculations,
  renderSavedResult,
  SAVED_LABEL,
} from '../resultActions';

test('a gratuity result shows its working and its article of the law', async () => {
  await renderApp();

  await calculateGratuity();

  expect(screen.getByText('9,000 ÷ 30 × 30 days × 732 ÷ 365')).toBeOnTheScreen();
  expect(screen.getByText(/Federal Decree-Law 33 of 2021, Article 51/)).toBeOnTheScreen();
});

test('the figure and the notices are announced to screen readers', async () => {
  await renderApp();

  await calculateGratuity({ 'Start date': '15/06/2026' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Estimated gratuity: AED 0.00. At least one year of continuous service is required',
  );
});

test.each([
  createGratuityEstimate(),
  createNetEstimate(),
  createLeaveEstimate(),
  createSettlementEstimate(),
])('a $type result shows the disclaimer and who it covers', async (estimate) => {
  await renderSavedResult(estimate);

  expect(screen.getByText(/^An unofficial estimate/)).toBeOnTheScreen();
  expect(screen.getByText('Who this covers')).toBeOnTheScreen();
});

test('a negative net salary has a warning', async () => {
  await renderSavedResult(createNetEstimate({ deductions: [{ name: 'Loan', amount: 20_000 }] }));

  expect(screen.getByText('Your deductions are more than your salary')).toBeOnTheScreen();
});

test('a negative leave balance is in the error colour', async () => {
  await renderSavedResult(createLeaveEstimate({ taken: 38 }));

  expect(screen.getByText(isolateLeftToRight('−3'))).toHaveStyle({ color: COLORS.light.error });
});

test('an Arabic working holds only numbers and operators', async () => {
  await renderApp({ scenario: 'premium', language: 'ar' });
  await openTab('المحفوظات');

  await pressControl(/الوظيفة الحالية/);

  expect(screen.getByText(isolateLeftToRight('9,000 ÷ 30 × 21 × 5'))).toBeOnTheScreen();
});

test('a gratuity result opens the settlement form with its inputs', async () => {
  await renderSavedResult(createGratuityEstimate({ basicSalary: 7_250 }));

  await pressControl(/^Check your final settlement/);

  expect(screen.getByRole('heading', { name: 'Final settlement' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Basic monthly salary')).toHaveDisplayValue('7,250');
});

describe('a saved result', () => {
  test('shows its label and date, and has no Save button', async () => {
    await renderSavedResult(createGratuityEstimate());

    expect(screen.getByText(SAVED_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('Saved on 9 January 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('shows the stored figure without recalculating it', async () => {
    const estimate = createGratuityEstimate();

    await renderSavedResult({ ...estimate, result: { ...estimate.result, total: 49_500 } });

    expect(screen.getByText(isolateLeftToRight('49,500.00'))).toBeOnTheScreen();
  });

  test.each([
    [createGratuityEstimate({ basicSalary: 7_250 }), 'Basic monthly salary', '7,250'],
    [createGratuityEstimate(), 'Label', SAVED_LABEL],
    [createNetEstimate(), 'Housing allowance', '5,000'],
    [createLeaveEstimate(), 'Start date', '01/01/2020'],
    [createSettlementEstimate(), 'Unused leave days', '10'],
  ])('opens its form from Calculate again (case %#)', async (estimate, label, expectedText) => {
    await renderSavedResult(estimate);

    await pressControl('Calculate again');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  test('is kept when the deletion is cancelled', async () => {
    const services = await renderSavedResult(createGratuityEstimate());
    await pressControl('Delete calculation');

    await pressControl('Cancel');

    expect(readStoredCalculations(services)).toHaveLength(1);
  });

  test('returns to the list when it is deleted', async () => {
    await renderSavedResult(createGratuityEstimate());
    await pressControl('Delete calculation');

    await pressControl('Delete');

    expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
  });
});
