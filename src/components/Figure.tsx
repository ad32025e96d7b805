import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCREEN_PADDING, TYPOGRAPHY, type ColorName } from '../constants/theme';
import { isolateLeftToRight } from '../domain/bidi';
import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

interface FigureProps {
  /** A formatted number. */
  value: string;
  unit: string;
  unitPosition: 'before' | 'after';
  color?: ColorName;
  unitColor?: ColorName;
}

const CARD_PADDING = 20;
const UNIT_GAP = 10;
const UNIT_SCALE = 0.45;
/** An upper bound on the mean character width of Readex Pro SemiBold, in ems. */
const CHARACTER_WIDTH = 0.6;
const UNIT_LINE_HEIGHT_IN_EMS = 1.4;

function getFittingFontSize(characterCount: number, width: number): number {
  return Math.min(
    TYPOGRAPHY.display.fontSize,
    Math.floor(width / (CHARACTER_WIDTH * characterCount)),
  );
}

/** The main figure of a full-width card, on one line at the largest size that fits. */
export function Figure({
  value,
  unit,
  unitPosition,
  color = 'onSummary',
  unitColor = 'onSummaryMuted',
}: FigureProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);
  const fontSize = isStacked
    ? getFittingFontSize(value.length, availableWidth)
    : getFittingFontSize(value.length + (unit.length + 1) * UNIT_SCALE, availableWidth - UNIT_GAP);
  const unitFontSize = fontSize * UNIT_SCALE;
  const isUnitFirst = unitPosition === 'before';
  // A stacked unit is drawn below the value: above, it would read as part of the card's caption.
  const stackedStyle = tw.style('items-start', isUnitFirst && 'flex-col-reverse');
  // The height must not depend on `unit`: an empty unit keeps its own line when stacked, and
  // otherwise the unit's line fits within the value's.
  const unitText = isStacked ? (
    <Text variant="caption" weight="medium" color={unitColor}>
      {unit || '\u00A0'}
    </Text>
  ) : (
    <Text
      variant="display"
      weight="medium"
      color={unitColor}
      style={{ fontSize: unitFontSize, lineHeight: unitFontSize * UNIT_LINE_HEIGHT_IN_EMS }}
    >
      {unit}
    </Text>
  );
  return (
    <View
      accessible
      style={isStacked ? stackedStyle : [tw`flex-row items-baseline`, { gap: UNIT_GAP }]}
    >
      {isUnitFirst && unitText}
      <Text variant="display" color={color} style={{ fontSize }}>
        {isolateLeftToRight(value)}
      </Text>
      {!isUnitFirst && unitText}
    </View>
  );
}
