import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PENSION_RATE } from '../constants/labourLaw';
import { settingsSchema } from '../domain/recordSchemas';
import type { Settings } from '../domain/settings';
import { SETTINGS_KEY } from './persistence/recordFormat';
import type { WriteOutcome } from './persistence/recordRepository';
import type { StoreDependencies } from './storeDependencies';

/** The settings that Delete all data resets. */
export const DEFAULT_PREFERENCES = {
  pensionRateDefault: DEFAULT_PENSION_RATE,
  isHomeAmountHidden: false,
};

export interface SettingsState {
  settings: Settings;
  isRecordUnreadable: boolean;
  readStoredRecords(): void;
  updateSettings(changes: Partial<Settings>): Promise<WriteOutcome>;
  /** Re-reads the iOS tracking status, which the user can change in system settings. */
  refreshTrackingStatus(): Promise<void>;
}

export function createSettingsStore({
  services,
  repository,
  enqueueMutation,
}: StoreDependencies): StoreApi<SettingsState> {
  return createStore((set, get) => ({
    settings: {
      ...DEFAULT_PREFERENCES,
      language: services.device.getPreferredLanguage(),
      disclaimerAccepted: false,
      onboardingCompleted: false,
      trackingStatus: 'unknown',
    },
    isRecordUnreadable: false,

    readStoredRecords() {
      const { records, unreadableCount } = repository.readRecords(SETTINGS_KEY, settingsSchema);
      set({ settings: records[0] ?? get().settings, isRecordUnreadable: unreadableCount > 0 });
    },

    updateSettings: (changes) =>
      enqueueMutation(async () => {
        const settings = { ...get().settings, ...changes };
        const outcome = await repository.writeRecords([[SETTINGS_KEY, settings]]);
        // refreshTrackingStatus can change the state during the write.
        if (outcome === 'saved') set({ settings: { ...get().settings, ...changes } });
        return outcome;
      }),

    async refreshTrackingStatus() {
      if (!services.tracking.hasSystemPrompt) return;
      const trackingStatus = await services.tracking.getStatus().catch(() => 'unknown' as const);
      if (trackingStatus === get().settings.trackingStatus) return;
      // The system's answer applies even if it cannot be stored: a refusal must stop tracking.
      set({ settings: { ...get().settings, trackingStatus } });
      await get().updateSettings({ trackingStatus });
    },
  }));
}
