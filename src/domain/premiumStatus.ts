import type { Entitlement, PlanId } from './entitlement';

/** `unconfirmed` means that the store's last answer was premium but is too old to honour. */
export type PremiumStatus = PlanId | 'free' | 'lapsed' | 'unconfirmed';

export function getPremiumStatus(
  entitlement: Entitlement | null,
  isActive: boolean,
): PremiumStatus {
  if (!entitlement?.isPremium || entitlement.plan === 'none') {
    return entitlement?.hasBeenPremium ? 'lapsed' : 'free';
  }
  return isActive ? entitlement.plan : 'unconfirmed';
}
