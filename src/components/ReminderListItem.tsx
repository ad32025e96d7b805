import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REMINDER_ICONS } from '../constants/reminderIcons';
import { SHORT_PASSPORT_VALIDITY_DAYS } from '../constants/reminders';
import type { Reminder } from '../domain/reminder';
import { getDaysLeft, getNextDueDate, getUrgency } from '../domain/reminderDates';
import { describeDaysLeft, describeReminder, getDisplayTitle } from '../domain/reminderText';
import { useToday } from '../hooks/storeSelectors';
import { useLanguage } from '../hooks/useLanguage';
import { useTheme } from '../hooks/useTheme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { ListItem } from './ListItem';
import { Text } from './Text';

const URGENCY_TONES = { overdue: 'error', soon: 'warning', normal: 'neutral' } as const;

interface ReminderListItemProps {
  reminder: Reminder;
  onPress: () => void;
  /** Flags a passport that is too short to renew its holder's residency. */
  hasShortValidity?: boolean;
}

export function ReminderListItem({
  reminder,
  onPress,
  hasShortValidity = false,
}: ReminderListItemProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const today = useToday();
  const daysLeft = getDaysLeft(reminder, today);
  const tone = URGENCY_TONES[getUrgency(daysLeft)];
  return (
    <ListItem
      icon={REMINDER_ICONS[reminder.type]}
      tone={tone}
      title={getDisplayTitle(reminder, t)}
      subtitle={describeReminder(reminder, getNextDueDate(reminder, today), t, language)}
      trailing={<Badge label={describeDaysLeft(daysLeft, t)} tone={tone} />}
      footer={
        hasShortValidity && (
          <View style={tw`flex-row items-start gap-2 border-t border-border pt-2.5`}>
            <Icon icon={TriangleAlert} size={18} color="warning" />
            <Text variant="caption" color="warning" style={tw`flex-1`}>
              {t('reminders.shortValidity', { dayCount: SHORT_PASSPORT_VALIDITY_DAYS })}
            </Text>
          </View>
        )
      }
      onPress={onPress}
    />
  );
}
