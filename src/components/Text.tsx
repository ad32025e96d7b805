import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  TYPOGRAPHY,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../constants/theme';
import { keepNumbersWithUnits } from '../domain/keepNumbersWithUnits';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';

// On iOS and Android a Text's left and right follow the layout direction.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

/**
 * How far Arabic descenders, such as the dots of ي, reach below the line box, in ems. A phone clips
 * text to its view, so the view is padded by this much and a negative margin cancels the padding.
 */
const DESCENDER_OVERHANG = 0.25;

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
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const writingDirection = useDirection();
  const { fontSize, lineHeight, maxScale } = TYPOGRAPHY[variant];
  const overhang = Math.ceil(DESCENDER_OVERHANG * fontSize * maxScale);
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
          paddingBottom: overhang,
          marginBottom: -overhang,
        },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? keepNumbersWithUnits(children) : children}
    </NativeText>
  );
}
