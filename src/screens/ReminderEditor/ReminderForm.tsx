import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardConfirmation } from '../../components/fields/DiscardConfirmation';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { FormBody } from '../../components/FormBody';
import type { Reminder } from '../../domain/reminder';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps } from '../../navigation/routes';
import { DayOfMonthField } from './DayOfMonthField';
import { DueDateFields } from './DueDateFields';
import { NameFields } from './NameFields';
import { NextAlertCard } from './NextAlertCard';
import { OffsetsField } from './OffsetsField';
import { createReminderFormSchema, setDueDate, toReminderFormValues } from './reminderFormSchema';
import { ResidencyOfferSheet } from './ResidencyOfferSheet';
import { TypeField } from './TypeField';
import { useSaveReminder } from './useSaveReminder';

interface ReminderFormProps extends RootScreenProps<'ReminderEditor'> {
  /** Undefined for a new reminder. */
  storedReminder: Reminder | undefined;
  isClosing: boolean;
  onSaved: () => void;
}

export function ReminderForm({
  navigation,
  route,
  storedReminder,
  isClosing,
  onSaved,
}: ReminderFormProps): ReactElement {
  const { initialValues = {}, scannedDate } = route.params;
  const { t } = useTranslation();
  const form = useValidatedForm(
    createReminderFormSchema(t),
    toReminderFormValues(storedReminder ?? initialValues, t),
  );
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { saveValues, residencyOffer, acceptResidencyOffer, declineResidencyOffer } =
    useSaveReminder(storedReminder?.id, onSaved);

  useEffect(() => {
    if (scannedDate === undefined) return;
    setDueDate(form, scannedDate);
    navigation.setParams({ scannedDate: undefined });
  }, [form, navigation, scannedDate]);

  return (
    <FormBody action={<SubmitButton form={form} label={t('common.save')} onSubmit={saveValues} />}>
      <TypeField form={form} type={type} />
      <NameFields form={form} type={type} />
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
    </FormBody>
  );
}
