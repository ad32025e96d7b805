import { MAX_DAY_COUNT } from '../constants/limits';
import { parseNumber, type NumberErrorCode } from './parseNumber';
import { createFailure, type ParseResult } from './parseResult';
import { normalizeTypedText, type TypedTextErrorCode } from './typedText';

export type DayCountErrorCode = TypedTextErrorCode | NumberErrorCode | 'notWholeNumber';

const DAY_SUFFIX_PATTERN = /(?:days?|يوما?|[اأ]يام)$/;

export function parseDayCount(
  text: string,
  { allowFraction = false }: { allowFraction?: boolean } = {},
): ParseResult<number, DayCountErrorCode> {
  const normalized = normalizeTypedText(text);
  if (!normalized.ok) return normalized;
  const result = parseNumber(normalized.value.replace(DAY_SUFFIX_PATTERN, ''), MAX_DAY_COUNT);
  const hasFraction = result.ok
    ? !Number.isInteger(result.value)
    : result.errorCode === 'tooManyDecimals';
  return hasFraction && !allowFraction ? createFailure('notWholeNumber') : result;
}
