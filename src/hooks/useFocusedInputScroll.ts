import { useRef, type RefObject } from 'react';
import type {
  HostInstance,
  LayoutChangeEvent,
  ScrollView,
  ScrollViewProps,
  View,
  ViewProps,
} from 'react-native';

/** Space under the input for its hint or error. */
const INPUT_CLEARANCE = 48;

interface FocusedInputScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the View that is the ScrollView's only child. */
  contentProps: ViewProps & { ref: RefObject<View | null> };
}

/**
 * Keeps the focused input visible in a ScrollView that shrinks for the keyboard.
 * KeyboardAwareScrollView assumes a fixed frame, and would add the keyboard's height again.
 */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const inputRef = useRef<HostInstance>(null);

  function scrollToInput({ nativeEvent }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    inputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + INPUT_CLEARANCE - viewportHeight);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToInput },
    contentProps: {
      ref: contentRef,
      onFocus: ({ target }) => {
        inputRef.current = target;
      },
      onBlur: ({ target }) => {
        if (inputRef.current === target) inputRef.current = null;
      },
    },
  };
}
