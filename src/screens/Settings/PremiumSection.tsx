import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { DividedCard } from '../../components/DividedCard';
import { ListItem } from '../../components/ListItem';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { getPremiumStatus } from '../../domain/premiumStatus';
import { useEntitlement, useIsPremium } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';
import { usePurchaseRestore } from '../../hooks/usePurchaseRestore';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { PremiumStatusCard } from './PremiumStatusCard';

export function PremiumSection(): ReactElement {
  const entitlement = useEntitlement((state) => state.entitlement);
  const status = getPremiumStatus(entitlement, useIsPremium());
  return (
    <>
      <PremiumStatusCard status={status} expiresAt={entitlement?.expiresAt ?? null} />
      {/* The key clears the notice of an earlier restore when the status changes. */}
      <StoreActions key={status} isSubscriber={status === 'monthly' || status === 'yearly'} />
    </>
  );
}

function StoreActions({ isSubscriber }: { isSubscriber: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const { showError } = useFeedback();
  const { status, restorePurchases } = usePurchaseRestore();
  const isRestoring = status === 'restoring';

  function manageSubscription(): void {
    billing.openSubscriptionManagement().catch(() => showError(t('errors.openFailed')));
  }

  return (
    <>
      <PurchaseNotice status={status} />
      <DividedCard>
        {isSubscriber && (
          <ListItem
            icon={CreditCard}
            title={t('premium.status.manage')}
            onPress={manageSubscription}
          />
        )}
        <ListItem
          icon={RotateCcw}
          title={t('premium.status.restore')}
          subtitle={isRestoring ? t('premium.restoring') : undefined}
          trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.primary} />}
          aria-busy={isRestoring}
          onPress={() => void restorePurchases()}
        />
      </DividedCard>
    </>
  );
}
