import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

/**
 * No single field decides. For notifications on Android 13 and later, `status` is denied before
 * the first prompt, and `granted` can be true while the app's notifications are turned off.
 */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === ExpoPermissionStatus.GRANTED) {
    return 'granted';
  }
  return !response.granted && response.canAskAgain ? 'undetermined' : 'denied';
}
