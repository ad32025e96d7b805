import type { TFunction } from 'i18next';

import type { Language } from '../domain/language';
import { listElapsedNotifications, planNotifications } from '../domain/notificationPlan';
import { buildNotificationText } from '../domain/notificationText';
import type { Reminder } from '../domain/reminder';
import type { Scheduler } from '../services/types';

interface ReconcileRequest {
  scheduler: Scheduler;
  reminders: Reminder[];
  now: Date;
  t: TFunction;
  language: Language;
  /** True when a later reconcile is waiting, which makes the rest of this one obsolete. */
  isSuperseded(): boolean;
}

export interface ReconcileResult {
  idsByReminderId: Map<string, string[]>;
  failureCount: number;
}

/**
 * Makes the scheduler's pending notifications equal the plan, plus today's undelivered alerts. One
 * failed call does not stop the rest. Returns null when superseded, and rejects when the pending ids
 * cannot be listed.
 */
export async function reconcileNotifications(
  request: ReconcileRequest,
): Promise<ReconcileResult | null> {
  const { scheduler, reminders, now, t, language, isSuperseded } = request;
  const pendingIds = await scheduler.listPendingIds();
  // An inexact Android alarm can fire an hour late, and cancelling it would lose today's alert.
  const undelivered = listElapsedNotifications(reminders, now).filter(({ id }) =>
    pendingIds.includes(id),
  );
  const { limits } = scheduler;
  const maxNotificationCount = Math.max(1, limits.maxNotificationCount - undelivered.length);
  const plan = planNotifications(reminders, now, { ...limits, maxNotificationCount });
  const currentIds = new Set([...undelivered, ...plan].map(({ id }) => id));
  const remindersById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const result: ReconcileResult = {
    idsByReminderId: new Map(undelivered.map(({ id, reminderId }) => [reminderId, [id]])),
    failureCount: 0,
  };

  const staleIds = pendingIds.filter((id) => !currentIds.has(id));
  for (const id of staleIds) {
    await scheduler.cancel(id).catch(() => result.failureCount++);
  }

  // Listed ids are scheduled again: after a force-stop Android lists alarms that it has dropped.
  for (const notification of plan) {
    if (isSuperseded()) return null;
    const { id, reminderId, triggerDate } = notification;
    const reminder = reminderId === null ? undefined : remindersById.get(reminderId);
    const { title, body } = buildNotificationText(notification, reminder, t, language);
    try {
      await scheduler.schedule(triggerDate, title, body, { id, reminderId });
      if (reminderId !== null) {
        result.idsByReminderId.set(reminderId, [
          ...(result.idsByReminderId.get(reminderId) ?? []),
          id,
        ]);
      }
    } catch {
      result.failureCount++;
    }
  }
  return result;
}
