import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';

export function MissingReminder(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<Header dismissal="close" />}
      footer={
        <Footer>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </Footer>
      }
    >
      <EmptyState
        illustration={<IconTile icon={BellOff} tone="neutral" size="large" />}
        title={t('reminders.missing.title')}
        message={t('reminders.missing.message')}
      />
    </Screen>
  );
}
