import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { Backup } from '../../domain/backupFile';
import { toCalendarDate } from '../../domain/calendarDate';
import { formatLongDate } from '../../domain/formatDate';
import {
  hasExcludedRecords,
  hasRecordsToAdd,
  hasRememberedInputs,
  planRestore,
} from '../../domain/restorePlan';
import { useIsPremium, useToday } from '../../hooks/storeSelectors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { restoreBackup } from '../../stores/restoreBackup';
import { BackupSummaryCard } from './BackupSummaryCard';
import { RestoreChanges } from './RestoreChanges';
import { RestoreNotice } from './RestoreNotice';
import { useUserData } from './useUserData';

interface RestorePreviewProps {
  backup: Backup;
  onClose: () => void;
}

export function RestorePreview({ backup, onClose }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const isStacked = useIsStacked();
  const stores = useStores();
  const { showSuccess, showWriteError } = useFeedback();
  const current = useUserData();
  const isPremium = useIsPremium();
  const today = useToday();
  const { isBusy: isRestoring, runAction } = useBusyAction();
  const plan = useMemo(
    () => planRestore(backup, current, { isPremium, today }),
    [backup, current, isPremium, today],
  );
  const title = t('backup.preview.createdOn', {
    date: formatLongDate(toCalendarDate(new Date(backup.createdAt)), language),
  });
  useAnnouncement(title);

  async function confirmRestore(): Promise<void> {
    const result = await restoreBackup(stores, backup);
    if (result.outcome !== 'saved') {
      showWriteError(result.outcome);
    } else if (hasExcludedRecords(result.plan)) {
      // The preview stays open, so that the rest can follow a purchase without picking again.
      showSuccess(t('backup.preview.partlyRestored'));
    } else {
      showSuccess(t('backup.preview.restored'));
      onClose();
    }
  }

  const buttonStyle = !isStacked && tw`flex-1`;
  return (
    <Screen
      header={<Header title={t('backup.title')} />}
      footer={
        <Footer style={!isStacked && tw`flex-row gap-3`}>
          {hasRecordsToAdd(plan) ? (
            <>
              <Button
                label={t('common.cancel')}
                variant="secondary"
                onPress={onClose}
                style={buttonStyle}
              />
              <Button
                label={t('backup.preview.restore')}
                isBusy={isRestoring}
                onPress={() => void runAction(confirmRestore)}
                style={buttonStyle}
              />
            </>
          ) : (
            <Button label={t('common.done')} onPress={onClose} style={buttonStyle} />
          )}
        </Footer>
      }
    >
      <BackupSummaryCard title={title} data={backup} />
      <Section title={t('backup.preview.changes')}>
        <RestoreChanges plan={plan} hasInputsInBackup={hasRememberedInputs(backup)} />
      </Section>
      <RestoreNotice plan={plan} isPremium={isPremium} />
    </Screen>
  );
}
