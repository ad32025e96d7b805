import {
  NOTIFICATION_HOUR,
  SALARY_PLAN_MONTHS,
  SALARY_PRIORITY_DAYS,
} from '../constants/reminders';
import { addDays, addMonths, getDayDifference, toCalendarDate, toLocalDate } from './calendarDate';
import type { NotificationLimits, Reminder } from './reminder';
import {
  getFirstAlertDayIndex,
  listAlerts,
  listOccurrences,
  type Alert,
  type DayRange,
  type Occurrence,
} from './reminderAlerts';

export interface ReminderNotification {
  id: string;
  kind: 'reminder';
  reminderId: string;
  triggerDate: Date;
  /** For a salary reminder, the pay day that this notification announces. */
  dueDate: string;
  daysBefore: number;
}

export interface RefreshNotification {
  id: string;
  kind: 'refresh';
  reminderId: null;
  triggerDate: Date;
}

export type PlannedNotification = ReminderNotification | RefreshNotification;

interface AlertSource {
  reminder: Reminder;
  occurrences: Occurrence[];
  /** Orders alerts of the same day. */
  rank: number;
}

interface Candidate {
  source: AlertSource;
  alert: Alert;
}

interface Candidates {
  /** In order of priority. */
  eligible: Candidate[];
  /** Salary alerts after the eligible ones. They are never planned, but they date the refresh. */
  deferred: Candidate[];
}

const REFRESH_NOTIFICATION_ID = 'refresh';

/** A salary reminder has an alert in every period of this length. */
const MAX_MONTH_DAYS = 31;

/** Today's month, the planned months, and those in which the first deferred alert can be due. */
const SALARY_MONTH_COUNT = 1 + SALARY_PLAN_MONTHS + 3;

/** Plans the pending notifications of all reminders within the limits, soonest first. */
export function planNotifications(
  reminders: readonly Reminder[],
  now: Date,
  limits: NotificationLimits,
): PlannedNotification[] {
  const { maxNotificationCount, maxInactiveDays } = limits;
  const today = toCalendarDate(now);
  const { eligible, deferred } = listCandidates(reminders, now, maxNotificationCount);

  const inactiveDayIndex = maxInactiveDays ?? Infinity;
  const needsRefresh =
    eligible.length > maxNotificationCount ||
    deferred.length > 0 ||
    eligible.some(({ alert }) => alert.dayIndex > inactiveDayIndex);
  const selectedCount = needsRefresh ? maxNotificationCount - 1 : maxNotificationCount;

  const plan: PlannedNotification[] = eligible
    .slice(0, selectedCount)
    .map((candidate) => createReminderNotification(candidate, today));
  if (needsRefresh) {
    const refreshDayIndex = [...eligible.slice(selectedCount), ...deferred].reduce(
      (dayIndex, { alert }) => Math.min(dayIndex, alert.dayIndex),
      inactiveDayIndex,
    );
    plan.push(createRefreshNotification(addDays(today, refreshDayIndex)));
  }
  return plan.sort((first, second) => first.triggerDate.getTime() - second.triggerDate.getTime());
}

function listCandidates(reminders: readonly Reminder[], now: Date, maxCount: number): Candidates {
  const today = toCalendarDate(now);
  const firstDayIndex = getFirstAlertDayIndex(now);
  const sources = createAlertSources(reminders, today);
  const documents = sources.filter(({ reminder }) => reminder.dueDate !== null);
  const salaries = sources.filter(({ reminder }) => reminder.dueDate === null);

  const firstTier = [
    ...listCandidatesInRange(documents, { firstDayIndex, lastDayIndex: Infinity }),
    ...listCandidatesInRange(salaries, { firstDayIndex, lastDayIndex: SALARY_PRIORITY_DAYS }),
  ];
  // When the first tier fills the plan, the second is left empty: it can hold 40,000 alerts.
  const lastDayIndex =
    firstTier.length >= maxCount
      ? SALARY_PRIORITY_DAYS
      : getDayDifference(today, addMonths(today, SALARY_PLAN_MONTHS));
  const secondTier = listCandidatesInRange(salaries, {
    firstDayIndex: SALARY_PRIORITY_DAYS + 1,
    lastDayIndex,
  });
  const deferred = listCandidatesInRange(salaries, {
    firstDayIndex: lastDayIndex + 1,
    lastDayIndex: lastDayIndex + MAX_MONTH_DAYS,
  });
  return {
    eligible: [...firstTier.sort(compareCandidates), ...secondTier.sort(compareCandidates)],
    deferred,
  };
}

/** Ranks documents before salaries and then by id, so that storage order has no effect. */
function createAlertSources(reminders: readonly Reminder[], today: string): AlertSource[] {
  const occurrenceCache = new Map<string | number | null, Occurrence[]>();
  return [...reminders]
    .sort(
      (first, second) =>
        Number(first.dueDate === null) - Number(second.dueDate === null) ||
        (first.id < second.id ? -1 : 1),
    )
    .map((reminder, rank) => {
      const cacheKey = reminder.dueDate ?? reminder.dayOfMonth;
      const occurrences =
        occurrenceCache.get(cacheKey) ?? listOccurrences(reminder, today, SALARY_MONTH_COUNT);
      occurrenceCache.set(cacheKey, occurrences);
      return { reminder, occurrences, rank };
    });
}

function listCandidatesInRange(sources: AlertSource[], range: DayRange): Candidate[] {
  return sources.flatMap((source) =>
    listAlerts(source.occurrences, source.reminder.offsets, range).map((alert) => ({
      source,
      alert,
    })),
  );
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return first.alert.dayIndex - second.alert.dayIndex || first.source.rank - second.source.rank;
}

function createReminderNotification(
  { source, alert }: Candidate,
  today: string,
): ReminderNotification {
  const alertDate = addDays(today, alert.dayIndex);
  return {
    id: `${source.reminder.id}:${alertDate}`,
    kind: 'reminder',
    reminderId: source.reminder.id,
    triggerDate: toLocalDate(alertDate, NOTIFICATION_HOUR),
    dueDate: alert.dueDate,
    daysBefore: alert.daysBefore,
  };
}

function createRefreshNotification(date: string): RefreshNotification {
  return {
    id: REFRESH_NOTIFICATION_ID,
    kind: 'refresh',
    reminderId: null,
    triggerDate: toLocalDate(date, NOTIFICATION_HOUR),
  };
}
