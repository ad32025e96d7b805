import { runExpoTool } from '../../scripts/runExpoTool';

let config;
let infoPlist;
let manifest;
let application;

beforeAll(() => {
  config = JSON.parse(runExpoTool('expo', ['config', '--type', 'introspect', '--json']));
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
  application = manifest.application[0];
});

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'])
    .sort();
}

function findMetadata(name) {
  return application['meta-data'].find(({ $ }) => $['android:name'] === name).$;
}

describe('Android', () => {
  test('the app manifest requests only the permissions in use', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.google.android.gms.permission.AD_ID',
    ]);
  });

  test.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('%s is removed from library manifests', (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  test('backup is disabled', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('returning from a banking app does not close the payment sheet', () => {
    const mainActivity = application.activity.find(
      ({ $ }) => $['android:name'] === '.MainActivity',
    );

    expect(mainActivity.$['android:launchMode']).toBe('singleTop');
  });

  test('right-to-left layout is supported', () => {
    expect(application.$['android:supportsRtl']).toBe('true');
  });

  test("the text recognition model replaces expo-camera's barcode model", () => {
    expect(findMetadata('com.google.mlkit.vision.DEPENDENCIES')).toMatchObject({
      'android:value': 'ocr',
      'tools:replace': 'android:value',
    });
  });

  test('notifications have an icon', () => {
    expect(findMetadata('expo.modules.notifications.default_notification_icon')).toMatchObject({
      'android:resource': '@drawable/notification_icon',
    });
  });
});

describe('iOS', () => {
  test('there are no entitlements, so none for push', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });

  test('only the camera and tracking have usage strings', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSUserTrackingUsageDescription',
    ]);
  });

  test.each(['NSCameraUsageDescription', 'NSUserTrackingUsageDescription'])(
    '%s is in English by default and has an Arabic translation',
    (key) => {
      expect(infoPlist[key]).toBe(config.locales.en.ios[key]);
      expect(config.locales.ar.ios[key]).toMatch(/^[^a-z]+$/i);
    },
  );

  test('the privacy manifest declares the device id as used for tracking', () => {
    expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toMatchObject([
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID',
        NSPrivacyCollectedDataTypeTracking: true,
      },
    ]);
  });

  test('the privacy manifest covers each required-reason API that the libraries call', () => {
    const apiTypes = config.ios.privacyManifests.NSPrivacyAccessedAPITypes;

    expect(apiTypes.map((apiType) => apiType.NSPrivacyAccessedAPIType).sort()).toEqual([
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ]);
  });
});

describe('both platforms', () => {
  test.each([
    ['en', 'Mustahaq'],
    ['ar', 'مستحق'],
  ])('the app name in %s is %s', (language, name) => {
    expect(config.locales[language]).toMatchObject({
      ios: { CFBundleDisplayName: name },
      android: { app_name: name },
    });
  });

  test('expo-localization does not overwrite the stored layout direction', () => {
    const strings = config._internal.modResults.android.strings.resources.string;
    const keys = [...Object.keys(infoPlist), ...strings.map(({ $ }) => $.name)];

    expect(keys.filter((key) => key.startsWith('ExpoLocalization_'))).toEqual([]);
  });

  test('each platform gets its own AdMob app id', () => {
    expect(infoPlist.GADApplicationIdentifier).toBe('ca-app-pub-3940256099942544~1458002511');
    expect(findMetadata('com.google.android.gms.ads.APPLICATION_ID')['android:value']).toBe(
      'ca-app-pub-3940256099942544~3347511713',
    );
  });

  test('ad measurement does not start at launch', () => {
    expect(infoPlist.GADDelayAppMeasurementInit).toBe(true);
    expect(findMetadata('com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT')).toMatchObject({
      'android:value': 'true',
    });
  });

  test('extra holds the run-time settings', () => {
    expect(config.extra).toMatchObject({
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      adBannerUnitIds: {
        ios: 'ca-app-pub-3940256099942544/2435281174',
        android: 'ca-app-pub-3940256099942544/9214589741',
      },
    });
  });
});
