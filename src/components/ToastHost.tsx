import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStores } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const APPEARANCES = {
  success: { icon: CircleCheck, background: 'bg-text', durationInMilliseconds: 2_500 },
  error: { icon: CircleAlert, background: 'bg-error', durationInMilliseconds: 6_000 },
};

/** Shows the current toast at the top of the window, where the keyboard cannot cover it. */
export function ToastHost(): ReactElement | null {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useStores().toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, APPEARANCES[toast.tone].durationInMilliseconds);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { icon, background } = APPEARANCES[toast.tone];
  return (
    <View
      style={[
        tw`absolute end-0 start-0 items-center px-5 pt-2`,
        { top: insets.top, pointerEvents: 'none' },
      ]}
    >
      <View
        role="alert"
        style={tw`max-w-full flex-row items-center gap-2 rounded-button px-4 py-3 ${background}`}
      >
        <Icon icon={icon} size={20} color="background" />
        <Text variant="label" color="background" style={tw`shrink`}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
