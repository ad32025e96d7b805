export const REMINDER_TYPES = ['emiratesId', 'residency', 'passport', 'salary', 'custom'] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];

/** A document has an expiry date, which the scanner can read. */
export function isDocumentType(
  type: ReminderType,
): type is 'emiratesId' | 'residency' | 'passport' {
  return type !== 'salary' && type !== 'custom';
}

export interface Reminder {
  id: string;
  type: ReminderType;
  title: string;
  /** The family member whose document this is. Absent for the user's own. */
  person?: string;
  /** YYYY-MM-DD. Null for a salary reminder. */
  dueDate: string | null;
  /** 1 to 31 for a salary reminder, otherwise null. */
  dayOfMonth: number | null;
  /** Days before the due date on which to notify. */
  offsets: number[];
  notificationIds: string[];
  /** ISO 8601 date and time. */
  createdAt: string;
}

export interface NotificationLimits {
  maxNotificationCount: number;
  /** Days after which the system drops the alarms of an unopened app. Null if it never does. */
  maxInactiveDays: number | null;
}
