import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '../constants/theme';
import { useDirection } from '../hooks/useDirection';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The buttons. They stay below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls at any text size. A line above the footer shows that there is more. */
  isLong?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. Its only transition is a fade, which suits reduced
 * motion. iOS presents one modal at a time, so a sheet must not open a share sheet as it closes.
 */
export function Sheet({
  title,
  onClose,
  footer,
  isLong = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colorScheme } = useTheme();
  const direction = useDirection();
  const isStacked = useIsStacked();
  const insets = useSafeAreaInsets();
  // On iOS a screen that a notification opens would appear under a visible Modal.
  const isScreenFocused = useIsFocused();
  const { scrollViewProps, contentProps } = useFocusedInputScroll();
  const bottomStyle = { paddingBottom: SCREEN_PADDING + insets.bottom };
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          tw.style('flex-1', colorScheme === 'dark' ? 'bg-black/75' : 'bg-black/45'),
          { direction },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[tw`grow`, { minHeight: insets.top + SCREEN_PADDING }]}
        />
        <View
          // A flattened View has no native view to receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={tw`shrink rounded-t-summary border border-b-0 border-border bg-background`}
        >
          <View style={tw`flex-row items-center gap-2 pb-1 pe-2 ps-5 pt-3`}>
            <Text role="heading" variant="heading" style={tw`flex-1`}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} color="textMuted" onPress={onClose} />
          </View>
          <ScrollView focusable keyboardShouldPersistTaps="handled" {...scrollViewProps}>
            <View style={[tw`gap-3 px-5`, footer ? tw`pb-2` : bottomStyle]} {...contentProps}>
              {children}
            </View>
          </ScrollView>
          {footer ? (
            <View
              style={[
                tw.style('gap-2 px-5 pt-3', (isStacked || isLong) && 'border-t border-border'),
                bottomStyle,
              ]}
            >
              {footer}
            </View>
          ) : null}
        </View>
        {/* A Modal covers the app's own ToastHost. */}
        <ToastHost shouldAnnounce={false} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
