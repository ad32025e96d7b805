import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
const RING_POSITION = { top: -68, end: -54 };

/** The gradient card that holds a screen's main figure. Use the onSummary colours inside it. */
export function SummaryCard({ children }: { children: ReactNode }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`overflow-hidden rounded-summary bg-summaryStart`}>
      <LinearGradient
        colors={[colors.summaryStart, colors.summaryEnd]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={tw`absolute inset-0`}
      />
      <View
        style={[tw`absolute h-51 w-51 rounded-full border-[28px] border-white/5`, RING_POSITION]}
      />
      <View style={tw`gap-1 p-5`}>{children}</View>
    </View>
  );
}
