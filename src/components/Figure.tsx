import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCREEN_PADDING, TYPOGRAPHY, type ColorName } from '../constants/theme';
import { isolateLeftToRight } from '../domain/bidi';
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

/** The main figure of a full-width card, on one line at the largest size that fits. */
export function Figure({
  value,
  unit,
  unitPosition,
  color = 'onSummary',
  unitColor = 'onSummaryMuted',
}: FigureProps): ReactElement {
  const { tw } = useTheme();
  const availableWidth =
    useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING) - UNIT_GAP;
  const widthInEms = CHARACTER_WIDTH * (value.length + (unit.length + 1) * UNIT_SCALE);
  const fontSize = Math.min(TYPOGRAPHY.display.fontSize, Math.floor(availableWidth / widthInEms));
  const unitText = (
    <Text
      variant="display"
      weight="medium"
      color={unitColor}
      style={{ fontSize: fontSize * UNIT_SCALE }}
    >
      {unit}
    </Text>
  );
  return (
    <View accessible style={[tw`flex-row items-baseline`, { gap: UNIT_GAP }]}>
      {unitPosition === 'before' && unitText}
      <Text variant="display" color={color} style={{ fontSize }}>
        {isolateLeftToRight(value)}
      </Text>
      {unitPosition === 'after' && unitText}
    </View>
  );
}
