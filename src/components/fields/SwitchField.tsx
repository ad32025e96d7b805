import type { ReactElement } from 'react';
import {
  useController,
  type UseFormReturn,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SwitchFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
  description: string;
}

/** The whole card is the switch. A native Switch inside it would be a second, smaller control. */
export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  description,
}: SwitchFieldProps<Values>): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const { field } = useController({ control: form.control, name });
  const isOn: boolean = field.value;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => field.onChange(!isOn)}
      style={tw.style(
        'gap-3 rounded-card bg-surface px-4 py-3.5',
        !isStacked && 'flex-row items-center',
      )}
    >
      <View style={!isStacked && tw`flex-1`}>
        <Text weight="medium">{label}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <View
        style={tw.style(
          'h-8 w-13 flex-row items-center rounded-full border-2',
          isOn
            ? 'justify-end border-primary bg-primary px-0.5'
            : 'border-inputBorder bg-surfaceMuted px-1.5',
        )}
      >
        <View
          style={tw.style('rounded-full', isOn ? 'h-6 w-6 bg-onPrimary' : 'h-4 w-4 bg-inputBorder')}
        />
      </View>
    </Touchable>
  );
}
