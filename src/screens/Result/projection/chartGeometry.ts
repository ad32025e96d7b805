import type { GratuityInputs } from '../../../domain/calculation';
import { addDays, getDayDifference } from '../../../domain/calendarDate';
import { calculateGratuity } from '../../../domain/gratuity';
import type { GratuityMilestones } from '../../../domain/gratuityProjection';

export const CHART_HEIGHT = 112;
/** Keeps the handle inside the chart at either end. */
export const CHART_INSET = 10;
/** A drag that comes this close to a marked date selects that date. */
const SNAP_DISTANCE = 3;

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartGeometry {
  baselineY: number;
  /** The milestones that fall within the chart. */
  milestoneDates: string[];
  getPoint(date: string): ChartPoint;
  getDateAt(x: number): string;
  /** SVG path data of the gratuity between two leaving dates. */
  createPath(fromDate: string, toDate: string): string;
}

export function createChartGeometry(
  inputs: GratuityInputs,
  milestones: GratuityMilestones,
  lastDate: string,
  width: number,
): ChartGeometry {
  const getAmount = (endDate: string): number => calculateGratuity({ ...inputs, endDate }).total;
  const dayCount = getDayDifference(inputs.startDate, lastDate);
  const pointsPerDay = (width - 2 * CHART_INSET) / dayCount;
  const baselineY = CHART_HEIGHT - CHART_INSET;
  const pointsPerDirham = (baselineY - CHART_INSET) / Math.max(getAmount(lastDate), 1);
  const milestoneDates = [
    milestones.oneYearDate,
    milestones.fiveYearDate,
    milestones.capDate,
  ].filter((date) => date <= lastDate);
  // The gratuity is linear between these dates. It jumps from 0 on the one-year date.
  const cornerDates = [addDays(milestones.oneYearDate, -1), ...milestoneDates];

  const getX = (date: string): number =>
    CHART_INSET + getDayDifference(inputs.startDate, date) * pointsPerDay;
  const getPoint = (date: string): ChartPoint => ({
    x: getX(date),
    y: baselineY - getAmount(date) * pointsPerDirham,
  });

  return {
    baselineY,
    milestoneDates,
    getPoint,
    getDateAt(x) {
      const nearbyDate = [inputs.endDate, ...milestoneDates].find(
        (date) => Math.abs(getX(date) - x) <= SNAP_DISTANCE,
      );
      const dayIndex = Math.round((x - CHART_INSET) / pointsPerDay);
      return nearbyDate ?? addDays(inputs.startDate, Math.min(Math.max(dayIndex, 1), dayCount));
    },
    createPath(fromDate, toDate) {
      const dates = [
        fromDate,
        ...cornerDates.filter((date) => date > fromDate && date < toDate),
        toDate,
      ];
      return `M${dates
        .map(getPoint)
        .map(({ x, y }) => `${x} ${y}`)
        .join('L')}`;
    },
  };
}
