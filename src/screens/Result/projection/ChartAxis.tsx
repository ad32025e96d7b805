import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { addDays, getDateParts, getDayDifference } from '../../../domain/calendarDate';
import { useTheme } from '../../../hooks/useTheme';

interface ChartAxisProps {
  startDate: string;
  lastDate: string;
}

/** The years at the chart's start, middle and end. */
export function ChartAxis({ startDate, lastDate }: ChartAxisProps): ReactElement {
  const { tw } = useTheme();
  const middleDate = addDays(startDate, Math.round(getDayDifference(startDate, lastDate) / 2));
  return (
    <View aria-hidden style={tw`flex-row justify-between`}>
      {[startDate, middleDate, lastDate].map((date) => (
        <Text key={date} variant="caption" color="textMuted">
          {getDateParts(date).year}
        </Text>
      ))}
    </View>
  );
}
