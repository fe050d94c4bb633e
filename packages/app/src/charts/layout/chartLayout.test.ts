import { calculateBarChartLayout } from './barChartLayout';
import { calculateHeatGridLayout } from './heatGridLayout';
import { calculateLineChartLayout } from './lineChartLayout';
import { calculatePriceLineTops } from './priceLinesLayout';
import { downsampleSeries } from './series';

function layOutValues(values: number[], includeZero = true) {
  const points = values.map((y, x) => ({ x, y }));
  return calculateLineChartLayout({ points, comparisonPoints: [], plotWidth: 108, plotHeight: 114, includeZero });
}

describe('line chart layout', () => {
  it('maps the extremes to the edges of the plot', () => {
    expect(layOutValues([0, 1_00_00_000_00]).linePath).toBe('M4,110L104,10');
  });

  it('centres a single point', () => {
    expect(layOutValues([500]).points).toMatchObject([{ left: 54 }]);
  });

  it('draws all zeros through the middle', () => {
    expect(layOutValues([0, 0]).linePath).toBe('M4,60L104,60');
  });

  it('spaces the ticks of an unchanged ₹10 lakh far enough apart for distinct labels', () => {
    const { valueTicks } = layOutValues([10_00_000_00, 10_00_000_00], false);

    expect(valueTicks[1]!.value - valueTicks[0]!.value).toBeGreaterThanOrEqual(10_000_00);
  });

  it('puts zero at the top when every value is a loss', () => {
    expect(layOutValues([-100, -300]).zeroTop).toBe(10);
  });
});

describe('downsampleSeries', () => {
  const points = Array.from({ length: 10_000 }, (_, x) => ({ x, y: { 1234: 99, 7777: -99 }[x] ?? x % 7 }));

  it('returns at most the requested number of points', () => {
    expect(downsampleSeries(points, 300).length).toBeLessThanOrEqual(300);
  });

  it('keeps the ends and the extremes', () => {
    expect(downsampleSeries(points, 300).map(({ x }) => x)).toEqual(expect.arrayContaining([0, 1234, 7777, 9999]));
  });
});

describe('bar chart layout', () => {
  it('draws gains above zero and losses below', () => {
    expect(calculateBarChartLayout([300, -100], 200, 104)).toMatchObject({
      zeroTop: 77,
      bars: [
        { y: 2, height: 75 },
        { y: 77, height: 25 },
      ],
    });
  });

  it('draws a visible bar for zero', () => {
    expect(calculateBarChartLayout([0], 200, 104).bars).toMatchObject([{ y: 100, height: 2 }]);
  });
});

describe('heat grid layout', () => {
  it.each([
    ['2026-06', 0],
    ['2027-01', 4],
  ])('starts %s in column %i of a week from Monday', (month, expected) => {
    expect(calculateHeatGridLayout(month, 350).cells[0]?.column).toBe(expected);
  });
});

describe('price line layout', () => {
  it('puts higher prices above lower ones', () => {
    expect(calculatePriceLineTops([100, 90, 110], 150, 30)).toEqual([75, 135, 15]);
  });

  it('keeps equal prices a label apart', () => {
    expect(calculatePriceLineTops([100, 100], 100, 30)).toEqual([35, 65]);
  });
});
