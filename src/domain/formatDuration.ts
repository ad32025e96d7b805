import type { TFunction } from 'i18next';

import { getCalendarDuration } from './calendarDate';

/** "7 years 10 days". `endDate` is included. */
export function formatDuration(startDate: string, endDate: string, t: TFunction): string {
  const { years, months, days } = getCalendarDuration(startDate, endDate);
  const parts = [
    years > 0 && t('units.yearCount', { count: years }),
    months > 0 && t('units.monthCount', { count: months }),
    (days > 0 || years + months === 0) && t('units.dayCount', { count: days }),
  ];
  return parts.filter(Boolean).join(t('units.durationSeparator'));
}
