import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/fields/SubmitButton';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import type { Reminder } from '../../domain/reminder';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps } from '../../navigation/routes';
import { DayOfMonthField } from './DayOfMonthField';
import { DeleteReminderButton } from './DeleteReminderButton';
import { DiscardConfirmation } from './DiscardConfirmation';
import { DueDateFields } from './DueDateFields';
import { NameFields } from './NameFields';
import { NextAlertCard } from './NextAlertCard';
import { OffsetsField } from './OffsetsField';
import { createReminderFormSchema, setDueDate, toReminderFormValues } from './reminderFormSchema';
import { ResidencyOfferSheet } from './ResidencyOfferSheet';
import { TypeField } from './TypeField';
import { useCloseEditor } from './useCloseEditor';
import { useSaveReminder } from './useSaveReminder';

interface ReminderFormProps extends RootScreenProps<'ReminderEditor'> {
  /** Undefined for a new reminder. */
  storedReminder: Reminder | undefined;
}

export function ReminderForm({
  navigation,
  route,
  storedReminder,
}: ReminderFormProps): ReactElement {
  const { initialValues = {}, scannedDate } = route.params;
  const { t } = useTranslation();
  const form = useValidatedForm(
    createReminderFormSchema(t),
    toReminderFormValues(storedReminder ?? initialValues, t),
  );
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { isClosing, closeEditor } = useCloseEditor();
  const { saveValues, residencyOffer, acceptResidencyOffer, declineResidencyOffer } =
    useSaveReminder(storedReminder?.id, closeEditor);

  useEffect(() => {
    if (scannedDate === undefined) return;
    setDueDate(form, scannedDate);
    navigation.setParams({ scannedDate: undefined });
  }, [form, navigation, scannedDate]);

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
      action={<SubmitButton form={form} label={t('common.save')} onSubmit={saveValues} />}
    >
      <TypeField form={form} type={type} />
      <NameFields control={control} type={type} />
      {type === 'salary' ? (
        <DayOfMonthField control={control} />
      ) : (
        <DueDateFields form={form} type={type} storedDueDate={storedReminder?.dueDate ?? null} />
      )}
      <OffsetsField
        control={control}
        type={type}
        storedOffsets={storedReminder?.type === type ? storedReminder.offsets : []}
      />
      <NextAlertCard control={control} />
      <DiscardConfirmation control={control} isEnabled={!isClosing} />
      {residencyOffer && (
        <ResidencyOfferSheet
          offer={residencyOffer}
          onAccept={() => acceptResidencyOffer(residencyOffer)}
          onDecline={declineResidencyOffer}
        />
      )}
    </FormScreen>
  );
}
