import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { normalizeDigits } from '../../domain/digits';
import { readDateOrNull } from '../../domain/fieldText';
import { formatLongDate, formatNumericDate } from '../../domain/formatDate';
import { useToday } from '../../hooks/storeSelectors';
import { useLanguage } from '../../hooks/useLanguage';
import { IconButton } from '../IconButton';
import { DatePickerDialog } from './DatePickerDialog';
import { TextField, type FieldProps } from './TextField';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Text to show after the date in words, such as the days left. */
  describeDate?: (date: string) => string;
}

/** Eight digits, or a final four-digit year. "1/1/20" may still become "1/1/2026". */
function isCompleteDate(text: string): boolean {
  const normalizedText = normalizeDigits(text).trim();
  return normalizedText.replace(/\D/g, '').length >= 8 || /\D\d{4}$/.test(normalizedText);
}

export function DateField<Values extends FieldValues>({
  describeDate,
  ...fieldProps
}: DateFieldProps<Values>): ReactElement {
  const { form, name, label, hint } = fieldProps;
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field } = useController({ control: form.control, name });
  const date = readDateOrNull(field.value);
  const dateInWords =
    date && [formatLongDate(date, language), describeDate?.(date)].filter(Boolean).join(' · ');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(selectedDate: string): void {
    setIsPickerOpen(false);
    field.onChange(formatNumericDate(selectedDate));
    field.onBlur();
  }

  return (
    <>
      <TextField
        placeholder={t('fields.datePlaceholder')}
        {...fieldProps}
        hint={dateInWords ?? hint}
        keyboardType="number-pad"
        isComplete={isCompleteDate}
        formatOnBlur={(text) => (date ? formatNumericDate(date) : text)}
        trailing={
          <IconButton
            icon={Calendar}
            color="textMuted"
            label={t('fields.openCalendar', { label })}
            onPress={openPicker}
          />
        }
      />
      {isPickerOpen && (
        <DatePickerDialog
          title={label}
          initialDate={date ?? today}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
