import type { ChartPoint } from './series';

export function convertToChartPoints(paiseByDayNumber: ReadonlyMap<number, number>): ChartPoint[] {
  return Array.from(paiseByDayNumber, ([x, y]) => ({ x, y }));
}
