import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayCountField } from '../../components/fields/DayCountField';
import { formatShortDate } from '../../domain/formatDate';
import { useLanguage } from '../../hooks/useLanguage';
import type { LeaveFormValues } from './leaveFormSchema';
import { getPeriodStartDate } from './leavePeriod';

/** The labels name the counted period as soon as it is known. */
export function LeaveDayFields(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useFormContext<LeaveFormValues>();
  const periodStartDate = useWatch({ control: form.control, compute: getPeriodStartDate });
  const date = periodStartDate && formatShortDate(periodStartDate, language);
  return (
    <>
      <DayCountField
        form={form}
        name="taken"
        label={date ? t('forms.leave.takenSince', { date }) : t('forms.leave.taken')}
        hint={t('forms.leave.takenHint')}
        allowFraction
      />
      <DayCountField
        form={form}
        name="carried"
        label={date ? t('forms.leave.carriedFrom', { date }) : t('forms.leave.carried')}
        hint={t('forms.leave.carriedHint')}
        allowFraction
      />
      <DayCountField
        form={form}
        name="unpaidLeaveDays"
        label={date ? t('forms.leave.unpaidSince', { date }) : t('forms.unpaidLeaveDays')}
        hint={t('forms.leave.unpaidHint')}
        isLast
      />
    </>
  );
}
