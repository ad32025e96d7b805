import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { REMINDER_ICONS } from '../../constants/reminderIcons';
import type { ReminderType } from '../../domain/reminder';
import { useTheme } from '../../hooks/useTheme';
import { RemindersIllustration } from './RemindersIllustration';

const QUICK_ADD_TYPES = ['emiratesId', 'residency', 'passport', 'salary'] as const;

export function RemindersEmptyState({
  onAdd,
}: {
  onAdd: (type: ReminderType) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <EmptyState
      illustration={<RemindersIllustration />}
      title={t('reminders.list.emptyTitle')}
      message={t('reminders.list.emptyMessage')}
    >
      <ChipGroup style={tw`w-full max-w-76 justify-center`}>
        {QUICK_ADD_TYPES.map((type) => (
          <Chip
            key={type}
            icon={REMINDER_ICONS[type]}
            label={t(`reminders.types.${type}`)}
            onPress={() => onAdd(type)}
          />
        ))}
      </ChipGroup>
    </EmptyState>
  );
}
