import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const APPEARANCES = {
  asking: { icon: Camera, tone: 'primary' },
  denied: { icon: CameraOff, tone: 'warning' },
  nothingFound: { icon: ScanSearch, tone: 'primary' },
  recognizerUnavailable: { icon: Hourglass, tone: 'warning' },
  cameraFailed: { icon: CameraOff, tone: 'error' },
} as const;

interface ScannerMessageProps {
  name: keyof typeof APPEARANCES;
  action?: { label: string; onPress: () => void };
}

/** A Scanner state with no camera and no dates. Each one offers typing instead. */
export function ScannerMessage({ name, action }: ScannerMessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`scanner.messages.${name}.title`);
  useAnnouncement(title);
  return (
    <Screen
      header={<Header title={t('scanner.title')} dismissal="close" />}
      footer={
        <Footer>
          {action && <Button {...action} />}
          <Button label={t('scanner.typeDate')} variant="secondary" onPress={navigation.goBack} />
        </Footer>
      }
    >
      <EmptyState
        illustration={<IconTile {...APPEARANCES[name]} size="large" />}
        title={title}
        message={t(`scanner.messages.${name}.message`)}
      />
    </Screen>
  );
}
