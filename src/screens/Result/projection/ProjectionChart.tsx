import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { GratuityInputs } from '../../../domain/calculation';
import { addMonths, getDayDifference } from '../../../domain/calendarDate';
import type { GratuityMilestones } from '../../../domain/gratuityProjection';
import { useTheme } from '../../../hooks/useTheme';
import { ChartAxis } from './ChartAxis';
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
const STYLES = StyleSheet.create({
  handle: { width: HANDLE_SIZE, height: HANDLE_SIZE, pointerEvents: 'none' },
});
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
  return (
    <View style={LEFT_TO_RIGHT}>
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
        {/* The handle is outside, because a re-rendered detector updates its native handlers. */}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={tw`flex-1`}>
            {width > 0 && (
              <ChartCurve inputs={inputs} geometry={geometry} lastDate={lastDate} width={width} />
            )}
          </View>
        </GestureDetector>
        {width > 0 && (
          <View
            style={[
              tw`absolute rounded-full border-[3px] border-surface bg-primary`,
              STYLES.handle,
              {
                transform: [
                  { translateX: x - HANDLE_SIZE / 2 },
                  { translateY: y - HANDLE_SIZE / 2 },
                ],
              },
            ]}
          />
        )}
      </View>
      <ChartAxis startDate={startDate} lastDate={lastDate} />
    </View>
  );
}
