import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '../domain/language';
import type { Services } from '../services/types';
import { createCalculationsStore, type CalculationsState } from './calculationsStore';
import { createClockStore, type ClockState } from './clockStore';
import { createTaskQueue } from './createTaskQueue';
import { createTranslator } from './createTranslator';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createNotificationsStore, type NotificationsState } from './notificationsStore';
import { createRecordRepository } from './persistence/recordRepository';
import { createRememberedInputsStore, type RememberedInputsState } from './rememberedInputsStore';
import { createRemindersStore, type RemindersState } from './remindersStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';
import { createToastStore, type ToastState } from './toastStore';

export interface LaunchState {
  status: 'loading' | 'readFailed' | 'ready';
}

export interface Stores extends StoreDependencies {
  translators: Record<Language, i18n>;
  calculations: StoreApi<CalculationsState>;
  clock: StoreApi<ClockState>;
  entitlement: StoreApi<EntitlementState>;
  launch: StoreApi<LaunchState>;
  notifications: StoreApi<NotificationsState>;
  rememberedInputs: StoreApi<RememberedInputsState>;
  reminders: StoreApi<RemindersState>;
  settings: StoreApi<SettingsState>;
  toast: StoreApi<ToastState>;
}

export function createStores(services: Services): Stores {
  const dependencies: StoreDependencies = {
    services,
    repository: createRecordRepository(services.storage),
    enqueueMutation: createTaskQueue(),
  };
  const settings = createSettingsStore(dependencies);
  const translators = { en: createTranslator('en'), ar: createTranslator('ar') };
  const entitlement = createEntitlementStore(dependencies);
  const { checkPremium } = entitlement.getState();
  const reminders = createRemindersStore(dependencies, {
    checkPremium,
    onRemindersChanged: () => void notifications.getState().requestReconcile(),
  });
  const notifications = createNotificationsStore({
    services,
    translators,
    remindersStore: reminders,
    settingsStore: settings,
  });

  return {
    ...dependencies,
    translators,
    calculations: createCalculationsStore(dependencies, checkPremium),
    clock: createClockStore(services.clock),
    entitlement,
    launch: createStore<LaunchState>(() => ({ status: 'loading' })),
    notifications,
    rememberedInputs: createRememberedInputsStore(dependencies),
    reminders,
    settings,
    toast: createToastStore(),
  };
}
