import Constants from 'expo-constants';

import { readAppConfig } from './appConfig';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const EXTRA = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  adBannerUnitIds: { ios: 'ios-unit', android: 'android-unit' },
};

test('reads the URLs and the ad unit ids', () => {
  Constants.expoConfig.extra = { ...EXTRA, eas: { projectId: 'project' } };

  expect(readAppConfig()).toEqual(EXTRA);
});

test('names the invalid value in its error', () => {
  Constants.expoConfig.extra = { ...EXTRA, adBannerUnitIds: { ios: 'ios-unit', android: '' } };

  expect(readAppConfig).toThrow('adBannerUnitIds.android');
});
