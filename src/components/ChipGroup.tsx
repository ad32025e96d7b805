import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';

/** Wraps its chips: a horizontal ScrollView starts at the wrong end after a language switch. */
export function ChipGroup({ style, ...props }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return <View style={[tw`flex-row flex-wrap gap-2`, style]} {...props} />;
}
