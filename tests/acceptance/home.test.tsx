import { screen } from '@testing-library/react-native';

import { seedReminders } from '../../dev/seedRecords';
import {
  submitCalculation,
  getGratuityCard,
  openForm,
  renderWithRememberedInputs,
  returnHome,
  SAMPLE_JOB,
} from '../formActions';
import { getTab, pressControl, renderApp, restartApp, runAction } from '../renderApp';

function renderWithReminders(dueDatesByTitle) {
  const reminders = Object.entries(dueDatesByTitle).map(([title, dueDate], index) => ({
    id: `reminder-${index}`,
    type: 'custom',
    title,
    dueDate,
    dayOfMonth: null,
    offsets: [0],
    notificationIds: [],
    createdAt: '2026-01-01T00:00:00.000Z',
  }));
  return renderApp({ configure: (services) => seedReminders(services, reminders) });
}

describe('the Gratuity card', () => {
  test.each([{}, { basicSalary: 9_000 }, { startDate: '2020-01-01' }])(
    'invites a first estimate when only %j is remembered',
    async (inputs) => {
      await renderWithRememberedInputs(inputs);

      expect(getGratuityCard()).toHaveTextContent(/Get my estimate/);
    },
  );

  test('shows today’s estimate, its daily growth and what it is based on', async () => {
    await renderWithRememberedInputs(SAMPLE_JOB);

    expect(getGratuityCard()).toHaveAccessibleName(
      'Gratuity. If today were your last day · estimate. AED 49,795.89. 7 years 10 days. + AED 24.66 a day. Basic AED 9,000 · Started 1 Jan 2020',
    );
  });

  test('names the unpaid days that it leaves out', async () => {
    await renderWithRememberedInputs({ ...SAMPLE_JOB, unpaidLeaveDays: 10 });

    expect(getGratuityCard()).toHaveTextContent(/49,549\.32.*10 unpaid days/);
  });

  test('moves on at midnight', async () => {
    const services = await renderWithRememberedInputs(SAMPLE_JOB);

    await runAction(() => services.clock.advanceTo(new Date(2027, 0, 11)));

    expect(getGratuityCard()).toHaveTextContent(/49,820\.55/);
  });

  test('counts down to the first year', async () => {
    await renderWithRememberedInputs({ ...SAMPLE_JOB, startDate: '2026-07-01' });

    expect(getGratuityCard()).toHaveAccessibleName(/171 days\. One year on 30 Jun 2027/);
  });

  test('shows an amount on the day that completes the first year', async () => {
    await renderWithRememberedInputs({ ...SAMPLE_JOB, startDate: '2026-01-11' });

    expect(getGratuityCard()).toHaveTextContent(/6,300\.00/);
  });

  test('counts down for a job that has not started', async () => {
    await renderWithRememberedInputs({ ...SAMPLE_JOB, startDate: '2027-02-01' });

    expect(getGratuityCard()).toHaveAccessibleName(/386 days.*Starts 1 Feb 2027/);
  });

  test('shows the cap instead of a daily growth', async () => {
    await renderWithRememberedInputs({ basicSalary: 5_000, startDate: '1997-01-01' });

    expect(getGratuityCard()).toHaveTextContent(/120,000\.00.*At the legal maximum/);
    expect(getGratuityCard()).not.toHaveTextContent(/a day/);
  });

  test('shows the final estimate after a calculation for a job that has ended', async () => {
    await renderWithRememberedInputs(SAMPLE_JOB);
    await openForm('gratuity');

    await submitCalculation({ 'End date': '31/12/2026' });
    await returnHome();

    expect(getGratuityCard()).toHaveTextContent(/job ended 31 Dec 2026.*49,549\.32/);
  });

  test('explains a final estimate of 0', async () => {
    await renderWithRememberedInputs({ ...SAMPLE_JOB, endDate: '2020-06-30' });

    expect(getGratuityCard()).toHaveTextContent(/0\.00.*Under one year of service/);
  });

  test('is written in Arabic with Western digits', async () => {
    await renderWithRememberedInputs(SAMPLE_JOB, { language: 'ar' });

    expect(screen.getByRole('button', { name: /^مكافأة نهاية الخدمة/ })).toHaveAccessibleName(
      /49,795\.89 درهم\. 7 سنوات و10 أيام/,
    );
  });
});

describe('hiding amounts', () => {
  const AMOUNT_PATTERN = /49,795|24\.66|9,000/;

  test('removes them from the screen and from screen readers', async () => {
    await renderWithRememberedInputs(SAMPLE_JOB);

    await pressControl('Hide amounts');

    expect(getGratuityCard()).not.toHaveTextContent(AMOUNT_PATTERN);
    expect(getGratuityCard()).not.toHaveAccessibleName(AMOUNT_PATTERN);
  });

  test('lasts through a restart', async () => {
    const services = await renderWithRememberedInputs(SAMPLE_JOB);
    await pressControl('Hide amounts');

    await restartApp(services);

    expect(getGratuityCard()).toHaveAccessibleName(/Amount hidden/);
  });

  test('can be undone', async () => {
    await renderWithRememberedInputs(SAMPLE_JOB);
    await pressControl('Hide amounts');

    await pressControl('Show amounts');

    expect(getGratuityCard()).toHaveTextContent(/49,795\.89/);
  });
});

describe('the next reminder', () => {
  test('is the soonest one that is not overdue, and opens in the editor', async () => {
    await renderWithReminders({ Lease: '2027-06-01', Licence: '2027-01-29', Visa: '2026-12-01' });

    await pressControl(/^Licence/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Licence');
  });

  test('is the latest one when all are overdue', async () => {
    await renderWithReminders({ Lease: '2025-06-01', Visa: '2026-12-01' });

    expect(screen.getByRole('button', { name: /^Visa/ })).toBeOnTheScreen();
  });

  test('leads to the Reminders tab when there is none', async () => {
    await renderApp();

    await pressControl(/^Nothing due yet/);

    expect(getTab('Reminders')).toBeSelected();
  });
});

test('unreadable remembered inputs are reported', async () => {
  await renderApp({ configure: ({ storage }) => storage.entries.set('rememberedInputs', '{"sch') });

  expect(screen.getByText(/could not be read, so defaults are in use/)).toBeOnTheScreen();
});
