import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import type { Reminder } from '../../domain/reminder';
import { useStores } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { DeleteReminderButton } from './DeleteReminderButton';
import { MissingReminder } from './MissingReminder';
import { ReminderForm } from './ReminderForm';
import { useCloseEditor } from './useCloseEditor';

export function ReminderEditorScreen(props: RootScreenProps<'ReminderEditor'>): ReactElement {
  const { reminderId } = props.route.params;
  const { t } = useTranslation();
  const { reminders } = useStores();
  const { isClosing, closeEditor } = useCloseEditor();
  const findReminder = useCallback(
    () => reminders.getState().reminders.find(({ id }) => id === reminderId),
    [reminders, reminderId],
  );
  // Read on focus, not by subscription, so that the screen's own save or delete does not change it
  // as it closes.
  const [storedReminder, setStoredReminder] = useState<Reminder | undefined>(findReminder);
  useFocusEffect(useCallback(() => setStoredReminder(findReminder()), [findReminder]));

  if (reminderId !== undefined && !storedReminder) return <MissingReminder />;
  return (
    <FormScreen
      header={
        <Header
          title={t(storedReminder ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')}
          dismissal="close"
          trailing={
            storedReminder && (
              <DeleteReminderButton reminder={storedReminder} onDeleted={closeEditor} />
            )
          }
        />
      }
    >
      <ReminderForm
        {...props}
        storedReminder={storedReminder}
        isClosing={isClosing}
        onSaved={closeEditor}
      />
    </FormScreen>
  );
}
