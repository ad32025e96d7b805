// The native modules that jest-expo omits or leaves without answers, in the state of a fresh
// install. Import this before a device library, so that the library's own JavaScript runs.
const { NativeModulesProxy } = require('expo-modules-core');
const { NativeModules } = require('react-native');

const UNDETERMINED_PERMISSION = { status: 'undetermined', granted: false, canAskAgain: true };

// The date picker and ads libraries require these when they load.
const IMPORT_ONLY_MODULE_NAMES = [
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNAppModule',
  'RNGoogleMobileAdsAppOpenModule',
  'RNGoogleMobileAdsConsentModule',
  'RNGoogleMobileAdsIconAdModule',
  'RNGoogleMobileAdsInterstitialModule',
  'RNGoogleMobileAdsModule',
  'RNGoogleMobileAdsNativeModule',
  'RNGoogleMobileAdsPictureInPictureModule',
  'RNGoogleMobileAdsPoolModule',
  'RNGoogleMobileAdsRewardedInterstitialModule',
  'RNGoogleMobileAdsRewardedModule',
  'RNGoogleMobileAdsSwipeableInterstitialAdModule',
];

function createAsyncStorageModule() {
  const values = new Map();
  return {
    getAllKeys: (callback) => callback(null, [...values.keys()]),
    multiGet(keys, callback) {
      const entries = keys.map((key) => [key, values.get(key) ?? null]);
      callback(null, entries);
    },
    multiSet(entries, callback) {
      entries.forEach(([key, value]) => values.set(key, value));
      callback(null);
    },
    multiRemove(keys, callback) {
      keys.forEach((key) => values.delete(key));
      callback(null);
    },
  };
}

// Its presence makes the libraries behave as in Expo Go rather than in a release build.
delete NativeModulesProxy.ExpoGo;

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => UNDETERMINED_PERMISSION },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners() {} },
  ExpoTextExtractor: {},
  ExpoTrackingTransparency: { getPermissionsAsync: async () => UNDETERMINED_PERMISSION },
});

NativeModules.RNCAsyncStorage = createAsyncStorageModule();
NativeModules.RNCNetInfo.getCurrentState = async () => ({ type: 'wifi', isConnected: true });

for (const moduleName of IMPORT_ONLY_MODULE_NAMES) {
  NativeModules[moduleName] = {
    addListener() {},
    removeListeners() {},
    eventsAddListener() {},
    eventsNotifyReady() {},
  };
}
