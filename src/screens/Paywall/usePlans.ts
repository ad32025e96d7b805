import { useCallback, useState } from 'react';

import type { Language } from '../../domain/language';
import { formatStorePrice } from '../../domain/storePrices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useNetworkRequest } from '../../hooks/useNetworkRequest';
import { useServices } from '../../hooks/useServices';
import type { Plan } from '../../services/types';

export interface StorePlans {
  status: 'loading' | 'ready' | 'offline' | 'noAnswer';
  /** Empty unless `status` is ready. */
  plans: Plan[];
  /** Also true during a retry while offline, which leaves `status` unchanged. */
  isLoading: boolean;
  loadPlans(): void;
}

function formatPlan(plan: Plan, language: Language): Plan {
  return { ...plan, displayPrice: formatStorePrice(plan.displayPrice, language) };
}

export function usePlans(): StorePlans {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const [storePlans, setStorePlans] = useState<Plan[]>([]);
  const [isLoading, setIsLoading] = useState(true);

  const loadPlans = useCallback(() => {
    setIsLoading(true);
    void billing
      .getPlans()
      .then(setStorePlans)
      // A failed reload keeps the plans that are already on screen.
      .catch(() => undefined)
      .then(() => setIsLoading(false));
  }, [billing]);
  useNetworkRequest(loadPlans);

  const plans = storePlans.map((plan) => formatPlan(plan, language));
  if (!isOnline) return { status: 'offline', plans: [], isLoading, loadPlans };
  if (plans.length > 0) return { status: 'ready', plans, isLoading, loadPlans };
  return { status: isLoading ? 'loading' : 'noAnswer', plans, isLoading, loadPlans };
}
