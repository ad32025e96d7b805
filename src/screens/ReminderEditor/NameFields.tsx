import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/fields/TextField';
import { listPersonNames, suggestPersonNames } from '../../domain/familyDocuments';
import type { ReminderType } from '../../domain/reminder';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { getInitialTitle, type ReminderFormValues } from './reminderFormSchema';

const MAX_SUGGESTION_COUNT = 4;

interface NameFieldsProps {
  form: UseFormReturn<ReminderFormValues>;
  type: ReminderType;
}

/** The reminder's title and person, with the people of other reminders as suggestions. */
export function NameFields({ form, type }: NameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const { reminders } = useStores();
  const [names] = useState(() => listPersonNames(reminders.getState().reminders).sort());
  const { field } = useController({ control: form.control, name: 'person' });
  const suggestions = suggestPersonNames(names, field.value).slice(0, MAX_SUGGESTION_COUNT);
  const columnStyle = !isStacked && tw`flex-1`;
  return (
    <View style={tw`gap-2`}>
      <View style={isStacked ? tw`gap-4` : tw`flex-row gap-3`}>
        <View style={columnStyle}>
          <TextField
            form={form}
            name="title"
            label={t('reminders.editor.title')}
            placeholder={getInitialTitle(type, t) || t('reminders.editor.titlePlaceholder')}
          />
        </View>
        <View style={columnStyle}>
          <TextField
            form={form}
            name="person"
            label={t('reminders.editor.person')}
            placeholder={t('reminders.list.me')}
            isOptional
            isLast={type === 'salary'}
          />
        </View>
      </View>
      {suggestions.length > 0 && (
        <ChipGroup style={!isStacked && tw`justify-end`}>
          {suggestions.map((name) => (
            <Chip key={name} icon={User} label={name} onPress={() => field.onChange(name)} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
