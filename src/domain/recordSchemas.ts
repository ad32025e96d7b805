import * as v from 'valibot';

import { MAX_LINE_ITEM_COUNT, MAX_NAME_LENGTH } from '../constants/limits';
import { NOTICE_PAYERS, PENSION_BASES, PENSION_SCHEMES, type Calculation } from './calculation';
import { isCalendarDate } from './calendarDate';
import { PLAN_IDS, type Entitlement } from './entitlement';
import { LANGUAGES } from './language';
import { LEAVE_PERIODS, type RememberedInputs } from './rememberedInputs';
import { REMINDER_TYPES, type Reminder } from './reminder';
import { TRACKING_STATUSES, type Settings } from './settings';

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const name = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));
const signedNumber = v.pipe(v.number(), v.finite());
const unsignedNumber = v.pipe(v.number(), v.finite(), v.minValue(0));
const calendarDate = v.pipe(
  v.string(),
  v.check((text) => isCalendarDate(text)),
);
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // isoTimestamp accepts offsets that Date cannot parse, such as "+04".
  v.check((text) => !Number.isNaN(Date.parse(text))),
  // Timestamps are sorted as strings, which requires UTC.
  v.transform((text) => new Date(text).toISOString()),
);
const lineItems = v.pipe(
  v.array(v.object({ name, amount: unsignedNumber })),
  v.maxLength(MAX_LINE_ITEM_COUNT),
);

const gratuityInputs = v.object({
  basicSalary: unsignedNumber,
  startDate: calendarDate,
  endDate: calendarDate,
  unpaidLeaveDays: unsignedNumber,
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
  employerAmounts: v.optional(v.record(v.string(), signedNumber)),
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
      basic: unsignedNumber,
      housing: unsignedNumber,
      transport: unsignedNumber,
      other: unsignedNumber,
      pensionOn: v.boolean(),
      pensionRate: unsignedNumber,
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
      startDate: calendarDate,
      asOfDate: calendarDate,
      taken: unsignedNumber,
      carried: unsignedNumber,
      unpaidLeaveDays: v.optional(unsignedNumber),
      leaveYearStartDate: v.nullish(calendarDate),
    }),
    result: v.object({ accrued: unsignedNumber, balance: signedNumber }),
  }),
  v.object({
    ...calculationFields,
    type: v.literal('settlement'),
    inputs: v.object({
      ...gratuityInputs.entries,
      monthlyAllowanceTotal: unsignedNumber,
      unusedLeaveDays: unsignedNumber,
      unpaidSalaryDays: unsignedNumber,
      unservedNoticeDays: unsignedNumber,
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
  pensionRateDefault: unsignedNumber,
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
    basicSalary: unsignedNumber,
    housing: unsignedNumber,
    transport: unsignedNumber,
    other: unsignedNumber,
    startDate: calendarDate,
    endDate: v.nullable(calendarDate),
    unpaidLeaveDays: unsignedNumber,
    pensionOn: v.boolean(),
    pensionScheme: v.picklist(PENSION_SCHEMES),
    pensionBase: v.picklist(PENSION_BASES),
    leavePeriod: v.picklist(LEAVE_PERIODS),
    leaveYearStartDate: calendarDate,
  }),
);
