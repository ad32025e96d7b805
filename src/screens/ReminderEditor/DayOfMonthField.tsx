import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatLongDate } from '../../domain/formatDate';
import { getDaysLeft, getNextDueDate } from '../../domain/reminderDates';
import { describeDaysLeft } from '../../domain/reminderText';
import { useToday } from '../../hooks/storeSelectors';
import { useLanguage } from '../../hooks/useLanguage';
import { PickerField } from './PickerField';
import type { ReminderFormValues } from './reminderFormSchema';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const MIN_MONTH_DAYS = 28;

export function DayOfMonthField({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { field } = useController({ control, name: 'dayOfMonth' });
  const schedule = { dueDate: null, dayOfMonth: field.value };
  const date = formatLongDate(getNextDueDate(schedule, today), language);
  const hintLines = [
    `${t('reminders.editor.nextPayDay', { date })} · ${describeDaysLeft('salary', getDaysLeft(schedule, today), t)}`,
    field.value > MIN_MONTH_DAYS && t('reminders.editor.shortMonths'),
  ];
  return (
    <PickerField
      label={t('reminders.editor.dayOfMonth')}
      icon={CalendarDays}
      hint={hintLines.filter(Boolean).join('\n')}
      values={DAYS_OF_MONTH}
      selectedValue={field.value}
      formatValue={String}
      onSelect={field.onChange}
    />
  );
}
