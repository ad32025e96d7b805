import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  TYPOGRAPHY,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../constants/theme';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';

// On iOS and Android a Text's left and right follow the layout direction.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
}

export function Text({
  variant = 'body',
  weight = TYPOGRAPHY[variant].weight,
  color = 'text',
  align = 'start',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const writingDirection = useDirection();
  const { fontSize, lineHeight, maxScale } = TYPOGRAPHY[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          fontSize,
          lineHeight,
          fontFamily: FONT_FAMILIES[weight],
          color: colors[color],
          textAlign: TEXT_ALIGNMENTS[align],
          writingDirection,
        },
        style,
      ]}
      {...props}
    />
  );
}
