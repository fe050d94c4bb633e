import type { ReactNode } from 'react';
import type { ColorName, Theme } from '../../theme/themes';
import type { LineChartLayout } from '../layout/lineChartLayout';

import { Circle, DashPathEffect, Group, Line, RoundedRect, Text, useFont, vec } from '@shopify/react-native-skia';

import mediumFont from '../../../assets/fonts/Inter-Medium.ttf';
import semiBoldFont from '../../../assets/fonts/Inter-SemiBold.ttf';
import { RADII, TEXT_STYLES } from '../../theme/tokens';
import { AXIS_TAG_HEIGHT } from '../layout/lineChartLayout';

/** From a label's vertical centre to its baseline. */
export const BASELINE_OFFSET = 4;
export const VALUE_AXIS_WIDTH = 54;

interface LineChartAxesProps {
  layout: LineChartLayout;
  plotWidth: number;
  plotHeight: number;
  color: ColorName;
  colors: Theme['colors'];
  formatValue: (paise: number) => string;
  formatDay: (dayNumber: number) => string;
}

/** Grid lines, the value axis on the right with its last-value tag, and the dates below. */
export function LineChartAxes({
  layout,
  plotWidth,
  plotHeight,
  color,
  colors,
  formatValue,
  formatDay,
}: LineChartAxesProps): ReactNode {
  const axisFont = useFont(mediumFont, TEXT_STYLES.axis.fontSize);
  const tagFont = useFont(semiBoldFont, TEXT_STYLES.tag.fontSize);
  const lastPoint = layout.points.at(-1);
  if (!axisFont || !tagFont || !lastPoint) return null;
  const lastValueLabel = formatValue(lastPoint.y);

  return (
    <>
      {layout.valueTicks.map(({ value, top }) => (
        <Group key={value}>
          <Line p1={vec(0, top)} p2={vec(plotWidth, top)} color={colors.border} strokeWidth={1} />
          {Math.abs(top - lastPoint.top) >= AXIS_TAG_HEIGHT && (
            <Text
              x={plotWidth + 8}
              y={top + BASELINE_OFFSET}
              text={formatValue(value)}
              font={axisFont}
              color={colors.textMuted}
            />
          )}
        </Group>
      ))}
      {layout.dayTicks.map(({ dayNumber, left }) => {
        const label = formatDay(dayNumber);
        const labelWidth = axisFont.getTextWidth(label);
        const x = Math.max(0, Math.min(left - labelWidth / 2, plotWidth - labelWidth));
        return <Text key={dayNumber} x={x} y={plotHeight + 16} text={label} font={axisFont} color={colors.textMuted} />;
      })}
      <Group transform={[{ translateY: lastPoint.top }]} color={colors[lastPoint.y < 0 ? 'loss' : color]}>
        <Line p1={vec(0, 0)} p2={vec(plotWidth, 0)} strokeWidth={1}>
          <DashPathEffect intervals={[2, 5]} />
        </Line>
        <Circle cx={lastPoint.left} cy={0} r={3.5} />
        <RoundedRect
          x={plotWidth}
          y={-AXIS_TAG_HEIGHT / 2}
          width={VALUE_AXIS_WIDTH}
          height={AXIS_TAG_HEIGHT}
          r={RADII.tag}
        />
        <Text
          x={plotWidth + (VALUE_AXIS_WIDTH - tagFont.getTextWidth(lastValueLabel)) / 2}
          y={BASELINE_OFFSET}
          text={lastValueLabel}
          font={tagFont}
          color={colors.onAccent}
        />
      </Group>
    </>
  );
}
