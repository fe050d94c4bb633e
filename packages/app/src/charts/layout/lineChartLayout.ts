import type { ChartPoint } from './series';

import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { downsampleSeries } from './series';

export const AXIS_TAG_HEIGHT = 18;
const PLOT_TOP = AXIS_TAG_HEIGHT / 2 + 1;
/** Keeps a marker on the first or last point inside the canvas. */
const PLOT_INSET = 4;
/** The value axis spans at least this share of its values, so that its rounded labels differ. */
const MIN_VALUE_SPAN_RATIO = 0.05;
const ALL_ZERO_SPAN_PAISE = 200_00;

/** Three dates with their years need this width. */
const MIN_THREE_TICK_WIDTH = 260;

export interface LineChartInput {
  points: readonly ChartPoint[];
  comparisonPoints: readonly ChartPoint[];
  plotWidth: number;
  plotHeight: number;
  includeZero: boolean;
}

export interface PlottedPoint extends ChartPoint {
  left: number;
  top: number;
}

export interface LineChartLayout {
  linePath: string;
  areaPath: string;
  comparisonPath: string;
  /** Where the line changes to the loss colour, clamped to the plot. */
  zeroTop: number;
  points: PlottedPoint[];
  comparisonPoints: PlottedPoint[];
  valueTicks: { value: number; top: number }[];
  dayTicks: { dayNumber: number; left: number }[];
}

function calculateExtent(values: number[], padding: number): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return min === max ? [min - padding, max + padding] : [min, max];
}

function calculateValueDomain(values: number[]): [number, number] {
  const [min, max] = calculateExtent(values, 0);
  if (min === 0 && max === 0) return [-ALL_ZERO_SPAN_PAISE / 2, ALL_ZERO_SPAN_PAISE / 2];
  const padding = Math.max(0, Math.abs(max) * MIN_VALUE_SPAN_RATIO - (max - min)) / 2;
  return [min - padding, max + padding];
}

function listTickDays(dayNumbers: number[], plotWidth: number): number[] {
  const [firstDay, lastDay] = calculateExtent(dayNumbers, 0);
  if (firstDay === lastDay) return [firstDay];
  return lastDay - firstDay < 6 || plotWidth < MIN_THREE_TICK_WIDTH
    ? [firstDay, lastDay]
    : [firstDay, Math.round((firstDay + lastDay) / 2), lastDay];
}

/** `points` must not be empty. Paths are SVG path strings. */
export function calculateLineChartLayout(input: LineChartInput): LineChartLayout {
  const { plotWidth, plotHeight, includeZero } = input;
  const series = downsampleSeries(input.points, plotWidth);
  const comparisonSeries = downsampleSeries(input.comparisonPoints, plotWidth);
  const dayNumbers = [...series, ...comparisonSeries].map((point) => point.x);
  const values = [...series, ...comparisonSeries].map((point) => point.y);

  const scaleDay = scaleLinear(calculateExtent(dayNumbers, 1), [PLOT_INSET, plotWidth - PLOT_INSET]);
  const scaleValue = scaleLinear(calculateValueDomain(includeZero ? [0, ...values] : values), [
    plotHeight - PLOT_INSET,
    PLOT_TOP,
  ]);
  const plotPoint = (point: ChartPoint): PlottedPoint => ({
    ...point,
    left: scaleDay(point.x),
    top: scaleValue(point.y),
  });

  const points = series.map(plotPoint);
  const comparisonPoints = comparisonSeries.map(plotPoint);
  const zeroTop = Math.min(plotHeight, Math.max(0, scaleValue(0)));
  const createLinePath = line<PlottedPoint>(
    (point) => point.left,
    (point) => point.top,
  );
  const createAreaPath = area<PlottedPoint>(
    (point) => point.left,
    zeroTop,
    (point) => point.top,
  );

  return {
    linePath: createLinePath(points) ?? '',
    areaPath: createAreaPath(points) ?? '',
    comparisonPath: createLinePath(comparisonPoints) ?? '',
    zeroTop,
    points,
    comparisonPoints,
    valueTicks: scaleValue.ticks(3).map((value) => ({ value, top: scaleValue(value) })),
    dayTicks: listTickDays(dayNumbers, plotWidth).map((dayNumber) => ({ dayNumber, left: scaleDay(dayNumber) })),
  };
}
