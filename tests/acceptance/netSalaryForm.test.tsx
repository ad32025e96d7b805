import { screen } from '@testing-library/react-native';

import { createNetEstimate } from '../../dev/sampleCalculations';
import { seedRememberedInputs, seedSettings } from '../../dev/seedRecords';
import {
  submitCalculation,
  getCalculateButton,
  getMainFigure,
  openForm,
  renderWithRememberedInputs,
  reopenSavedEstimate,
} from '../formActions';
import { fillFields, openTab, pressControl, renderApp, restartApp } from '../renderApp';
import { renderSavedResult, SAVED_LABEL } from '../resultActions';

const DIFFERING_BASES = { basicSalary: 15_000, housing: 6_000, other: 4_000, pensionOn: true };
const BASE_QUESTION = 'Which salary is your pension based on?';

async function openNetSalaryForm(rememberedInputs) {
  const services = await renderWithRememberedInputs(rememberedInputs);
  await openForm('net');
  return services;
}

function togglePension() {
  return pressControl(/Pension contribution/, 'switch');
}

test('acceptance check 5: 15,000 less an 11% pension and 500 is 12,850', async () => {
  await openNetSalaryForm({});
  await togglePension();
  await pressControl('Add a deduction');

  await submitCalculation({
    'Basic monthly salary': '10000',
    'Housing allowance': '5000',
    'Deduction 1': 'Loan',
    'Amount of deduction 1': '500',
  });

  expect(getMainFigure()).toBe('12,850.00');
  expect(screen.getByText(/1,650\.00/)).toBeOnTheScreen();
});

describe('the pension rate', () => {
  test('starts as the default from Settings', async () => {
    await renderApp({ configure: (services) => seedSettings(services, { pensionRateDefault: 7 }) });
    await openForm('net');

    await togglePension();

    expect(screen.getByLabelText('Pension rate')).toHaveDisplayValue('7');
  });

  test('keeps following Settings after a calculation without a chosen scheme', async () => {
    const services = await openNetSalaryForm({ basicSalary: 10_000, pensionOn: true });
    await submitCalculation();
    seedSettings(services, { pensionRateDefault: 7 });

    await restartApp(services);
    await openForm('net');

    expect(screen.getByLabelText('Pension rate')).toHaveDisplayValue('7');
  });

  test('follows a rate saved in Settings after a scheme was chosen', async () => {
    await renderApp({
      configure: (services) =>
        seedRememberedInputs(services, { pensionOn: true, pensionScheme: 'law2023' }),
    });
    await openTab('Settings');
    await pressControl(/^Default pension rate/);
    await fillFields({ 'Your share': '7' });
    await pressControl('Save');

    await openTab('Calculate');
    await openForm('net');

    expect(screen.getByLabelText('Pension rate')).toHaveDisplayValue('7');
  });

  test('comes from the chosen scheme, also after a restart', async () => {
    const services = await openNetSalaryForm({ basicSalary: 10_000, pensionOn: true });
    await pressControl('Earlier', 'radio');
    await submitCalculation();

    await restartApp(services);
    await openForm('net');

    expect(screen.getByLabelText('Pension rate')).toHaveDisplayValue('5');
  });

  test('does not block Calculate while it is invalid and hidden', async () => {
    await openNetSalaryForm({ basicSalary: 10_000, pensionOn: true });
    await fillFields({ 'Pension rate': '150' });

    await togglePension();
    await submitCalculation();

    expect(getMainFigure()).toBe('10,000.00');
  });

  test('shows its error again when the pension is turned back on', async () => {
    await openNetSalaryForm({ basicSalary: 10_000, pensionOn: true });
    await fillFields({ 'Pension rate': '150' });

    await togglePension();
    await togglePension();

    expect(screen.getByRole('alert')).toHaveTextContent('The most you can enter is 100.');
  });
});

describe('the pension base question', () => {
  test('is not asked when both bases give the same amount', async () => {
    await openNetSalaryForm({ basicSalary: 10_000, housing: 5_000, pensionOn: true });

    expect(screen.queryByText(BASE_QUESTION)).not.toBeOnTheScreen();
  });

  test('shows the amount of each base and assumes neither', async () => {
    await openNetSalaryForm(DIFFERING_BASES);

    expect(
      screen.getByRole('radio', { name: /Basic and housing/, checked: false }),
    ).toHaveTextContent(/2,310\.00/);
    expect(
      screen.getByRole('radio', { name: /private-sector rule/, checked: false }),
    ).toHaveTextContent(/2,750\.00/);
  });

  test('disables Calculate with a reason once an allowance makes the bases differ', async () => {
    await openNetSalaryForm({ basicSalary: 10_000, pensionOn: true });

    await fillFields({ 'Transport allowance': '1000' });

    expect(getCalculateButton()).toBeDisabled();
    expect(screen.getByText('Choose a pension salary')).toBeOnTheScreen();
  });

  test.each([
    [/Basic and housing/, '22,690.00'],
    [/Whole contract salary/, '22,250.00'],
  ])('answered %s gives %s', async (answer, expectedFigure) => {
    await openNetSalaryForm(DIFFERING_BASES);

    await pressControl(answer, 'radio');
    await submitCalculation();

    expect(getMainFigure()).toBe(expectedFigure);
  });

  test('keeps its answer after a restart', async () => {
    const services = await openNetSalaryForm(DIFFERING_BASES);
    await pressControl(/Whole contract salary/, 'radio');
    await submitCalculation();

    await restartApp(services);
    await openForm('net');

    expect(screen.getByRole('radio', { name: /Whole contract salary/ })).toBeChecked();
  });

  test('is unanswered in a reopened calculation that never asked it', async () => {
    await reopenSavedEstimate(createNetEstimate());

    await fillFields({ 'Other allowances': '4000' });

    expect(screen.getByRole('radio', { name: /Basic and housing/ })).not.toBeChecked();
  });
});

describe('deductions', () => {
  test('a blank row is ignored', async () => {
    await openNetSalaryForm({ basicSalary: 10_000 });
    await pressControl('Add a deduction');

    await submitCalculation();

    expect(getMainFigure()).toBe('10,000.00');
    expect(screen.queryByText('Deduction 1')).not.toBeOnTheScreen();
  });

  test('a name without an amount disables Calculate with a reason', async () => {
    await openNetSalaryForm({ basicSalary: 10_000 });
    await pressControl('Add a deduction');

    await fillFields({ 'Deduction 1': 'Loan' });

    expect(getCalculateButton()).toBeDisabled();
    expect(screen.getByText('Enter the deduction’s amount')).toBeOnTheScreen();
  });

  test('removing an invalid row keeps the row after it', async () => {
    await openNetSalaryForm({ basicSalary: 10_000 });
    await pressControl('Add a deduction');
    await pressControl('Add a deduction');
    await fillFields({ 'Amount of deduction 1': '-1', 'Amount of deduction 2': '300' });

    await pressControl('Remove deduction 1');
    await submitCalculation();

    expect(getMainFigure()).toBe('9,700.00');
  });

  test('adding a row replaces the previous amount input and keeps its text', async () => {
    await openNetSalaryForm({ basicSalary: 10_000 });
    await pressControl('Add a deduction');
    await fillFields({ 'Amount of deduction 1': '300' });
    const previousInput = screen.getByLabelText('Amount of deduction 1');

    await pressControl('Add a deduction');

    expect(previousInput).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Amount of deduction 1')).toHaveDisplayValue('300');
  });

  test('a message replaces the add button at 50 rows', async () => {
    const deductions = Array.from({ length: 49 }, () => ({ name: '', amount: 1 }));
    await reopenSavedEstimate(createNetEstimate({ deductions }));

    await pressControl('Add a deduction');

    expect(screen.getByText(/holds up to 50 lines/)).toBeOnTheScreen();
    expect(screen.queryByText('Add a deduction')).not.toBeOnTheScreen();
  });
});

test('Calculate again keeps the label', async () => {
  await renderSavedResult(createNetEstimate());
  await pressControl('Calculate again');
  await submitCalculation();

  await pressControl('Save');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue(SAVED_LABEL);
});
