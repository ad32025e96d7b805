import { Big } from 'big.js';

import { GRATUITY, TIME_UNITS } from '../constants/labourLaw';
import type { GratuityInputs, GratuityResult } from './calculation';
import { addDays, countInclusiveDays } from './calendarDate';
import { roundToHundredths, sumDecimals } from './decimal';

/** The parts of the formula in which employers' methods differ. */
export interface GratuityMethod {
  /** The daily wage is basicSalary × wageMultiplier ÷ wageDivisor. */
  wageMultiplier: number;
  wageDivisor: number;
  secondBandDaysPerYear: number;
}

type ServiceStart = Pick<GratuityInputs, 'startDate' | 'unpaidLeaveDays'>;

export const STANDARD_METHOD: GratuityMethod = {
  wageMultiplier: 1,
  wageDivisor: TIME_UNITS.daysPerMonth,
  secondBandDaysPerYear: GRATUITY.secondBandDaysPerYear,
};

export const MIN_SERVICE_DAYS = GRATUITY.minServiceYears * TIME_UNITS.daysPerYear;
export const FIRST_BAND_SERVICE_DAYS = GRATUITY.firstBandYears * TIME_UNITS.daysPerYear;

export function countServiceDays({ startDate, endDate, unpaidLeaveDays }: GratuityInputs): number {
  return Math.max(countInclusiveDays(startDate, endDate) - unpaidLeaveDays, 0);
}

export function splitServiceDays(serviceDays: number): { first5Days: number; after5Days: number } {
  const first5Days = Math.min(serviceDays, FIRST_BAND_SERVICE_DAYS);
  return { first5Days, after5Days: serviceDays - first5Days };
}

export function getGratuityCap(basicSalary: number): number {
  return roundToHundredths(Big(basicSalary).times(GRATUITY.capMonths));
}

/** What `serviceDays` earn at `wageDaysPerYear`. It divides last, so nothing is rounded early. */
export function calculateBandAmount(
  basicSalary: number,
  wageDaysPerYear: number,
  serviceDays: number,
  method: GratuityMethod = STANDARD_METHOD,
): number {
  return roundToHundredths(
    Big(basicSalary)
      .times(method.wageMultiplier * wageDaysPerYear * serviceDays)
      .div(method.wageDivisor * TIME_UNITS.daysPerYear),
  );
}

export function calculateGratuityForService(
  basicSalary: number,
  serviceDays: number,
  method: GratuityMethod = STANDARD_METHOD,
): GratuityResult {
  const eligible = serviceDays >= MIN_SERVICE_DAYS;
  const { first5Days, after5Days } = splitServiceDays(eligible ? serviceDays : 0);
  const first5Amount = calculateBandAmount(
    basicSalary,
    GRATUITY.firstBandDaysPerYear,
    first5Days,
    method,
  );
  const after5Amount = calculateBandAmount(
    basicSalary,
    method.secondBandDaysPerYear,
    after5Days,
    method,
  );
  const uncappedTotal = sumDecimals([first5Amount, after5Amount]);
  const cap = getGratuityCap(basicSalary);
  return {
    serviceDays,
    // Not rounded: 364 days would read as 1.00 years beside the notice that a year is required.
    serviceYears: serviceDays / TIME_UNITS.daysPerYear,
    dailyWage: roundToHundredths(
      Big(basicSalary).times(method.wageMultiplier).div(method.wageDivisor),
    ),
    first5Amount,
    after5Amount,
    capped: uncappedTotal > cap,
    total: Math.min(uncappedTotal, cap),
    eligible,
  };
}

export function calculateGratuity(inputs: GratuityInputs): GratuityResult {
  return calculateGratuityForService(inputs.basicSalary, countServiceDays(inputs));
}

/** The end date on which service reaches `serviceDays`, with no further unpaid leave. */
export function getServiceEndDate(
  { startDate, unpaidLeaveDays }: ServiceStart,
  serviceDays: number,
): string {
  return addDays(startDate, serviceDays + unpaidLeaveDays - 1);
}

/** The first end date that earns a gratuity. */
export function getEligibilityDate(inputs: ServiceStart): string {
  return getServiceEndDate(inputs, MIN_SERVICE_DAYS);
}
