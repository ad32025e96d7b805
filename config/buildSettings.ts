export interface BuildSettings {
  adAppIds: { ios: string; android: string };
  adBannerUnitIds: { ios: string; android: string };
  termsUrl: string;
  privacyUrl: string;
}

type Environment = Record<string, string | undefined>;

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

function readVariable(environment: Environment, name: string, format: ValueFormat): string {
  const value = environment[name];
  if (value && format.pattern.test(value)) return value;
  const state = value ? `is "${value}"` : 'is not set';
  throw new Error(
    `Environment variable ${name} ${state}. Expected ${format.description}; see docs/releasing.md.`,
  );
}

export function readBuildSettings(environment: Environment): BuildSettings {
  return {
    adAppIds: {
      ios: readVariable(environment, 'ADMOB_IOS_APP_ID', AD_APP_ID),
      android: readVariable(environment, 'ADMOB_ANDROID_APP_ID', AD_APP_ID),
    },
    adBannerUnitIds: {
      ios: readVariable(environment, 'ADMOB_IOS_BANNER_UNIT_ID', AD_UNIT_ID),
      android: readVariable(environment, 'ADMOB_ANDROID_BANNER_UNIT_ID', AD_UNIT_ID),
    },
    termsUrl: readVariable(environment, 'TERMS_URL', HTTPS_URL),
    privacyUrl: readVariable(environment, 'PRIVACY_URL', HTTPS_URL),
  };
}
