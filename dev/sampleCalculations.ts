import { RULES_VERSION } from '../src/constants/labourLaw';
import { MAX_AMOUNT, MAX_DAY_COUNT, MAX_LINE_ITEM_COUNT } from '../src/constants/limits';
import type {
  Calculation,
  Estimate,
  GratuityInputs,
  LeaveInputs,
  LineItem,
  NetInputs,
  SettlementInputs,
} from '../src/domain/calculation';
import { addDays, toLocalDate } from '../src/domain/calendarDate';
import { calculateGratuity } from '../src/domain/gratuity';
import type { Language } from '../src/domain/language';
import { calculateLeave } from '../src/domain/leave';
import { calculateNetSalary } from '../src/domain/netSalary';
import { calculateSettlement } from '../src/domain/settlement';

/** Exactly MAX_NAME_LENGTH characters. */
export const LONGEST_NAMES = {
  en: 'Abdulrahman’s international work licence',
  ar: 'رخصة مزاولة المهنة الدولية لعبدالرحمن بن',
};

const SEVEN_YEARS = {
  basicSalary: 9_000,
  startDate: '2020-01-01',
  endDate: '2026-12-31',
  unpaidLeaveDays: 0,
};

export function createGratuityEstimate(changes: Partial<GratuityInputs> = {}): Estimate {
  const inputs = { ...SEVEN_YEARS, ...changes };
  return { type: 'gratuity', inputs, result: calculateGratuity(inputs) };
}

export function createNetEstimate(changes: Partial<NetInputs> = {}): Estimate {
  const inputs: NetInputs = {
    basic: 10_000,
    housing: 5_000,
    transport: 0,
    other: 0,
    pensionOn: true,
    pensionRate: 11,
    pensionScheme: 'law2023',
    pensionBase: 'basicAndHousing',
    deductions: [{ name: '', amount: 500 }],
    ...changes,
  };
  return { type: 'net', inputs, result: calculateNetSalary(inputs) };
}

export function createLeaveEstimate(changes: Partial<LeaveInputs> = {}): Estimate {
  const inputs: LeaveInputs = {
    startDate: '2020-01-01',
    asOfDate: '2026-12-31',
    taken: 16.5,
    carried: 5,
    unpaidLeaveDays: 0,
    leaveYearStartDate: '2026-01-01',
    ...changes,
  };
  return { type: 'leave', inputs, result: calculateLeave(inputs) };
}

export function createSettlementEstimate(changes: Partial<SettlementInputs> = {}): Estimate {
  const inputs: SettlementInputs = {
    ...SEVEN_YEARS,
    monthlyAllowanceTotal: 3_000,
    unusedLeaveDays: 10,
    unpaidSalaryDays: 15,
    unservedNoticeDays: 0,
    noticePayer: 'employer',
    additions: [],
    deductions: [],
    ...changes,
  };
  return { type: 'settlement', inputs, result: calculateSettlement(inputs) };
}

/** A higher `index` gives an older calculation. */
export function createCalculation(estimate: Estimate, label: string, index = 0): Calculation {
  const createdAt = toLocalDate(addDays('2027-01-09', -index), 12).toISOString();
  return { ...estimate, id: `calculation-${index}`, label, createdAt, rulesVersion: RULES_VERSION };
}

/** Repeats five everyday calculations, newest first, up to `count`. */
export function createSampleCalculations(language: Language, count = 5): Calculation[] {
  const samples = [
    { estimate: createGratuityEstimate(), en: 'Current job', ar: 'الوظيفة الحالية' },
    { estimate: createNetEstimate(), en: 'New offer', ar: 'العرض الجديد' },
    { estimate: createLeaveEstimate(), en: 'Summer trip', ar: 'سفر الصيف' },
    { estimate: createLeaveEstimate({ taken: 38 }), en: 'After Eid', ar: 'بعد العيد' },
    { estimate: createSettlementEstimate(), en: 'If I resign', ar: 'لو استقلت' },
  ];
  return Array.from({ length: Math.ceil(count / samples.length) }, () => samples)
    .flat()
    .slice(0, count)
    .map((sample, index) => createCalculation(sample.estimate, sample[language], index));
}

/** One calculation of each type with the longest label and the largest amounts. */
export function createExtremeCalculations(language: Language): Calculation[] {
  const name = LONGEST_NAMES[language];
  const longestService = { basicSalary: MAX_AMOUNT, startDate: '1970-01-01' };
  const lineItems = [{ name, amount: MAX_AMOUNT }];
  return [
    createGratuityEstimate(longestService),
    createNetEstimate({
      basic: MAX_AMOUNT,
      housing: MAX_AMOUNT,
      transport: MAX_AMOUNT,
      other: MAX_AMOUNT,
      deductions: lineItems,
    }),
    createLeaveEstimate({ taken: MAX_DAY_COUNT }),
    createSettlementEstimate({
      ...longestService,
      monthlyAllowanceTotal: MAX_AMOUNT,
      unusedLeaveDays: MAX_DAY_COUNT,
      unservedNoticeDays: 90,
      noticePayer: 'employee',
      additions: lineItems,
      deductions: lineItems,
    }),
  ].map((estimate, index) => createCalculation(estimate, name, index));
}

/** A settlement with both of its lists at MAX_LINE_ITEM_COUNT. */
export function createLongestSettlement(): Calculation {
  const createLineItems = (name: string): LineItem[] =>
    Array.from({ length: MAX_LINE_ITEM_COUNT }, (_, index) => ({
      name: `${name} ${index + 1}`,
      amount: 100 + index,
    }));
  const estimate = createSettlementEstimate({
    additions: createLineItems('Commission'),
    deductions: createLineItems('Advance'),
  });
  return createCalculation(estimate, '');
}
