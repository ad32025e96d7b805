import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { LeadingIcon } from '../../components/LeadingIcon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { NOTIFICATION_HOUR } from '../../constants/reminders';
import { listAlertDates } from '../../domain/reminderDates';
import { formatDateList } from '../../domain/reminderText';
import { useToday } from '../../hooks/storeSelectors';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { toReminderSchedule, type ReminderFormValues } from './reminderFormSchema';

export function NextAlertCard({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactElement | null {
  // The alerts depend on the current time, so the React Compiler must not cache them.
  'use no memo';
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { clock } = useServices();
  const language = useLanguage();
  const today = useToday();
  const [type, dueDate, dayOfMonth, offsets] = useWatch({
    control,
    name: ['type', 'dueDate', 'dayOfMonth', 'offsets'],
  });
  const schedule = toReminderSchedule({ type, dueDate, dayOfMonth });
  if (!schedule || offsets.length === 0) return null;

  const { upcomingDates, hasPassedAlerts } = listAlertDates(
    { ...schedule, offsets },
    clock.getCurrentTime(),
  );
  const [nextDate, ...laterDates] = upcomingDates;
  if (nextDate === undefined) {
    return (
      <Notice
        tone="warning"
        title={t('reminders.alerts.allPassedTitle')}
        message={t('reminders.alerts.allPassedMessage')}
      />
    );
  }

  const formatDates = (dates: string[]): string => formatDateList(dates, today, t, language);
  const details = [
    laterDates.length > 0 && t('reminders.alerts.later', { dates: formatDates(laterDates) }),
    hasPassedAlerts && t('reminders.alerts.somePassed'),
    type === 'salary' && t('reminders.alerts.monthly'),
  ].filter(Boolean);
  return (
    <Card accessible style={tw`flex-row items-start`}>
      <LeadingIcon icon={BellRing} size={22} textVariant="body" color="primary" />
      <View style={tw`flex-1 gap-0.5`}>
        <Text weight="medium">
          {t('reminders.alerts.next', {
            date: formatDates([nextDate]),
            time: `${NOTIFICATION_HOUR}:00`,
          })}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textMuted">
            {details.join(' ')}
          </Text>
        )}
      </View>
    </Card>
  );
}
