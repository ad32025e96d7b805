import type { TFunction } from 'i18next';
import { object, type ObjectSchema } from 'yup';

import type { GratuityInputs } from './calculation';
import { countInclusiveDays } from './calendarDate';
import {
  createAmountSchema,
  createDateSchema,
  createNameSchema,
  createUnpaidDaysSchema,
} from './fieldSchemas';
import {
  readDateOrNull,
  readValidatedAmount,
  readValidatedDate,
  readValidatedDayCount,
  toAmountText,
  toDateText,
  toDayCountText,
} from './fieldText';
import { getPastEndDate, type RememberedInputs } from './rememberedInputs';

/** The whole Gratuity form, and the part of the settlement form that describes the job. */
export interface EmploymentValues {
  basicSalary: string;
  startDate: string;
  endDate: string;
  unpaidLeaveDays: string;
  label: string;
}

/** Null until both dates parse. Below 2 when endDate is not after startDate. */
function countEmploymentDays(values: EmploymentValues): number | null {
  const startDate = readDateOrNull(values.startDate);
  const endDate = readDateOrNull(values.endDate);
  return startDate && endDate ? countInclusiveDays(startDate, endDate) : null;
}

function isEndAfterStart(values: EmploymentValues): boolean {
  const dayCount = countEmploymentDays(values);
  return dayCount === null || dayCount > 1;
}

export function createEmploymentSchema(t: TFunction): ObjectSchema<EmploymentValues> {
  return object({
    basicSalary: createAmountSchema(t, { mustBePositive: true }),
    startDate: createDateSchema(t),
    endDate: createDateSchema(t).test('afterStart', t('forms.endDateNotAfterStart'), (_, context) =>
      isEndAfterStart(context.parent),
    ),
    unpaidLeaveDays: createUnpaidDaysSchema(t, (values: EmploymentValues) =>
      isEndAfterStart(values) ? countEmploymentDays(values) : null,
    ),
    label: createNameSchema(t),
  });
}

export function toEmploymentValues(inputs: Partial<GratuityInputs>, label = ''): EmploymentValues {
  return {
    basicSalary: toAmountText(inputs.basicSalary),
    startDate: toDateText(inputs.startDate),
    endDate: toDateText(inputs.endDate),
    unpaidLeaveDays: toDayCountText(inputs.unpaidLeaveDays),
    label,
  };
}

export function toRememberedEmploymentValues(
  remembered: RememberedInputs,
  today: string,
): EmploymentValues {
  return toEmploymentValues({ ...remembered, endDate: getPastEndDate(remembered, today) ?? today });
}

export function toGratuityInputs(values: EmploymentValues): GratuityInputs {
  return {
    basicSalary: readValidatedAmount(values.basicSalary),
    startDate: readValidatedDate(values.startDate),
    endDate: readValidatedDate(values.endDate),
    unpaidLeaveDays: readValidatedDayCount(values.unpaidLeaveDays),
  };
}
