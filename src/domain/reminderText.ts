import type { TFunction } from 'i18next';

import { isolateText } from './bidi';
import { formatShortDate } from './formatDate';
import { formatNumber } from './formatNumber';
import type { Language } from './language';
import type { Reminder, ReminderType } from './reminder';

export function getDefaultTitle(type: ReminderType, t: TFunction): string {
  return type === 'custom'
    ? t('reminders.editor.defaultCustomTitle')
    : t(`reminders.types.${type}`);
}

/** `daysLeft` is negative for an overdue reminder. */
export function describeDaysLeft(daysLeft: number, t: TFunction): string {
  if (daysLeft === 0) return t('reminders.dueToday');
  const count = Math.abs(daysLeft);
  const key = daysLeft < 0 ? 'reminders.daysOverdue' : 'reminders.daysLeft';
  return t(key, { count, formattedCount: formatNumber(count) });
}

/** "Sara · Passport · 14 Aug 2027". The type is omitted where it would repeat the title. */
export function describeReminder(
  { type, title, person }: Reminder,
  dueDate: string,
  t: TFunction,
  language: Language,
): string {
  const isTypeShown = type === 'salary' || title !== t(`reminders.types.${type}`);
  const unbreakableDate = formatShortDate(dueDate, language).replace(/ /g, '\u00A0');
  return [
    person && isolateText(person),
    isTypeShown && t(`reminders.typeCaptions.${type}`),
    unbreakableDate,
  ]
    .filter(Boolean)
    .join(' · ');
}
