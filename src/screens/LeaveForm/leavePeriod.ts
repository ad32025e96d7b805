import type { LeaveInputs } from '../../domain/calculation';
import { addYears } from '../../domain/calendarDate';
import { readDateOrNull } from '../../domain/fieldText';
import { canCountLeaveYear, getLeaveYearStartDate } from '../../domain/leave';
import { LEAVE_PERIODS, type LeavePeriod } from '../../domain/rememberedInputs';

export interface LeavePeriodValues {
  startDate: string;
  asOfDate: string;
  /** Null until answered. */
  period: LeavePeriod | null;
  /** The typed date, for customYear. */
  leaveYearStartDate: string;
}

export interface ServiceDates {
  startDate: string;
  asOfDate: string;
}

/** Null until both dates parse. */
export function readServiceDates(values: LeavePeriodValues): ServiceDates | null {
  const startDate = readDateOrNull(values.startDate);
  const asOfDate = readDateOrNull(values.asOfDate);
  return startDate && asOfDate ? { startDate, asOfDate } : null;
}

export function isPeriodAsked(values: LeavePeriodValues): boolean {
  const dates = readServiceDates(values);
  return dates !== null && canCountLeaveYear(dates.startDate, dates.asOfDate);
}

export function isCustomDateAsked(values: LeavePeriodValues): boolean {
  return values.period === 'customYear' && isPeriodAsked(values);
}

export function isInYearEndingOn(date: string, asOfDate: string): boolean {
  return date <= asOfDate && addYears(date, 1) > asOfDate;
}

/** The first day counted. Null while the answers leave it open. */
export function getPeriodStartDate(values: LeavePeriodValues): string | null {
  const dates = readServiceDates(values);
  if (!dates || dates.asOfDate < dates.startDate) return null;
  const { startDate, asOfDate } = dates;
  if (values.period === 'sinceStart' || !isPeriodAsked(values)) return startDate;
  if (values.period === null) return null;
  if (values.period !== 'customYear') {
    return getLeaveYearStartDate(values.period, startDate, asOfDate);
  }
  const date = readDateOrNull(values.leaveYearStartDate);
  return date && date >= startDate && isInYearEndingOn(date, asOfDate) ? date : null;
}

/** The answer that gave `inputs`. Null if the question was not asked. */
export function inferLeavePeriod(inputs: LeaveInputs): LeavePeriod | null {
  const { startDate, asOfDate, leaveYearStartDate = null } = inputs;
  if (!canCountLeaveYear(startDate, asOfDate)) return null;
  const matchingPeriod = LEAVE_PERIODS.find(
    (period) => getLeaveYearStartDate(period, startDate, asOfDate) === leaveYearStartDate,
  );
  return matchingPeriod ?? 'customYear';
}

/** Moves a leave year's first day on by whole years, into the year that contains `asOfDate`. */
export function advanceLeaveYearStartDate(date: string, asOfDate: string): string | null {
  return getLeaveYearStartDate('anniversaryYear', date, asOfDate);
}
