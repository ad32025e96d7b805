import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the scrolling content. Usually a Footer. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = footer || isAboveTabBar ? 0 : insets.bottom;
  return (
    <ScreenFrame>
      {header}
      <ScrollView
        // A hardware keyboard can then scroll content that has no controls.
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          tw`grow gap-3 px-5 pt-1`,
          { paddingBottom: SCREEN_PADDING + bottomInset },
        ]}
      >
        {children}
      </ScrollView>
      {footer}
    </ScreenFrame>
  );
}
