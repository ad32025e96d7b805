import { screen } from '@testing-library/react-native';

import { createGratuityEstimate } from '../../dev/sampleCalculations';
import {
  submitCalculation,
  getGratuityCard,
  getMainFigure,
  openForm,
  renderWithRememberedInputs,
  reopenSavedEstimate,
  returnHome,
  SAMPLE_JOB,
} from '../formActions';
import { fillFields, renderApp, restartApp, runAction } from '../renderApp';

const ENDED_JOB = { ...SAMPLE_JOB, endDate: '2024-06-30', unpaidLeaveDays: 40 };

describe('prefill', () => {
  test.each([
    ['gratuity', 'Start date', '01/01/2020'],
    ['net', 'Basic monthly salary', '9,000'],
    ['leave', 'Start date', '01/01/2020'],
    ['settlement', 'Basic monthly salary', '9,000'],
  ])('after a restart, the %s form has the %s', async (type, label, expectedText) => {
    const services = await renderApp();
    await openForm('gratuity');
    await submitCalculation({ 'Basic monthly salary': '9000', 'Start date': '01012020' });

    await restartApp(services);
    await openForm(type);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  test('allowances from the net salary form add up in the settlement form', async () => {
    await renderWithRememberedInputs(SAMPLE_JOB);
    await openForm('net');
    await submitCalculation({ 'Housing allowance': '2000', 'Other allowances': '750.50' });

    await returnHome();
    await openForm('settlement');

    expect(screen.getByLabelText('Monthly allowances')).toHaveDisplayValue('2,750.50');
  });

  test.each([
    ['3500', '2,000', '1,500'],
    ['1200', '2,000', ''],
  ])('a settlement’s allowance total of %s leaves housing at %s', async (total, housing, other) => {
    const services = await renderWithRememberedInputs({ ...SAMPLE_JOB, housing: 2_000 });
    await openForm('settlement');
    await submitCalculation({ 'Monthly allowances': total });

    await restartApp(services);
    await openForm('net');

    expect(screen.getByLabelText('Housing allowance')).toHaveDisplayValue(housing);
    expect(screen.getByLabelText('Other allowances')).toHaveDisplayValue(other);
  });

  test('a failed write is shown, and so is the result', async () => {
    const services = await renderWithRememberedInputs(SAMPLE_JOB);
    services.storage.shouldFailWrites = true;
    await openForm('gratuity');

    await submitCalculation({ 'End date': '31/12/2026' });

    expect(getMainFigure()).toBe('49,549.32');
    expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
  });
});

describe('stale values', () => {
  test('a planned end date that has passed does not end the job', async () => {
    const services = await renderWithRememberedInputs(SAMPLE_JOB);
    await openForm('gratuity');
    await submitCalculation({ 'End date': '31/01/2027' });

    services.clock.setTime(new Date(2027, 2, 1));
    await restartApp(services);

    expect(getGratuityCard()).toHaveTextContent(/If today were your last day/);
  });

  test('a form left open over midnight does not end the job', async () => {
    const services = await renderWithRememberedInputs(SAMPLE_JOB);
    await openForm('gratuity');
    await runAction(() => services.clock.advanceTo(new Date(2027, 0, 11)));

    await submitCalculation();
    await returnHome();

    expect(getGratuityCard()).toHaveTextContent(/If today were your last day/);
  });

  test('another start date takes the earlier job’s details out of the form', async () => {
    await renderWithRememberedInputs(ENDED_JOB);
    await openForm('gratuity');

    await fillFields({ 'Start date': '01/08/2024' });

    expect(screen.getByLabelText('End date')).toHaveDisplayValue('10/01/2027');
    expect(screen.getByLabelText('Unpaid leave days')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('a start date corrected by a day keeps the job’s details', async () => {
    await renderWithRememberedInputs(ENDED_JOB);
    await openForm('gratuity');

    await fillFields({ 'Start date': '02/01/2020' });

    expect(screen.getByLabelText('End date')).toHaveDisplayValue('30/06/2024');
    expect(screen.getByLabelText('Unpaid leave days')).toHaveDisplayValue('40');
  });

  test('another job does not inherit the earlier job’s allowances', async () => {
    await renderWithRememberedInputs({
      ...ENDED_JOB,
      housing: 5_000,
      transport: 1_500,
      other: 500,
    });
    await openForm('gratuity');
    await submitCalculation({ 'Start date': '01/08/2024' });

    await returnHome();
    await openForm('settlement');

    expect(screen.getByLabelText('Monthly allowances')).toHaveDisplayValue('');
  });

  test('another job’s settlement does not keep the earlier job’s housing allowance', async () => {
    await renderWithRememberedInputs({ ...ENDED_JOB, housing: 2_000 });
    await openForm('settlement');
    await submitCalculation({ 'Start date': '01/08/2024', 'Monthly allowances': '5000' });

    await returnHome();
    await openForm('net');

    expect(screen.getByLabelText('Housing allowance')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Other allowances')).toHaveDisplayValue('5,000');
  });

  test('returning to the remembered start date restores that job’s details', async () => {
    await renderWithRememberedInputs(ENDED_JOB);
    await openForm('gratuity');
    await fillFields({ 'Start date': '01/08/2024' });

    await fillFields({ 'Start date': '01/01/2020' });

    expect(screen.getByLabelText('Unpaid leave days')).toHaveDisplayValue('40');
  });

  test('another start date keeps unpaid days that the user typed', async () => {
    await renderWithRememberedInputs(ENDED_JOB);
    await openForm('gratuity');

    await fillFields({ 'Unpaid leave days': '5', 'Start date': '01/08/2024' });

    expect(screen.getByLabelText('Unpaid leave days')).toHaveDisplayValue('5');
  });

  test('a new start date in the leave form clears the earlier job from Home', async () => {
    await renderWithRememberedInputs(ENDED_JOB);
    await openForm('leave');

    await submitCalculation({ 'Start date': '01/07/2026' });
    await returnHome();

    expect(getGratuityCard()).toHaveAccessibleName(/until you qualify\. 171 days/);
  });

  test.each([
    ['an earlier job', { basicSalary: 4_000, startDate: '2012-01-01', endDate: '2019-06-30' }],
    ['a past date in the current job', { endDate: '2026-12-31' }],
  ])('recalculating %s leaves the Home figure alone', async (_, inputs) => {
    const services = await reopenSavedEstimate(createGratuityEstimate(inputs), SAMPLE_JOB);

    await submitCalculation();
    await restartApp(services);

    expect(getGratuityCard()).toHaveTextContent(/49,795\.89/);
  });
});
