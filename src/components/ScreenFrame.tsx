import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../hooks/useTheme';

/** The background and top safe area, for a screen that brings its own list or scroll view. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return <View style={[tw`flex-1 bg-background`, { paddingTop: insets.top }]}>{children}</View>;
}
