import { toPermissionStatus } from './permissionStatus';

test.each([
  ['an allowed permission', 'granted', true, true, 'granted'],
  ['a permission never requested', 'undetermined', false, true, 'undetermined'],
  ['Android 13 notifications before the prompt', 'denied', false, true, 'undetermined'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['Android 13 notifications granted but turned off', 'denied', true, true, 'denied'],
])('maps %s', (_description, status, granted, canAskAgain, expectedStatus) => {
  expect(toPermissionStatus({ status, granted, canAskAgain })).toBe(expectedStatus);
});
