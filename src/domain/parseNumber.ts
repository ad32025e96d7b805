import { createFailure, type ParseResult } from './parseResult';

export type NumberErrorCode =
  'negative' | 'invalidCharacters' | 'invalidGrouping' | 'tooManyDecimals' | 'tooLarge';

const MAX_DECIMAL_COUNT = 2;

// Payslips also write a negative as 500- or (500).
const NEGATIVE_PATTERN = /^-\D*\d|\d\s*-$|^\(.*\d.*\)$/;
const NUMERAL_PATTERN = /^[\d.,' \u066C]*$/;
const DECIMAL_COMMA_PATTERN = /^([^,]*),(\d{1,2})$/;
const DECIMAL_POINT_PATTERN = /^([^.]*)(?:\.(\d*))?$/;
const INTEGER_PATTERNS = [
  /^\d*$/,
  // Thousands, with one separator throughout: 1,250,000.
  /^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$/,
  // Lakhs: 12,50,000.
  /^[1-9]\d?([, \u066C])(?:\d{2}\1)+\d{3}$/,
];

/**
 * Reads a number from 0 to `maxValue` with at most two decimals. Nothing is rounded.
 * `normalizedText` is the output of normalizeTypedText, without the field's unit.
 */
export function parseNumber(
  normalizedText: string,
  maxValue: number,
): ParseResult<number, NumberErrorCode> {
  const numeral = normalizedText.trim();
  if (NEGATIVE_PATTERN.test(numeral)) return createFailure('negative');
  if (!NUMERAL_PATTERN.test(numeral) || !/\d/.test(numeral)) {
    return createFailure('invalidCharacters');
  }

  const match = DECIMAL_COMMA_PATTERN.exec(numeral) ?? DECIMAL_POINT_PATTERN.exec(numeral);
  if (!match) return createFailure('invalidGrouping');
  const [, integerText = '', fractionDigits = ''] = match;
  if (!INTEGER_PATTERNS.some((pattern) => pattern.test(integerText))) {
    return createFailure('invalidGrouping');
  }
  if (fractionDigits.length > MAX_DECIMAL_COUNT) return createFailure('tooManyDecimals');

  const value = Number(`${integerText.replace(/\D/g, '')}.${fractionDigits}`);
  return value > maxValue ? createFailure('tooLarge') : { ok: true, value };
}
