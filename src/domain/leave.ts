import { Big } from 'big.js';

import { ANNUAL_LEAVE, TIME_UNITS } from '../constants/labourLaw';
import type { LeaveInputs, LeaveResult } from './calculation';
import {
  addDays,
  addYears,
  countFullMonths,
  countInclusiveDays,
  createClampedDate,
  getDateParts,
  MONTHS_PER_YEAR,
} from './calendarDate';
import { roundToHundredths, sumDecimals } from './decimal';
import type { LeavePeriod } from './rememberedInputs';

/** The rule that gives `accrued`, with its operands. The counts exclude unpaid leave. */
export type LeaveAccrual =
  /** 0 */
  | { rule: 'underSixMonths'; monthCount: number }
  /** 2 × monthCount */
  | { rule: 'monthly'; monthCount: number }
  /** 30 × dayCount ÷ 365 */
  | { rule: 'sinceStart' | 'leaveYear'; dayCount: number }
  /** 30, because 30 × dayCount ÷ 365 would exceed one year's leave. */
  | { rule: 'leaveYearCapped'; dayCount: number };

type AccrualInputs = Omit<LeaveInputs, 'taken' | 'carried'>;

/**
 * Whether the user chooses between the whole employment and one leave year. Unpaid leave plays no
 * part, because it is entered for the period chosen.
 */
export function canCountLeaveYear(startDate: string, asOfDate: string): boolean {
  return countFullMonths(startDate, asOfDate) >= MONTHS_PER_YEAR;
}

export function describeLeaveAccrual(inputs: AccrualInputs): LeaveAccrual {
  const { startDate, asOfDate, leaveYearStartDate, unpaidLeaveDays = 0 } = inputs;
  const accrualEndDate = addDays(asOfDate, -unpaidLeaveDays);

  if (leaveYearStartDate && canCountLeaveYear(startDate, asOfDate)) {
    const dayCount = countInclusiveDays(leaveYearStartDate, accrualEndDate);
    return { rule: dayCount > TIME_UNITS.daysPerYear ? 'leaveYearCapped' : 'leaveYear', dayCount };
  }

  const monthCount = countFullMonths(startDate, accrualEndDate);
  if (monthCount < ANNUAL_LEAVE.minServiceMonths) return { rule: 'underSixMonths', monthCount };
  if (monthCount < MONTHS_PER_YEAR) return { rule: 'monthly', monthCount };
  return { rule: 'sinceStart', dayCount: countInclusiveDays(startDate, accrualEndDate) };
}

function calculateAccruedDays(accrual: LeaveAccrual): number {
  switch (accrual.rule) {
    case 'underSixMonths':
      return 0;
    case 'monthly':
      return ANNUAL_LEAVE.daysPerMonth * accrual.monthCount;
    case 'sinceStart':
    case 'leaveYear':
      return roundToHundredths(
        Big(ANNUAL_LEAVE.daysPerYear).times(accrual.dayCount).div(TIME_UNITS.daysPerYear),
      );
    case 'leaveYearCapped':
      return ANNUAL_LEAVE.daysPerYear;
  }
}

export function calculateLeave(inputs: LeaveInputs): LeaveResult {
  const accrued = calculateAccruedDays(describeLeaveAccrual(inputs));
  return { accrued, balance: sumDecimals([accrued, inputs.carried, -inputs.taken]) };
}

function getLastAnniversary(startDate: string, asOfDate: string): string {
  const yearCount = getDateParts(asOfDate).year - getDateParts(startDate).year;
  const anniversary = addYears(startDate, yearCount);
  return anniversary <= asOfDate ? anniversary : addYears(startDate, yearCount - 1);
}

/**
 * The leaveYearStartDate input for `period`, never before `startDate`. Null for sinceStart, and
 * for customYear without a `customDate`.
 */
export function getLeaveYearStartDate(
  period: LeavePeriod,
  startDate: string,
  asOfDate: string,
  customDate: string | null = null,
): string | null {
  const date = {
    sinceStart: null,
    calendarYear: createClampedDate(getDateParts(asOfDate).year, 1, 1),
    anniversaryYear: getLastAnniversary(startDate, asOfDate),
    customYear: customDate,
  }[period];
  return date !== null && date < startDate ? startDate : date;
}
