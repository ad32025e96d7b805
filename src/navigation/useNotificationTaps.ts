import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '../hooks/useStores';
import type { RootStackParamList } from './routes';

/** Opens the reminder of a tapped notification, if it still exists. Home switches to the list. */
export function useNotificationTaps(
  navigation: NavigationContainerRef<RootStackParamList>,
  isEnabled: boolean,
): void {
  const { services, reminders } = useStores();

  useEffect(() => {
    if (!isEnabled) return undefined;
    return services.scheduler.subscribeToTaps((reminderId) => {
      const params = navigation.getCurrentRoute()?.params;
      if (params && 'reminderId' in params && params.reminderId === reminderId) return;

      // A screen above Home may hold typed text, so it stays open under the reminder.
      const isHomeFocused = navigation.getRootState()?.index === 0;
      if (isHomeFocused) navigation.navigate('Home', { screen: 'Reminders' });
      if (reminders.getState().reminders.some(({ id }) => id === reminderId)) {
        navigation.dispatch(StackActions.push('ReminderEditor', { reminderId }));
      }
    });
  }, [isEnabled, navigation, reminders, services]);
}
