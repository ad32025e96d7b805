import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import type { LeaveInputs } from '../../domain/calculation';
import { countInclusiveDays } from '../../domain/calendarDate';
import {
  createDateSchema,
  createDayCountSchema,
  createMissingAnswerTest,
  createTextSchema,
  createUnpaidDaysSchema,
} from '../../domain/fieldSchemas';
import {
  isBlank,
  readDateOrNull,
  readValidatedDate,
  readValidatedDayCount,
  toDateText,
  toDayCountText,
} from '../../domain/fieldText';
import { parseDate } from '../../domain/parseDate';
import {
  getPastEndDate,
  LEAVE_PERIODS,
  type RememberedInputs,
} from '../../domain/rememberedInputs';
import type { FormDefaults } from '../../hooks/useFormDefaults';
import {
  advanceLeaveYearStartDate,
  getPeriodStartDate,
  inferLeavePeriod,
  isCustomDateAsked,
  isInYearEndingOn,
  isPeriodAsked,
  readServiceDates,
  type LeavePeriodValues,
} from './leavePeriod';
import { getUnpaidDaysPrefill } from './leavePrefill';

export interface LeaveFormValues extends LeavePeriodValues {
  taken: string;
  carried: string;
  unpaidLeaveDays: string;
}

function findCustomDateError(t: TFunction, values: LeaveFormValues): string | null {
  const dates = readServiceDates(values);
  if (!dates || !isCustomDateAsked(values) || isBlank(values.leaveYearStartDate)) return null;
  const result = parseDate(values.leaveYearStartDate);
  if (!result.ok) return t(`fieldErrors.date.${result.errorCode}`);
  if (result.value < dates.startDate) return t('forms.dateBeforeStart');
  return isInYearEndingOn(result.value, dates.asOfDate)
    ? null
    : t('forms.leave.yearStartDateOutOfRange');
}

function countPeriodDays(values: LeaveFormValues): number | null {
  const periodStartDate = getPeriodStartDate(values);
  const asOfDate = readDateOrNull(values.asOfDate);
  return periodStartDate && asOfDate ? countInclusiveDays(periodStartDate, asOfDate) : null;
}

export function createLeaveFormSchema(t: TFunction): ObjectSchema<LeaveFormValues> {
  return object({
    startDate: createDateSchema(t),
    asOfDate: createDateSchema(t).test('fromStart', t('forms.dateBeforeStart'), (_, context) => {
      const dates = readServiceDates(context.parent);
      return dates === null || dates.asOfDate >= dates.startDate;
    }),
    period: string()
      .oneOf(LEAVE_PERIODS)
      .nullable()
      .defined()
      .test(
        createMissingAnswerTest(
          t('forms.leave.periodMissing'),
          (values: LeaveFormValues) => !values.period && isPeriodAsked(values),
        ),
      ),
    leaveYearStartDate: createTextSchema((_, values: LeaveFormValues) =>
      findCustomDateError(t, values),
    ).test(
      createMissingAnswerTest(
        t('forms.leave.yearStartDateMissing'),
        (values: LeaveFormValues) =>
          isCustomDateAsked(values) && isBlank(values.leaveYearStartDate),
      ),
    ),
    taken: createDayCountSchema(t, { allowFraction: true }),
    carried: createDayCountSchema(t, { allowFraction: true }),
    unpaidLeaveDays: createUnpaidDaysSchema(t, countPeriodDays),
  });
}

function toRememberedPeriodValues({ remembered, today }: FormDefaults): LeavePeriodValues {
  const { startDate, leavePeriod = null, leaveYearStartDate } = remembered;
  const asOfDate = getPastEndDate(remembered, today) ?? today;
  return {
    startDate: toDateText(startDate),
    asOfDate: toDateText(asOfDate),
    period: leavePeriod,
    leaveYearStartDate: toDateText(
      leaveYearStartDate && advanceLeaveYearStartDate(leaveYearStartDate, asOfDate),
    ),
  };
}

function toPeriodValues(inputs: LeaveInputs): LeavePeriodValues {
  const period = inferLeavePeriod(inputs);
  return {
    startDate: toDateText(inputs.startDate),
    asOfDate: toDateText(inputs.asOfDate),
    period,
    leaveYearStartDate: period === 'customYear' ? toDateText(inputs.leaveYearStartDate) : '',
  };
}

export function toLeaveFormValues(defaults: FormDefaults, inputs?: LeaveInputs): LeaveFormValues {
  const periodValues = inputs ? toPeriodValues(inputs) : toRememberedPeriodValues(defaults);
  return {
    ...periodValues,
    taken: toDayCountText(inputs?.taken),
    carried: toDayCountText(inputs?.carried),
    unpaidLeaveDays: inputs
      ? toDayCountText(inputs.unpaidLeaveDays)
      : getUnpaidDaysPrefill(defaults, periodValues),
  };
}

export function toLeaveInputs(values: LeaveFormValues): LeaveInputs {
  const isLeaveYearCounted = isPeriodAsked(values) && values.period !== 'sinceStart';
  return {
    startDate: readValidatedDate(values.startDate),
    asOfDate: readValidatedDate(values.asOfDate),
    taken: readValidatedDayCount(values.taken),
    carried: readValidatedDayCount(values.carried),
    unpaidLeaveDays: readValidatedDayCount(values.unpaidLeaveDays),
    leaveYearStartDate: isLeaveYearCounted ? getPeriodStartDate(values) : null,
  };
}

export function toRememberedLeave(values: LeaveFormValues): RememberedInputs {
  return {
    startDate: readValidatedDate(values.startDate),
    ...(values.period && isPeriodAsked(values) && { leavePeriod: values.period }),
    ...(isCustomDateAsked(values) && {
      leaveYearStartDate: readValidatedDate(values.leaveYearStartDate),
    }),
  };
}
