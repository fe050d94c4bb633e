import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/themes';
import type { ChartPoint } from '../layout/series';

import { Path } from '@shopify/react-native-skia';

import { useTheme } from '../../theme/useTheme';
import { calculateLineChartLayout } from '../layout/lineChartLayout';
import { ChartCanvas, ChartFrame } from './ChartFrame';

const HEIGHT = 34;

interface SparklineProps {
  /** At least one point. */
  points: readonly ChartPoint[];
  color: ColorName;
  summary: string;
}

export function Sparkline({ points, color, summary }: SparklineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ChartFrame summary={summary} height={HEIGHT}>
      {(width) => {
        const layout = calculateLineChartLayout({
          points,
          comparisonPoints: [],
          plotWidth: width,
          plotHeight: HEIGHT,
          includeZero: false,
        });
        return (
          <ChartCanvas width={width} height={HEIGHT}>
            <Path
              path={layout.linePath}
              color={colors[color]}
              style="stroke"
              strokeWidth={1.8}
              strokeJoin="round"
              strokeCap="round"
            />
          </ChartCanvas>
        );
      }}
    </ChartFrame>
  );
}
