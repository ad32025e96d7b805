import type { PensionBase, PensionScheme } from './calculation';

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
  /** Null when the last calculation used that day's date, which does not mean the job ended. */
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
