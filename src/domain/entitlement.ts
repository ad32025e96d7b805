import { OFFLINE_ENTITLEMENT_DAYS } from '../constants/limits';
import { MILLISECONDS_PER_DAY } from './calendarDate';

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** A store's answer. It is the truth even when expiresAt is past (grace period) or null. */
export interface StoreEntitlement {
  isPremium: boolean;
  plan: PlanId | 'none';
  expiresAt: string | null;
}

export interface Entitlement extends StoreEntitlement {
  /** ISO 8601 time of the last successful store query. */
  lastCheckedAt: string;
  /** True once any answer was premium, which tells a lapsed user from a free one. */
  hasBeenPremium: boolean;
}

/** A lastCheckedAt more than one day ahead of `now` means that the clock was set back. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPremium) return false;
  const ageInDays = (now.getTime() - Date.parse(entitlement.lastCheckedAt)) / MILLISECONDS_PER_DAY;
  return ageInDays >= -1 && ageInDays <= OFFLINE_ENTITLEMENT_DAYS;
}
