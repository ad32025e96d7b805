import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TabHeader } from '../../components/TabHeader';
import { LIST_RENDERING } from '../../constants/listRendering';
import { findShortValidityPassportIds } from '../../domain/familyDocuments';
import { sortRemindersByDueDate } from '../../domain/reminderDates';
import { useReminders, useToday } from '../../hooks/storeSelectors';
import { useTheme } from '../../hooks/useTheme';
import { FreeReminderCount } from './FreeReminderCount';
import { PersonFilter } from './PersonFilter';
import { ReminderRow } from './ReminderRow';
import { RemindersEmptyState } from './RemindersEmptyState';
import { RemindersNotices } from './RemindersNotices';
import { useAddReminder } from './useAddReminder';
import { usePersonFilter } from './usePersonFilter';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const today = useToday();
  const addReminder = useAddReminder();
  // Deferred, so that saving in the editor does not wait for this hidden list.
  const reminders = useDeferredValue(useReminders((state) => state.reminders));
  const { people, selectedPerson, selectPerson, filteredReminders } = usePersonFilter(reminders);
  const sortedReminders = useMemo(
    () => sortRemindersByDueDate(filteredReminders, today),
    [filteredReminders, today],
  );
  const shortValidityIds = useMemo(
    () => new Set(findShortValidityPassportIds(reminders)),
    [reminders],
  );

  return (
    <ScreenFrame>
      <TabHeader
        title={t('tabs.Reminders')}
        trailing={
          <IconButton
            icon={Plus}
            label={t('reminders.add')}
            color="onPrimary"
            backgroundColor="primary"
            onPress={() => addReminder({ person: selectedPerson ?? undefined })}
          />
        }
      />
      <FlatList
        data={sortedReminders}
        renderItem={({ item }) => (
          <ReminderRow reminder={item} hasShortValidity={shortValidityIds.has(item.id)} />
        )}
        {...LIST_RENDERING}
        contentContainerStyle={tw`grow px-5 pb-5 pt-1`}
        ListHeaderComponent={
          <>
            <RemindersNotices />
            {people.length > 1 && (
              <PersonFilter
                people={people}
                selectedPerson={selectedPerson}
                onSelect={selectPerson}
              />
            )}
          </>
        }
        ListEmptyComponent={<RemindersEmptyState onAdd={(type) => addReminder({ type })} />}
        ListFooterComponent={<FreeReminderCount reminderCount={reminders.length} />}
      />
    </ScreenFrame>
  );
}
