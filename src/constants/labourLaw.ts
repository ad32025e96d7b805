/** Stored with each saved result. Increase it when a change here or in a formula alters a result. */
export const RULES_VERSION = 1;

export type LawId =
  | 'decreeLaw33Of2021'
  | 'cabinetResolution1Of2022'
  | 'law8Of1980'
  | 'law7Of1999'
  | 'decreeLaw57Of2023';

export interface LegalReference {
  law: LawId;
  article?: number;
}

interface LegalFact {
  reference: LegalReference;
  [parameter: string]: unknown;
}

export const TIME_UNITS = {
  daysPerYear: 365,
  daysPerMonth: 30,
  reference: { law: 'decreeLaw33Of2021', article: 67 },
} as const satisfies LegalFact;

export const GRATUITY = {
  minServiceYears: 1,
  firstBandYears: 5,
  firstBandDaysPerYear: 21,
  secondBandDaysPerYear: 30,
  /** The law says two years' wage, which the app reads as basic salary. */
  capMonths: 24,
  reference: { law: 'decreeLaw33Of2021', article: 51 },
} as const satisfies LegalFact;

export const ANNUAL_LEAVE = {
  minServiceMonths: 6,
  /** Applies from minServiceMonths until one year of service. */
  daysPerMonth: 2,
  daysPerYear: 30,
  reference: { law: 'decreeLaw33Of2021', article: 29 },
} as const satisfies LegalFact;

/** Unused leave is paid on the basic salary. */
export const LEAVE_ENCASHMENT = {
  reference: { law: 'cabinetResolution1Of2022', article: 19 },
} as const satisfies LegalFact;

/** Unpaid leave does not count as service. */
export const UNPAID_LEAVE = {
  reference: { law: 'decreeLaw33Of2021', article: 33 },
} as const satisfies LegalFact;

/** Probation counts as service. */
export const PROBATION = {
  usualMonthCounts: [3, 6],
  reference: { law: 'decreeLaw33Of2021', article: 9 },
} as const satisfies LegalFact;

/** The party that shortens the notice period pays the full wage for the remainder. */
export const NOTICE = {
  minDays: 30,
  maxDays: 90,
  reference: { law: 'decreeLaw33Of2021', article: 43 },
} as const satisfies LegalFact;

export const FINAL_PAYMENT = {
  dueDays: 14,
  reference: { law: 'decreeLaw33Of2021', article: 53 },
} as const satisfies LegalFact;

/** No longer law. It serves only to explain an employer's lower figure. */
export const REPEALED_RESIGNATION_REDUCTION = {
  bands: [
    { minYears: 1, maxYears: 3, numerator: 1, denominator: 3 },
    { minYears: 3, maxYears: 5, numerator: 2, denominator: 3 },
  ],
  reference: { law: 'law8Of1980', article: 137 },
} as const satisfies LegalFact;

/** The employee's rate as a percentage, and the private-sector limits in AED a month. */
export const PENSION_SCHEME_RULES = {
  law2023: {
    firstInsuredFromDate: '2023-10-31',
    rate: 11,
    minContributionSalary: 3_000,
    maxContributionSalary: 70_000,
    reference: { law: 'decreeLaw57Of2023' },
  },
  law1999: {
    rate: 5,
    minContributionSalary: 1_000,
    maxContributionSalary: 50_000,
    reference: { law: 'law7Of1999' },
  },
} as const satisfies Record<string, LegalFact>;

export const DEFAULT_PENSION_SCHEME = 'law2023';
export const DEFAULT_PENSION_RATE: number = PENSION_SCHEME_RULES[DEFAULT_PENSION_SCHEME].rate;

export const LABOUR_MINISTRY_URL = 'https://mohre.gov.ae';
export const PENSION_AUTHORITY_URL = 'https://gpssa.gov.ae';
export const IDENTITY_AUTHORITY_URL = 'https://icp.gov.ae';
