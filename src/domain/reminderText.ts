import type { TFunction } from 'i18next';

import { isolateText } from './bidi';
import { getDateParts } from './calendarDate';
import { formatDayAndMonth, formatShortDate } from './formatDate';
import { formatNumber } from './formatNumber';
import { LANGUAGES, type Language } from './language';
import { isDocumentType, type Reminder, type ReminderType } from './reminder';

export function getDefaultTitle(type: ReminderType, t: TFunction, language?: Language): string {
  return type === 'custom'
    ? t('reminders.editor.defaultCustomTitle', { lng: language })
    : t(`reminders.types.${type}`, { lng: language });
}

/** A default title follows the current language, whichever language it was stored in. */
export function getDisplayTitle(
  { type, title }: Pick<Reminder, 'type' | 'title'>,
  t: TFunction,
): string {
  const isDefault = LANGUAGES.some((language) => title === getDefaultTitle(type, t, language));
  return isDefault ? getDefaultTitle(type, t) : title;
}

/** `daysLeft` is negative when overdue. `type` then selects the wording for a document or a date. */
export function describeDaysLeft(type: ReminderType, daysLeft: number, t: TFunction): string {
  if (daysLeft === 0) return t('reminders.dueToday');
  const count = Math.abs(daysLeft);
  const overdueKey = isDocumentType(type) ? 'reminders.daysExpired' : 'reminders.daysOverdue';
  const key = daysLeft < 0 ? overdueKey : 'reminders.daysLeft';
  return t(key, { count, formattedCount: formatNumber(count) });
}

/** "Sara · Passport · 14 Aug 2027". The type is omitted where it would repeat the title. */
export function describeReminder(
  reminder: Reminder,
  dueDate: string,
  t: TFunction,
  language: Language,
): string {
  const { type, person } = reminder;
  const isTypeShown =
    type === 'salary' || getDisplayTitle(reminder, t) !== getDefaultTitle(type, t);
  const unbreakableDate = formatShortDate(dueDate, language).replace(/ /g, '\u00A0');
  return [
    person && isolateText(person),
    isTypeShown && t(`reminders.typeCaptions.${type}`),
    unbreakableDate,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats sorted `dates` as "28 and 29 Jan" or "30 Jan and 5 Feb", without the year of `today`. */
export function formatDateList(
  dates: string[],
  today: string,
  t: TFunction,
  language: Language,
): string {
  const monthKeys = dates.map(getDateParts).map(({ year, month }) => `${year}-${month}`);
  const isSingleMonth = new Set(monthKeys).size === 1;
  const texts = dates.map((date, index) => {
    const { year, day } = getDateParts(date);
    const nextDate = dates[index + 1];
    if (nextDate && isSingleMonth) return String(day);
    const isYearImplied = year === getDateParts(nextDate ?? today).year;
    return isYearImplied ? formatDayAndMonth(date, language) : formatShortDate(date, language);
  });
  const leadingText = texts.slice(0, -1).join(t('reminders.alerts.dateSeparator'));
  return [leadingText, texts.at(-1)].filter(Boolean).join(t('reminders.alerts.lastDateSeparator'));
}
