import '../../../tests/setup/deviceModules';

import { render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { AdsConsent, BannerAd, MobileAds } from 'react-native-google-mobile-ads';

import { createNativeAds } from './ads';

jest.mock('./appConfig', () => ({
  readAppConfig: () => ({ adBannerUnitIds: { ios: 'ios-unit', android: 'android-unit' } }),
}));

const initializeSdk = jest.spyOn(MobileAds(), 'initialize');
const gatherConsent = jest.spyOn(AdsConsent, 'gatherConsent');
const getConsentInfo = jest.spyOn(AdsConsent, 'getConsentInfo');

beforeEach(() => {
  initializeSdk.mockReset().mockResolvedValue([]);
  gatherConsent.mockReset().mockResolvedValue({ canRequestAds: true });
  getConsentInfo.mockReset().mockResolvedValue({ canRequestAds: false });
});

describe('initialize', () => {
  test('nothing starts before the call', () => {
    createNativeAds();

    expect(gatherConsent).not.toHaveBeenCalled();
    expect(initializeSdk).not.toHaveBeenCalled();
  });

  test('starts the SDK once for concurrent and later calls', async () => {
    const ads = createNativeAds();

    expect(await Promise.all([ads.initialize(), ads.initialize()])).toEqual([true, true]);
    expect(await ads.initialize()).toBe(true);
    expect(initializeSdk).toHaveBeenCalledTimes(1);
  });

  test('does not start the SDK without consent', async () => {
    gatherConsent.mockResolvedValue({ canRequestAds: false });

    expect(await createNativeAds().initialize()).toBe(false);
    expect(initializeSdk).not.toHaveBeenCalled();
  });

  test('uses stored consent when gathering fails', async () => {
    gatherConsent.mockRejectedValue(new Error('Network unavailable'));
    getConsentInfo.mockResolvedValue({ canRequestAds: true });

    expect(await createNativeAds().initialize()).toBe(true);
  });

  test('retries after gathering failed', async () => {
    gatherConsent.mockRejectedValueOnce(new Error('Network unavailable'));
    const ads = createNativeAds();

    expect(await ads.initialize()).toBe(false);
    expect(await ads.initialize()).toBe(true);
  });

  test('retries after the SDK failed to start', async () => {
    initializeSdk.mockRejectedValueOnce(new Error('Initialization failed'));
    const ads = createNativeAds();

    expect(await ads.initialize()).toBe(false);
    expect(await ads.initialize()).toBe(true);
  });
});

describe('privacy options', () => {
  test.each([
    ['REQUIRED', true],
    ['NOT_REQUIRED', false],
    ['UNKNOWN', false],
  ])('the requirement status %s maps to %s', async (privacyOptionsRequirementStatus, expected) => {
    getConsentInfo.mockResolvedValue({ privacyOptionsRequirementStatus });

    expect(await createNativeAds().isPrivacyOptionsRequired()).toBe(expected);
  });

  test('reading the requirement does not start the SDK', async () => {
    await createNativeAds().isPrivacyOptionsRequired();

    expect(initializeSdk).not.toHaveBeenCalled();
  });

  test('showPrivacyOptions opens the privacy options form', async () => {
    const showForm = jest.spyOn(AdsConsent, 'showPrivacyOptionsForm').mockResolvedValue({});

    await createNativeAds().showPrivacyOptions();

    expect(showForm).toHaveBeenCalledTimes(1);
  });
});

describe('Banner', () => {
  function renderBanner(props) {
    const { Banner } = createNativeAds();
    render(<Banner isPersonalized={false} onLoadFailed={jest.fn()} {...props} />);
    return screen.UNSAFE_getByType(BannerAd);
  }

  test('requests an anchored adaptive banner from the unit of the platform', () => {
    expect(renderBanner().props).toMatchObject({
      size: 'LARGE_ANCHORED_ADAPTIVE_BANNER',
      unitId: Platform.select({ ios: 'ios-unit', android: 'android-unit' }),
    });
  });

  test.each([
    [false, true],
    [true, false],
  ])('isPersonalized %s sets requestNonPersonalizedAdsOnly to %s', (isPersonalized, expected) => {
    expect(renderBanner({ isPersonalized }).props.requestOptions).toEqual({
      requestNonPersonalizedAdsOnly: expected,
    });
  });

  test('reports a failed load', () => {
    const onLoadFailed = jest.fn();

    renderBanner({ onLoadFailed }).props.onAdFailedToLoad(new Error('No fill'));

    expect(onLoadFailed).toHaveBeenCalledTimes(1);
  });

  test('reloads on return to the foreground on iOS only', () => {
    const loadBanner = jest.spyOn(renderBanner().instance, 'load').mockImplementation();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('background');
    emitAppState('active');

    expect(loadBanner).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  });
});
