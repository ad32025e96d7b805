import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../src/components/Text';
import { useTheme } from '../src/hooks/useTheme';
import type { AdBannerProps, Ads } from '../src/services/types';

export interface FakeAds extends Ads {
  initializeCount: number;
  /** What initialize resolves to. False stands for a launch offline or without consent. */
  canRequestAds: boolean;
  shouldFailToLoad: boolean;
  hasConsentForm: boolean;
  privacyOptionsOpenCount: number;
  requests: { isPersonalized: boolean }[];
}

export function createFakeAds(): FakeAds {
  function Banner({ isPersonalized, onLoadFailed }: AdBannerProps): ReactElement {
    const { tw } = useTheme();
    useEffect(() => {
      ads.requests.push({ isPersonalized });
    }, [isPersonalized]);
    useEffect(() => {
      if (ads.shouldFailToLoad) onLoadFailed();
    }, [onLoadFailed]);
    return (
      <View style={tw`h-14 items-center justify-center self-stretch bg-surfaceMuted`}>
        <Text variant="tab" color="textMuted">
          Sample ad
        </Text>
      </View>
    );
  }

  const ads: FakeAds = {
    initializeCount: 0,
    canRequestAds: true,
    shouldFailToLoad: false,
    hasConsentForm: false,
    privacyOptionsOpenCount: 0,
    requests: [],
    async initialize() {
      ads.initializeCount++;
      return ads.canRequestAds;
    },
    isPrivacyOptionsRequired: async () => ads.hasConsentForm,
    async showPrivacyOptions() {
      ads.privacyOptionsOpenCount++;
    },
    Banner,
  };
  return ads;
}
