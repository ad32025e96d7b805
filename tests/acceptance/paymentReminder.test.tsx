import { screen } from '@testing-library/react-native';

import { createSettlementEstimate } from '../../dev/sampleCalculations';
import { REMINDER_KEY_PREFIX } from '../../src/stores/persistence/recordFormat';
import { buyLifetimePlan } from '../reminderActions';
import { pressControl, restartApp } from '../renderApp';
import {
  openSavedResult,
  pressTwice,
  readStoredRecords,
  renderSavedResult,
} from '../resultActions';

function listPaymentReminders(services) {
  return readStoredRecords(services, REMINDER_KEY_PREFIX).filter(
    ({ title }) => title === 'Final settlement payment',
  );
}

test('a settlement shows its payment due date', async () => {
  await renderSavedResult(createSettlementEstimate());

  expect(screen.getByText('Payment due by 14 January 2027')).toBeOnTheScreen();
});

test('one tap stores a reminder for the due date', async () => {
  const services = await renderSavedResult(createSettlementEstimate());

  await pressControl('Remind me');

  expect(listPaymentReminders(services)).toMatchObject([
    { type: 'custom', dueDate: '2027-01-14', offsets: [30, 7, 1, 0] },
  ]);
});

test('the tap asks for the notification permission and schedules the alerts', async () => {
  const { scheduler } = await renderSavedResult(createSettlementEstimate());

  await pressControl('Remind me');

  expect(scheduler.permission.status).toBe('granted');
  expect(scheduler.listPending().map(({ date }) => date)).toEqual([
    new Date(2027, 0, 13, 9),
    new Date(2027, 0, 14, 9),
  ]);
});

test('a double tap stores one reminder', async () => {
  const services = await renderSavedResult(createSettlementEstimate());

  await pressTwice('Remind me');

  expect(listPaymentReminders(services)).toHaveLength(1);
});

test('the reminder shows as set after a restart', async () => {
  const services = await renderSavedResult(createSettlementEstimate());
  await pressControl('Remind me');

  await restartApp(services);
  await openSavedResult();

  expect(screen.getByRole('button', { name: 'Reminder set' })).toBeDisabled();
});

test('a failed write is shown', async () => {
  const { storage } = await renderSavedResult(createSettlementEstimate());
  storage.shouldFailWrites = true;

  await pressControl('Remind me');

  expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
});

test('at the free limit the reminder waits for a purchase', async () => {
  const services = await renderSavedResult(createSettlementEstimate(), 'freeAtLimits');

  await pressControl('Remind me');
  expect(listPaymentReminders(services)).toHaveLength(0);

  await buyLifetimePlan();
  expect(listPaymentReminders(services)).toHaveLength(1);
});
