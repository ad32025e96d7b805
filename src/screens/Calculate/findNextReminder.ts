import type { Reminder } from '../../domain/reminder';
import { getDaysLeft, sortRemindersByDueDate } from '../../domain/reminderDates';

/** The soonest reminder from `today` on. If all are overdue, the most recent of them. */
export function findNextReminder(reminders: Reminder[], today: string): Reminder | undefined {
  const sortedReminders = sortRemindersByDueDate(reminders, today);
  return (
    sortedReminders.find((reminder) => getDaysLeft(reminder, today) >= 0) ?? sortedReminders.at(-1)
  );
}
