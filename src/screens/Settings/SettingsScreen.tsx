import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '../../components/DividedCard';
import { ListItem } from '../../components/ListItem';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { LanguageRow } from './LanguageRow';
import { PensionRateRow } from './PensionRateRow';
import { PremiumSection } from './PremiumSection';
import { ReminderDeliverySection } from './ReminderDeliverySection';
import { TrackingRow } from './TrackingRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  return (
    <Screen header={<TabHeader title={t('tabs.Settings')} />}>
      <PremiumSection />
      <Section title={t('settings.preferences')}>
        <DividedCard>
          <LanguageRow />
          <PensionRateRow />
          <TrackingRow />
        </DividedCard>
      </Section>
      <ReminderDeliverySection />
      <Section title={t('settings.data')}>
        <DividedCard>
          <ListItem
            icon={Archive}
            title={t('backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
          <DeleteAllDataRow />
        </DividedCard>
      </Section>
      <Section title={t('settings.about')}>
        <DividedCard>
          <ListItem
            icon={Info}
            tone="neutral"
            title={t('settings.disclaimer')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListItem
            icon={BookOpen}
            tone="neutral"
            title={t('settings.sources.title')}
            onPress={() => navigation.navigate('Sources')}
          />
          <ListItem
            icon={ShieldCheck}
            tone="neutral"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </DividedCard>
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {`${t('appName')} · ${t('settings.version', { version: device.appVersion })}`}
      </Text>
    </Screen>
  );
}
