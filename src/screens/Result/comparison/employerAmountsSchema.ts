import type { TFunction } from 'i18next';
import { array, object, type ObjectSchema } from 'yup';

import { MAX_EMPLOYER_AMOUNT } from '../../../constants/limits';
import type { EmployerAmounts } from '../../../domain/calculation';
import { createAmountSchema } from '../../../domain/fieldSchemas';
import { formatCompactAmount } from '../../../domain/formatNumber';
import { parseAmount } from '../../../domain/parseAmount';
import { getValueOrNull } from '../../../domain/parseResult';
import type { ResultLine } from '../../../domain/summary/resultLines';

export interface EmployerAmountsValues {
  /** One text for each line, in the lines' order. */
  amounts: string[];
}

export function createEmployerAmountsSchema(t: TFunction): ObjectSchema<EmployerAmountsValues> {
  const amount = createAmountSchema(t, { isOptional: true, maxAmount: MAX_EMPLOYER_AMOUNT });
  return object({ amounts: array(amount).defined() });
}

export function toEmployerAmountsValues(
  lines: ResultLine[],
  employerAmounts: EmployerAmounts,
): EmployerAmountsValues {
  return {
    amounts: lines.map(({ id }) => {
      const amount = employerAmounts[id];
      return amount === undefined ? '' : formatCompactAmount(amount);
    }),
  };
}

/** A blank line is not compared, whereas 0 is an amount. */
export function toEmployerAmounts(
  lines: ResultLine[],
  { amounts }: EmployerAmountsValues,
): EmployerAmounts {
  return Object.fromEntries(
    lines.flatMap(({ id }, index) => {
      const amount = getValueOrNull(parseAmount(amounts[index] ?? '', MAX_EMPLOYER_AMOUNT));
      return amount === null ? [] : [[id, amount]];
    }),
  );
}
