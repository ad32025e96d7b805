import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListItem } from '../../components/ListItem';
import { RadioCard } from '../../components/RadioCard';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { TrackingStatus } from '../../domain/settings';
import { useSettings } from '../../hooks/storeSelectors';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useServices } from '../../hooks/useServices';
import { useTrackingPrompt } from '../../hooks/useTrackingPrompt';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export function TrackingRow(): ReactElement {
  const { t } = useTranslation();
  const { tracking } = useServices();
  const { openSystemSettings } = useExternalLinks();
  const showTrackingPrompt = useTrackingPrompt();
  const updateSettings = useUpdateSettings();
  const status = useSettings((state) => state.settings.trackingStatus);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseStatus(trackingStatus: TrackingStatus): void {
    setIsSheetOpen(false);
    void updateSettings({ trackingStatus });
  }

  function renderChoice(): ReactElement {
    if (!tracking.hasSystemPrompt) {
      return (
        <>
          <RadioCard
            title={t('onboarding.tracking.allow')}
            isSelected={status === 'granted'}
            onPress={() => chooseStatus('granted')}
          />
          <RadioCard
            title={t('onboarding.tracking.deny')}
            isSelected={status === 'denied'}
            onPress={() => chooseStatus('denied')}
          />
        </>
      );
    }
    // iOS lists Allow Tracking in its settings only after the prompt has been answered.
    if (status === 'unknown') {
      return (
        <Button
          label={t('common.continue')}
          onPress={async () => chooseStatus(await showTrackingPrompt())}
        />
      );
    }
    return <Button label={t('common.openSettings')} onPress={openSystemSettings} />;
  }

  return (
    <>
      <ListItem
        icon={Megaphone}
        title={t('settings.tracking')}
        subtitle={t(`settings.trackingStatus.${status}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('settings.tracking')}
          onClose={() => setIsSheetOpen(false)}
          footer={renderChoice()}
        >
          <Text color="textMuted">{t('onboarding.tracking.adsMessage')}</Text>
          {tracking.hasSystemPrompt && status !== 'unknown' && (
            <Text color="textMuted">{t('settings.trackingSystemHint')}</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
