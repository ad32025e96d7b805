import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { RadioCard } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import type { PlanId } from '../../domain/entitlement';
import { calculateYearlySaving } from '../../domain/storePrices';
import { useTheme } from '../../hooks/useTheme';
import type { Plan } from '../../services/types';

interface PlanOptionsProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanOptions({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');

  function renderSaving({ id, price }: Plan): ReactElement | null {
    if (id !== 'yearly' || !monthlyPlan) return null;
    const percentage = calculateYearlySaving(monthlyPlan.price, price);
    return percentage > 0 ? <Badge label={t('premium.saving', { percentage })} /> : null;
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('premium.choosePlan')} style={tw`gap-2`}>
        {plans.map((plan) => (
          <RadioCard
            key={plan.id}
            title={t(`premium.plans.${plan.id}.name`)}
            description={t(`premium.plans.${plan.id}.period`)}
            value={plan.displayPrice}
            badge={renderSaving(plan)}
            isSelected={plan.id === selectedPlan.id}
            isDisabled={isDisabled}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" align="center" style={tw`px-3`}>
        {t(`premium.plans.${selectedPlan.id}.renewal`, { price: selectedPlan.displayPrice })}
      </Text>
    </>
  );
}
