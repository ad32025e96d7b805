import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_NOTIFICATION_LIMITS, IOS_NOTIFICATION_LIMITS } from '../../constants/reminders';
import type { PermissionStatus, Scheduler, Unsubscribe } from '../types';
import { toPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    // Android has no calendar trigger.
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
  }
  // Without a time zone the trigger follows the device's. expo-notifications binds the components
  // to the ISO 8601 calendar, so they also hold on a device set to a Hijri calendar.
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    repeats: false,
  };
}

/** Android users can turn off the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): Promise<PermissionStatus> {
  const status = toPermissionStatus(response);
  return status === 'granted' && (await isChannelBlocked()) ? 'denied' : status;
}

function subscribeToTaps(listener: (reminderId: string | null) => void): Unsubscribe {
  let lastDeliveryKey: string | null = null;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // A tap during subscription arrives both as the last response and as an event.
    const deliveryKey = `${notification.request.identifier}@${notification.date}`;
    if (deliveryKey === lastDeliveryKey) {
      return;
    }
    lastDeliveryKey = deliveryKey;
    const reminderId = notification.request.content.data?.reminderId;
    listener(typeof reminderId === 'string' ? reminderId : null);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

export function createNativeScheduler(): Scheduler {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    limits: Platform.OS === 'android' ? ANDROID_NOTIFICATION_LIMITS : IOS_NOTIFICATION_LIMITS,

    async configureChannel(name) {
      if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
      }
    },

    async getPermission() {
      return resolvePermissionStatus(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      return resolvePermissionStatus(await Notifications.requestPermissionsAsync());
    },

    schedule(date, title, body, { id, reminderId }) {
      // iOS stores data as a property list, which has no null.
      const data = reminderId === null ? {} : { reminderId };
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: createTrigger(date),
      });
    },

    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps,
  };
}
