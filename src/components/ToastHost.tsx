import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStores } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  success: { icon: CircleCheck, background: 'bg-text', durationInMilliseconds: 2_500 },
  information: { icon: Info, background: 'bg-text', durationInMilliseconds: 4_000 },
  error: { icon: CircleAlert, background: 'bg-error', durationInMilliseconds: 6_000 },
};

interface ToastHostProps {
  /** False for a second host, so that the screen reader speaks each toast once. */
  shouldAnnounce?: boolean;
}

/**
 * Shows the current toast over the header row, where the keyboard cannot cover it. It hides the
 * Back button, so a touch dismisses it.
 */
export function ToastHost({ shouldAnnounce = true }: ToastHostProps): ReactElement | null {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useStores().toast);
  useAnnouncement(shouldAnnounce ? toast?.message : undefined);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, APPEARANCES[toast.tone].durationInMilliseconds);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { icon, background } = APPEARANCES[toast.tone];
  return (
    <View style={[tw`absolute end-0 start-0 px-2`, { top: insets.top }]}>
      <Touchable
        onPress={hideToast}
        role="alert"
        style={tw.style(
          'min-h-14 flex-row items-center gap-3 rounded-button px-4 py-2',
          background,
        )}
      >
        <Icon icon={icon} size={20} color="background" />
        <Text variant="toast" color="background" style={tw`shrink`}>
          {toast.message}
        </Text>
      </Touchable>
    </View>
  );
}
