import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

import type { Calculation } from '../../domain/calculation';

/** Gives the employer's amounts to the form under this result, for its next Calculate. */
export function useReturnAmountsToForm(): (comparedCalculation: Calculation) => void {
  const navigation = useNavigation();
  const { key } = useRoute();

  return (comparedCalculation) => {
    const routes = navigation.getState()?.routes ?? [];
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previousRoute?.name !== 'GratuityForm' && previousRoute?.name !== 'SettlementForm') return;
    navigation.dispatch({
      ...CommonActions.setParams({ comparedCalculation }),
      source: previousRoute.key,
    });
  };
}
