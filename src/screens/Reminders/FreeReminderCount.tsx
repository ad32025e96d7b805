import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { FREE_REMINDER_LIMIT } from '../../constants/limits';
import { useIsPremium } from '../../hooks/storeSelectors';
import { useTheme } from '../../hooks/useTheme';

export function FreeReminderCount({
  reminderCount,
}: {
  reminderCount: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isPremium = useIsPremium();
  if (isPremium || reminderCount === 0) return null;

  return (
    <View style={tw`items-center gap-2 pt-3`}>
      <View aria-hidden style={tw`flex-row gap-1`}>
        {Array.from({ length: FREE_REMINDER_LIMIT }, (_, index) => (
          <View
            key={index}
            style={tw`h-1.5 w-7 rounded-full ${index < reminderCount ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {reminderCount > FREE_REMINDER_LIMIT
          ? t('reminders.list.overFreeLimit')
          : t('reminders.list.freeCount', {
              usedCount: reminderCount,
              maxCount: FREE_REMINDER_LIMIT,
            })}
      </Text>
    </View>
  );
}
