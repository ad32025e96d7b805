import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDirectional?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  isDirectional,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={tw.style(
        'h-12 w-12 items-center justify-center rounded-full',
        `bg-${backgroundColor ?? 'transparent'}`,
      )}
    >
      <Icon icon={icon} color={color} isDirectional={isDirectional} />
    </Touchable>
  );
}
