import type { TFunction } from 'i18next';
import { object, type ObjectSchema } from 'yup';

import type { GratuityInputs } from '../../domain/calculation';
import { countInclusiveDays } from '../../domain/calendarDate';
import {
  createAmountSchema,
  createDateSchema,
  createDayCountSchema,
  createNameSchema,
  getValidatedValue,
  getValueOrNull,
} from '../../domain/fieldSchemas';
import { formatNumericDate } from '../../domain/formatDate';
import { formatCompactAmount, formatNumber } from '../../domain/formatNumber';
import { parseAmount } from '../../domain/parseAmount';
import { parseDate } from '../../domain/parseDate';
import { parseDayCount } from '../../domain/parseDayCount';

export interface GratuityFormValues {
  basicSalary: string;
  startDate: string;
  endDate: string;
  unpaidLeaveDays: string;
  label: string;
}

/** Null until both dates parse. Below 2 when endDate is not after startDate. */
function countEmploymentDays(values: GratuityFormValues): number | null {
  const startDate = getValueOrNull(parseDate(values.startDate));
  const endDate = getValueOrNull(parseDate(values.endDate));
  return startDate && endDate ? countInclusiveDays(startDate, endDate) : null;
}

export function createGratuityFormSchema(t: TFunction): ObjectSchema<GratuityFormValues> {
  return object({
    basicSalary: createAmountSchema(t, { mustBePositive: true }),
    startDate: createDateSchema(t),
    endDate: createDateSchema(t).test(
      'afterStart',
      t('forms.endDateNotAfterStart'),
      (_, context) => {
        const dayCount = countEmploymentDays(context.parent);
        return dayCount === null || dayCount > 1;
      },
    ),
    unpaidLeaveDays: createDayCountSchema(t).test('withinEmployment', (text, context) => {
      const dayCount = countEmploymentDays(context.parent);
      const unpaidDayCount = getValueOrNull(parseDayCount(text)) ?? 0;
      if (dayCount === null || dayCount <= 1 || unpaidDayCount <= dayCount) return true;
      return context.createError({
        message: t('forms.unpaidLeaveTooLong', { max: formatNumber(dayCount) }),
      });
    }),
    label: createNameSchema(t),
  });
}

export function toGratuityFormValues(
  inputs: Partial<GratuityInputs>,
  label: string,
): GratuityFormValues {
  return {
    basicSalary: inputs.basicSalary ? formatCompactAmount(inputs.basicSalary) : '',
    startDate: inputs.startDate ? formatNumericDate(inputs.startDate) : '',
    endDate: inputs.endDate ? formatNumericDate(inputs.endDate) : '',
    unpaidLeaveDays: inputs.unpaidLeaveDays ? formatNumber(inputs.unpaidLeaveDays) : '',
    label,
  };
}

export function toGratuityInputs(values: GratuityFormValues): GratuityInputs {
  return {
    basicSalary: getValidatedValue(parseAmount(values.basicSalary)),
    startDate: getValidatedValue(parseDate(values.startDate)),
    endDate: getValidatedValue(parseDate(values.endDate)),
    unpaidLeaveDays: getValidatedValue(parseDayCount(values.unpaidLeaveDays), 0),
  };
}
