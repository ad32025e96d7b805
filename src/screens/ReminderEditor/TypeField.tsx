import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REMINDER_ICONS } from '../../constants/reminderIcons';
import { DEFAULT_OFFSETS, OFFERED_OFFSETS } from '../../constants/reminders';
import { REMINDER_TYPES, type ReminderType } from '../../domain/reminder';
import { PickerField } from './PickerField';
import { getInitialTitle, type ReminderFormValues } from './reminderFormSchema';

/** Default offsets follow the type. Chosen ones stay, as far as `type` offers them. */
function adaptOffsets(offsets: number[], previousType: ReminderType, type: ReminderType): number[] {
  const areDefault = offsets.join() === DEFAULT_OFFSETS[previousType].join();
  const keptOffsets = OFFERED_OFFSETS[type].filter((offset) => offsets.includes(offset));
  return areDefault || keptOffsets.length === 0 ? [...DEFAULT_OFFSETS[type]] : keptOffsets;
}

interface TypeFieldProps {
  form: UseFormReturn<ReminderFormValues>;
  type: ReminderType;
}

export function TypeField({ form, type }: TypeFieldProps): ReactElement {
  const { t } = useTranslation();

  function changeType(selectedType: ReminderType): void {
    const { title, offsets } = form.getValues();
    const options = { shouldDirty: true };
    if (title === getInitialTitle(type, t)) {
      form.setValue('title', getInitialTitle(selectedType, t), options);
    }
    form.setValue('offsets', adaptOffsets(offsets, type, selectedType), options);
    form.setValue('type', selectedType, options);
  }

  return (
    <PickerField
      label={t('reminders.editor.type')}
      icon={REMINDER_ICONS[type]}
      values={REMINDER_TYPES}
      selectedValue={type}
      formatValue={(value) => t(`reminders.types.${value}`)}
      onSelect={changeType}
    />
  );
}
