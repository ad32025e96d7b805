import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';

const APPEARANCES = {
  regular: { variant: 'body', labelColor: 'text', labelWeight: 'regular', valueWeight: 'medium' },
  strong: { variant: 'body', labelColor: 'text', labelWeight: 'semibold', valueWeight: 'semibold' },
  muted: {
    variant: 'label',
    labelColor: 'textMuted',
    labelWeight: 'regular',
    valueWeight: 'medium',
  },
} as const;

interface LabelledValueProps {
  label: string;
  value: string;
  emphasis?: keyof typeof APPEARANCES;
}

/** A label at the start and its value at the end. The value goes below when the text is large. */
export function LabelledValue({
  label,
  value,
  emphasis = 'regular',
}: LabelledValueProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const { variant, labelColor, labelWeight, valueWeight } = APPEARANCES[emphasis];
  return (
    <View style={!isStacked && tw`flex-row gap-3`}>
      <Text
        variant={variant}
        color={labelColor}
        weight={labelWeight}
        style={!isStacked && tw`flex-1`}
      >
        {label}
      </Text>
      <Text
        variant={variant}
        weight={valueWeight}
        align={isStacked ? 'start' : 'end'}
        style={!isStacked && tw`max-w-2/3`}
      >
        {value}
      </Text>
    </View>
  );
}
