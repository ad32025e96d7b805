import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-5 pb-16 pt-6`}>
      <View aria-hidden>{illustration}</View>
      <View style={tw`max-w-76 gap-2`}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
