import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import {
  NOTICE_PAYERS,
  type GratuityInputs,
  type NoticePayer,
  type SettlementInputs,
} from '../../domain/calculation';
import {
  createEmploymentSchema,
  toEmploymentValues,
  toGratuityInputs,
  toRememberedEmploymentValues,
  type EmploymentValues,
} from '../../domain/employmentSchema';
import {
  createAmountSchema,
  createDayCountSchema,
  createMissingAnswerTest,
} from '../../domain/fieldSchemas';
import {
  readValidatedAmount,
  readValidatedDayCount,
  toAmountText,
  toDayCountText,
} from '../../domain/fieldText';
import {
  createLineItemsSchema,
  toLineItems,
  toLineItemValues,
  type LineItemLists,
} from '../../domain/lineItemSchema';
import { parseDayCount } from '../../domain/parseDayCount';
import { getValueOrNull } from '../../domain/parseResult';
import { getAllowanceTotal, getRememberedForJob } from '../../domain/rememberedInputs';
import type { FormDefaults } from '../../hooks/useFormDefaults';

export interface SettlementFormValues extends EmploymentValues, LineItemLists {
  monthlyAllowanceTotal: string;
  unusedLeaveDays: string;
  unpaidSalaryDays: string;
  unservedNoticeDays: string;
  /** Null until answered. */
  noticePayer: NoticePayer | null;
}

export function hasUnservedNotice({ unservedNoticeDays }: SettlementFormValues): boolean {
  return (getValueOrNull(parseDayCount(unservedNoticeDays)) ?? 0) > 0;
}

export function createSettlementFormSchema(t: TFunction): ObjectSchema<SettlementFormValues> {
  return createEmploymentSchema(t).concat(
    object({
      monthlyAllowanceTotal: createAmountSchema(t, { isOptional: true }),
      unusedLeaveDays: createDayCountSchema(t, { allowFraction: true }),
      unpaidSalaryDays: createDayCountSchema(t, { allowFraction: true }),
      unservedNoticeDays: createDayCountSchema(t),
      noticePayer: string()
        .oneOf(NOTICE_PAYERS)
        .nullable()
        .defined()
        .test(
          createMissingAnswerTest(
            t('forms.settlement.noticePayerMissing'),
            (values: SettlementFormValues) => !values.noticePayer && hasUnservedNotice(values),
          ),
        ),
      additions: createLineItemsSchema(t, 'additions'),
      deductions: createLineItemsSchema(t, 'deductions'),
    }),
  );
}

export function toSettlementFormValues(
  { remembered, today }: FormDefaults,
  inputs?: GratuityInputs & Partial<SettlementInputs>,
  label?: string,
): SettlementFormValues {
  const rememberedAllowanceTotal = getAllowanceTotal(
    getRememberedForJob(remembered, inputs?.startDate),
  );
  return {
    ...(inputs
      ? toEmploymentValues(inputs, label)
      : toRememberedEmploymentValues(remembered, today)),
    monthlyAllowanceTotal: toAmountText(inputs?.monthlyAllowanceTotal ?? rememberedAllowanceTotal),
    unusedLeaveDays: toDayCountText(inputs?.unusedLeaveDays),
    unpaidSalaryDays: toDayCountText(inputs?.unpaidSalaryDays),
    unservedNoticeDays: toDayCountText(inputs?.unservedNoticeDays),
    // Without unserved days the stored payer is a default, not an answer.
    noticePayer: inputs?.unservedNoticeDays ? (inputs.noticePayer ?? null) : null,
    additions: toLineItemValues(inputs?.additions),
    deductions: toLineItemValues(inputs?.deductions),
  };
}

export function toSettlementInputs(values: SettlementFormValues): SettlementInputs {
  return {
    ...toGratuityInputs(values),
    monthlyAllowanceTotal: readValidatedAmount(values.monthlyAllowanceTotal),
    unusedLeaveDays: readValidatedDayCount(values.unusedLeaveDays),
    unpaidSalaryDays: readValidatedDayCount(values.unpaidSalaryDays),
    unservedNoticeDays: readValidatedDayCount(values.unservedNoticeDays),
    noticePayer: values.noticePayer ?? 'employer',
    additions: toLineItems(values.additions),
    deductions: toLineItems(values.deductions),
  };
}
