import { PENSION_SCHEME_RULES } from '../constants/labourLaw';
import type { GratuityInputs, PensionBase, PensionScheme } from './calculation';
import { addYears } from './calendarDate';
import { sumDecimals } from './decimal';

export const LEAVE_PERIODS = [
  'sinceStart',
  'calendarYear',
  'anniversaryYear',
  'customYear',
] as const;

export type LeavePeriod = (typeof LEAVE_PERIODS)[number];

/** The last values entered in any form. A field is absent until the user first enters it. */
export interface RememberedInputs {
  basicSalary?: number;
  housing?: number;
  transport?: number;
  other?: number;
  startDate?: string;
  /** The last day of a job that had already ended when it was entered. Otherwise null. */
  endDate?: string | null;
  /** Unpaid days over the whole employment. */
  unpaidLeaveDays?: number;
  pensionOn?: boolean;
  /** Present once the user has chosen a scheme. */
  pensionScheme?: PensionScheme;
  /** The rate saved in Settings since pensionScheme was chosen. It replaces the scheme's rate. */
  pensionRate?: number;
  pensionBase?: PensionBase;
  leavePeriod?: LeavePeriod;
  /** The typed first day of the leave year, for customYear. */
  leaveYearStartDate?: string;
}

const CLEARED_JOB_DETAILS: RememberedInputs = {
  housing: 0,
  transport: 0,
  other: 0,
  endDate: null,
  unpaidLeaveDays: 0,
  leavePeriod: undefined,
  leaveYearStartDate: undefined,
};

/** A `startDate` within a year of the remembered one, and not after that job's end, corrects it. */
export function isOtherJob(remembered: RememberedInputs, startDate: string | undefined): boolean {
  if (remembered.startDate === undefined || startDate === undefined) return false;
  if (remembered.endDate && startDate > remembered.endDate) return true;
  return (
    startDate < addYears(remembered.startDate, -1) || startDate > addYears(remembered.startDate, 1)
  );
}

/** `remembered`, or nothing when `startDate` belongs to another job. */
export function getRememberedForJob(
  remembered: RememberedInputs,
  startDate: string | undefined,
): RememberedInputs {
  return isOtherJob(remembered, startDate) ? {} : remembered;
}

/**
 * What to store for a calculation's `entered` values. Another job clears the details of the
 * previous one. A reopened calculation with a different start date stores nothing, so that looking
 * back at an earlier job, however short, does not replace the current one.
 */
export function getRememberedChanges(
  remembered: RememberedInputs,
  entered: RememberedInputs,
  reopenedStartDate?: string,
): RememberedInputs {
  const { startDate, pensionScheme } = entered;
  const isStartDateChanged = Boolean(
    startDate && remembered.startDate && startDate !== remembered.startDate,
  );
  if (isStartDateChanged && startDate === reopenedStartDate) return {};
  return {
    ...(isOtherJob(remembered, startDate) && CLEARED_JOB_DETAILS),
    ...(pensionScheme && { pensionRate: undefined }),
    ...entered,
  };
}

/** The rate of the user's latest choice: a scheme in the form, or a rate in Settings. */
export function getInitialPensionRate(
  { pensionScheme, pensionRate }: RememberedInputs,
  defaultRate: number,
): number {
  if (!pensionScheme) return defaultRate;
  return pensionRate ?? PENSION_SCHEME_RULES[pensionScheme].rate;
}

/**
 * An end date of `today` or later is only a plan. Storing it would turn it into the end of the job
 * once it passed. For the same reason, an unedited `reopenedInputs.endDate` is left out.
 */
export function toRememberedEmployment(
  { basicSalary, startDate, endDate, unpaidLeaveDays }: GratuityInputs,
  today: string,
  reopenedInputs?: GratuityInputs,
): RememberedInputs {
  const employment = { basicSalary, startDate, unpaidLeaveDays };
  if (startDate === reopenedInputs?.startDate && endDate === reopenedInputs.endDate) {
    return employment;
  }
  return { ...employment, endDate: endDate < today ? endDate : null };
}

/** Null while the remembered job goes on. */
export function getPastEndDate({ endDate }: RememberedInputs, today: string): string | null {
  return endDate && endDate < today ? endDate : null;
}

export function getAllowanceTotal({
  housing = 0,
  transport = 0,
  other = 0,
}: RememberedInputs): number {
  return sumDecimals([housing, transport, other]);
}

/**
 * Allowances that add up to `total`, with housing and transport unchanged. Empty if those two exceed
 * `total`: a guess at which one fell would change the pension.
 */
export function splitAllowanceTotal(
  { housing = 0, transport = 0 }: RememberedInputs,
  total: number,
): RememberedInputs {
  const other = sumDecimals([total, -housing, -transport]);
  return other >= 0 ? { housing, transport, other } : {};
}
