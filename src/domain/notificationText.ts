import type { TFunction } from 'i18next';

import { isolateText } from './bidi';
import { formatLongDate } from './formatDate';
import type { Language } from './language';
import type { PlannedNotification } from './notificationPlan';
import type { Reminder } from './reminder';

export interface NotificationText {
  title: string;
  body: string;
}

/** `reminder` is undefined for the refresh notification. */
export function buildNotificationText(
  notification: PlannedNotification,
  reminder: Reminder | undefined,
  t: TFunction,
  language: Language,
): NotificationText {
  if (notification.kind === 'refresh' || !reminder) {
    return { title: t('notifications.refreshTitle'), body: t('notifications.refreshBody') };
  }
  const title = reminder.person
    ? `${isolateText(reminder.title)} · ${isolateText(reminder.person)}`
    : reminder.title;
  const subject =
    reminder.type === 'salary' || reminder.type === 'custom' ? reminder.type : 'document';
  const date = formatLongDate(notification.dueDate, language);
  const body =
    notification.daysBefore === 0
      ? t(`notifications.${subject}.today`, { date })
      : t(`notifications.${subject}.inDays`, { count: notification.daysBefore, date });
  return { title, body };
}
