import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { Screen } from '../../components/Screen';
import type { PlanId } from '../../domain/entitlement';
import type { RootScreenProps } from '../../navigation/routes';
import { BenefitsCard } from './BenefitsCard';
import { LegalLinks } from './LegalLinks';
import { PlanOptions } from './PlanOptions';
import { PlanSkeletons } from './PlanSkeletons';
import { StoreUnavailableCard } from './StoreUnavailableCard';
import { useCheckout } from './useCheckout';
import { usePlans } from './usePlans';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { status: plansStatus, plans, loadPlans } = usePlans();
  const { status, buyPlan, restorePurchases } = useCheckout();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isUnavailable = plansStatus === 'offline' || plansStatus === 'noAnswer';
  // A second purchase while one is pending could charge the user for both.
  const isLocked = status === 'buying' || status === 'restoring' || status === 'pending';

  function renderAction(): ReactElement {
    if (status === 'pending')
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    if (isUnavailable) return <Button label={t('common.tryAgain')} onPress={loadPlans} />;
    const buyLabel = selectedPlan
      ? t(`premium.plans.${selectedPlan.id}.buy`, { price: selectedPlan.displayPrice })
      : t('premium.buy');
    return (
      <Button
        label={buyLabel}
        isBusy={status === 'buying'}
        isDisabled={!selectedPlan || status === 'restoring'}
        onPress={() => selectedPlan && buyPlan(selectedPlan.id)}
      />
    );
  }

  const restoreButton = (
    <Button
      label={t('premium.restore')}
      variant="plain"
      isBusy={status === 'restoring'}
      isDisabled={status === 'buying' || status === 'pending'}
      onPress={restorePurchases}
    />
  );
  return (
    <Screen
      header={<Header dismissal="close" trailing={restoreButton} />}
      footer={
        <Footer>
          <PurchaseNotice status={status} />
          {renderAction()}
        </Footer>
      }
    >
      <BenefitsCard leadingFeature={route.params.feature} />
      {plansStatus === 'loading' && <PlanSkeletons />}
      {isUnavailable && <StoreUnavailableCard cause={plansStatus} />}
      {selectedPlan && (
        <PlanOptions
          plans={plans}
          selectedPlan={selectedPlan}
          isDisabled={isLocked}
          onSelect={setSelectedPlanId}
        />
      )}
      <LegalLinks />
    </Screen>
  );
}
