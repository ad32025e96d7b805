export interface BuildSettings {
  adAppIds: { ios: string; android: string };
  adBannerUnitIds: { ios: string; android: string };
  termsUrl: string;
  privacyUrl: string;
}

interface ValueFormat {
  pattern: RegExp;
  description: string;
}

// The two AdMob formats differ by one character, and an invalid app id crashes the app at launch.
const AD_APP_ID: ValueFormat = {
  pattern: /^ca-app-pub-\d+~\d+$/,
  description: 'an AdMob app id (ca-app-pub-<publisher>~<app>)',
};
const AD_UNIT_ID: ValueFormat = {
  pattern: /^ca-app-pub-\d+\/\d+$/,
  description: 'an AdMob ad unit id (ca-app-pub-<publisher>/<unit>)',
};
const HTTPS_URL: ValueFormat = { pattern: /^https:\/\/\S+$/, description: 'an https URL' };

function readVariable(name: string, format: ValueFormat): string {
  const value = process.env[name];
  if (value && format.pattern.test(value)) return value;
  const state = value ? `is "${value}"` : 'is not set';
  throw new Error(
    `Environment variable ${name} ${state}. Expected ${format.description}; see docs/releasing.md.`,
  );
}

export function readBuildSettings(): BuildSettings {
  return {
    adAppIds: {
      ios: readVariable('ADMOB_IOS_APP_ID', AD_APP_ID),
      android: readVariable('ADMOB_ANDROID_APP_ID', AD_APP_ID),
    },
    adBannerUnitIds: {
      ios: readVariable('ADMOB_IOS_BANNER_UNIT_ID', AD_UNIT_ID),
      android: readVariable('ADMOB_ANDROID_BANNER_UNIT_ID', AD_UNIT_ID),
    },
    termsUrl: readVariable('TERMS_URL', HTTPS_URL),
    privacyUrl: readVariable('PRIVACY_URL', HTTPS_URL),
  };
}
