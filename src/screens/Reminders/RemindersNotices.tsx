import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { useNotifications, useReminders } from '../../hooks/storeSelectors';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useTheme } from '../../hooks/useTheme';

export function RemindersNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { openSystemSettings } = useExternalLinks();
  const hasReminders = useReminders((state) => state.reminders.length > 0);
  const unreadableCount = useReminders((state) => state.unreadableCount);
  const { permission, hasSchedulingFailed, requestPermission, requestReconcile } = useNotifications(
    (state) => state,
  );
  const areNotificationsOff = hasReminders && permission !== null && permission !== 'granted';
  if (!areNotificationsOff && !hasSchedulingFailed && unreadableCount === 0) return null;

  // The status is undetermined while the system can still prompt: on Android, after one refusal too.
  const permissionAction =
    permission === 'undetermined'
      ? { label: t('reminders.notices.allowNotifications'), onPress: requestPermission }
      : { label: t('common.openSettings'), onPress: openSystemSettings };

  return (
    <View style={tw`gap-3 pb-3`}>
      {areNotificationsOff && (
        <Notice
          tone="warning"
          title={t('reminders.notices.notificationsOffTitle')}
          message={t('reminders.notices.notificationsOffMessage')}
          action={permissionAction}
        />
      )}
      {hasSchedulingFailed && (
        <Notice
          tone="error"
          title={t('reminders.notices.schedulingFailedTitle')}
          message={t('reminders.notices.schedulingFailedMessage')}
          action={{ label: t('common.tryAgain'), onPress: requestReconcile }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={t('reminders.notices.unreadableTitle', { count: unreadableCount })}
          message={t('reminders.notices.unreadableMessage')}
        />
      )}
    </View>
  );
}
