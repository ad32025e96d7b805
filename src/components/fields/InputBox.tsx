import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

interface InputBoxProps {
  state?: 'resting' | 'focused' | 'invalid';
  children: ReactNode;
}

// The padding offsets the border's width, so that the content stays still when the state changes.
const BORDERS = {
  resting: 'border border-inputBorder p-px',
  focused: 'border-2 border-primary',
  invalid: 'border-2 border-error',
};

export function InputBox({ state = 'resting', children }: InputBoxProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style('min-h-13.5 flex-row items-center rounded-field bg-surface', BORDERS[state])}
    >
      {children}
    </View>
  );
}
