import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLAN_IDS } from '../../domain/entitlement';
import { useTheme } from '../../hooks/useTheme';

/** The outline of the plan cards, so that the layout holds still when the prices arrive. */
export function PlanSkeletons(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('premium.loadingPlans')} style={tw`gap-2`}>
      {PLAN_IDS.map((planId) => (
        <View
          key={planId}
          style={tw`h-17 flex-row items-center gap-3 rounded-card bg-surface px-4`}
        >
          <View style={tw`h-5.5 w-5.5 rounded-full bg-surfaceMuted`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-3.5 w-20 rounded-full bg-surfaceMuted`} />
            <View style={tw`h-2.5 w-30 rounded-full bg-surfaceMuted`} />
          </View>
          <View style={tw`h-3.5 w-18 rounded-full bg-surfaceMuted`} />
        </View>
      ))}
    </View>
  );
}
