import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '../../domain/entitlement';
import { useIsPremium } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';
import { usePurchases, type PurchaseStatus } from '../../hooks/usePurchases';

export interface Checkout {
  status: PurchaseStatus;
  buyPlan(planId: PlanId): void;
  restorePurchases(): void;
}

/** The Paywall's store requests. It confirms and goes back once premium starts, by any route. */
export function useCheckout({ shouldToastOutcome }: { shouldToastOutcome: boolean }): Checkout {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, showInformation, showError } = useFeedback();
  const { status, buyPlan, restorePurchases } = usePurchases();
  const isPremium = useIsPremium();
  // goBack pops the top screen, which is not the Paywall after a notification opened a reminder.
  const isFocused = useIsFocused();
  const hasConfirmedRef = useRef(false);
  const isRestore = status === 'restoring' || status === 'restored';

  useEffect(() => {
    if (!isPremium || !isFocused || hasConfirmedRef.current) return;
    hasConfirmedRef.current = true;
    showSuccess(t(isRestore ? 'premium.restored' : 'premium.unlocked'));
    navigation.goBack();
  }, [isFocused, isPremium, isRestore, navigation, showSuccess, t]);

  /** The store can answer after the user has closed the Paywall. */
  function reportLateOutcome(outcome: PurchaseStatus | null): void {
    if (hasConfirmedRef.current) return;
    if (outcome === 'purchased') showSuccess(t('premium.unlocked'));
    else if (outcome === 'restored') showSuccess(t('premium.restored'));
    else if (outcome === 'failed') showError(t('premium.notices.failed'));
  }

  function toastOutcome(outcome: PurchaseStatus | null): void {
    if (outcome === 'nothingToRestore') showInformation(t('premium.notices.nothingToRestore'));
    else if (outcome === 'failed' || outcome === 'unavailable')
      showError(t(`premium.notices.${outcome}`));
  }

  function reportOutcome(outcome: PurchaseStatus | null): void {
    if (!navigation.isFocused()) reportLateOutcome(outcome);
    else if (shouldToastOutcome) toastOutcome(outcome);
  }

  return {
    status,
    buyPlan: (planId) => void buyPlan(planId).then(reportOutcome),
    restorePurchases: () => void restorePurchases().then(reportOutcome),
  };
}
