import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { background: 'bg-primary', foreground: 'onPrimary' },
  secondary: { background: 'bg-primaryContainer', foreground: 'primary' },
  destructive: { background: 'bg-errorContainer', foreground: 'error' },
  plain: { background: 'bg-transparent', foreground: 'primary' },
  disabled: { background: 'bg-surfaceMuted', foreground: 'textMuted' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const isStacked = useIsStacked();
  const { background } = APPEARANCES[isDisabled && variant !== 'plain' ? 'disabled' : variant];
  const { foreground } = APPEARANCES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        tw.style(
          'min-h-13.5 flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
          background,
        ),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isStacked && <Icon icon={icon} size={20} color={foreground} />}
      <Text weight="semibold" color={foreground} align="center" style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
