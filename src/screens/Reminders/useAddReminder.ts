import { useNavigation } from '@react-navigation/native';

import { useReminders } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import type { RootStackParamList } from '../../navigation/routes';

type InitialValues = RootStackParamList['ReminderEditor']['initialValues'];

/** Opens the editor for a new reminder. At the free limit the Paywall comes first. */
export function useAddReminder(): (initialValues: InitialValues) => void {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const { showWriteError } = useFeedback();
  const findReachedLimit = useReminders((state) => state.findReachedLimit);

  const addReminder = (initialValues: InitialValues): void => {
    const reachedLimit = findReachedLimit();
    if (reachedLimit === 'limitReached') openPaywall('reminders', () => addReminder(initialValues));
    else if (reachedLimit === 'storageFull') showWriteError(reachedLimit);
    else navigation.navigate('ReminderEditor', { initialValues });
  };
  return addReminder;
}
