import { MONTH_NAMES, SHORT_MONTH_NAMES } from '../constants/monthNames';
import { getDateParts } from './calendarDate';
import type { Language } from './language';

/** "01/01/2020". Inside Arabic text, pass the result to isolateLeftToRight. */
export function formatNumericDate(date: string): string {
  return date.split('-').reverse().join('/');
}

/** "1 January 2020". */
export function formatLongDate(date: string, language: Language): string {
  const { year, month, day } = getDateParts(date);
  return `${day} ${MONTH_NAMES[language][month - 1]} ${year}`;
}

/** "22 Jan". */
export function formatDayAndMonth(date: string, language: Language): string {
  const { month, day } = getDateParts(date);
  return `${day} ${SHORT_MONTH_NAMES[language][month - 1]}`;
}

/** "29 Jan 2027". */
export function formatShortDate(date: string, language: Language): string {
  return `${formatDayAndMonth(date, language)} ${getDateParts(date).year}`;
}
