import type { TFunction } from 'i18next';

import type { LegalReference } from '../../constants/labourLaw';
import { isolateLeftToRight } from '../bidi';
import { formatLongDate } from '../formatDate';
import { formatAmount, formatMoney, formatNumber } from '../formatNumber';
import { formatDays, getDayUnit } from '../resultFigure';
import type { Localization, SummaryInput } from './summaryTypes';

/** A formula runs left to right in both languages. */
export function formatFormula(formula: string, { language }: Localization): string {
  return language === 'ar' ? isolateLeftToRight(formula) : formula;
}

/** A day count inside a formula. An Arabic word there would reorder the numbers around it. */
export function formatDayOperand(dayCount: number, { t, language }: Localization): string {
  const digits = formatNumber(dayCount);
  return language === 'ar' ? digits : `${digits} ${getDayUnit(dayCount, t)}`;
}

export function formatRowAmount(amount: number, localization: Localization): string {
  return amount < 0 ? formatFormula(formatAmount(amount), localization) : formatAmount(amount);
}

export function formatCitation(topic: string, reference: LegalReference, t: TFunction): string {
  const { article } = reference;
  const law = t(`results.law.names.${reference.law}`);
  return article === undefined
    ? t('results.law.citation', { topic, law })
    : t('results.law.articleCitation', { topic, law, article });
}

export function describeDate(
  label: string,
  date: string,
  { language }: Localization,
): SummaryInput {
  return { label, value: formatLongDate(date, language) };
}

export function describeAmount(
  label: string,
  amount: number,
  { language }: Localization,
): SummaryInput {
  return { label, value: formatMoney(amount, language) };
}

export function describeDays(
  label: string,
  dayCount: number,
  { t, language }: Localization,
): SummaryInput {
  return { label, value: formatDays(dayCount, t, language) };
}

/** Drops the `false` entries, so that a list can state each entry's condition beside it. */
export function listPresent<Item>(entries: (Item | false)[]): Item[] {
  return entries.filter((entry): entry is Item => entry !== false);
}
