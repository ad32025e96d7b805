import type { GratuityInputs, PensionBase, PensionScheme } from './calculation';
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
  pensionBase?: PensionBase;
  leavePeriod?: LeavePeriod;
  /** The typed first day of the leave year, for customYear. */
  leaveYearStartDate?: string;
}

const CLEARED_JOB_DETAILS: RememberedInputs = {
  endDate: null,
  unpaidLeaveDays: 0,
  leavePeriod: undefined,
  leaveYearStartDate: undefined,
};

/** The start date identifies a job. */
export function isOtherJob(remembered: RememberedInputs, startDate: string | undefined): boolean {
  if (remembered.startDate === undefined || startDate === undefined) return false;
  return startDate !== remembered.startDate;
}

/**
 * What to store for a calculation's `entered` values. A new start date clears the details of the
 * previous job. A reopened calculation of another job stores nothing, so that looking back at an
 * earlier job does not replace the current one.
 */
export function getRememberedChanges(
  remembered: RememberedInputs,
  entered: RememberedInputs,
  reopenedStartDate?: string,
): RememberedInputs {
  if (!isOtherJob(remembered, entered.startDate)) return entered;
  return entered.startDate === reopenedStartDate ? {} : { ...CLEARED_JOB_DETAILS, ...entered };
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

/** Allowances that add up to `total`. Housing and transport are kept if they fit within it. */
export function splitAllowanceTotal(
  { housing = 0, transport = 0 }: RememberedInputs,
  total: number,
): RememberedInputs {
  const other = sumDecimals([total, -housing, -transport]);
  return other >= 0 ? { housing, transport, other } : { housing: 0, transport: 0, other: total };
}
