import '../../../tests/setup/deviceModules';

import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, DeviceEventEmitter, I18nManager, Linking } from 'react-native';

import { createNativeDevice } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
});

test('reports the version of the app config', () => {
  expect(createNativeDevice().appVersion).toBe('1.2.3');
});

test('creates ids with randomUUID', () => {
  randomUUID.mockReturnValue('3f2b8c1e-7a54-4d09-9c61-0e5d2a7b4f18');

  expect(createNativeDevice().createId()).toBe('3f2b8c1e-7a54-4d09-9c61-0e5d2a7b4f18');
});

test.each([
  [['ar', 'en'], 'ar'],
  [['en', 'ar'], 'en'],
  [['ur', 'ar', 'en'], 'ar'],
  [['hi', null], 'en'],
])('device languages %j give %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(createNativeDevice().getPreferredLanguage()).toBe(expectedLanguage);
});

test.each([
  ['rtl', true],
  ['ltr', false],
])('direction %s sets allowRTL and forceRTL to %s', (direction, expectedValue) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  createNativeDevice().storeLayoutDirection(direction);

  expect(allowRtl).toHaveBeenCalledWith(expectedValue);
  expect(forceRtl).toHaveBeenCalledWith(expectedValue);
});

describe('subscribeToForeground', () => {
  test('reports only the active state', () => {
    const listener = jest.fn();
    createNativeDevice().subscribeToForeground(listener);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((appState) => emitAppState(appState));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('removes its subscription', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });

    createNativeDevice().subscribeToForeground(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToConnectivity', () => {
  let fetchSpy;

  async function subscribeListener() {
    const listener = jest.fn();
    createNativeDevice().subscribeToConnectivity(listener);
    await flushPromises();
    return listener;
  }

  beforeEach(() => {
    fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  });

  test('reports the current connectivity first', async () => {
    expect(await subscribeListener()).toHaveBeenNthCalledWith(1, true);
  });

  test.each([
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', async (isConnected, expectedIsOnline) => {
    const listener = await subscribeListener();
    listener.mockClear();

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  });

  test('sends no reachability request', async () => {
    await subscribeListener();

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

test('keeps the splash screen until hideSplashScreen', () => {
  const device = createNativeDevice();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  device.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('plays the success haptic', () => {
  createNativeDevice().playSuccessHaptic();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('opens the system settings', async () => {
  await createNativeDevice().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens a URL', async () => {
  await createNativeDevice().openUrl('https://example.com/terms');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});
