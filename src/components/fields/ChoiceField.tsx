import type { ReactElement } from 'react';
import {
  useController,
  type UseFormReturn,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RadioCard } from '../RadioCard';
import { FieldFrame } from './FieldFrame';

export interface Choice {
  value: string;
  title: string;
  description?: string;
  /** What the choice comes to, shown opposite its title. */
  amount?: string;
}

interface ChoiceFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  choices: Choice[];
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  choices,
}: ChoiceFieldProps<Values>): ReactElement {
  const { tw } = useTheme();
  const {
    field: { ref, value: selectedValue, onChange },
  } = useController({ control: form.control, name });
  return (
    <FieldFrame ref={ref} label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={tw`gap-2`}>
        {choices.map(({ value, title, description, amount }) => (
          <RadioCard
            key={value}
            title={title}
            description={description}
            value={amount}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
