import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '../constants/theme';
import { Icon } from './Icon';

interface LeadingIconProps {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
  /** The variant of the text beside the icon. */
  textVariant?: TextVariant;
}

/** An icon before wrapping text, centred on the first line at any text size. */
export function LeadingIcon({
  icon,
  color,
  size = 18,
  textVariant = 'caption',
}: LeadingIconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { lineHeight, maxScale } = TYPOGRAPHY[textVariant];
  return (
    <View style={{ height: lineHeight * Math.min(fontScale, maxScale), justifyContent: 'center' }}>
      <Icon icon={icon} size={size} color={color} />
    </View>
  );
}
