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
}

interface Candidate {
  reminderId: string;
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

/** Lists today's notifications once their time has passed. The plan no longer includes them. */
export function listElapsedNotifications(
  reminders: readonly Reminder[],
  now: Date,
): ReminderNotification[] {
  if (getFirstAlertDayIndex(now) === 0) return [];
  const today = toCalendarDate(now);
  const sources = createAlertSources(reminders, today);
  return listCandidatesInRange(sources, { firstDayIndex: 0, lastDayIndex: 0 }).map((candidate) =>
    createReminderNotification(candidate, today),
  );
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
  // When the first tier fills the plan, the second is left empty: it can hold thousands of alerts.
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
    eligible: [...sortByDay(firstTier), ...sortByDay(secondTier)],
    deferred,
  };
}

/** Sorts by id, so that storage order has no effect on which alerts of a day are planned. */
function createAlertSources(reminders: readonly Reminder[], today: string): AlertSource[] {
  const occurrenceCache = new Map<string | number | null, Occurrence[]>();
  return [...reminders]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((reminder) => {
      const cacheKey = reminder.dueDate ?? reminder.dayOfMonth;
      const occurrences =
        occurrenceCache.get(cacheKey) ?? listOccurrences(reminder, today, SALARY_MONTH_COUNT);
      occurrenceCache.set(cacheKey, occurrences);
      return { reminder, occurrences };
    });
}

function listCandidatesInRange(sources: AlertSource[], range: DayRange): Candidate[] {
  const candidates: Candidate[] = [];
  for (const { reminder, occurrences } of sources) {
    for (const alert of listAlerts(occurrences, reminder.offsets, range)) {
      candidates.push({ reminderId: reminder.id, alert });
    }
  }
  return candidates;
}

/** Keeps the order within a day. Grouping is several times faster than sorting each candidate. */
function sortByDay(candidates: Candidate[]): Candidate[] {
  const candidatesByDay = new Map<number, Candidate[]>();
  for (const candidate of candidates) {
    const dayCandidates = candidatesByDay.get(candidate.alert.dayIndex) ?? [];
    dayCandidates.push(candidate);
    candidatesByDay.set(candidate.alert.dayIndex, dayCandidates);
  }
  return [...candidatesByDay]
    .sort(([firstDayIndex], [secondDayIndex]) => firstDayIndex - secondDayIndex)
    .flatMap(([, dayCandidates]) => dayCandidates);
}

function createReminderNotification(
  { reminderId, alert }: Candidate,
  today: string,
): ReminderNotification {
  const alertDate = addDays(today, alert.dayIndex);
  return {
    id: `${reminderId}:${alertDate}`,
    kind: 'reminder',
    reminderId,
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
