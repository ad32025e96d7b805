import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import type { Reminder } from '../../domain/reminder';
import { useStores } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingReminder } from './MissingReminder';
import { ReminderForm } from './ReminderForm';

export function ReminderEditorScreen(props: RootScreenProps<'ReminderEditor'>): ReactElement {
  const { reminderId } = props.route.params;
  const { reminders } = useStores();
  const findReminder = useCallback(
    () => reminders.getState().reminders.find(({ id }) => id === reminderId),
    [reminders, reminderId],
  );
  // Read on focus, not by subscription, so that the screen's own save or delete does not change it
  // as it closes.
  const [storedReminder, setStoredReminder] = useState<Reminder | undefined>(findReminder);
  useFocusEffect(useCallback(() => setStoredReminder(findReminder()), [findReminder]));

  if (reminderId !== undefined && !storedReminder) return <MissingReminder />;
  return <ReminderForm {...props} storedReminder={storedReminder} />;
}
