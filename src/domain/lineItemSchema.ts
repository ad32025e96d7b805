import type { TFunction } from 'i18next';
import { array, object, type ISchema } from 'yup';

import type { LineItem } from './calculation';
import { createAmountSchema, createMissingAnswerTest, createNameSchema } from './fieldSchemas';
import { normalizeName, isBlank, readValidatedAmount } from './fieldText';
import { formatCompactAmount } from './formatNumber';

export type LineItemListName = 'additions' | 'deductions';

export interface LineItemValues {
  name: string;
  amount: string;
}

export type LineItemLists = Record<LineItemListName, LineItemValues[]>;

/** A name is optional. A row that is left entirely blank is valid, and is ignored. */
export function createLineItemsSchema(
  t: TFunction,
  listName: LineItemListName,
): ISchema<LineItemValues[]> {
  return array(
    object({
      name: createNameSchema(t),
      amount: createAmountSchema(t, { isOptional: true }).test(
        createMissingAnswerTest(
          t(`forms.lineItems.${listName}.amountMissing`),
          ({ name, amount }: LineItemValues) => isBlank(amount) && !isBlank(name),
        ),
      ),
    }),
  ).defined();
}

export function toLineItemValues(items: LineItem[] = []): LineItemValues[] {
  return items.map(({ name, amount }) => ({ name, amount: formatCompactAmount(amount) }));
}

export function toLineItems(rows: LineItemValues[]): LineItem[] {
  return rows
    .filter(({ amount }) => !isBlank(amount))
    .map(({ name, amount }) => ({
      name: normalizeName(name),
      amount: readValidatedAmount(amount),
    }));
}
