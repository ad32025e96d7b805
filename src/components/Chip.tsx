import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Shares its row's width with the other chips, and shows selection by its border's weight. */
  isCompact?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  isCompact = false,
}: ChipProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const color = isSelected ? 'primary' : 'text';
  const leadingIcon = isSelected && !isCompact ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={tw.style(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-summary border px-3.5',
        isStacked ? 'py-2' : 'py-1',
        isSelected ? 'border-primary bg-primaryContainer' : 'border-inputBorder bg-surface',
        isCompact && (isSelected ? 'grow border-2 px-[7px]' : 'grow px-2'),
      )}
    >
      {leadingIcon && <Icon icon={leadingIcon} size={17} color={color} />}
      <Text
        variant="label"
        weight={isSelected ? 'medium' : 'regular'}
        color={color}
        style={tw`shrink`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
