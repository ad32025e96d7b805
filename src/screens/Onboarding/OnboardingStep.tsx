import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';

const STEP_NUMBERS = [1, 2, 3] as const;

interface OnboardingStepProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  actions,
  children,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const footer = (
    <Footer style={tw.style('bg-background', !isStacked && 'border-t-0')}>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.step', { stepNumber, stepCount: STEP_NUMBERS.length })}
        style={tw`mb-3 flex-row justify-center gap-1.5`}
      >
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={tw.style(
              'h-1.5 rounded-full',
              number === stepNumber ? 'w-5.5 bg-primary' : 'w-1.5 bg-inputBorder',
            )}
          />
        ))}
      </View>
      {actions}
    </Footer>
  );
  return (
    <Screen header={stepNumber > 1 && <Header />} footer={footer}>
      {children}
    </Screen>
  );
}
