import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { Screen } from '../../components/Screen';
import type { PlanId } from '../../domain/entitlement';
import { useIsStacked } from '../../hooks/useIsStacked';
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
  const isStacked = useIsStacked();
  const { status: plansStatus, plans, isLoading, loadPlans } = usePlans();
  const { status, buyPlan, restorePurchases } = useCheckout({ shouldToastOutcome: isStacked });
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isUnavailable = plansStatus === 'offline' || plansStatus === 'noAnswer';
  // A second purchase while one is pending could charge the user for both.
  const isLocked = status === 'buying' || status === 'restoring' || status === 'pending';

  function renderAction(): ReactElement {
    if (status === 'pending')
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    if (isUnavailable)
      return <Button label={t('common.tryAgain')} isBusy={isLoading} onPress={loadPlans} />;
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

  const unavailableCard = isUnavailable && <StoreUnavailableCard cause={plansStatus} />;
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
          {/* With large text a lasting notice would leave too little room to choose a plan. */}
          {(!isStacked || status === 'pending') && <PurchaseNotice status={status} />}
          {renderAction()}
        </Footer>
      }
    >
      {/* With large text the benefits fill the window and would hide the message. */}
      {isStacked && unavailableCard}
      <BenefitsCard leadingFeature={route.params.feature} />
      {!isStacked && unavailableCard}
      {plansStatus === 'loading' && <PlanSkeletons />}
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
