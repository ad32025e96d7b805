import { screen } from '@testing-library/react-native';

import { createSettlementEstimate } from '../../dev/sampleCalculations';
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

/** Its gratuity is 49,549.32, and its gross salary is 400 a day. */
const ENDED_JOB = { ...SAMPLE_JOB, housing: 3_000, endDate: '2026-12-31' };
const NOTICE_DAYS = 'Notice days not served';

async function openSettlementForm() {
  await renderWithRememberedInputs(ENDED_JOB);
  await openForm('settlement');
}

test('gratuity, unused leave and unpaid salary add up to 58,549.32, due in 14 days', async () => {
  await renderApp();
  await openForm('settlement');

  await submitCalculation({
    'Basic monthly salary': '9000',
    'Monthly allowances': '3000',
    'Start date': '01/01/2020',
    'End date': '31/12/2026',
    'Unused leave days': '10',
    'Days of salary still owed': '15',
  });

  expect(getMainFigure()).toBe('58,549.32');
  expect(screen.getByText(/Payment due by 14 Jan\w* 2027/)).toBeOnTheScreen();
});

test('unserved notice assumes no payer, and says why Calculate is disabled', async () => {
  await openSettlementForm();

  await fillFields({ [NOTICE_DAYS]: '10' });

  expect(screen.getByText('Choose who cut the notice')).toBeOnTheScreen();
  expect(getCalculateButton()).toBeDisabled();
});

test.each([
  [/^My employer/, '53,549.32'],
  [/^I did/, '45,549.32'],
])('10 notice days answered %s give %s', async (answer, expectedFigure) => {
  await openSettlementForm();
  await fillFields({ [NOTICE_DAYS]: '10' });

  await pressControl(answer, 'radio');
  await submitCalculation();

  expect(getMainFigure()).toBe(expectedFigure);
});

test('clearing the notice days withdraws the question', async () => {
  await openSettlementForm();
  await fillFields({ [NOTICE_DAYS]: '10' });

  await fillFields({ [NOTICE_DAYS]: '' });

  expect(screen.queryByText('Choose who cut the notice')).not.toBeOnTheScreen();
  expect(getCalculateButton()).toBeEnabled();
});

test('additions raise the total and deductions lower it', async () => {
  await openSettlementForm();
  await pressControl('Add a payment');
  await pressControl('Add a deduction');

  await submitCalculation({ 'Amount of addition 1': '1800', 'Amount of deduction 1': '300' });

  expect(getMainFigure()).toBe('51,049.32');
});

test('a gratuity result opens the form with its inputs and the remembered allowances', async () => {
  await renderWithRememberedInputs({ ...SAMPLE_JOB, housing: 2_000, transport: 1_000 });
  await openForm('gratuity');
  await submitCalculation({ 'End date': '31/03/2027' });

  await pressControl(/^Check your final settlement/);

  expect(screen.getByLabelText('End date')).toHaveDisplayValue('31/03/2027');
  expect(screen.getByLabelText('Monthly allowances')).toHaveDisplayValue('3,000');
});

test('Calculate again repeats the result', async () => {
  await reopenSavedEstimate(
    createSettlementEstimate({
      unservedNoticeDays: 10,
      noticePayer: 'employee',
      additions: [{ name: 'Ticket', amount: 1_800 }],
      deductions: [{ name: '', amount: 300 }],
    }),
  );

  await submitCalculation();

  expect(getMainFigure()).toBe('56,049.32');
});
