import { formatNumericDate } from './formatDate';
import { formatCompactAmount, formatNumber } from './formatNumber';
import { parseAmount } from './parseAmount';
import { parseDate } from './parseDate';
import { parseDayCount } from './parseDayCount';
import { getValidatedValue, getValueOrNull } from './parseResult';
import { normalizeTypedText } from './typedText';

// Conversions between a field's text and its value. A blank field and 0 stand for each other.

export function toAmountText(amount: number | undefined): string {
  return amount ? formatCompactAmount(amount) : '';
}

export function toDayCountText(dayCount: number | undefined): string {
  return dayCount ? formatNumber(dayCount) : '';
}

export function toDateText(date: string | null | undefined): string {
  return date ? formatNumericDate(date) : '';
}

export function readValidatedAmount(text: string): number {
  return getValidatedValue(parseAmount(text), 0);
}

export function readValidatedDayCount(text: string): number {
  return getValidatedValue(parseDayCount(text, { allowFraction: true }), 0);
}

export function readValidatedDate(text: string): string {
  return getValidatedValue(parseDate(text));
}

export function readDateOrNull(text: string): string | null {
  return getValueOrNull(parseDate(text));
}

export function isBlank(text: string): boolean {
  const result = normalizeTypedText(text);
  return !result.ok && result.errorCode === 'empty';
}

export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
