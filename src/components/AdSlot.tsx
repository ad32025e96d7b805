import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useEntitlement, useSettings } from '../hooks/storeSelectors';
import { useNetworkRequest } from '../hooks/useNetworkRequest';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';

/** The free tier's banner. It has no height until an ad loads. */
export function AdSlot(): ReactElement | null {
  const isOnboarded = useSettings((state) => state.settings.onboardingCompleted);
  // Until the store has been queried, a paying user on a new install looks like a free user.
  const isFreeUser = useEntitlement((state) => state.hasQueriedStore && !state.isPremium);
  return isOnboarded && isFreeUser ? <AdBanner /> : null;
}

/** Mounting it starts the ads SDK. */
function AdBanner(): ReactElement | null {
  const { ads } = useServices();
  const { tw } = useTheme();
  const isPersonalized = useSettings((state) => state.settings.trackingStatus === 'granted');
  const [isAvailable, setIsAvailable] = useState(false);
  const collapseSlot = useCallback(() => setIsAvailable(false), []);
  useNetworkRequest(useCallback(() => void ads.initialize().then(setIsAvailable), [ads]));

  if (!isAvailable) return null;
  return (
    <View style={tw`items-center`}>
      {/* The key discards an ad that was requested under the previous tracking choice. */}
      <ads.Banner
        key={String(isPersonalized)}
        isPersonalized={isPersonalized}
        onLoadFailed={collapseSlot}
      />
    </View>
  );
}
