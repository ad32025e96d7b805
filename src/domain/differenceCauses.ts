import { Big } from 'big.js';

import {
  GRATUITY,
  PROBATION,
  REPEALED_RESIGNATION_REDUCTION,
  TIME_UNITS,
} from '../constants/labourLaw';
import type { GratuityInputs } from './calculation';
import {
  addDays,
  addMonths,
  countLeapDays,
  getCalendarDuration,
  getDayDifference,
  MONTHS_PER_YEAR,
} from './calendarDate';
import { roundToHundredths } from './decimal';
import {
  calculateGratuity,
  calculateGratuityForService,
  countServiceDays,
  STANDARD_METHOD,
  type GratuityMethod,
} from './gratuity';

export const DIFFERENCE_CAUSES = [
  'annualDivisor',
  'repealedResignationReduction',
  'wholeYearsOnly',
  'lastDayExcluded',
  'leapDaysExcluded',
  'firstBandRateOnly',
  'probationExcluded',
] as const;

export type DifferenceCause = (typeof DIFFERENCE_CAUSES)[number];

/** In AED. Employers often round to the dirham. */
const MATCH_TOLERANCE = 1;

const COMMON_CONVENTIONS: readonly DifferenceCause[] = [
  'annualDivisor',
  'lastDayExcluded',
  'leapDaysExcluded',
];

function calculateWithMethod(inputs: GratuityInputs, changes: Partial<GratuityMethod>): number {
  const method = { ...STANDARD_METHOD, ...changes };
  return calculateGratuityForService(inputs.basicSalary, countServiceDays(inputs), method).total;
}

function calculateWithoutDays(inputs: GratuityInputs, dayCount: number): number {
  return calculateGratuity({ ...inputs, unpaidLeaveDays: inputs.unpaidLeaveDays + dayCount }).total;
}

/** On an anniversary, leap days put serviceYears just above the whole number of calendar years. */
function listServiceYearCounts(inputs: GratuityInputs): number[] {
  const { startDate, endDate, unpaidLeaveDays } = inputs;
  const { serviceYears } = calculateGratuity(inputs);
  const { years, months, days } = getCalendarDuration(
    startDate,
    addDays(endDate, -unpaidLeaveDays),
  );
  return months === 0 && days === 0 ? [serviceYears, years] : [serviceYears];
}

/** Exactly three years lies in both bands, so it gives two amounts. */
function calculateResignationAmounts(inputs: GratuityInputs): number[] {
  const { total } = calculateGratuity(inputs);
  const yearCounts = listServiceYearCounts(inputs);
  return REPEALED_RESIGNATION_REDUCTION.bands
    .filter(({ minYears, maxYears }) =>
      yearCounts.some((yearCount) => yearCount >= minYears && yearCount <= maxYears),
    )
    .map(({ numerator, denominator }) =>
      roundToHundredths(Big(total).times(numerator).div(denominator)),
    );
}

/** Years of 365 days and calendar years, which differ just before an anniversary. */
function calculateWholeYearAmounts(inputs: GratuityInputs): number[] {
  const { basicSalary, startDate, endDate, unpaidLeaveDays } = inputs;
  const yearCounts = [
    Math.floor(countServiceDays(inputs) / TIME_UNITS.daysPerYear),
    getCalendarDuration(startDate, addDays(endDate, -unpaidLeaveDays)).years,
  ];
  return yearCounts.map(
    (yearCount) =>
      calculateGratuityForService(basicSalary, yearCount * TIME_UNITS.daysPerYear).total,
  );
}

/** Each probation length as calendar months and as months of 30 days. */
function calculateAmountsAfterProbation(inputs: GratuityInputs): number[] {
  return PROBATION.usualMonthCounts
    .flatMap((monthCount) => [
      getDayDifference(inputs.startDate, addMonths(inputs.startDate, monthCount)),
      monthCount * TIME_UNITS.daysPerMonth,
    ])
    .map((dayCount) => calculateWithoutDays(inputs, dayCount));
}

function calculateAmountsForCause(inputs: GratuityInputs, cause: DifferenceCause): number[] {
  switch (cause) {
    case 'annualDivisor':
      return [
        calculateWithMethod(inputs, {
          wageMultiplier: MONTHS_PER_YEAR,
          wageDivisor: TIME_UNITS.daysPerYear,
        }),
      ];
    case 'repealedResignationReduction':
      return calculateResignationAmounts(inputs);
    case 'wholeYearsOnly':
      return calculateWholeYearAmounts(inputs);
    case 'lastDayExcluded':
      return [calculateWithoutDays(inputs, 1)];
    case 'leapDaysExcluded':
      return [calculateWithoutDays(inputs, countLeapDays(inputs.startDate, inputs.endDate))];
    case 'firstBandRateOnly':
      return [
        calculateWithMethod(inputs, { secondBandDaysPerYear: GRATUITY.firstBandDaysPerYear }),
      ];
    case 'probationExcluded':
      return calculateAmountsAfterProbation(inputs);
  }
}

export function isWithinTolerance(amount: number, employerAmount: number): boolean {
  return Big(amount).minus(employerAmount).abs().lte(MATCH_TOLERANCE);
}

/** False for the methods that the 2021 law does not provide for. */
export function isCommonConvention(cause: DifferenceCause): boolean {
  return COMMON_CONVENTIONS.includes(cause);
}

/** Each method that alone reproduces `employerAmount`. Empty when the estimate itself matches. */
export function findDifferenceCauses(
  inputs: GratuityInputs,
  employerAmount: number,
): DifferenceCause[] {
  if (isWithinTolerance(calculateGratuity(inputs).total, employerAmount)) return [];
  return DIFFERENCE_CAUSES.filter((cause) =>
    calculateAmountsForCause(inputs, cause).some((amount) =>
      isWithinTolerance(amount, employerAmount),
    ),
  );
}
