// Dates are YYYY-MM-DD strings and amounts are numbers in AED.

export interface LineItem {
  name: string;
  amount: number;
}

export interface GratuityInputs {
  basicSalary: number;
  startDate: string;
  /** The last day of employment, notice included. */
  endDate: string;
  unpaidLeaveDays: number;
}

export interface GratuityResult {
  serviceDays: number;
  serviceYears: number;
  dailyWage: number;
  first5Amount: number;
  after5Amount: number;
  capped: boolean;
  total: number;
  eligible: boolean;
}

export const PENSION_SCHEMES = ['law2023', 'law1999'] as const;
export const PENSION_BASES = ['basicAndHousing', 'contractSalary'] as const;

export type PensionScheme = (typeof PENSION_SCHEMES)[number];
export type PensionBase = (typeof PENSION_BASES)[number];

export interface NetInputs {
  basic: number;
  housing: number;
  transport: number;
  other: number;
  pensionOn: boolean;
  /** A percentage: 11 means 11%. */
  pensionRate: number;
  /** Defaults to law2023. */
  pensionScheme?: PensionScheme;
  /** Defaults to basicAndHousing. */
  pensionBase?: PensionBase;
  deductions: LineItem[];
}

export interface NetResult {
  gross: number;
  pension: number;
  deductionsTotal: number;
  net: number;
}

export interface LeaveInputs {
  startDate: string;
  asOfDate: string;
  taken: number;
  carried: number;
  /** Unpaid days within the counted period. Defaults to 0. */
  unpaidLeaveDays?: number;
  /** The first day of the counted leave year. Null or absent counts from startDate. */
  leaveYearStartDate?: string | null;
}

export interface LeaveResult {
  accrued: number;
  balance: number;
}

export const NOTICE_PAYERS = ['employer', 'employee'] as const;

export type NoticePayer = (typeof NOTICE_PAYERS)[number];

export interface SettlementInputs extends GratuityInputs {
  monthlyAllowanceTotal: number;
  unusedLeaveDays: number;
  unpaidSalaryDays: number;
  unservedNoticeDays: number;
  noticePayer: NoticePayer;
  additions: LineItem[];
  deductions: LineItem[];
}

export interface SettlementResult {
  gratuity: GratuityResult;
  leaveEncashment: number;
  unpaidSalary: number;
  /** Negative when the employee pays. */
  noticePay: number;
  total: number;
  paymentDueDate: string;
}

/** A calculator's inputs and the result that they gave. */
export type Estimate =
  | { type: 'gratuity'; inputs: GratuityInputs; result: GratuityResult }
  | { type: 'net'; inputs: NetInputs; result: NetResult }
  | { type: 'leave'; inputs: LeaveInputs; result: LeaveResult }
  | { type: 'settlement'; inputs: SettlementInputs; result: SettlementResult };

export type CalculationType = Estimate['type'];

/**
 * The employer's figure for each compared line, without its sign, keyed by line id: gratuity,
 * leaveEncashment, unpaidSalary, noticePay, addition:<index>, deduction:<index> or total.
 * noticePay and total have the estimate's direction. oppositeNoticePay and oppositeTotal hold an
 * amount that goes the other way.
 */
export type EmployerAmounts = Record<string, number>;

export type Calculation = Estimate & {
  id: string;
  label: string;
  /** ISO 8601 date and time. */
  createdAt: string;
  rulesVersion: number;
  employerAmounts?: EmployerAmounts;
};

export type CalculationOf<Type extends CalculationType> = Extract<Calculation, { type: Type }>;
