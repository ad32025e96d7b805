import './setup/deviceModules';

import { render, screen, userEvent } from '@testing-library/react-native';

import { createPhoneServices } from '../dev/createPhoneServices';
import { PhoneRoot } from '../dev/PhoneRoot';
import { TAB_ROLE } from '../src/navigation/TabBar';

// Expo Go lacks the native modules of these packages.
jest.mock('react-native-google-mobile-ads', () => {
  throw new Error('The dev entry imported react-native-google-mobile-ads.');
});
jest.mock('expo-text-extractor', () => {
  throw new Error('The dev entry imported expo-text-extractor.');
});

// Expo Go on Android rejects channel calls.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getNotificationChannelAsync: () => Promise.reject(new Error('No channel provider.')),
  setNotificationChannelAsync: () => Promise.reject(new Error('No channel provider.')),
  getPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
}));

async function selectMenuItem(name) {
  await userEvent.press(screen.getByRole('button', { name: 'Scenarios' }));
  await userEvent.press(screen.getByRole('button', { name }));
}

async function renderPhoneRoot() {
  render(<PhoneRoot />);
  await screen.findByRole('button', { name: 'Continue' });
}

test('a scenario restarts the app with its data', async () => {
  await renderPhoneRoot();

  await selectMenuItem('premium');

  expect(await screen.findByRole(TAB_ROLE, { name: /Settings/ })).toBeOnTheScreen();
});

test("a scenario leaves the phone's own data unchanged", async () => {
  await renderPhoneRoot();
  await selectMenuItem('premium');
  await screen.findByRole(TAB_ROLE, { name: /Settings/ });

  await selectMenuItem('Data on this phone');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('the permissionsDenied scenario denies the camera', async () => {
  expect(await createPhoneServices('permissionsDenied').camera.getPermission()).toBe('denied');
});

test('the scheduler reads the permission without a notification channel', async () => {
  const { scheduler } = createPhoneServices(undefined);

  await scheduler.configureChannel('Reminders');

  expect(await scheduler.getPermission()).toBe('granted');
});
