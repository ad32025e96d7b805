import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DividedCard } from '../../components/DividedCard';
import { Text } from '../../components/Text';
import type { SummaryRow } from '../../domain/summary/summaryTypes';
import { useTheme } from '../../hooks/useTheme';
import { LabelledValue } from './LabelledValue';

export const BreakdownCard = memo(function BreakdownCard({
  rows,
}: {
  rows: SummaryRow[];
}): ReactElement {
  const { tw } = useTheme();
  return (
    <DividedCard>
      {rows.map(({ kind, label, value, working, notes = [] }, index) => (
        <View key={index} accessible style={tw`px-4 py-3`}>
          <LabelledValue
            label={label}
            value={value}
            emphasis={kind === 'total' ? 'strong' : 'regular'}
          />
          {(working === undefined ? notes : [working, ...notes]).map((text) => (
            <Text key={text} variant="caption" color="textMuted">
              {text}
            </Text>
          ))}
        </View>
      ))}
    </DividedCard>
  );
});
