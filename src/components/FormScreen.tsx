import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../hooks/useTheme';
import { Footer } from './Footer';
import { ScreenFrame } from './ScreenFrame';

interface FormScreenProps {
  header: ReactNode;
  /** The main button. It stays above the keyboard. */
  action: ReactNode;
  children: ReactNode;
}

/** Space under the caret for the rest of the field and its hint or error. */
const FIELD_CLEARANCE = 64;

export function FormScreen({ header, action, children }: FormScreenProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-4 px-5 pb-6 pt-1`}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {action}
        </Footer>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
