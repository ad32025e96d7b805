import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
  useForeground,
} from 'react-native-google-mobile-ads';

import type { AdBannerProps, Ads } from '../types';
import { readAppConfig } from './appConfig';

async function startSdkWithConsent(): Promise<boolean> {
  // Gathering fails offline. The consent stored by an earlier launch then still applies.
  const { canRequestAds } = await AdsConsent.gatherConsent().catch(() =>
    AdsConsent.getConsentInfo(),
  );
  if (canRequestAds) {
    await MobileAds().initialize();
  }
  return canRequestAds;
}

async function isPrivacyOptionsRequired(): Promise<boolean> {
  const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
  return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
}

async function showPrivacyOptions(): Promise<void> {
  await AdsConsent.showPrivacyOptionsForm();
}

export function createNativeAds(): Ads {
  const { adBannerUnitIds } = readAppConfig();
  const unitId = Platform.OS === 'ios' ? adBannerUnitIds.ios : adBannerUnitIds.android;
  let initialization: Promise<boolean> | null = null;

  async function initialize(): Promise<boolean> {
    initialization ??= startSdkWithConsent().catch(() => false);
    const isStarted = await initialization;
    if (!isStarted) {
      initialization = null;
    }
    return isStarted;
  }

  function Banner({ isPersonalized, onLoadFailed }: AdBannerProps): ReactElement {
    const bannerRef = useRef<BannerAd>(null);

    useForeground(() => {
      // iOS can end a suspended app's web view process, which leaves the banner empty.
      if (Platform.OS === 'ios') {
        bannerRef.current?.load();
      }
    });

    return (
      <BannerAd
        ref={bannerRef}
        unitId={unitId}
        size={BannerAdSize.LARGE_ANCHORED_ADAPTIVE_BANNER}
        requestOptions={{ requestNonPersonalizedAdsOnly: !isPersonalized }}
        onAdFailedToLoad={onLoadFailed}
      />
    );
  }

  return { initialize, isPrivacyOptionsRequired, showPrivacyOptions, Banner };
}
