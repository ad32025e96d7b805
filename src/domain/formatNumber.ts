import { Big } from 'big.js';

import { isolateLeftToRight } from './bidi';
import type { Language } from './language';

const MINUS_SIGN = '\u2212';

function formatDecimal(value: Big, decimalCount?: number): string {
  const [integerDigits = '', fractionDigits] = value.abs().toFixed(decimalCount).split('.');
  const sign = value.lt(0) ? MINUS_SIGN : '';
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${sign}${groupedDigits}${fractionDigits ? `.${fractionDigits}` : ''}`;
}

/** Always two decimals: "9,000.00". */
export function formatAmount(amount: number): string {
  return formatDecimal(Big(amount).round(2, Big.roundHalfUp), 2);
}

/** No trailing zeros: "9,000", "18.5". */
export function formatNumber(value: number, maxDecimalCount = 2): string {
  return formatDecimal(Big(value).round(maxDecimalCount, Big.roundHalfUp));
}

/** Decimals only when there are fils: "9,000", "9,000.50". */
export function formatCompactAmount(amount: number): string {
  return formatAmount(amount).replace(/\.00$/, '');
}

export function formatMoney(amount: number, language: Language): string {
  const text = formatAmount(amount);
  if (language === 'en') return `AED ${text}`;
  return `${text.startsWith(MINUS_SIGN) ? isolateLeftToRight(text) : text} درهم`;
}
