import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ListItem';
import { ReminderListItem } from '../../components/ReminderListItem';
import { Section } from '../../components/Section';
import { useReminders, useToday } from '../../hooks/storeSelectors';
import { findNextReminder } from './findNextReminder';

export function NextReminderSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Deferred, so that saving in the editor does not wait for this hidden section.
  const reminders = useDeferredValue(useReminders((state) => state.reminders));
  const reminder = useMemo(() => findNextReminder(reminders, today), [reminders, today]);
  return (
    <Section title={t('home.nextReminder')}>
      {reminder ? (
        <ReminderListItem
          reminder={reminder}
          onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
        />
      ) : (
        <ListItem
          icon={Bell}
          tone="neutral"
          title={t('home.noReminderTitle')}
          subtitle={t('home.noReminderSubtitle')}
          onPress={() => navigation.navigate('Home', { screen: 'Reminders' })}
        />
      )}
    </Section>
  );
}
