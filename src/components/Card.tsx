import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return <View style={[tw`gap-3 rounded-card bg-surface p-4`, style]} {...props} />;
}
