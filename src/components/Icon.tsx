import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_STROKE_WIDTH, type ColorName } from '../constants/theme';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Mirrors the icon in Arabic. For chevrons and arrows. */
  isDirectional?: boolean;
}

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isDirectional = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  return (
    <View aria-hidden style={[{ width: size, height: size }, isMirrored && MIRRORED_STYLE]}>
      <Glyph size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
});
