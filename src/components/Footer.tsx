import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../hooks/useTheme';

const VERTICAL_PADDING = 12;

/** The bar that holds a screen's main action, clear of the home indicator. */
export function Footer({ style, ...props }: ViewProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`gap-2 border-t border-border bg-surface px-5`,
        { paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + insets.bottom },
        style,
      ]}
      {...props}
    />
  );
}
