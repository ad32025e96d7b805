import { screen } from '@testing-library/react-native';

import {
  createGratuityEstimate,
  createNetEstimate,
  createSettlementEstimate,
} from '../../dev/sampleCalculations';
import { fillFields, pressControl, renderApp, restartApp } from '../renderApp';
import {
  calculateGratuity,
  openSavedResult,
  readStoredCalculations,
  renderSavedResult,
} from '../resultActions';

async function enterAmounts(textsByLine) {
  await pressControl(/^Compare with my employer/);
  await fillFields(textsByLine);
}

async function compareAmounts(textsByLine) {
  await enterAmounts(textsByLine);
  await pressControl('Compare');
}

function readEmployerAmounts(services) {
  return readStoredCalculations(services)[0].employerAmounts;
}

test('an employer’s gratuity of 48,870.56 matches the annual divisor', async () => {
  await renderSavedResult(createSettlementEstimate());

  await compareAmounts({ Gratuity: '48,870.56' });

  expect(screen.getByText('AED 678.76 less than the estimate')).toBeOnTheScreen();
  expect(screen.getByText(/^This matches a daily wage of basic salary × 12/)).toBeOnTheScreen();
});

test('only the lines with an amount are stored, and 0 is an amount', async () => {
  const deductions = [{ name: 'Loan', amount: 1_000 }];
  const services = await renderSavedResult(createSettlementEstimate({ deductions }), 'free');

  await compareAmounts({ 'Unused leave': '0', Loan: '1200', Total: '2,500,000' });

  expect(readEmployerAmounts(services)).toEqual({
    leaveEncashment: 0,
    'deduction:0': 1_200,
    total: 2_500_000,
  });
});

test('comparing an unsaved result does not save it', async () => {
  const services = await renderApp();
  await calculateGratuity();

  await compareAmounts({ Gratuity: '40000' });

  expect(screen.getByText(/^Ask HR for their calculation/)).toBeOnTheScreen();
  expect(readStoredCalculations(services)).toEqual([]);
});

test('Save stores the amounts with the result', async () => {
  const services = await renderApp();
  await calculateGratuity();
  await compareAmounts({ Gratuity: '40000' });

  await pressControl('Save');

  expect(readEmployerAmounts(services)).toEqual({ gratuity: 40_000 });
});

test('the comparison of a saved result is there after a restart', async () => {
  const services = await renderSavedResult(createGratuityEstimate());
  await compareAmounts({ Gratuity: '49549.32' });

  await restartApp(services);
  await openSavedResult();

  expect(screen.getByText('Matches the estimate')).toBeOnTheScreen();
});

test('clearing every amount removes the comparison', async () => {
  await renderSavedResult(createGratuityEstimate());
  await compareAmounts({ Gratuity: '40000' });
  await pressControl('Change the amounts');
  await fillFields({ Gratuity: '' });

  await pressControl('Compare');

  expect(screen.queryByText('Compared with your employer')).not.toBeOnTheScreen();
});

test('the PDF includes the difference and its cause', async () => {
  const { files } = await renderSavedResult(createGratuityEstimate());
  await compareAmounts({ Gratuity: '48870.56' });

  await pressControl('Export PDF');

  expect(files.sharedFiles[0].content).toMatch(/AED 678\.76 less.*basic salary × 12 ÷ 365/s);
});

test('a net salary has no comparison', async () => {
  await renderSavedResult(createNetEstimate());

  expect(screen.queryByText('Compare with my employer')).not.toBeOnTheScreen();
});

describe('closing the editor', () => {
  test('applies valid amounts', async () => {
    const services = await renderSavedResult(createGratuityEstimate());
    await enterAmounts({ Gratuity: '40000' });

    await pressControl('Close');

    expect(readEmployerAmounts(services)).toEqual({ gratuity: 40_000 });
  });

  test('without a change leaves the record as it was', async () => {
    const services = await renderSavedResult(createGratuityEstimate());
    await enterAmounts({});

    await pressControl('Close');

    expect(readStoredCalculations(services)[0]).not.toHaveProperty('employerAmounts');
  });

  test('with an invalid amount asks first, and Keep editing restores the text', async () => {
    await renderSavedResult(createSettlementEstimate());
    await enterAmounts({ Gratuity: '40000', Total: 'abc' });
    await pressControl('Close');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Gratuity')).toHaveDisplayValue('40,000');
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('abc');
  });

  test('after a failed write asks first, and Discard closes it', async () => {
    const { storage } = await renderSavedResult(createGratuityEstimate());
    await enterAmounts({ Gratuity: '40000' });
    storage.shouldFailWrites = true;
    await pressControl('Close');

    await pressControl('Discard');

    expect(screen.getByRole('button', { name: /^Compare with my employer/ })).toBeOnTheScreen();
    expect(screen.queryByText('Discard these amounts?')).not.toBeOnTheScreen();
  });
});

test('a notice deduction without unserved days reads as a deduction', async () => {
  await renderSavedResult(createSettlementEstimate());

  await compareAmounts({ 'Notice pay you owe': '12000' });

  expect(screen.getByText('Deducts AED 12,000.00 more than the estimate')).toBeOnTheScreen();
});

describe('the employer’s amounts are kept', () => {
  test('after going back and fixing an input', async () => {
    await renderApp();
    await calculateGratuity();
    await compareAmounts({ Gratuity: '40000' });
    await pressControl('Back');
    await fillFields({ 'End date': '29/12/2026' });

    await pressControl('Calculate');

    expect(screen.getByText('AED 9,500.00 less than the estimate')).toBeOnTheScreen();
  });

  test('after Calculate again', async () => {
    await renderSavedResult(createSettlementEstimate());
    await compareAmounts({ 'Unused leave': '2000' });
    await pressControl('Calculate again');

    await pressControl('Calculate');

    expect(screen.getByText('AED 1,000.00 less than the estimate')).toBeOnTheScreen();
  });

  test('from a gratuity to its settlement', async () => {
    await renderSavedResult(createGratuityEstimate());
    await compareAmounts({ Gratuity: '40000' });
    await pressControl(/^Check your final settlement/);

    await pressControl('Calculate');

    expect(screen.getByText('AED 9,549.32 less than the estimate')).toBeOnTheScreen();
  });
});
