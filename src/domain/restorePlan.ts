import {
  FREE_CALCULATION_LIMIT,
  FREE_REMINDER_LIMIT,
  MAX_CALCULATION_COUNT,
  MAX_REMINDER_COUNT,
} from '../constants/limits';
import type { UserData } from './backupFile';
import type { Calculation } from './calculation';
import type { RememberedInputs } from './rememberedInputs';
import type { Reminder } from './reminder';
import { getDaysLeft, sortRemindersByDueDate } from './reminderDates';
import { sortNewestFirst } from './sortNewestFirst';

export interface RecordSelection<Item> {
  recordsToAdd: Item[];
  /** Records whose id is already on the phone. */
  existingCount: number;
  /** New records that the limit leaves out. */
  excludedCount: number;
}

export interface RestorePlan {
  calculations: RecordSelection<Calculation>;
  reminders: RecordSelection<Reminder>;
  /** Null when the backup has none or the phone has its own: merging could mix two jobs. */
  rememberedInputs: RememberedInputs | null;
}

export function hasRememberedInputs({ rememberedInputs }: UserData): boolean {
  return Object.values(rememberedInputs).some((value) => value !== undefined);
}

/** Chooses what `backup` adds to `current`: the newest calculations and upcoming reminders first. */
export function planRestore(
  backup: UserData,
  current: UserData,
  { isPremium, today }: { isPremium: boolean; today: string },
): RestorePlan {
  return {
    calculations: selectRecords(
      sortNewestFirst(removeDuplicateIds(backup.calculations)),
      current.calculations,
      isPremium ? MAX_CALCULATION_COUNT : FREE_CALCULATION_LIMIT,
    ),
    reminders: selectRecords(
      sortUpcomingFirst(removeDuplicateIds(backup.reminders), today),
      current.reminders,
      isPremium ? MAX_REMINDER_COUNT : FREE_REMINDER_LIMIT,
    ),
    rememberedInputs:
      hasRememberedInputs(backup) && !hasRememberedInputs(current) ? backup.rememberedInputs : null,
  };
}

export function hasRecordsToAdd(plan: RestorePlan): boolean {
  return (
    plan.calculations.recordsToAdd.length > 0 ||
    plan.reminders.recordsToAdd.length > 0 ||
    plan.rememberedInputs !== null
  );
}

export function hasExcludedRecords(plan: RestorePlan): boolean {
  return plan.calculations.excludedCount > 0 || plan.reminders.excludedCount > 0;
}

/** Upcoming reminders, soonest first, then overdue ones, most recent first. */
function sortUpcomingFirst(reminders: Reminder[], today: string): Reminder[] {
  const sorted = sortRemindersByDueDate(reminders, today);
  const isOverdue = (reminder: Reminder): boolean => getDaysLeft(reminder, today) < 0;
  return [
    ...sorted.filter((reminder) => !isOverdue(reminder)),
    ...sorted.filter(isOverdue).reverse(),
  ];
}

/** Keeps the first record with each id. */
function removeDuplicateIds<Item extends { id: string }>(records: Item[]): Item[] {
  const recordsById = new Map<string, Item>();
  for (const record of records) {
    if (!recordsById.has(record.id)) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

function selectRecords<Item extends { id: string }>(
  candidates: Item[],
  currentRecords: Item[],
  maxCount: number,
): RecordSelection<Item> {
  const currentIds = new Set(currentRecords.map(({ id }) => id));
  const newRecords = candidates.filter(({ id }) => !currentIds.has(id));
  const recordsToAdd = newRecords.slice(0, Math.max(0, maxCount - currentRecords.length));
  return {
    recordsToAdd,
    existingCount: candidates.length - newRecords.length,
    excludedCount: newRecords.length - recordsToAdd.length,
  };
}
