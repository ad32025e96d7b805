import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DividedCard } from '../../components/DividedCard';
import { Explanation } from '../../components/Explanation';
import { Text } from '../../components/Text';
import type { TrackingStatus } from '../../domain/settings';
import { useServices } from '../../hooks/useServices';
import { useTrackingPrompt } from '../../hooks/useTrackingPrompt';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { OnboardingStep } from './OnboardingStep';

const TOPICS = [
  { name: 'data', icon: Lock },
  { name: 'ads', icon: Megaphone },
  { name: 'choice', icon: ToggleRight },
] as const;

export function OnboardingTrackingScreen(): ReactElement {
  const { t } = useTranslation();
  const { tracking } = useServices();
  const showTrackingPrompt = useTrackingPrompt();
  const updateSettings = useUpdateSettings();

  function completeOnboarding(trackingStatus: TrackingStatus): void {
    void updateSettings({ trackingStatus, onboardingCompleted: true });
  }

  // App Review requires one neutral button before the system prompt.
  const actions = tracking.hasSystemPrompt ? (
    <Button
      label={t('common.continue')}
      onPress={async () => completeOnboarding(await showTrackingPrompt())}
    />
  ) : (
    <>
      <Button
        variant="secondary"
        label={t('onboarding.tracking.allow')}
        onPress={() => completeOnboarding('granted')}
      />
      <Button
        variant="secondary"
        label={t('onboarding.tracking.deny')}
        onPress={() => completeOnboarding('denied')}
      />
    </>
  );

  return (
    <OnboardingStep stepNumber={3} actions={actions}>
      <Text role="heading" variant="title">
        {t('onboarding.tracking.title')}
      </Text>
      <DividedCard>
        {TOPICS.map(({ name, icon }) => (
          <Explanation
            key={name}
            icon={icon}
            title={t(`onboarding.tracking.${name}Title`)}
            message={t(`onboarding.tracking.${name}Message`)}
          />
        ))}
      </DividedCard>
    </OnboardingStep>
  );
}
