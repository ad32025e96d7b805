import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { SummaryGradient } from './SummaryGradient';

const RING_POSITION = { top: -68, end: -54 };

/** The gradient card that holds a screen's main figure. Use the onSummary colours inside it. */
export function SummaryCard({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`overflow-hidden rounded-summary bg-summaryStart`}>
      <SummaryGradient />
      <View
        style={[tw`absolute h-51 w-51 rounded-full border-[28px] border-white/5`, RING_POSITION]}
      />
      <View style={tw`gap-1 p-5`}>{children}</View>
    </View>
  );
}
