import type { UserData } from '../domain/backupFile';
import { planRestore, type RestorePlan } from '../domain/restorePlan';
import type { Stores } from './createStores';
import {
  getCalculationKey,
  getReminderKey,
  REMEMBERED_INPUTS_KEY,
} from './persistence/recordFormat';
import type { RecordEntry, WriteOutcome } from './persistence/recordRepository';
import { getUserData, readUserData } from './userData';

export interface RestoreResult {
  outcome: WriteOutcome;
  /** What was written when `outcome` is saved. Otherwise nothing was. */
  plan: RestorePlan;
}

/** Adds the records that the phone lacks, within the limits. Repeating it adds nothing twice. */
export function restoreBackup(stores: Stores, backup: UserData): Promise<RestoreResult> {
  return stores.enqueueMutation(async () => {
    const plan = planRestore(backup, getUserData(stores), {
      isPremium: stores.entitlement.getState().checkPremium(),
      today: stores.clock.getState().today,
    });
    const outcome = await stores.repository.writeRecords(listRecordEntries(plan));
    if (outcome === 'saved') {
      readUserData(stores);
      const { requestPermission, requestReconcile } = stores.notifications.getState();
      if (plan.reminders.recordsToAdd.length > 0) void requestPermission();
      void requestReconcile();
    }
    return { outcome, plan };
  });
}

function listRecordEntries(plan: RestorePlan): RecordEntry[] {
  const entries = [
    ...plan.calculations.recordsToAdd.map((calculation): RecordEntry => [
      getCalculationKey(calculation.id),
      calculation,
    ]),
    ...plan.reminders.recordsToAdd.map((reminder): RecordEntry => [
      getReminderKey(reminder.id),
      reminder,
    ]),
  ];
  if (plan.rememberedInputs) entries.push([REMEMBERED_INPUTS_KEY, plan.rememberedInputs]);
  return entries;
}
