import type { Stores } from './createStores';
import {
  CALCULATION_KEY_PREFIX,
  REMEMBERED_INPUTS_KEY,
  REMINDER_KEY_PREFIX,
} from './persistence/recordFormat';
import { DEFAULT_PREFERENCES } from './settingsStore';
import { readUserData } from './userData';

/** `incomplete` means that the records are gone but a preference, notification or file remains. */
export type DeleteAllOutcome = 'deleted' | 'incomplete' | 'writeFailed';

/** Keeps the language, the accepted disclaimer, the tracking choice and the entitlement. */
export async function deleteAllData(stores: Stores): Promise<DeleteAllOutcome> {
  const recordsOutcome = await stores.enqueueMutation(async () => {
    const outcome = await stores.repository.deleteRecordsByPrefix([
      CALCULATION_KEY_PREFIX,
      REMINDER_KEY_PREFIX,
      REMEMBERED_INPUTS_KEY,
    ]);
    if (outcome === 'deleted') readUserData(stores);
    return outcome;
  });
  if (recordsOutcome === 'writeFailed') return 'writeFailed';

  const { requestReconcile, clearNotifications } = stores.notifications.getState();
  // The request stops a running reconcile from scheduling the deleted reminders.
  void requestReconcile();
  const [settingsOutcome, areNotificationsCleared, isCacheCleared] = await Promise.all([
    stores.settings.getState().updateSettings(DEFAULT_PREFERENCES),
    clearNotifications(),
    stores.services.files.clearCache().then(
      () => true,
      () => false,
    ),
  ]);
  // Clearing also cancels the notifications of a reminder that was saved while it waited.
  void requestReconcile();
  return settingsOutcome === 'saved' && areNotificationsCleared && isCacheCleared
    ? 'deleted'
    : 'incomplete';
}
