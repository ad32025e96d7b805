import { ANDROID_NOTIFICATION_LIMITS, IOS_NOTIFICATION_LIMITS } from '../src/constants/reminders';
import type { Clock, NotificationIdentity, Scheduler } from '../src/services/types';
import { createEmitter } from './createEmitter';
import type { FakePlatform } from './createFakeServices';
import { createFakePermission, type FakePermission } from './permission.fake';

export interface FakeNotification extends NotificationIdentity {
  date: Date;
  title: string;
  body: string;
}

export interface FakeScheduler extends Scheduler {
  permission: FakePermission;
  channelName: string | null;
  shouldFail: boolean;
  /** Soonest first. */
  listPending(): FakeNotification[];
  /** Notifications whose time the clock has passed. */
  listDelivered(): FakeNotification[];
  /** Before the app subscribes, this is the tap that launches it. */
  tapNotification(reminderId: string | null): void;
}

const SYSTEM_MAX_PENDING_COUNT = { ios: 64, android: 500 };

export function createFakeScheduler(clock: Clock, platform: FakePlatform): FakeScheduler {
  const notifications = new Map<string, FakeNotification>();
  const permission = createFakePermission();
  const taps = createEmitter<string | null>();
  let launchTap: { reminderId: string | null } | null = null;

  function listNotifications(isPending: boolean): FakeNotification[] {
    const now = clock.getCurrentTime().getTime();
    return [...notifications.values()].filter(({ date }) => date.getTime() > now === isPending);
  }

  function failIfRequested(methodName: string): void {
    if (scheduler.shouldFail) throw new Error(`${methodName} failed: shouldFail is true.`);
  }

  const scheduler: FakeScheduler = {
    limits: platform === 'ios' ? IOS_NOTIFICATION_LIMITS : ANDROID_NOTIFICATION_LIMITS,
    permission,
    channelName: null,
    shouldFail: false,
    async configureChannel(name) {
      scheduler.channelName = name;
    },
    getPermission: permission.getStatus,
    requestPermission: permission.request,
    async schedule(date, title, body, identity) {
      failIfRequested('schedule');
      const maxCount = SYSTEM_MAX_PENDING_COUNT[platform];
      const mayBeFull = !notifications.has(identity.id) && notifications.size >= maxCount;
      if (mayBeFull && listNotifications(true).length >= maxCount) {
        throw new Error(`schedule failed: ${platform} holds ${maxCount} pending notifications.`);
      }
      notifications.set(identity.id, { ...identity, date, title, body });
      return identity.id;
    },
    listPendingIds: async () => listNotifications(true).map(({ id }) => id),
    async cancel(id) {
      failIfRequested('cancel');
      notifications.delete(id);
    },
    async cancelAll() {
      failIfRequested('cancelAll');
      notifications.clear();
    },
    subscribeToTaps(listener) {
      if (launchTap) listener(launchTap.reminderId);
      launchTap = null;
      return taps.subscribe(listener);
    },
    listPending: () =>
      listNotifications(true).sort((first, second) => first.date.getTime() - second.date.getTime()),
    listDelivered: () => listNotifications(false),
    tapNotification(reminderId) {
      if (taps.hasListeners()) taps.emit(reminderId);
      else launchTap = { reminderId };
    },
  };
  return scheduler;
}
