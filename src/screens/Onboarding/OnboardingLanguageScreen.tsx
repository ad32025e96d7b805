import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { LanguageOptions } from '../../components/LanguageOptions';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';
import type { RootScreenProps } from '../../navigation/routes';
import { OnboardingStep } from './OnboardingStep';

export function OnboardingLanguageScreen({
  navigation,
}: RootScreenProps<'OnboardingLanguage'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const introduction = <Text color="textMuted">{t('onboarding.introduction')}</Text>;
  return (
    <OnboardingStep
      stepNumber={1}
      actions={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('OnboardingDisclaimer')}
        />
      }
    >
      <View style={tw`grow justify-center gap-3 py-6`}>
        {!isStacked && <Logo size={72} />}
        <Text role="heading" variant="display" style={tw`mt-3`}>
          {t('onboarding.headline')}
        </Text>
        <Text variant="title" weight="regular" color="textMuted">
          {t('onboarding.otherLanguageHeadline')}
        </Text>
        {!isStacked && introduction}
      </View>
      <LanguageOptions />
      {isStacked && introduction}
    </OnboardingStep>
  );
}
