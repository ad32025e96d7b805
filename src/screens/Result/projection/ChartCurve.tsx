import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import type { GratuityInputs } from '../../../domain/calculation';
import { useTheme } from '../../../hooks/useTheme';
import { CHART_HEIGHT, CHART_INSET, type ChartGeometry } from './chartGeometry';

interface ChartCurveProps {
  inputs: GratuityInputs;
  geometry: ChartGeometry;
  lastDate: string;
  width: number;
}

/** The part of the chart that stays still during a drag: solid up to the end date, then dotted. */
export const ChartCurve = memo(function ChartCurve({
  inputs: { startDate, endDate },
  geometry: { baselineY, milestoneDates, createPath, getPoint },
  lastDate,
  width,
}: ChartCurveProps): ReactElement {
  const { colors } = useTheme();
  const endPoint = getPoint(endDate);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path
        d={`${createPath(startDate, lastDate)}V${baselineY}H${CHART_INSET}Z`}
        fill={colors.primaryContainer}
      />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={createPath(startDate, endDate)} />
        <Path d={createPath(endDate, lastDate)} strokeDasharray="1 6" />
      </G>
      {milestoneDates.map((date) => {
        const { x, y } = getPoint(date);
        return (
          <G key={date} stroke={colors.primary}>
            <Line x1={x} x2={x} y1={y} y2={baselineY} strokeOpacity={0.3} />
            <Circle cx={x} cy={y} r={3.5} strokeWidth={2} fill={colors.surface} />
          </G>
        );
      })}
      <Circle cx={endPoint.x} cy={endPoint.y} r={4.5} fill={colors.primary} />
    </Svg>
  );
});
