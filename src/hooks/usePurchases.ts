import { useRef, useState } from 'react';

import type { PlanId } from '../domain/entitlement';
import type { PurchaseResult } from '../services/types';
import type { RestoreOutcome } from '../stores/entitlementStore';
import { useEntitlement } from './storeSelectors';

/** The running request, or the outcome of the last one. */
export type PurchaseStatus =
  'idle' | 'buying' | 'restoring' | PurchaseResult['outcome'] | RestoreOutcome;

export interface Purchases {
  status: PurchaseStatus;
  /** Resolves to the outcome, or to null when another request is running. */
  buyPlan(planId: PlanId): Promise<PurchaseStatus | null>;
  /** Resolves to the outcome, or to null when another request is running. */
  restorePurchases(): Promise<PurchaseStatus | null>;
}

export function usePurchases(): Purchases {
  const purchasePlan = useEntitlement((state) => state.purchasePlan);
  const restorePurchases = useEntitlement((state) => state.restorePurchases);
  const [status, setStatus] = useState<PurchaseStatus>('idle');
  // The second press of a double tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runRequest(
    runningStatus: PurchaseStatus,
    sendRequest: () => Promise<PurchaseStatus>,
  ): Promise<PurchaseStatus | null> {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setStatus(runningStatus);
    const outcome = await sendRequest();
    isRunningRef.current = false;
    setStatus(outcome);
    return outcome;
  }

  return {
    status,
    buyPlan: (planId) => runRequest('buying', () => purchasePlan(planId)),
    restorePurchases: () => runRequest('restoring', restorePurchases),
  };
}
