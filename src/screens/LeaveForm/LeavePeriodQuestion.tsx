import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { formatShortDate } from '../../domain/formatDate';
import type { LeavePeriod } from '../../domain/rememberedInputs';
import { useLanguage } from '../../hooks/useLanguage';
import type { LeaveFormValues } from './leaveFormSchema';
import { getPeriodStartDate, isCustomDateAsked, isPeriodAsked } from './leavePeriod';

/** The most used first, and the one that needs a date last, next to its field. */
const PERIODS: LeavePeriod[] = ['calendarYear', 'anniversaryYear', 'sinceStart', 'customYear'];

function listPeriodOptions(
  values: LeaveFormValues,
): { period: LeavePeriod; firstDate: string | null }[] {
  if (!isPeriodAsked(values)) return [];
  return PERIODS.map((period) => ({
    period,
    firstDate: getPeriodStartDate({ ...values, period, leaveYearStartDate: '' }),
  }));
}

export function LeavePeriodQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useFormContext<LeaveFormValues>();
  const options = useWatch({ control: form.control, compute: listPeriodOptions });
  const hasDateField = useWatch({ control: form.control, compute: isCustomDateAsked });
  if (options.length === 0) return null;
  return (
    <>
      <ChoiceField
        form={form}
        name="period"
        label={t('forms.leave.periodQuestion')}
        choices={options.map(({ period, firstDate }) => ({
          value: period,
          title: t(`forms.leave.periods.${period}`),
          description: firstDate
            ? t('forms.leave.periodStart', { date: formatShortDate(firstDate, language) })
            : undefined,
        }))}
      />
      {hasDateField && (
        <DateField form={form} name="leaveYearStartDate" label={t('forms.leave.yearStartDate')} />
      )}
    </>
  );
}
