import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';

const ICONS = { offline: WifiOff, noAnswer: CloudOff };

export function StoreUnavailableCard({ cause }: { cause: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  useAnnouncement(t('premium.unavailable.title'));
  return (
    <Card style={tw`items-center py-7`}>
      <IconTile icon={ICONS[cause]} tone="warning" size="large" />
      <View style={tw`max-w-72 gap-1`}>
        <Text role="heading" variant="heading" align="center">
          {t('premium.unavailable.title')}
        </Text>
        <Text variant="label" weight="regular" color="textMuted" align="center">
          {t(`premium.unavailable.${cause}`)}
        </Text>
      </View>
    </Card>
  );
}
