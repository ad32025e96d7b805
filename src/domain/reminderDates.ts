import { DUE_SOON_DAYS } from '../constants/reminders';
import { addDays, getDayDifference, toCalendarDate } from './calendarDate';
import type { Reminder } from './reminder';
import {
  getDayOfMonth,
  getFirstAlertDayIndex,
  getSalaryDate,
  listAlerts,
  listOccurrences,
  type ReminderSchedule,
} from './reminderAlerts';

export type Urgency = 'overdue' | 'soon' | 'normal';

export interface AlertDates {
  /** Soonest first. For a salary reminder, the next alerts up to the number of its offsets. */
  upcomingDates: string[];
  /** Always false for a salary reminder, whose alerts all recur. */
  hasPassedAlerts: boolean;
}

/** On 31 January, the next 30-day alert for day 1 belongs to 1 April, the fourth month. */
const SALARY_PREVIEW_MONTH_COUNT = 4;

/** Returns a document's due date, or a salary's next date, today included. */
export function getNextDueDate(reminder: ReminderSchedule, today: string): string {
  if (reminder.dueDate !== null) {
    return reminder.dueDate;
  }
  const dayOfMonth = getDayOfMonth(reminder);
  const currentMonthDate = getSalaryDate(dayOfMonth, today, 0);
  return currentMonthDate >= today ? currentMonthDate : getSalaryDate(dayOfMonth, today, 1);
}

/** Negative when the reminder is overdue. */
export function getDaysLeft(reminder: ReminderSchedule, today: string): number {
  return getDayDifference(today, getNextDueDate(reminder, today));
}

export function getUrgency(daysLeft: number): Urgency {
  if (daysLeft < 0) {
    return 'overdue';
  }
  return daysLeft <= DUE_SOON_DAYS ? 'soon' : 'normal';
}

/** Returns a sorted copy. Creation time and id break ties, so storage order has no effect. */
export function sortRemindersByDueDate(reminders: readonly Reminder[], today: string): Reminder[] {
  return reminders
    .map((reminder) => ({
      reminder,
      sortKey: `${getNextDueDate(reminder, today)} ${reminder.createdAt} ${reminder.id}`,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ reminder }) => reminder);
}

export function listAlertDates(
  reminder: ReminderSchedule & Pick<Reminder, 'offsets'>,
  now: Date,
): AlertDates {
  const today = toCalendarDate(now);
  const offsetCount = new Set(reminder.offsets).size;
  const occurrences = listOccurrences(reminder, today, SALARY_PREVIEW_MONTH_COUNT);
  const range = { firstDayIndex: getFirstAlertDayIndex(now), lastDayIndex: Infinity };
  const upcomingDates = listAlerts(occurrences, reminder.offsets, range)
    .map((alert) => addDays(today, alert.dayIndex))
    .sort()
    .slice(0, offsetCount);
  return { upcomingDates, hasPassedAlerts: upcomingDates.length < offsetCount };
}
