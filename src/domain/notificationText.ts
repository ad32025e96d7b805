import type { TFunction } from 'i18next';

import { isolateText } from './bidi';
import { formatLongDate } from './formatDate';
import type { Language } from './language';
import type { PlannedNotification } from './notificationPlan';
import { isDocumentType, type Reminder } from './reminder';
import { getDisplayTitle } from './reminderText';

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
  const displayTitle = getDisplayTitle(reminder, t);
  const title = reminder.person
    ? `${isolateText(displayTitle)} · ${isolateText(reminder.person)}`
    : displayTitle;
  const subject = isDocumentType(reminder.type) ? 'document' : reminder.type;
  const date = formatLongDate(notification.dueDate, language);
  const body =
    notification.daysBefore === 0
      ? t(`notifications.${subject}.today`, { date })
      : t(`notifications.${subject}.inDays`, { count: notification.daysBefore, date });
  return { title, body };
}
