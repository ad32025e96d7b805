import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { FREE_REMINDER_LIMIT } from '../../constants/limits';
import { useIsPremium } from '../../hooks/storeSelectors';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useTheme } from '../../hooks/useTheme';

export function FreeReminderCount({
  reminderCount,
}: {
  reminderCount: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  if (isPremium || reminderCount === 0) return null;

  const isOverLimit = reminderCount > FREE_REMINDER_LIMIT;
  return (
    <View style={tw`pt-3`}>
      {!isOverLimit && (
        <View aria-hidden style={tw`mb-2 flex-row justify-center gap-1`}>
          {Array.from({ length: FREE_REMINDER_LIMIT }, (_, index) => (
            <View
              key={index}
              style={tw.style(
                'h-1.5 w-7 rounded-full',
                index < reminderCount ? 'bg-primary' : 'bg-border',
              )}
            />
          ))}
        </View>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {isOverLimit
          ? t('reminders.list.overFreeLimit')
          : t('reminders.list.freeCount', {
              usedCount: reminderCount,
              maxCount: FREE_REMINDER_LIMIT,
            })}
      </Text>
      {reminderCount >= FREE_REMINDER_LIMIT && (
        <Button
          variant="plain"
          label={t('reminders.list.addMore')}
          onPress={() => openPaywall('reminders')}
        />
      )}
    </View>
  );
}
