import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { Text } from '../../components/Text';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { OnboardingStep } from './OnboardingStep';

export function OnboardingDisclaimerScreen({
  navigation,
}: RootScreenProps<'OnboardingDisclaimer'>): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  async function acceptDisclaimer(): Promise<void> {
    if (await updateSettings({ disclaimerAccepted: true }))
      navigation.navigate('OnboardingTracking');
  }

  return (
    <OnboardingStep
      stepNumber={2}
      actions={<Button label={t('onboarding.disclaimer.accept')} onPress={acceptDisclaimer} />}
    >
      <Text role="heading" variant="title">
        {t('onboarding.disclaimer.title')}
      </Text>
      <DisclaimerCard />
    </OnboardingStep>
  );
}
