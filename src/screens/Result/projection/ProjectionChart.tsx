import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../../../components/Text';
import type { GratuityInputs } from '../../../domain/calculation';
import { addDays, addMonths, getDateParts, getDayDifference } from '../../../domain/calendarDate';
import type { GratuityMilestones } from '../../../domain/gratuityProjection';
import { useTheme } from '../../../hooks/useTheme';
import { ChartCurve } from './ChartCurve';
import { CHART_HEIGHT, CHART_INSET, createChartGeometry } from './chartGeometry';

interface ProjectionChartProps {
  inputs: GratuityInputs;
  milestones: GratuityMilestones;
  lastDate: string;
  selectedDate: string;
  /** What a screen reader says for selectedDate. */
  valueText: string;
  onSelectDate: (date: string) => void;
}

const HANDLE_SIZE = 2 * CHART_INSET;
/** Time runs left to right in both languages. */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

export function ProjectionChart({
  inputs,
  milestones,
  lastDate,
  selectedDate,
  valueText,
  onSelectDate,
}: ProjectionChartProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [width, setWidth] = useState(0);
  const { startDate } = inputs;
  const dayCount = getDayDifference(startDate, lastDate);
  const geometry = useMemo(
    () => createChartGeometry(inputs, milestones, lastDate, width),
    [inputs, milestones, lastDate, width],
  );

  const gesture = useMemo(() => {
    const selectDateAt = ({ x }: { x: number }): void => onSelectDate(geometry.getDateAt(x));
    // A vertical drag fails the pan, so the screen still scrolls over the chart.
    const pan = Gesture.Pan()
      .withTestId('projectionPan')
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(selectDateAt);
    return Gesture.Race(pan, Gesture.Tap().runOnJS(true).onEnd(selectDateAt));
  }, [geometry, onSelectDate]);

  function moveByMonth({ nativeEvent }: AccessibilityActionEvent): void {
    const date = addMonths(selectedDate, nativeEvent.actionName === 'increment' ? 1 : -1);
    if (date > startDate && date <= lastDate) onSelectDate(date);
  }

  const accessibilityActions = useMemo(
    () => [
      { name: 'increment', label: t('projection.nextMonth') },
      { name: 'decrement', label: t('projection.previousMonth') },
    ],
    [t],
  );

  const { x, y } = geometry.getPoint(selectedDate);
  const axisDates = [startDate, addDays(startDate, Math.round(dayCount / 2)), lastDate];
  return (
    <View style={LEFT_TO_RIGHT}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // role="slider" gives VoiceOver no adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('projection.chartLabel')}
          aria-valuemin={0}
          aria-valuemax={dayCount}
          aria-valuenow={getDayDifference(startDate, selectedDate)}
          aria-valuetext={valueText}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={moveByMonth}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: CHART_HEIGHT }}
        >
          {width > 0 && (
            <>
              <ChartCurve inputs={inputs} geometry={geometry} lastDate={lastDate} width={width} />
              <View
                style={[
                  tw`absolute rounded-full border-[3px] border-surface bg-primary`,
                  {
                    width: HANDLE_SIZE,
                    height: HANDLE_SIZE,
                    transform: [
                      { translateX: x - HANDLE_SIZE / 2 },
                      { translateY: y - HANDLE_SIZE / 2 },
                    ],
                  },
                ]}
              />
            </>
          )}
        </View>
      </GestureDetector>
      <View aria-hidden style={tw`flex-row justify-between`}>
        {axisDates.map((date) => (
          <Text key={date} variant="tab" color="textMuted">
            {getDateParts(date).year}
          </Text>
        ))}
      </View>
    </View>
  );
}
