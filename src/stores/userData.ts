import type { UserData } from '../domain/backupFile';
import type { Stores } from './createStores';

export function getUserData(stores: Stores): UserData {
  return {
    calculations: stores.calculations.getState().calculations,
    reminders: stores.reminders.getState().reminders,
    rememberedInputs: stores.rememberedInputs.getState().rememberedInputs,
  };
}

/** Updates the stores that hold user data from the repository. */
export function readUserData(stores: Stores): void {
  stores.calculations.getState().readStoredRecords();
  stores.reminders.getState().readStoredRecords();
  stores.rememberedInputs.getState().readStoredRecords();
}
