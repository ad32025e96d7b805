import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { toPermissionStatus } from '../../src/services/native/permissionStatus';
import { createNativeScheduler } from '../../src/services/native/scheduler';
import type { Scheduler } from '../../src/services/types';

/**
 * Expo Go on Android rejects every notification channel call. This scheduler makes none, and
 * expo-notifications delivers on its fallback channel.
 */
export function createExpoGoAndroidScheduler(): Scheduler {
  return {
    ...createNativeScheduler(),
    configureChannel: async () => undefined,
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestPermissionsAsync()),
  };
}
