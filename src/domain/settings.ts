import type { Language } from './language';

export const TRACKING_STATUSES = ['unknown', 'granted', 'denied'] as const;

export type TrackingStatus = (typeof TRACKING_STATUSES)[number];

export interface Settings {
  language: Language;
  disclaimerAccepted: boolean;
  /** Separate from trackingStatus, which stays unknown when iOS shows no prompt. */
  onboardingCompleted: boolean;
  trackingStatus: TrackingStatus;
  pensionRateDefault: number;
  isHomeAmountHidden: boolean;
}
