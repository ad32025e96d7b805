import * as v from 'valibot';

import {
  MAX_AMOUNT,
  MAX_DATE,
  MAX_DAY_COUNT,
  MAX_EMPLOYER_AMOUNT,
  MAX_LINE_ITEM_COUNT,
  MAX_NAME_LENGTH,
  MIN_DATE,
} from '../constants/limits';
import { NOTICE_PAYERS, PENSION_BASES, PENSION_SCHEMES, type Calculation } from './calculation';
import { isCalendarDate } from './calendarDate';
import { PLAN_IDS, type Entitlement } from './entitlement';
import { LANGUAGES } from './language';
import { MAX_PERCENTAGE } from './parsePercentage';
import { LEAVE_PERIODS, type RememberedInputs } from './rememberedInputs';
import { REMINDER_TYPES, type Reminder } from './reminder';
import { TRACKING_STATUSES, type Settings } from './settings';

/** Above every result of valid inputs: the largest is a monthly salary paid for MAX_DAY_COUNT days. */
const MAX_RESULT = MAX_AMOUNT * MAX_DAY_COUNT;

function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const name = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));
const amount = createRangeSchema(0, MAX_AMOUNT);
const employerAmount = createRangeSchema(-MAX_EMPLOYER_AMOUNT, MAX_EMPLOYER_AMOUNT);
const dayCount = createRangeSchema(0, MAX_DAY_COUNT);
const wholeDayCount = v.pipe(dayCount, v.integer());
const percentage = createRangeSchema(0, MAX_PERCENTAGE);
const signedNumber = createRangeSchema(-MAX_RESULT, MAX_RESULT);
const unsignedNumber = createRangeSchema(0, MAX_RESULT);
const calendarDate = v.pipe(
  v.string(),
  v.check((text) => isCalendarDate(text)),
);
// A due date is computed from an input date, so it can lie after MAX_DATE.
const inputDate = v.pipe(calendarDate, v.minValue(MIN_DATE), v.maxValue(MAX_DATE));
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // isoTimestamp accepts offsets that Date cannot parse, such as "+04".
  v.check((text) => !Number.isNaN(Date.parse(text))),
  // Timestamps are sorted as strings, which requires UTC.
  v.transform((text) => new Date(text).toISOString()),
);
const lineItems = v.pipe(v.array(v.object({ name, amount })), v.maxLength(MAX_LINE_ITEM_COUNT));

const gratuityInputs = v.object({
  basicSalary: amount,
  startDate: inputDate,
  endDate: inputDate,
  unpaidLeaveDays: wholeDayCount,
});

const gratuityResult = v.object({
  serviceDays: unsignedNumber,
  serviceYears: unsignedNumber,
  dailyWage: unsignedNumber,
  first5Amount: unsignedNumber,
  after5Amount: unsignedNumber,
  capped: v.boolean(),
  total: unsignedNumber,
  eligible: v.boolean(),
});

const calculationFields = {
  id,
  label: name,
  createdAt: timestampSchema,
  rulesVersion: unsignedNumber,
  employerAmounts: v.optional(v.record(v.string(), employerAmount)),
};

export const calculationSchema: v.GenericSchema<Calculation> = v.variant('type', [
  v.object({
    ...calculationFields,
    type: v.literal('gratuity'),
    inputs: gratuityInputs,
    result: gratuityResult,
  }),
  v.object({
    ...calculationFields,
    type: v.literal('net'),
    inputs: v.object({
      basic: amount,
      housing: amount,
      transport: amount,
      other: amount,
      pensionOn: v.boolean(),
      pensionRate: percentage,
      pensionScheme: v.optional(v.picklist(PENSION_SCHEMES)),
      pensionBase: v.optional(v.picklist(PENSION_BASES)),
      deductions: lineItems,
    }),
    result: v.object({
      gross: unsignedNumber,
      pension: unsignedNumber,
      deductionsTotal: unsignedNumber,
      net: signedNumber,
    }),
  }),
  v.object({
    ...calculationFields,
    type: v.literal('leave'),
    inputs: v.object({
      startDate: inputDate,
      asOfDate: inputDate,
      taken: dayCount,
      carried: dayCount,
      unpaidLeaveDays: v.optional(wholeDayCount),
      leaveYearStartDate: v.nullish(inputDate),
    }),
    result: v.object({ accrued: unsignedNumber, balance: signedNumber }),
  }),
  v.object({
    ...calculationFields,
    type: v.literal('settlement'),
    inputs: v.object({
      ...gratuityInputs.entries,
      monthlyAllowanceTotal: amount,
      unusedLeaveDays: dayCount,
      unpaidSalaryDays: dayCount,
      unservedNoticeDays: wholeDayCount,
      noticePayer: v.picklist(NOTICE_PAYERS),
      additions: lineItems,
      deductions: lineItems,
    }),
    result: v.object({
      gratuity: gratuityResult,
      leaveEncashment: unsignedNumber,
      unpaidSalary: unsignedNumber,
      noticePay: signedNumber,
      total: signedNumber,
      paymentDueDate: calendarDate,
    }),
  }),
]);

export const reminderSchema: v.GenericSchema<unknown, Reminder> = v.pipe(
  v.object({
    id,
    type: v.picklist(REMINDER_TYPES),
    title: name,
    person: v.optional(name),
    dueDate: v.nullable(calendarDate),
    dayOfMonth: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(31))),
    offsets: v.pipe(
      v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(365))),
      v.minLength(1),
      v.maxLength(16),
    ),
    // A backup omits notificationIds.
    notificationIds: v.optional(v.array(v.string()), () => []),
    createdAt: timestampSchema,
  }),
  v.check(({ type, dueDate, dayOfMonth }) =>
    type === 'salary'
      ? dayOfMonth !== null && dueDate === null
      : dayOfMonth === null && dueDate !== null,
  ),
);

export const settingsSchema: v.GenericSchema<Settings> = v.object({
  language: v.picklist(LANGUAGES),
  disclaimerAccepted: v.boolean(),
  onboardingCompleted: v.boolean(),
  trackingStatus: v.picklist(TRACKING_STATUSES),
  pensionRateDefault: percentage,
  isHomeAmountHidden: v.boolean(),
});

export const entitlementSchema: v.GenericSchema<Entitlement> = v.object({
  isPremium: v.boolean(),
  plan: v.picklist([...PLAN_IDS, 'none']),
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
  hasBeenPremium: v.boolean(),
});

export const rememberedInputsSchema: v.GenericSchema<RememberedInputs> = v.partial(
  v.object({
    basicSalary: amount,
    housing: amount,
    transport: amount,
    other: amount,
    startDate: inputDate,
    endDate: v.nullable(inputDate),
    unpaidLeaveDays: wholeDayCount,
    pensionOn: v.boolean(),
    pensionScheme: v.picklist(PENSION_SCHEMES),
    pensionRate: percentage,
    pensionBase: v.picklist(PENSION_BASES),
    leavePeriod: v.picklist(LEAVE_PERIODS),
    leaveYearStartDate: inputDate,
  }),
);
