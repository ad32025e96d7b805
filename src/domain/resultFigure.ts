import type { TFunction } from 'i18next';

import { isolateLeftToRight } from './bidi';
import type { Estimate } from './calculation';
import { formatMoney, formatNumber } from './formatNumber';
import type { Language } from './language';

export interface ResultFigure {
  text: string;
  isNegative: boolean;
}

/** The main figure: days for leave, AED for the other types. */
export function getResultValue({ type, result }: Estimate): number {
  if (type === 'leave') return result.balance;
  return type === 'net' ? result.net : result.total;
}

/** The word that follows `dayCount` written in digits. */
export function getDayUnit(dayCount: number, t: TFunction): string {
  return t('results.dayUnit', { count: Math.abs(dayCount) });
}

/** "18.5 days", "−3 days". */
export function formatDays(dayCount: number, t: TFunction, language: Language): string {
  // Arabic writes one day and two days without digits, which leaves no position for a sign.
  if (dayCount === 1 || dayCount === 2) return t('units.dayCount', { count: dayCount });
  const digits = formatNumber(dayCount);
  const needsIsolation = dayCount < 0 && language === 'ar';
  return `${needsIsolation ? isolateLeftToRight(digits) : digits} ${getDayUnit(dayCount, t)}`;
}

export function formatResultFigure(
  estimate: Estimate,
  t: TFunction,
  language: Language,
): ResultFigure {
  const value = getResultValue(estimate);
  return {
    text: estimate.type === 'leave' ? formatDays(value, t, language) : formatMoney(value, language),
    isNegative: value < 0,
  };
}
