import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { MAX_CALCULATION_COUNT, MAX_REMINDER_COUNT } from '../../constants/limits';
import { formatNumber } from '../../domain/formatNumber';
import { hasExcludedRecords, hasRecordsToAdd, type RestorePlan } from '../../domain/restorePlan';
import { PremiumOffer } from './PremiumOffer';

interface RestoreNoticeProps {
  plan: RestorePlan;
  isPremium: boolean;
}

/** Says whether the whole backup fits and, if not, how to restore the rest. */
export function RestoreNotice({ plan, isPremium }: RestoreNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (!hasExcludedRecords(plan)) {
    return hasRecordsToAdd(plan) ? (
      <Footnote icon={ShieldCheck} message={t('backup.preview.nothingOverwritten')} />
    ) : (
      <Notice tone="primary" message={t('backup.preview.nothingNew')} />
    );
  }
  if (!isPremium) {
    return (
      <PremiumOffer feature={plan.reminders.excludedCount > 0 ? 'reminders' : 'calculations'} />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('backup.preview.maxLimitTitle')}
      message={t('backup.preview.maxLimitMessage', {
        calculationLimit: formatNumber(MAX_CALCULATION_COUNT),
        reminderLimit: formatNumber(MAX_REMINDER_COUNT),
      })}
    />
  );
}
