import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/themes';
import type { ChartPoint } from '../layout/series';

import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AMOUNT_MASK, formatCompactNumber } from '@niyam/core/currency/format';
import { formatShortDate } from '@niyam/core/time/format';
import { convertDayNumberToDate } from '@niyam/core/time/ist';

import { useToday } from '../../state/clock';
import { useTheme } from '../../theme/useTheme';
import { useAmountsHidden } from '../../ui/amountMask';
import { useCrosshair } from '../interaction/useCrosshair';
import { calculateLineChartLayout } from '../layout/lineChartLayout';
import { ChartCanvas, ChartFrame } from './ChartFrame';
import { Crosshair } from './Crosshair';
import { LineChartAxes, VALUE_AXIS_WIDTH } from './LineChartAxes';
import { LineSeries } from './LineSeries';

const DATE_AXIS_HEIGHT = 22;
const NO_POINTS: readonly ChartPoint[] = [];

interface LinePlotProps {
  /** Amounts by day, oldest first. Pass a memoised array: a new one clears the crosshair. */
  points: readonly ChartPoint[];
  color?: ColorName;
  /** A dashed second line, such as a forecast. The crosshair reaches its points after the last of `points`. */
  comparisonPoints?: readonly ChartPoint[];
  comparisonColor?: ColorName;
  includeZero?: boolean;
  width: number;
  height: number;
}

function getAmountMask(): string {
  return AMOUNT_MASK;
}

function LinePlot({
  points,
  color = 'profit',
  comparisonPoints = NO_POINTS,
  comparisonColor = 'long',
  includeZero = true,
  width,
  height,
}: LinePlotProps): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const formatValue = useAmountsHidden() ? getAmountMask : formatCompactNumber;
  const formatDay = useCallback(
    (dayNumber: number) => formatShortDate(convertDayNumberToDate(dayNumber), today),
    [today],
  );
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const plotHeight = height - DATE_AXIS_HEIGHT;

  const layout = useMemo(
    () => calculateLineChartLayout({ points, comparisonPoints, plotWidth, plotHeight, includeZero }),
    [points, comparisonPoints, plotWidth, plotHeight, includeZero],
  );
  const stops = useMemo(() => {
    const lastDayNumber = layout.points.at(-1)?.x ?? 0;
    const laterPoints = layout.comparisonPoints.filter((point) => point.x > lastDayNumber);
    return [...layout.points, ...laterPoints].map(({ x, y, left, top }) => ({
      left,
      top,
      valueLabel: formatValue(y),
      dateLabel: formatDay(x),
    }));
  }, [layout, formatValue, formatDay]);
  const { gesture, selectedIndex } = useCrosshair(stops);
  const plotProps = { plotWidth, plotHeight, colors: theme.colors };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ height }}>
        <ChartCanvas width={width} height={height}>
          <LineChartAxes layout={layout} color={color} formatValue={formatValue} formatDay={formatDay} {...plotProps} />
          <LineSeries
            layout={layout}
            plotWidth={plotWidth}
            color={color}
            comparisonColor={comparisonColor}
            theme={theme}
          />
          <Crosshair stops={stops} selectedIndex={selectedIndex} {...plotProps} />
        </ChartCanvas>
      </View>
    </GestureDetector>
  );
}

interface LineChartProps extends Omit<LinePlotProps, 'width' | 'height'> {
  summary: string;
  height?: number;
}

export function LineChart({ summary, height = 176, ...plotProps }: LineChartProps): ReactNode {
  return (
    <ChartFrame summary={summary} height={height}>
      {(width) => plotProps.points.length > 0 && <LinePlot width={width} height={height} {...plotProps} />}
    </ChartFrame>
  );
}
