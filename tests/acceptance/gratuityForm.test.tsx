import { screen } from '@testing-library/react-native';

import { createGratuityEstimate } from '../../dev/sampleCalculations';
import {
  submitCalculation,
  getCalculateButton,
  getMainFigure,
  openForm,
  renderWithRememberedInputs,
  reopenSavedEstimate,
  SAMPLE_JOB,
} from '../formActions';
import { fillFields, pressControl, renderApp } from '../renderApp';

function calculateGratuity(salary, startDate, endDate) {
  return submitCalculation({
    'Basic monthly salary': salary,
    'Start date': startDate,
    'End date': endDate,
  });
}

async function openEmptyForm() {
  await renderApp();
  await openForm('gratuity');
}

async function openPrefilledForm() {
  await renderWithRememberedInputs(SAMPLE_JOB);
  await openForm('gratuity');
}

test('acceptance check 1: from a fresh install, three years at 10,000 give about 21,000', async () => {
  await renderApp({
    scenario: 'freshInstall',
    configure: (services) => (services.tracking.hasSystemPrompt = false),
  });
  await pressControl('Continue');
  await pressControl('Accept');
  await pressControl('Don’t allow');
  await openForm('gratuity');

  await calculateGratuity('10000', '2020-01-01', '2022-12-31');

  expect(getMainFigure()).toBe('21,019.18');
  expect(screen.getByText('3 years')).toBeOnTheScreen();
});

test('acceptance check 2: seven years at 9,000 give 31,500 + 18,000 = 49,500', async () => {
  await openEmptyForm();

  await calculateGratuity('9000', '01/01/2018', '29/12/2024');

  expect(getMainFigure()).toBe('49,500.00');
  expect(screen.getByText(/31,500\.00/)).toBeOnTheScreen();
  expect(screen.getByText(/18,000\.00/)).toBeOnTheScreen();
});

test('acceptance check 3: thirty years at 5,000 are capped at 120,000', async () => {
  await openEmptyForm();

  await calculateGratuity('5000', '01/01/1997', '31/12/2026');

  expect(getMainFigure()).toBe('120,000.00');
  expect(screen.getByText('The cap applies')).toBeOnTheScreen();
});

test('acceptance check 4: 200 days of service give 0 and the one-year message', async () => {
  await openEmptyForm();

  await calculateGratuity('10000', '01/01/2026', '19/07/2026');

  expect(getMainFigure()).toBe('0.00');
  expect(screen.getByText('At least one year of continuous service is required')).toBeOnTheScreen();
});

test('a first result needs only the salary and the start date', async () => {
  await openEmptyForm();

  await submitCalculation({ 'Basic monthly salary': '9000', 'Start date': '01012020' });

  expect(getMainFigure()).toBe('49,795.89');
});

test('an empty form has a disabled button and no errors', async () => {
  await openEmptyForm();

  expect(getCalculateButton()).toBeDisabled();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a salary of 0 is refused', async () => {
  await openPrefilledForm();

  await fillFields({ 'Basic monthly salary': '0' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above 0.');
  expect(getCalculateButton()).toBeDisabled();
});

test('a start date on the end date shows the error of the untouched end date', async () => {
  await openPrefilledForm();

  await fillFields({ 'Start date': '10/01/2027' });

  expect(screen.getByRole('alert')).toHaveTextContent('The end date must be after the start date.');
});

test('correcting the start date clears the error of the end date', async () => {
  await openPrefilledForm();
  await fillFields({ 'End date': '31/12/2019' });

  await fillFields({ 'Start date': '01/01/2015' });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(getCalculateButton()).toBeEnabled();
});

test('more unpaid days than the employment has are refused, with the limit', async () => {
  await openPrefilledForm();

  await fillFields({ 'Unpaid leave days': '32', 'End date': '31/01/2020' });

  expect(screen.getByRole('alert')).toHaveTextContent(/between the two dates \(31\)/);
});

test('a shortcut replaces an invalid end date', async () => {
  await openPrefilledForm();
  await fillFields({ 'End date': '31/12/2019' });

  await pressControl('In 30 days');

  expect(screen.getByLabelText('End date')).toHaveDisplayValue('09/02/2027');
  expect(getCalculateButton()).toBeEnabled();
});

test('Calculate again restores the inputs and the label', async () => {
  await reopenSavedEstimate(createGratuityEstimate({ unpaidLeaveDays: 12 }));

  expect(screen.getByLabelText('End date')).toHaveDisplayValue('31/12/2026');
  expect(screen.getByLabelText('Unpaid leave days')).toHaveDisplayValue('12');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('My label');
});
