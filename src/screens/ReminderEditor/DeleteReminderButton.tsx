import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { isolateText } from '../../domain/bidi';
import type { Reminder } from '../../domain/reminder';
import { getDisplayTitle } from '../../domain/reminderText';
import { useReminders } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';

interface DeleteReminderButtonProps {
  reminder: Reminder;
  onDeleted: () => void;
}

export function DeleteReminderButton({
  reminder,
  onDeleted,
}: DeleteReminderButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showWriteError } = useFeedback();
  const deleteReminder = useReminders((state) => state.deleteReminder);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    const outcome = await deleteReminder(reminder.id);
    if (outcome !== 'deleted') return showWriteError(outcome);
    showSuccess(t('reminders.deletion.deleted'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="error"
        label={t('reminders.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('reminders.deletion.title')}
          message={t('reminders.deletion.message', {
            title: isolateText(getDisplayTitle(reminder, t)),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
