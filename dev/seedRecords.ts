import type { Calculation } from '../src/domain/calculation';
import type { Entitlement, PlanId } from '../src/domain/entitlement';
import type { RememberedInputs } from '../src/domain/rememberedInputs';
import type { Reminder } from '../src/domain/reminder';
import type { Settings } from '../src/domain/settings';
import {
  ENTITLEMENT_KEY,
  getCalculationKey,
  getReminderKey,
  REMEMBERED_INPUTS_KEY,
  serializeRecord,
  SETTINGS_KEY,
} from '../src/stores/persistence/recordFormat';
import { DEFAULT_PREFERENCES } from '../src/stores/settingsStore';
import type { FakeServices } from './createFakeServices';

function seedRecord({ storage }: FakeServices, key: string, data: unknown): void {
  storage.entries.set(key, serializeRecord(data));
}

/** Stores the settings of a user who has finished onboarding. */
export function seedSettings(services: FakeServices, changes: Partial<Settings> = {}): void {
  const settings: Settings = {
    ...DEFAULT_PREFERENCES,
    language: services.device.getPreferredLanguage(),
    disclaimerAccepted: true,
    onboardingCompleted: true,
    trackingStatus: 'denied',
    ...changes,
  };
  seedRecord(services, SETTINGS_KEY, settings);
  services.tracking.permission.status =
    settings.trackingStatus === 'unknown' ? 'undetermined' : settings.trackingStatus;
}

/** Gives the store account `plan` and caches it as checked just now. Null seeds a lapse. */
export function seedEntitlement(services: FakeServices, plan: PlanId | null): void {
  const entitlement: Entitlement = {
    isPremium: plan !== null,
    plan: plan ?? 'none',
    expiresAt: null,
    lastCheckedAt: services.clock.getCurrentTime().toISOString(),
    hasBeenPremium: true,
  };
  seedRecord(services, ENTITLEMENT_KEY, entitlement);
  services.billing.ownedPlanId = plan;
}

export function seedRememberedInputs(services: FakeServices, inputs: RememberedInputs): void {
  seedRecord(services, REMEMBERED_INPUTS_KEY, inputs);
}

export function seedCalculations(services: FakeServices, calculations: Calculation[]): void {
  for (const calculation of calculations)
    seedRecord(services, getCalculationKey(calculation.id), calculation);
}

/** Also grants the notification permission, which saving a first reminder asks for. */
export function seedReminders(services: FakeServices, reminders: Reminder[]): void {
  for (const reminder of reminders) seedRecord(services, getReminderKey(reminder.id), reminder);
  services.scheduler.permission.status = 'granted';
}
