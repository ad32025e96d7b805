import { createReminder } from '../../dev/sampleReminders';
import { createTestServices } from '../../tests/launchStores';
import { createTranslator } from './createTranslator';
import { reconcileNotifications } from './reconcileNotifications';

const PENDING_ID = 'first:2027-01-10';
const PASSPORT = { type: 'passport', dueDate: '2027-01-17', offsets: [7, 0] };

/** Reconciles at 09:05, while the scheduler still lists the alert of 09:00. */
async function listCancelledIds(schedules) {
  const { scheduler } = createTestServices();
  scheduler.listPendingIds = async () => [PENDING_ID];
  scheduler.cancel = jest.fn(async () => {});
  await reconcileNotifications({
    scheduler,
    reminders: schedules.map((schedule) =>
      createReminder({ id: 'first', title: 'First', ...schedule }),
    ),
    now: new Date(2027, 0, 10, 9, 5),
    t: createTranslator('en').getFixedT('en'),
    language: 'en',
    isSuperseded: () => false,
  });
  return scheduler.cancel.mock.calls.flat();
}

describe('an undelivered alert of today', () => {
  test.each([PASSPORT, { type: 'salary', dayOfMonth: 10, offsets: [0] }])(
    'is kept for a $type reminder',
    async (schedule) => {
      expect(await listCancelledIds([schedule])).toEqual([]);
    },
  );

  test('is cancelled when its reminder is deleted', async () => {
    expect(await listCancelledIds([])).toEqual([PENDING_ID]);
  });

  test('is cancelled when its reminder no longer has an alert today', async () => {
    expect(await listCancelledIds([{ ...PASSPORT, dueDate: '2032-01-17' }])).toEqual([PENDING_ID]);
  });
});
