// Expo transpiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './config/androidPermissions';
import { readBuildSettings } from './config/buildSettings';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import ar from './locales/ar.json';
import en from './locales/en.json';
import { version } from './package.json';
import { MARK } from './src/constants/mark';
import { COLORS } from './src/constants/theme';

const APPLICATION_ID = 'com.mustahaq.app';
const GOOGLE_SK_AD_NETWORK_ID = 'cstr6suwn9.skadnetwork';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { adAppIds, adBannerUnitIds, termsUrl, privacyUrl } = readBuildSettings(process.env);

  // Under `npm run dev` the project root is dev/, and the dev server cannot serve a ../ asset path.
  const resolvePath = (repositoryPath: string): string =>
    projectRoot === __dirname ? `./${repositoryPath}` : path.join(__dirname, repositoryPath);

  return {
    name: en.ios.CFBundleDisplayName,
    slug: 'mustahaq',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: MARK.backgroundColor,
    icon: resolvePath('assets/icon.png'),
    locales: { en, ar },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon-foreground.png'),
        monochromeImage: resolvePath('assets/adaptive-icon-monochrome.png'),
        backgroundColor: MARK.backgroundColor,
      },
    },
    experiments: { reactCompiler: true },
    web: { favicon: resolvePath('assets/favicon.png') },
    plugins: [
      resolvePath('plugins/withoutPushEntitlement'),
      resolvePath('plugins/withSingleTopLaunchMode'),
      resolvePath('plugins/withTextRecognitionModel'),
      [
        'expo-camera',
        {
          cameraPermission: en.ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      // supportsRTL and forcesRTL stay unset: with either, the module overwrites at every launch the
      // direction that the app stored for its language. React Native allows RTL by default.
      // Android has no supportedLocales, which would add a second language setting to system settings.
      ['expo-localization', { supportedLocales: { ios: ['en', 'ar'] } }],
      [
        'expo-notifications',
        { icon: resolvePath('assets/notification-icon.png'), color: MARK.backgroundColor },
      ],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-icon.png'),
          imageWidth: 112,
          backgroundColor: COLORS.light.background,
          dark: {
            image: resolvePath('assets/splash-icon.png'),
            backgroundColor: COLORS.dark.background,
          },
        },
      ],
      [
        'expo-tracking-transparency',
        { userTrackingPermission: en.ios.NSUserTrackingUsageDescription },
      ],
      [
        'react-native-google-mobile-ads',
        {
          iosAppId: adAppIds.ios,
          androidAppId: adAppIds.android,
          delayAppMeasurementInit: true,
          skAdNetworkItems: [GOOGLE_SK_AD_NETWORK_ID],
        },
      ],
    ],
    extra: { termsUrl, privacyUrl, adBannerUnitIds },
  };
}
