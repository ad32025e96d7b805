import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DividedCard } from '../../components/DividedCard';
import { Explanation } from '../../components/Explanation';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getBackupFileName, serializeBackup } from '../../domain/backupFile';
import { hasRememberedInputs } from '../../domain/restorePlan';
import { useCalculations, useReminders, useToday } from '../../hooks/storeSelectors';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useServices } from '../../hooks/useServices';
import { BackupSummaryCard } from './BackupSummaryCard';
import type { BackupPicker } from './useBackupPicker';
import { useUserData } from './useUserData';

export function BackupOverview({ picker }: { picker: BackupPicker }): ReactElement {
  const { t } = useTranslation();
  const { clock, files } = useServices();
  const { showError } = useFeedback();
  const isStacked = useIsStacked();
  const today = useToday();
  const data = useUserData();
  const unreadableCount =
    useCalculations((state) => state.unreadableCount) +
    useReminders((state) => state.unreadableCount);
  const { isBusy: isSharing, runAction } = useBusyAction();
  const hasData =
    data.calculations.length > 0 || data.reminders.length > 0 || hasRememberedInputs(data);

  // No confirmation follows: the share sheet does not report whether the file was saved.
  async function shareBackup(): Promise<void> {
    const createdAt = clock.getCurrentTime().toISOString();
    const text = serializeBackup({ ...data, createdAt }, t('backup.salaryNotice'));
    await files
      .shareJson(text, getBackupFileName(today))
      .catch(() => showError(t('backup.saveFailed')));
  }

  function getCaption(): string | undefined {
    if (!hasData) return t('backup.nothingToBackUp');
    return hasRememberedInputs(data) ? t('backup.includesRememberedInputs') : undefined;
  }

  // With large text two buttons in the footer leave little room for the content.
  const isRestoreInContent = isStacked && hasData;
  const restoreButton = (
    <Button
      label={t('backup.chooseFile')}
      variant={hasData ? 'secondary' : 'primary'}
      isBusy={picker.isPicking}
      onPress={picker.pickBackup}
    />
  );
  const salaryNotice = hasData && <Notice tone="warning" message={t('backup.salaryNotice')} />;
  return (
    <Screen
      header={<Header title={t('backup.title')} />}
      footer={
        <Footer>
          {hasData && (
            <Button
              label={t('backup.save')}
              icon={Share}
              isBusy={isSharing}
              onPress={() => void runAction(shareBackup)}
            />
          )}
          {!isRestoreInContent && restoreButton}
        </Footer>
      }
    >
      {isStacked && salaryNotice}
      <BackupSummaryCard title={t('backup.onThisPhone')} data={data} caption={getCaption()} />
      {unreadableCount > 0 && <Notice tone="warning" message={t('backup.unreadableRecords')} />}
      {isRestoreInContent && restoreButton}
      <DividedCard>
        <Explanation
          icon={Archive}
          title={t('backup.saveTitle')}
          message={t('backup.saveMessage')}
        />
        <Explanation
          icon={ArchiveRestore}
          title={t('backup.restoreTitle')}
          message={t('backup.restoreMessage')}
        />
      </DividedCard>
      {!isStacked && salaryNotice}
    </Screen>
  );
}
