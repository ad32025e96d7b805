import { NOTIFICATION_HOUR } from '../constants/reminders';
import {
  createClampedDate,
  getDateParts,
  getDayDifference,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';
import type { Reminder } from './reminder';

/** The fields that decide when a reminder is due, which an unsaved draft also has. */
export type ReminderSchedule = Pick<Reminder, 'dueDate' | 'dayOfMonth'>;

/** A day index counts days from today, so that alerts are computed and sorted as integers. */
export interface Occurrence {
  dueDate: string;
  dueDayIndex: number;
}

export interface Alert {
  dayIndex: number;
  dueDate: string;
  daysBefore: number;
}

/** Both ends are included. */
export interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
}

/** Returns 0 while today's notification time is still ahead, otherwise 1. */
export function getFirstAlertDayIndex(now: Date): number {
  return toLocalDate(toCalendarDate(now), NOTIFICATION_HOUR) > now ? 0 : 1;
}

export function getDayOfMonth({ dayOfMonth }: ReminderSchedule): number {
  if (dayOfMonth === null) {
    throw new Error('A reminder whose dueDate is null must have a dayOfMonth.');
  }
  return dayOfMonth;
}

/** Returns the salary date of the month that is monthOffset months after today's month. */
export function getSalaryDate(dayOfMonth: number, today: string, monthOffset: number): string {
  const { year, month } = getDateParts(today);
  return createClampedDate(year, month + monthOffset, dayOfMonth);
}

/** Lists a document's due date, or a salary's dates in monthCount months starting with today's. */
export function listOccurrences(
  schedule: ReminderSchedule,
  today: string,
  monthCount: number,
): Occurrence[] {
  const dueDates =
    schedule.dueDate !== null
      ? [schedule.dueDate]
      : Array.from({ length: monthCount }, (_, monthOffset) =>
          getSalaryDate(getDayOfMonth(schedule), today, monthOffset),
        );
  return dueDates.map((dueDate) => ({ dueDate, dueDayIndex: getDayDifference(today, dueDate) }));
}

/**
 * Lists the alerts within a range, unsorted, at most one per day. occurrences must be in date
 * order: when the 30-day alert of a salary falls on an alert of the one before, the nearer wins.
 */
export function listAlerts(occurrences: Occurrence[], offsets: number[], range: DayRange): Alert[] {
  const { firstDayIndex, lastDayIndex } = range;
  const lastDueDayIndex = lastDayIndex + Math.max(...offsets);
  const alertsByDay = new Map<number, Alert>();
  for (const { dueDate, dueDayIndex } of occurrences) {
    if (dueDayIndex > lastDueDayIndex) {
      break;
    }
    for (const daysBefore of offsets) {
      const dayIndex = dueDayIndex - daysBefore;
      if (dayIndex >= firstDayIndex && dayIndex <= lastDayIndex && !alertsByDay.has(dayIndex)) {
        alertsByDay.set(dayIndex, { dayIndex, dueDate, daysBefore });
      }
    }
  }
  return [...alertsByDay.values()];
}
