import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { PremiumFeature } from '../navigation/routes';
import { useEntitlement } from './storeSelectors';

export type OpenPaywall = (feature: PremiumFeature, blockedAction?: () => void) => void;

/** `blockedAction` runs when the user returns to the calling screen with premium unlocked. */
export function useOpenPaywall(): OpenPaywall {
  const navigation = useNavigation();
  const checkPremium = useEntitlement((state) => state.checkPremium);
  const blockedActionRef = useRef<(() => void) | undefined>(undefined);

  useFocusEffect(
    useCallback(() => {
      const blockedAction = blockedActionRef.current;
      blockedActionRef.current = undefined;
      if (blockedAction && checkPremium()) blockedAction();
    }, [checkPremium]),
  );

  return useCallback(
    (feature, blockedAction) => {
      blockedActionRef.current = blockedAction;
      navigation.navigate('Paywall', { feature });
    },
    [navigation],
  );
}
