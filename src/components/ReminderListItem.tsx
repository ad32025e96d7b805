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
import { useIsStacked } from '../hooks/useIsStacked';
import { useLanguage } from '../hooks/useLanguage';
import { useTheme } from '../hooks/useTheme';
import { Badge } from './Badge';
import { LeadingIcon } from './LeadingIcon';
import { ListItem } from './ListItem';
import { Text } from './Text';

const URGENCY_TONES = { overdue: 'error', soon: 'warning', normal: 'neutral' } as const;

/** Beyond this many characters in the title and subtitle, the badge moves under them. */
const MAX_TEXT_LENGTH_BESIDE_BADGE = 52;
/** The width of ListItem's icon tile and the gap after it. */
const TEXT_INDENT_STYLE = { marginStart: 56 };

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
  const isStacked = useIsStacked();
  const daysLeft = getDaysLeft(reminder, today);
  const tone = URGENCY_TONES[getUrgency(daysLeft)];
  const title = getDisplayTitle(reminder, t);
  const subtitle = describeReminder(reminder, getNextDueDate(reminder, today), t, language);
  const badge = <Badge label={describeDaysLeft(reminder.type, daysLeft, t)} tone={tone} />;
  const isBadgeBelow = !isStacked && title.length + subtitle.length > MAX_TEXT_LENGTH_BESIDE_BADGE;
  return (
    <ListItem
      icon={REMINDER_ICONS[reminder.type]}
      tone={tone}
      title={title}
      subtitle={subtitle}
      trailing={!isBadgeBelow && badge}
      hasChevron={false}
      footer={
        <>
          {isBadgeBelow && <View style={[tw`items-start`, TEXT_INDENT_STYLE]}>{badge}</View>}
          {hasShortValidity && (
            <View style={tw`flex-row items-start gap-2 border-t border-border pt-2.5`}>
              <LeadingIcon icon={TriangleAlert} color="warning" />
              <Text variant="caption" color="warning" style={tw`flex-1`}>
                {t('reminders.shortValidity', { dayCount: SHORT_PASSPORT_VALIDITY_DAYS })}
              </Text>
            </View>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
