import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { ReminderFormValues } from './reminderFormSchema';

interface DiscardConfirmationProps {
  control: Control<ReminderFormValues>;
  isEnabled: boolean;
}

/** Asks before the Close button, the iOS swipe or Android's back leaves an edited form. */
export function DiscardConfirmation({
  control,
  isEnabled,
}: DiscardConfirmationProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled && isDirty, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  return (
    <ConfirmationSheet
      title={t('reminders.discard.title')}
      message={t('reminders.discard.message')}
      confirmLabel={t('reminders.discard.confirm')}
      cancelLabel={t('reminders.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
