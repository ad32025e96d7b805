import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '../../components/DividedCard';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { ReminderDeliveryRow } from './ReminderDeliveryRow';

/** Explains the two Android settings that can stop or delay an alert. iOS has neither. */
export function ReminderDeliverySection(): ReactElement | null {
  const { t } = useTranslation();
  const { maxInactiveDays } = useServices().scheduler.limits;
  if (maxInactiveDays === null) return null;

  return (
    <Section title={t('reminders.delivery.title')}>
      <DividedCard>
        <ReminderDeliveryRow
          topic="hibernation"
          icon={BellRing}
          footnote={t('reminders.delivery.hibernation.footnote', { dayCount: maxInactiveDays })}
        />
        <ReminderDeliveryRow
          topic="exactAlarms"
          icon={AlarmClock}
          footnote={t('reminders.delivery.exactAlarms.footnote')}
        />
      </DividedCard>
    </Section>
  );
}
