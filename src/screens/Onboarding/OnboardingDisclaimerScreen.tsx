import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { OnboardingStep } from './OnboardingStep';

export function OnboardingDisclaimerScreen({
  navigation,
}: RootScreenProps<'OnboardingDisclaimer'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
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
      <Text role="heading" variant="title" style={tw`mb-2`}>
        {t('onboarding.disclaimer.title')}
      </Text>
      <DisclaimerCard />
    </OnboardingStep>
  );
}
