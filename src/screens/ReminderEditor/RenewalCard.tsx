import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { addYears } from '../../domain/calendarDate';
import { readDateOrNull } from '../../domain/fieldText';
import { formatLongDate } from '../../domain/formatDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { setDueDate, type ReminderFormValues } from './reminderFormSchema';

const RENEWAL_YEAR_COUNTS = [1, 2, 5, 10];

interface RenewalCardProps {
  form: UseFormReturn<ReminderFormValues>;
  baseDate: string;
}

export function RenewalCard({ form, baseDate }: RenewalCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const isStacked = useIsStacked();
  const dueDate = readDateOrNull(useWatch({ control: form.control, name: 'dueDate' }));
  const title = t('reminders.renewal.title');
  useAnnouncement(title);
  return (
    <Card>
      <FieldFrame
        label={title}
        hint={t('reminders.renewal.message', { date: formatLongDate(baseDate, language) })}
      >
        <ChipGroup role="radiogroup" aria-label={title}>
          {RENEWAL_YEAR_COUNTS.map((count) => {
            const renewedDate = addYears(baseDate, count);
            return (
              <View
                key={count}
                style={tw.style('max-w-full grow', isStacked ? 'min-w-[48%]' : 'basis-[48%]')}
              >
                <Chip
                  role="radio"
                  label={t('reminders.renewal.extension', {
                    duration: t('units.yearCount', { count }),
                  })}
                  isSelected={renewedDate === dueDate}
                  onPress={() => setDueDate(form, renewedDate)}
                />
              </View>
            );
          })}
        </ChipGroup>
      </FieldFrame>
    </Card>
  );
}
