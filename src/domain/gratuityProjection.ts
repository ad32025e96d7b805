import { GRATUITY, TIME_UNITS } from '../constants/labourLaw';
import type { GratuityInputs } from './calculation';
import { sumDecimals } from './decimal';
import {
  calculateBandAmount,
  calculateGratuity,
  calculateGratuityForService,
  FIRST_BAND_SERVICE_DAYS,
  getEligibilityDate,
  getGratuityCap,
  getServiceEndDate,
} from './gratuity';

/** The end date on which each milestone is reached. */
export interface GratuityMilestones {
  oneYearDate: string;
  fiveYearDate: string;
  capDate: string;
}

/** The second band alone earns the cap within this many days, which bounds the search. */
const MAX_CAP_SERVICE_DAYS = FIRST_BAND_SERVICE_DAYS + GRATUITY.capMonths * TIME_UNITS.daysPerYear;

/** A binary search for the fewest service days that earn the cap. */
function findCapServiceDays(basicSalary: number): number {
  const cap = getGratuityCap(basicSalary);
  let lowerBound = FIRST_BAND_SERVICE_DAYS;
  let upperBound = MAX_CAP_SERVICE_DAYS;
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (calculateGratuityForService(basicSalary, midpoint).total < cap) lowerBound = midpoint + 1;
    else upperBound = midpoint;
  }
  return lowerBound;
}

export function getGratuityMilestones(inputs: Omit<GratuityInputs, 'endDate'>): GratuityMilestones {
  return {
    oneYearDate: getEligibilityDate(inputs),
    fiveYearDate: getServiceEndDate(inputs, FIRST_BAND_SERVICE_DAYS),
    capDate: getServiceEndDate(inputs, findCapServiceDays(inputs.basicSalary)),
  };
}

/**
 * What one more day after `date` earns; 0 when ineligible or capped. This is the band's rate: the
 * difference between two rounded totals would vary by a fils from day to day.
 */
export function getDailyGratuityGrowth(
  inputs: GratuityInputs,
  date: string = inputs.endDate,
): number {
  const { eligible, serviceDays, total } = calculateGratuity({ ...inputs, endDate: date });
  if (!eligible) return 0;
  const wageDaysPerYear =
    serviceDays < FIRST_BAND_SERVICE_DAYS
      ? GRATUITY.firstBandDaysPerYear
      : GRATUITY.secondBandDaysPerYear;
  const amountBelowCap = sumDecimals([getGratuityCap(inputs.basicSalary), -total]);
  return Math.min(calculateBandAmount(inputs.basicSalary, wageDaysPerYear, 1), amountBelowCap);
}
