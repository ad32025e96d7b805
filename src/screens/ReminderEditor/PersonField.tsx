import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/fields/TextField';
import { listPersonNames, suggestPersonNames } from '../../domain/familyDocuments';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import type { ReminderFormValues } from './reminderFormSchema';

const MAX_SUGGESTION_COUNT = 4;

interface PersonFieldProps {
  control: Control<ReminderFormValues>;
  isLast: boolean;
}

export function PersonField({ control, isLast }: PersonFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { reminders } = useStores();
  const [names] = useState(() => listPersonNames(reminders.getState().reminders).sort());
  const { field } = useController({ control, name: 'person' });
  const suggestions = suggestPersonNames(names, field.value).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View style={tw`gap-2`}>
      <TextField
        control={control}
        name="person"
        label={t('reminders.editor.person')}
        placeholder={t('reminders.list.me')}
        isOptional
        isLast={isLast}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((name) => (
            <Chip key={name} icon={User} label={name} onPress={() => field.onChange(name)} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
