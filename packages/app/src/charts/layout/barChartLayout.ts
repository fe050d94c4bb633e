import { scaleLinear } from 'd3-scale';

const MAX_BAR_WIDTH = 30;
/** A zero or tiny value still draws a visible bar. */
const MIN_BAR_HEIGHT = 2;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BarChartLayout {
  bars: (Rectangle & { value: number })[];
  zeroTop: number;
}

export function calculateBarChartLayout(values: readonly number[], width: number, height: number): BarChartLayout {
  const min = Math.min(0, ...values);
  const max = Math.max(min === 0 ? 1 : 0, ...values);
  const scaleValue = scaleLinear([min, max], [height - MIN_BAR_HEIGHT, MIN_BAR_HEIGHT]);
  const zeroTop = scaleValue(0);
  const slotWidth = width / values.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.6);

  const bars = values.map((value, index) => {
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(scaleValue(value) - zeroTop));
    return {
      value,
      x: (index + 0.5) * slotWidth - barWidth / 2,
      y: value < 0 ? zeroTop : zeroTop - barHeight,
      width: barWidth,
      height: barHeight,
    };
  });
  return { bars, zeroTop };
}
