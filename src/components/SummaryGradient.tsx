import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { useTheme } from '../hooks/useTheme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** Fills its parent, which must clip its own rounded corners. */
export function SummaryGradient(): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={tw`absolute inset-0`}
    />
  );
}
