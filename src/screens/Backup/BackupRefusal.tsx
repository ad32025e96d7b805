import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BackupPicker, RefusalCause } from './useBackupPicker';

interface BackupRefusalProps {
  cause: RefusalCause;
  picker: BackupPicker;
}

export function BackupRefusal({ cause, picker }: BackupRefusalProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`backup.refusal.${cause}.title`);
  useAnnouncement(title);
  return (
    <Screen
      header={<Header title={t('backup.title')} />}
      footer={
        <Footer>
          <Button
            label={t('backup.chooseAnotherFile')}
            isBusy={picker.isPicking}
            onPress={picker.pickBackup}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={picker.clearSelection} />
        </Footer>
      }
    >
      <EmptyState
        illustration={<IconTile icon={FileX} tone="error" size="large" />}
        title={title}
        message={t(`backup.refusal.${cause}.message`)}
      >
        <Badge label={t('backup.refusal.nothingChanged')} />
      </EmptyState>
    </Screen>
  );
}
