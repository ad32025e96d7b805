import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '../constants/theme';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useTheme } from '../hooks/useTheme';
import { ScrollToFieldContext } from './fields/ScrollToFieldContext';
import { Footer } from './Footer';

interface FormBodyProps {
  /** The main button. It stays above the keyboard. */
  action: ReactNode;
  children: ReactNode;
}

/** Space under the caret for the rest of the field and its hint or error. */
const FIELD_CLEARANCE = 64;

/** The scrolling fields and the footer of a FormScreen. */
export function FormBody({ action, children }: FormBodyProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback(
    async (field: View) => {
      // The scroll view restores its offset as the keyboard closes, which would undo this scroll.
      await KeyboardController.dismiss();
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(top - SCREEN_PADDING, 0),
          animated: !isMotionReduced,
        }),
      );
    },
    [isMotionReduced],
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={tw`gap-4 px-5 pb-6 pt-1`}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {action}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
