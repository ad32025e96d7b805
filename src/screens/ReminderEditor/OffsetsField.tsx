import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { OFFERED_OFFSETS } from '../../constants/reminders';
import type { ReminderType } from '../../domain/reminder';
import { sortOffsets, type ReminderFormValues } from './reminderFormSchema';

interface OffsetsFieldProps {
  control: Control<ReminderFormValues>;
  type: ReminderType;
  /** A restored reminder can have offsets that its type does not offer. */
  storedOffsets: number[];
}

export function OffsetsField({ control, type, storedOffsets }: OffsetsFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value: selectedOffsets, onChange },
    fieldState,
  } = useController({ control, name: 'offsets' });
  const label = t('reminders.editor.offsets');

  function toggleOffset(offset: number): void {
    onChange(
      selectedOffsets.includes(offset)
        ? selectedOffsets.filter((other) => other !== offset)
        : sortOffsets([...selectedOffsets, offset]),
    );
  }

  return (
    <FieldFrame ref={ref} label={label} errorMessage={fieldState.error?.message}>
      <ChipGroup role="group" aria-label={label}>
        {sortOffsets([...OFFERED_OFFSETS[type], ...storedOffsets]).map((offset) => (
          <Chip
            key={offset}
            role="checkbox"
            label={
              offset === 0 ? t('reminders.editor.onTheDay') : t('units.dayCount', { count: offset })
            }
            isSelected={selectedOffsets.includes(offset)}
            onPress={() => toggleOffset(offset)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
