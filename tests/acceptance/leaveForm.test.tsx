import { screen } from '@testing-library/react-native';

import { createLeaveEstimate } from '../../dev/sampleCalculations';
import {
  submitCalculation,
  getCalculateButton,
  getMainFigure,
  openForm,
  renderWithRememberedInputs,
  reopenSavedEstimate,
} from '../formActions';
import { fillFields, pressControl, restartApp } from '../renderApp';

const YEAR_START_DATE = 'First day of your leave year';
const JULY_2027 = new Date(2027, 6, 1, 12);

async function openLeaveForm(rememberedInputs) {
  const services = await renderWithRememberedInputs(rememberedInputs, { now: JULY_2027 });
  await openForm('leave');
  return services;
}

test('under 12 months the form asks for no period', async () => {
  await openLeaveForm({});

  await submitCalculation({ 'Start date': '01/01/2025', 'Balance as of': '30/06/2025' });

  expect(getMainFigure()).toBe('12');
});

test('a balance date before the start date is refused', async () => {
  await openLeaveForm({ startDate: '2027-01-01' });

  await fillFields({ 'Balance as of': '31/12/2026' });

  expect(screen.getByRole('alert')).toHaveTextContent('This date cannot be before the start date.');
});

test('from 12 months the form assumes no period, and says why Calculate is disabled', async () => {
  await openLeaveForm({ startDate: '2021-01-01' });

  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
  expect(screen.getByText('Choose a leave period')).toBeOnTheScreen();
  expect(getCalculateButton()).toBeDisabled();
});

test.each([
  [/Since I started/, '1 Jan 2021', '188.04'],
  [/This calendar year/, '1 Jan 2027', '7.96'],
])('%s counts from %s and gives %s days', async (answer, date, expectedFigure) => {
  await openLeaveForm({ startDate: '2021-01-01' });
  await pressControl(answer, 'radio');

  await submitCalculation({
    [`Days taken since ${date}`]: '12',
    [`Days carried over from before ${date}`]: '5',
  });

  expect(getMainFigure()).toBe(expectedFigure);
});

test('the anniversary year starts on the last anniversary', async () => {
  await openLeaveForm({ startDate: '2021-09-15' });

  await pressControl(/work anniversary/, 'radio');

  expect(screen.getByLabelText('Days taken since 15 Sep 2026')).toBeOnTheScreen();
});

test('half days are not rounded', async () => {
  await openLeaveForm({ startDate: '2027-01-01' });

  await submitCalculation({ 'Days taken since 1 Jan 2027': '7.5' });

  expect(getMainFigure()).toBe('4.5');
});

test('the period is remembered after a restart', async () => {
  const services = await openLeaveForm({ startDate: '2021-01-01' });
  await pressControl(/This calendar year/, 'radio');
  await submitCalculation();

  await restartApp(services);
  await openForm('leave');

  expect(screen.getByRole('radio', { name: /This calendar year/ })).toBeChecked();
});

test('unpaid days are limited to the period chosen', async () => {
  await openLeaveForm({ startDate: '2021-01-01', leavePeriod: 'sinceStart' });
  await fillFields({ 'Unpaid leave days since 1 Jan 2021': '183' });

  await pressControl(/This calendar year/, 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent(/\(182\)/);
});

describe('a job that has ended', () => {
  const ENDED_JOB = {
    startDate: '2020-01-01',
    endDate: '2024-06-30',
    unpaidLeaveDays: 40,
    leavePeriod: 'sinceStart',
  };

  function getUnpaidDaysField() {
    return screen.getByLabelText(/^Unpaid leave days/);
  }

  test('accrues until its end date, less its unpaid days', async () => {
    await openLeaveForm(ENDED_JOB);

    await submitCalculation();

    expect(getMainFigure()).toBe('131.75');
  });

  test('choosing a leave year removes its unpaid days', async () => {
    await openLeaveForm(ENDED_JOB);

    await pressControl(/This calendar year/, 'radio');

    expect(getUnpaidDaysField()).toHaveDisplayValue('');
  });

  test('choosing the whole employment fills in its unpaid days', async () => {
    await openLeaveForm({ ...ENDED_JOB, leavePeriod: 'calendarYear' });
    expect(getUnpaidDaysField()).toHaveDisplayValue('');

    await pressControl(/Since I started/, 'radio');

    expect(getUnpaidDaysField()).toHaveDisplayValue('40');
  });

  test('the start date of another job removes its end date and unpaid days', async () => {
    await openLeaveForm(ENDED_JOB);

    await fillFields({ 'Start date': '01/08/2024' });

    expect(screen.getByLabelText('Balance as of')).toHaveDisplayValue('01/07/2027');
    expect(getUnpaidDaysField()).toHaveDisplayValue('');
  });
});

describe('a leave year from another date', () => {
  const CUSTOM_YEAR = { startDate: '2021-01-01', leavePeriod: 'customYear' };

  test('counts from the typed date', async () => {
    await openLeaveForm(CUSTOM_YEAR);

    await submitCalculation({ [YEAR_START_DATE]: '01/04/2027' });

    expect(getMainFigure()).toBe('7.56');
  });

  test('says that the date is missing', async () => {
    await openLeaveForm(CUSTOM_YEAR);

    expect(screen.getByText('Enter the leave year’s first day')).toBeOnTheScreen();
  });

  test.each(['01/07/2026', '02/07/2027'])(
    'refuses %s, outside the last 12 months',
    async (text) => {
      await openLeaveForm(CUSTOM_YEAR);

      await fillFields({ [YEAR_START_DATE]: text });

      expect(screen.getByRole('alert')).toHaveTextContent(/in the 12 months up to/);
    },
  );

  test('does not block Calculate with an invalid date once another period is chosen', async () => {
    await openLeaveForm(CUSTOM_YEAR);
    await fillFields({ [YEAR_START_DATE]: '31/02/2027' });

    await pressControl(/This calendar year/, 'radio');

    expect(getCalculateButton()).toBeEnabled();
  });

  test('moves a remembered date into the current leave year', async () => {
    await openLeaveForm({ ...CUSTOM_YEAR, leaveYearStartDate: '2025-04-01' });

    expect(screen.getByLabelText(YEAR_START_DATE)).toHaveDisplayValue('01/04/2027');
  });
});

test.each([null, '2026-01-01', '2026-04-01'])(
  'Calculate again repeats a result whose leaveYearStartDate is %s',
  async (leaveYearStartDate) => {
    const estimate = createLeaveEstimate({ leaveYearStartDate });
    await reopenSavedEstimate(estimate, { leavePeriod: 'anniversaryYear' });

    await submitCalculation();

    expect(getMainFigure()).toBe(`${estimate.result.balance}`);
  },
);
