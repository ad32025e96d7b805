import type { TrackingStatus } from '../src/domain/settings';
import type { PermissionStatus, Tracking } from '../src/services/types';
import type { FakePlatform } from './createFakeServices';
import { createFakePermission, type FakePermission } from './permission.fake';

export interface FakeTracking extends Tracking {
  permission: FakePermission;
}

function toTrackingStatus(status: PermissionStatus): TrackingStatus {
  return status === 'undetermined' ? 'unknown' : status;
}

export function createFakeTracking(platform: FakePlatform): FakeTracking {
  const permission = createFakePermission();
  return {
    permission,
    hasSystemPrompt: platform === 'ios',
    getStatus: () => permission.getStatus().then(toTrackingStatus),
    requestPermission: () => permission.request().then(toTrackingStatus),
  };
}
