import { screen } from '@testing-library/react-native';

import {
  ANDROID_NOTIFICATION_LIMITS,
  IOS_NOTIFICATION_LIMITS,
} from '../../src/constants/reminders';
import { listPendingAlerts, readStoredReminders, renderReminders } from '../reminderActions';
import { fillFields, getTab, openTab, pressControl, renderApp, runAction } from '../renderApp';

const PASSPORT = {
  id: 'passport',
  type: 'passport',
  title: 'Passport',
  dueDate: '2027-01-18',
  offsets: [7],
};

async function savePassportDueInEightDays() {
  await pressControl('Passport');
  await fillFields({ 'Expiry date': '18012027' });
  for (const label of ['270 days', '210 days', '30 days', '1 day', 'On the day']) {
    await pressControl(label, 'checkbox');
  }
  await pressControl('Save');
}

function renderWithPermission(status, reminders = [PASSPORT]) {
  return renderReminders({
    reminders,
    configure({ scheduler }) {
      scheduler.permission.status = status;
    },
  });
}

test('acceptance check 8: a passport due in 8 days with a 7-day offset notifies the next day at 09:00', async () => {
  const { clock, scheduler } = await renderReminders();
  await savePassportDueInEightDays();

  await runAction(() => clock.advanceTo(new Date(2027, 0, 11, 9)));

  expect(scheduler.listDelivered()).toMatchObject([
    {
      date: new Date(2027, 0, 11, 9),
      title: 'Passport',
      body: 'Expires in 7 days, on 18 January 2027.',
    },
  ]);
});

test('acceptance check 8: deleting the reminder beforehand cancels its notification', async () => {
  const { scheduler } = await renderReminders();
  await savePassportDueInEightDays();
  expect(scheduler.listPending()).toHaveLength(1);

  await pressControl(/8 days left/);
  await pressControl('Delete reminder');
  await pressControl('Delete');

  expect(scheduler.listPending()).toEqual([]);
});

test('changing the date moves the notification', async () => {
  const services = await renderReminders({ reminders: [PASSPORT] });
  await pressControl(/8 days left/);
  await fillFields({ 'Expiry date': '01032027' });

  await pressControl('Save');

  expect(listPendingAlerts(services)).toMatchObject([{ date: new Date(2027, 1, 22, 9) }]);
});

test('a notification names the person', async () => {
  const services = await renderReminders({ reminders: [{ ...PASSPORT, person: 'Sara' }] });

  expect(listPendingAlerts(services)[0].title).toBe('\u2068Passport\u2069 · \u2068Sara\u2069');
});

test('a language change rewrites the notification and its default title', async () => {
  const services = await renderReminders({ reminders: [PASSPORT] });
  await openTab('Settings');
  await pressControl(/Language/);

  await pressControl('العربية', 'radio');

  expect(listPendingAlerts(services)).toMatchObject([
    { title: 'جواز السفر', body: 'تنتهي الصلاحية بعد 7 أيام، في 18 يناير 2027.' },
  ]);
});

describe('the permission', () => {
  test('is asked for on the first Save only', async () => {
    const { scheduler } = await renderReminders();
    expect(scheduler.permission.promptCount).toBe(0);

    await savePassportDueInEightDays();
    await pressControl(/8 days left/);
    await pressControl('Save');

    expect(scheduler.permission.promptCount).toBe(1);
  });

  test('is asked for with the reminder already stored and no banner showing', async () => {
    const services = await renderReminders();
    services.scheduler.requestPermission = () => new Promise(() => undefined);

    await savePassportDueInEightDays();

    expect(readStoredReminders(services)).toHaveLength(1);
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  test('when refused, leaves the reminder listed under a banner', async () => {
    const { scheduler } = await renderReminders();
    scheduler.permission.promptAnswer = 'denied';

    await savePassportDueInEightDays();

    expect(screen.getByText('8 days left')).toBeOnTheScreen();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('when denied, shows no banner without reminders', async () => {
    await renderWithPermission('denied', []);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  test('when denied, can be changed in the system settings from the banner', async () => {
    const { device } = await renderWithPermission('denied');

    await pressControl('Open settings');

    expect(device.systemSettingsOpenCount).toBe(1);
  });

  test('when granted later, removes the banner and has the alert pending', async () => {
    const services = await renderWithPermission('denied');
    services.scheduler.permission.status = 'granted';

    await runAction(() => services.device.enterForeground());

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
    expect(listPendingAlerts(services)).toHaveLength(1);
  });

  test('is asked for again from the banner while the system can still prompt', async () => {
    const { scheduler } = await renderWithPermission('undetermined');

    await pressControl('Allow notifications');

    expect(scheduler.permission.promptCount).toBe(1);
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('a scheduling failure', () => {
  async function saveWithFailingScheduler() {
    const services = await renderReminders();
    services.scheduler.shouldFail = true;
    await savePassportDueInEightDays();
    return services;
  }

  test('is shown, and the reminder is kept', async () => {
    await saveWithFailingScheduler();

    expect(screen.getByText('Some alerts are not set')).toBeOnTheScreen();
    expect(screen.getByText('8 days left')).toBeOnTheScreen();
  });

  test('is cleared by a retry that succeeds', async () => {
    const services = await saveWithFailingScheduler();
    services.scheduler.shouldFail = false;

    await pressControl('Try again');

    expect(screen.queryByText('Some alerts are not set')).not.toBeOnTheScreen();
    expect(listPendingAlerts(services)).toHaveLength(1);
  });
});

describe('a tap on a notification', () => {
  test('opens its reminder in a running app', async () => {
    const { scheduler } = await renderApp({ scenario: 'premium' });

    await runAction(() => scheduler.tapNotification('passport'));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Passport');
  });

  test('opens its reminder on a cold start', async () => {
    await renderApp({
      scenario: 'premium',
      configure: ({ scheduler }) => scheduler.tapNotification('passport'),
    });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Passport');
  });

  test('opens the list when its reminder was deleted', async () => {
    await renderApp({
      scenario: 'premium',
      configure: ({ scheduler }) => scheduler.tapNotification('deleted'),
    });

    expect(getTab('Reminders')).toBeSelected();
  });

  test('keeps the edits when its reminder is already open', async () => {
    const { scheduler } = await renderReminders({ reminders: [PASSPORT] });
    await pressControl(/8 days left/);
    await fillFields({ Title: 'Travel' });

    await runAction(() => scheduler.tapNotification('passport'));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Travel');
  });
});

describe('the delivery section in Settings', () => {
  async function openSettings(limits) {
    const services = await renderApp({
      configure({ scheduler }) {
        scheduler.limits = limits;
      },
    });
    await openTab('Settings');
    return services;
  }

  test('is absent on iOS', async () => {
    await openSettings(IOS_NOTIFICATION_LIMITS);

    expect(screen.queryByText('Reminder delivery')).not.toBeOnTheScreen();
  });

  test.each([
    [/Keep reminders on/, /Pause app activity if unused/],
    [/Get alerts on time/, /Alarms & reminders/],
  ])(
    'on Android, %s names the setting and opens the system settings',
    async (rowName, settingName) => {
      const { device } = await openSettings(ANDROID_NOTIFICATION_LIMITS);
      await pressControl(rowName);

      await pressControl('Open settings');

      expect(screen.getByText(settingName)).toBeOnTheScreen();
      expect(device.systemSettingsOpenCount).toBe(1);
    },
  );
});
