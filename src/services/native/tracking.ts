import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
  type PermissionResponse,
} from 'expo-tracking-transparency';
import { Platform } from 'react-native';

import type { TrackingStatus } from '../../domain/settings';
import type { Tracking } from '../types';
import { toPermissionStatus } from './permissionStatus';

function toTrackingStatus(response: PermissionResponse): TrackingStatus {
  const status = toPermissionStatus(response);
  return status === 'undetermined' ? 'unknown' : status;
}

export function createNativeTracking(): Tracking {
  if (Platform.OS !== 'ios') {
    // The library answers granted on Android without asking, which is not consent.
    return {
      hasSystemPrompt: false,
      getStatus: async () => 'unknown',
      requestPermission: async () => 'unknown',
    };
  }
  return {
    hasSystemPrompt: true,
    getStatus: async () => toTrackingStatus(await getTrackingPermissionsAsync()),
    requestPermission: async () => toTrackingStatus(await requestTrackingPermissionsAsync()),
  };
}
