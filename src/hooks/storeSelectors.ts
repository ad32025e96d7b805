import { useStore } from 'zustand';

import type { RememberedInputs } from '../domain/rememberedInputs';
import type { CalculationsState } from '../stores/calculationsStore';
import type { EntitlementState } from '../stores/entitlementStore';
import type { NotificationsState } from '../stores/notificationsStore';
import type { RemindersState } from '../stores/remindersStore';
import type { SettingsState } from '../stores/settingsStore';
import { useStores } from './useStores';

export function useCalculations<Value>(select: (state: CalculationsState) => Value): Value {
  return useStore(useStores().calculations, select);
}

export function useEntitlement<Value>(select: (state: EntitlementState) => Value): Value {
  return useStore(useStores().entitlement, select);
}

export function useNotifications<Value>(select: (state: NotificationsState) => Value): Value {
  return useStore(useStores().notifications, select);
}

export function useReminders<Value>(select: (state: RemindersState) => Value): Value {
  return useStore(useStores().reminders, select);
}

export function useSettings<Value>(select: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, select);
}

export function useRememberedInputs(): RememberedInputs {
  return useStore(useStores().rememberedInputs, (state) => state.rememberedInputs);
}

export function useIsPremium(): boolean {
  return useEntitlement((state) => state.isPremium);
}

/** YYYY-MM-DD. Updates at midnight and on return to the foreground. */
export function useToday(): string {
  return useStore(useStores().clock, (state) => state.today);
}
