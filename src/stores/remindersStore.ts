import { createStore, type StoreApi } from 'zustand/vanilla';

import { FREE_REMINDER_LIMIT, MAX_REMINDER_COUNT } from '../constants/limits';
import { reminderSchema } from '../domain/recordSchemas';
import type { Reminder } from '../domain/reminder';
import { getReminderKey, REMINDER_KEY_PREFIX } from './persistence/recordFormat';
import type { DeleteOutcome } from './persistence/recordRepository';
import type { SaveOutcome, StoreDependencies } from './storeDependencies';

export type ReminderDraft = Omit<Reminder, 'notificationIds' | 'createdAt'>;

export interface RemindersState {
  /** In no particular order. */
  reminders: Reminder[];
  unreadableCount: number;
  readStoredRecords(): void;
  /** The limit that one more reminder would exceed, or null. */
  findReachedLimit(): 'limitReached' | 'storageFull' | null;
  /** Adds `draft`, or replaces the reminder with its id. Only adding is subject to the limits. */
  saveReminder(draft: ReminderDraft): Promise<SaveOutcome>;
  deleteReminder(id: string): Promise<DeleteOutcome>;
  /** Writes the reminders whose ids differ. A reminder absent from the map has none. */
  storeNotificationIds(idsByReminderId: Map<string, string[]>): Promise<void>;
}

interface RemindersCallbacks {
  checkPremium(): boolean;
  onRemindersChanged(): void;
}

export function createRemindersStore(
  { services, repository, enqueueMutation }: StoreDependencies,
  { checkPremium, onRemindersChanged }: RemindersCallbacks,
): StoreApi<RemindersState> {
  return createStore((set, get) => ({
    reminders: [],
    unreadableCount: 0,

    readStoredRecords() {
      const { records, unreadableCount } = repository.readRecords(
        REMINDER_KEY_PREFIX,
        reminderSchema,
      );
      set({ reminders: records, unreadableCount });
    },

    findReachedLimit() {
      const reminderCount = get().reminders.length;
      if (reminderCount >= MAX_REMINDER_COUNT) return 'storageFull';
      return reminderCount >= FREE_REMINDER_LIMIT && !checkPremium() ? 'limitReached' : null;
    },

    saveReminder: (draft) =>
      enqueueMutation(async () => {
        const existing = get().reminders.find(({ id }) => id === draft.id);
        const reachedLimit = existing ? null : get().findReachedLimit();
        if (reachedLimit) return reachedLimit;

        const reminder: Reminder = {
          ...draft,
          notificationIds: existing?.notificationIds ?? [],
          createdAt: existing?.createdAt ?? services.clock.getCurrentTime().toISOString(),
        };
        const outcome = await repository.writeRecords([[getReminderKey(reminder.id), reminder]]);
        if (outcome === 'saved') {
          set({ reminders: [...get().reminders.filter((other) => other !== existing), reminder] });
          onRemindersChanged();
        }
        return outcome;
      }),

    deleteReminder: (id) =>
      enqueueMutation(async () => {
        const outcome = await repository.deleteRecord(getReminderKey(id));
        if (outcome === 'deleted') {
          set({ reminders: get().reminders.filter((reminder) => reminder.id !== id) });
          onRemindersChanged();
        }
        return outcome;
      }),

    storeNotificationIds: (idsByReminderId) =>
      enqueueMutation(async () => {
        const previous = get().reminders;
        const reminders = previous.map((reminder) => {
          const notificationIds = idsByReminderId.get(reminder.id) ?? [];
          const isUnchanged = notificationIds.join() === reminder.notificationIds.join();
          return isUnchanged ? reminder : { ...reminder, notificationIds };
        });
        const changed = reminders.filter((reminder, index) => reminder !== previous[index]);
        if (changed.length === 0) return;

        // A failed write loses nothing: reconciling reads pending ids from the scheduler.
        const outcome = await repository.writeRecords(
          changed.map((reminder) => [getReminderKey(reminder.id), reminder]),
        );
        if (outcome === 'saved') set({ reminders });
      }),
  }));
}
