import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { GratuityBand } from '../../domain/summary/summaryTypes';
import { useTheme } from '../../hooks/useTheme';

/** Hidden from screen readers, because the breakdown below gives the same amounts. */
export function GratuityBandBar({ bands }: { bands: GratuityBand[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`mt-2 gap-2`}>
      <View style={tw`flex-row gap-1`}>
        {bands.map(({ label, weight, filledFraction }, index) => (
          <View key={label} style={[tw`h-2 min-w-2 rounded-full bg-white/20`, { flex: weight }]}>
            <View
              style={[
                tw.style('h-2 rounded-full', index === 0 ? 'bg-summaryAccent' : 'bg-onSummary'),
                { width: `${filledFraction * 100}%` },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={tw`flex-row justify-between gap-4`}>
        {bands.map(({ label }, index) => (
          <Text
            key={label}
            variant="caption"
            color="onSummaryMuted"
            align={index === 0 ? 'start' : 'end'}
            style={tw`shrink`}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
