import { MAX_AMOUNT } from '../constants/limits';
import { hasOtherCurrency, removeDirhamUnit } from './currencyText';
import { parseNumber, type NumberErrorCode } from './parseNumber';
import { createFailure, type ParseResult } from './parseResult';
import { normalizeTypedText, type TypedTextErrorCode } from './typedText';

export type AmountErrorCode = TypedTextErrorCode | NumberErrorCode | 'otherCurrency';

export function parseAmount(
  text: string,
  maxAmount: number = MAX_AMOUNT,
): ParseResult<number, AmountErrorCode> {
  const normalized = normalizeTypedText(text);
  if (!normalized.ok) return normalized;
  if (hasOtherCurrency(normalized.value)) return createFailure('otherCurrency');
  return parseNumber(removeDirhamUnit(normalized.value), maxAmount);
}
