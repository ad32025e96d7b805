import { createBulkReminders, createReminder } from '../../dev/sampleReminders';
import { seedReminders } from '../../dev/seedRecords';
import {
  createTestServices,
  flushPromises,
  deferNextCall,
  launchStores,
} from '../../tests/launchStores';
import { deleteAllData } from './deleteAllData';

function createDraft(id, dueDate = '2027-01-20') {
  return createReminder({ id, type: 'passport', title: id, dueDate, offsets: [0] });
}

/** Saves the reminder "first", and defers its reconcile in the scheduler. */
async function startDeferredReconcile() {
  const services = createTestServices();
  const stores = await launchStores(services);
  const releaseScheduler = deferNextCall(services.scheduler, 'schedule');
  await stores.reminders.getState().saveReminder(createDraft('first'));
  await flushPromises();
  async function finishReconcile() {
    releaseScheduler();
    await flushPromises();
    return services.scheduler.listPending().map(({ id }) => id);
  }
  return { stores, finishReconcile, ...stores.reminders.getState() };
}

test('of four concurrent saves by a free user, three are stored', async () => {
  const { saveReminder } = (await launchStores(createTestServices())).reminders.getState();

  const outcomes = await Promise.all([...'abcd'].map((id) => saveReminder(createDraft(id))));

  expect(outcomes).toEqual(['saved', 'saved', 'saved', 'limitReached']);
});

test('a premium user can save the 1,000th reminder but not the next', async () => {
  const services = createTestServices('premiumWithoutData');
  seedReminders(services, createBulkReminders('en', '2027-01-10', 999));
  const { saveReminder } = (await launchStores(services)).reminders.getState();

  const outcomes = await Promise.all([...'ab'].map((id) => saveReminder(createDraft(id))));

  expect(outcomes).toEqual(['saved', 'storageFull']);
});

describe('during a reconcile', () => {
  test('a save does not wait for the scheduler', async () => {
    const { saveReminder } = await startDeferredReconcile();

    expect(await saveReminder(createDraft('second'))).toBe('saved');
  });

  test('a new reminder is scheduled', async () => {
    const { saveReminder, finishReconcile } = await startDeferredReconcile();

    await saveReminder(createDraft('second', '2027-01-21'));

    expect(await finishReconcile()).toEqual(['first:2027-01-20', 'second:2027-01-21']);
  });

  test('an edit is not overwritten when the notification ids are stored', async () => {
    const { stores, saveReminder, finishReconcile } = await startDeferredReconcile();

    await saveReminder(createDraft('first', '2027-02-01'));
    await finishReconcile();

    expect(stores.reminders.getState().reminders).toMatchObject([
      { dueDate: '2027-02-01', notificationIds: ['first:2027-02-01'] },
    ]);
  });

  test('a deleted reminder leaves no notification', async () => {
    const { deleteReminder, finishReconcile } = await startDeferredReconcile();

    await deleteReminder('first');

    expect(await finishReconcile()).toEqual([]);
  });

  test('a reminder saved just after Delete all data keeps its notification', async () => {
    const { stores, saveReminder, finishReconcile } = await startDeferredReconcile();
    void deleteAllData(stores);
    await flushPromises();

    await saveReminder(createDraft('second'));

    expect(await finishReconcile()).toEqual(['second:2027-01-20']);
  });
});
