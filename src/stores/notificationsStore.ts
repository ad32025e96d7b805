import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '../domain/language';
import type { PermissionStatus, Services } from '../services/types';
import { createTaskQueue } from './createTaskQueue';
import { reconcileNotifications } from './reconcileNotifications';
import type { RemindersState } from './remindersStore';
import type { SettingsState } from './settingsStore';

export interface NotificationsState {
  /** Null until the first reconcile has read it. */
  permission: PermissionStatus | null;
  hasSchedulingFailed: boolean;
  /** Queues a reconcile. Call it only after the reminders have loaded. Never rejects. */
  requestReconcile(): Promise<void>;
  /** Shows the system prompt if it can still be shown, then queues a reconcile. */
  requestPermission(): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. Resolves to whether it did. */
  clearNotifications(): Promise<boolean>;
}

interface NotificationsDependencies {
  services: Services;
  translators: Record<Language, i18n>;
  remindersStore: StoreApi<RemindersState>;
  settingsStore: StoreApi<SettingsState>;
}

export function createNotificationsStore({
  services: { scheduler, clock },
  translators,
  remindersStore,
  settingsStore,
}: NotificationsDependencies): StoreApi<NotificationsState> {
  // Separate from the mutation queue, so that a save never waits for hundreds of scheduler calls.
  const enqueueSchedulerTask = createTaskQueue();
  let waitingReconcile: Promise<void> | null = null;

  return createStore((set, get) => {
    async function readPermission(): Promise<PermissionStatus> {
      const { language } = settingsStore.getState().settings;
      await scheduler.configureChannel(translators[language].t('notifications.channelName'));
      const permission = await scheduler.getPermission();
      set({ permission });
      return permission;
    }

    async function runReconcile(): Promise<void> {
      waitingReconcile = null;
      try {
        // Scheduling also runs without permission, in case it is granted while the app is closed.
        const permission = await readPermission();
        const { language } = settingsStore.getState().settings;
        const result = await reconcileNotifications({
          scheduler,
          reminders: remindersStore.getState().reminders,
          now: clock.getCurrentTime(),
          t: translators[language].t,
          language,
          isSuperseded: () => waitingReconcile !== null,
        });
        if (!result) return;
        await remindersStore.getState().storeNotificationIds(result.idsByReminderId);
        set({ hasSchedulingFailed: permission === 'granted' && result.failureCount > 0 });
      } catch {
        set({ hasSchedulingFailed: true });
      }
    }

    return {
      permission: null,
      hasSchedulingFailed: false,

      requestReconcile() {
        waitingReconcile ??= enqueueSchedulerTask(runReconcile);
        return waitingReconcile;
      },

      async requestPermission() {
        try {
          if ((await readPermission()) !== 'undetermined') return;
          set({ permission: await scheduler.requestPermission() });
          void get().requestReconcile();
        } catch {
          set({ hasSchedulingFailed: true });
        }
      },

      clearNotifications: () =>
        enqueueSchedulerTask(async () => {
          try {
            await scheduler.cancelAll();
            set({ hasSchedulingFailed: false });
            return true;
          } catch {
            return false;
          }
        }),
    };
  });
}
