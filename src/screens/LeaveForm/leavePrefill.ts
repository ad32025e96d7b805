import { readDateOrNull, toDateText, toDayCountText } from '../../domain/fieldText';
import {
  getPastEndDate,
  getRememberedForJob,
  type RememberedInputs,
} from '../../domain/rememberedInputs';
import type { FormDefaults } from '../../hooks/useFormDefaults';
import { isPeriodAsked, type LeavePeriodValues } from './leavePeriod';

/** Empty when `startDateText` is another job's. */
function getJob(remembered: RememberedInputs, startDateText: string): RememberedInputs {
  return getRememberedForJob(remembered, readDateOrNull(startDateText) ?? undefined);
}

/** Leave stops accruing on the last day of a job. */
export function getAsOfDatePrefill(
  { remembered, today }: FormDefaults,
  { startDate }: Pick<LeavePeriodValues, 'startDate'>,
): string {
  return toDateText(getPastEndDate(getJob(remembered, startDate), today) ?? today);
}

/** The remembered unpaid days cover the whole employment, so a leave year gets none. */
export function getUnpaidDaysPrefill(
  { remembered }: FormDefaults,
  values: LeavePeriodValues,
): string {
  const isSinceStart = values.period === 'sinceStart' || !isPeriodAsked(values);
  return isSinceStart ? toDayCountText(getJob(remembered, values.startDate).unpaidLeaveDays) : '';
}
