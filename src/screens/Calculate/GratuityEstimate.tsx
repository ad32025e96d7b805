import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import type { GratuityDescription } from './describeGratuityStatus';

/** Hidden from screen readers, because the label of the enclosing button has the same text. */
export function GratuityEstimate({
  caption,
  figure,
  badges,
  basis,
  progress,
}: GratuityDescription): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`mt-2`}>
      <Text variant="caption" color="onSummaryMuted">
        {caption}
      </Text>
      <Figure value={figure.value} unit={figure.unit} unitPosition={figure.unitPosition} />
      {progress !== undefined && (
        <View style={tw`mb-2 mt-1 h-2 flex-row overflow-hidden rounded-full bg-white/15`}>
          <View style={[tw`rounded-full bg-summaryAccent`, { width: `${progress * 100}%` }]} />
        </View>
      )}
      <View style={tw`mb-3 mt-2 flex-row flex-wrap gap-2`}>
        {badges.map((badge) => (
          <Badge key={badge} label={badge} tone="summary" />
        ))}
      </View>
      <Text variant="caption" color="onSummaryMuted">
        {basis}
      </Text>
    </View>
  );
}
