import { addMonths, toCalendarDate, toLocalDate } from '../src/domain/calendarDate';
import type { PlanId, StoreEntitlement } from '../src/domain/entitlement';
import type { Billing, Clock, Plan } from '../src/services/types';
import { createEmitter } from './createEmitter';
import { delay } from './delay';

export type FakeBillingMode =
  'normal' | 'unavailable' | 'refuse' | 'slow' | 'pending' | 'cancelled';

export interface FakeBilling extends Billing {
  mode: FakeBillingMode;
  /** How long each call takes in the slow mode. */
  delayInMilliseconds: number;
  plans: Plan[];
  /** What the store account owns. Assigning it sends no store event. */
  ownedPlanId: PlanId | null;
  /** The plan that awaits payment. It blocks other purchases until emitOwnershipChange. */
  pendingPlanId: PlanId | null;
  purchaseCount: number;
  managementOpenCount: number;
  /** Changes ownership and sends a store event: a refund, a lapse or a completed pending purchase. */
  emitOwnershipChange(planId: PlanId | null): void;
}

const SAMPLE_PLANS: Plan[] = [
  { id: 'monthly', displayPrice: 'AED 7.99', price: 7.99 },
  { id: 'yearly', displayPrice: 'AED 47.99', price: 47.99 },
  { id: 'lifetime', displayPrice: 'AED 99.99', price: 99.99 },
];

export function createFakeBilling(clock: Clock): FakeBilling {
  const changes = createEmitter();

  async function connectToStore(): Promise<void> {
    if (billing.mode === 'slow') await delay(billing.delayInMilliseconds);
    if (billing.mode === 'unavailable') throw new Error('Store query failed: mode is unavailable.');
  }

  function getOwnedEntitlement(): StoreEntitlement {
    const plan = billing.ownedPlanId;
    if (plan === null) return { isPremium: false, plan: 'none', expiresAt: null };
    if (plan === 'lifetime') return { isPremium: true, plan, expiresAt: null };
    const expiryDate = addMonths(
      toCalendarDate(clock.getCurrentTime()),
      plan === 'yearly' ? 12 : 1,
    );
    return { isPremium: true, plan, expiresAt: toLocalDate(expiryDate).toISOString() };
  }

  const billing: FakeBilling = {
    mode: 'normal',
    delayInMilliseconds: 3_000,
    plans: SAMPLE_PLANS,
    ownedPlanId: null,
    pendingPlanId: null,
    purchaseCount: 0,
    managementOpenCount: 0,
    getPlans: () => connectToStore().then(() => billing.plans),
    async purchase(planId) {
      billing.purchaseCount++;
      await connectToStore();
      if (billing.mode === 'pending') billing.pendingPlanId ??= planId;
      if (billing.pendingPlanId !== null) return { outcome: 'pending' };
      if (billing.mode === 'refuse') return { outcome: 'failed' };
      if (billing.mode === 'cancelled') return { outcome: 'cancelled' };
      billing.ownedPlanId = planId;
      return { outcome: 'purchased', ...getOwnedEntitlement() };
    },
    restore: () => connectToStore().then(getOwnedEntitlement),
    getEntitlement: () => connectToStore().then(getOwnedEntitlement),
    subscribeToChanges: changes.subscribe,
    async openSubscriptionManagement() {
      billing.managementOpenCount++;
    },
    emitOwnershipChange(planId) {
      billing.ownedPlanId = planId;
      billing.pendingPlanId = null;
      changes.emit();
    },
  };
  return billing;
}
