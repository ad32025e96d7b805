import { parseNumber, type NumberErrorCode } from './parseNumber';
import type { ParseResult } from './parseResult';
import { normalizeTypedText, type TypedTextErrorCode } from './typedText';

export type PercentageErrorCode = TypedTextErrorCode | NumberErrorCode;

export const MAX_PERCENTAGE = 100;

const PERCENT_SIGN_PATTERN = /^[%\u066A]|[%\u066A]$/;

/** "11" and "11%" both give 11. */
export function parsePercentage(text: string): ParseResult<number, PercentageErrorCode> {
  const normalized = normalizeTypedText(text);
  if (!normalized.ok) return normalized;
  return parseNumber(normalized.value.replace(PERCENT_SIGN_PATTERN, ''), MAX_PERCENTAGE);
}
