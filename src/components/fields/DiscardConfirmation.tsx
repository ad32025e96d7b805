import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../ConfirmationSheet';

interface DiscardConfirmationProps<Values extends FieldValues> {
  /** Optional inside a FormProvider. */
  control?: Control<Values>;
  isEnabled: boolean;
}

/** Asks before the header's button, the iOS swipe or Android's back leaves an edited form. */
export function DiscardConfirmation<Values extends FieldValues>({
  control,
  isEnabled,
}: DiscardConfirmationProps<Values>): ReactElement | null {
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
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmLabel={t('forms.discard.confirm')}
      cancelLabel={t('forms.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
