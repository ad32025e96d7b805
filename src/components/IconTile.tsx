import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'regular',
}: IconTileProps): ReactElement {
  const { tw } = useTheme();
  const { foreground, container } = TONES[tone];
  const shape = size === 'large' ? 'h-18 w-18 rounded-summary' : 'h-11 w-11 rounded-field';
  return (
    <View style={tw.style('items-center justify-center', `bg-${container}`, shape)}>
      <Icon icon={icon} color={foreground} size={size === 'large' ? 34 : 22} />
    </View>
  );
}
