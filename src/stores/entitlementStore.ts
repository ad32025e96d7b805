import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  isEntitlementActive,
  type Entitlement,
  type PlanId,
  type StoreEntitlement,
} from '../domain/entitlement';
import { entitlementSchema } from '../domain/recordSchemas';
import type { PurchaseResult } from '../services/types';
import { ENTITLEMENT_KEY } from './persistence/recordFormat';
import type { StoreDependencies } from './storeDependencies';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unavailable';

export interface EntitlementState {
  entitlement: Entitlement | null;
  isPremium: boolean;
  /** True once the launch's store query has succeeded or failed. */
  hasQueriedStore: boolean;
  readStoredRecords(): void;
  /** Evaluates the cached entitlement at the current time, updates isPremium and returns it. */
  checkPremium(): boolean;
  refreshEntitlement(): Promise<void>;
  purchasePlan(planId: PlanId): Promise<PurchaseResult['outcome']>;
  restorePurchases(): Promise<RestoreOutcome>;
}

export function createEntitlementStore({
  services: { billing, clock },
  repository,
  enqueueMutation,
}: StoreDependencies): StoreApi<EntitlementState> {
  return createStore((set, get) => {
    // Counts refreshes, purchases and restores, so that a slow query cannot undo a newer answer.
    let lastSequenceNumber = 0;
    let appliedSequenceNumber = 0;

    async function applyStoreAnswer(
      answer: StoreEntitlement,
      sequenceNumber: number,
    ): Promise<void> {
      if (sequenceNumber < appliedSequenceNumber) return;
      appliedSequenceNumber = sequenceNumber;
      const entitlement: Entitlement = {
        isPremium: answer.isPremium,
        plan: answer.plan,
        expiresAt: answer.expiresAt,
        lastCheckedAt: clock.getCurrentTime().toISOString(),
        hasBeenPremium: answer.isPremium || (get().entitlement?.hasBeenPremium ?? false),
      };
      // The record is only a cache, so a purchase takes effect even if the write fails.
      set({ entitlement, isPremium: answer.isPremium });
      await enqueueMutation(() => repository.writeRecords([[ENTITLEMENT_KEY, entitlement]]));
    }

    return {
      entitlement: null,
      isPremium: false,
      hasQueriedStore: false,

      readStoredRecords() {
        const { records } = repository.readRecords(ENTITLEMENT_KEY, entitlementSchema);
        set({ entitlement: records[0] ?? null });
        get().checkPremium();
      },

      checkPremium() {
        const isPremium = isEntitlementActive(get().entitlement, clock.getCurrentTime());
        if (isPremium !== get().isPremium) set({ isPremium });
        return isPremium;
      },

      async refreshEntitlement() {
        const sequenceNumber = ++lastSequenceNumber;
        const answer = await billing.getEntitlement().catch(() => null);
        if (answer) await applyStoreAnswer(answer, sequenceNumber);
        get().checkPremium();
        set({ hasQueriedStore: true });
      },

      async purchasePlan(planId) {
        const result = await billing.purchase(planId).catch(() => ({ outcome: 'failed' as const }));
        if (result.outcome === 'purchased') await applyStoreAnswer(result, ++lastSequenceNumber);
        return result.outcome;
      },

      async restorePurchases() {
        const sequenceNumber = ++lastSequenceNumber;
        const answer = await billing.restore().catch(() => null);
        if (!answer) return 'unavailable';
        // A restored purchase outranks the queries made meanwhile. An empty answer does not.
        await applyStoreAnswer(answer, answer.isPremium ? ++lastSequenceNumber : sequenceNumber);
        return get().isPremium ? 'restored' : 'nothingToRestore';
      },
    };
  });
}
