import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_OFFSETS } from '../../constants/reminders';
import { LANGUAGES } from '../../domain/language';
import { useNotifications, useReminders } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useServices } from '../../hooks/useServices';

interface PaymentReminder {
  hasReminder: boolean;
  addReminder(): Promise<void>;
}

export function usePaymentReminder(dueDate: string): PaymentReminder {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showSuccess, showWriteError } = useFeedback();
  const openPaywall = useOpenPaywall();
  const saveReminder = useReminders((state) => state.saveReminder);
  const requestPermission = useNotifications((state) => state.requestPermission);
  // With one id for the screen, a second tap replaces the first reminder.
  const [id] = useState(() => device.createId());

  const titles = LANGUAGES.map((lng) => t('results.payment.reminderTitle', { lng }));
  const hasReminder = useReminders(({ reminders }) =>
    reminders.some(
      (reminder) =>
        reminder.dueDate === dueDate && titles.some((title) => title === reminder.title),
    ),
  );

  async function addReminder(): Promise<void> {
    const outcome = await saveReminder({
      id,
      type: 'custom',
      title: t('results.payment.reminderTitle'),
      dueDate,
      dayOfMonth: null,
      offsets: [...DEFAULT_OFFSETS.custom],
    });
    if (outcome === 'saved') {
      showSuccess(t('results.payment.reminderAdded'));
      await requestPermission();
    } else if (outcome === 'limitReached') {
      openPaywall('reminders', addReminder);
    } else {
      showWriteError(outcome);
    }
  }

  return { hasReminder, addReminder };
}
