import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Platform } from 'react-native';

import { createNativeTracking } from './tracking';

jest.mock('expo-tracking-transparency', () => ({
  getTrackingPermissionsAsync: jest.fn(),
  requestTrackingPermissionsAsync: jest.fn(),
}));

function createResponse(status) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

test('has a system prompt on iOS only', () => {
  expect(createNativeTracking().hasSystemPrompt).toBe(
    Platform.select({ ios: true, android: false }),
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['undetermined', 'unknown'],
])('status %s is %s on iOS, and unknown on Android', async (status, expectedIosStatus) => {
  getTrackingPermissionsAsync.mockResolvedValue(createResponse(status));

  expect(await createNativeTracking().getStatus()).toBe(
    Platform.select({ ios: expectedIosStatus, android: 'unknown' }),
  );
});

test('a request gives consent only through the iOS prompt', async () => {
  requestTrackingPermissionsAsync.mockResolvedValue(createResponse('granted'));

  expect(await createNativeTracking().requestPermission()).toBe(
    Platform.select({ ios: 'granted', android: 'unknown' }),
  );
});
