import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Theme } from '../../theme/themes';
import type { CrosshairStop } from '../interaction/useCrosshair';

import { Circle, DashPathEffect, Group, Line, RoundedRect, Text, useFont, vec } from '@shopify/react-native-skia';
import { clamp, useDerivedValue } from 'react-native-reanimated';

import semiBoldFont from '../../../assets/fonts/Inter-SemiBold.ttf';
import { RADII, TEXT_STYLES } from '../../theme/tokens';
import { AXIS_TAG_HEIGHT } from '../layout/lineChartLayout';
import { BASELINE_OFFSET, VALUE_AXIS_WIDTH } from './LineChartAxes';

const DATE_TAG_WIDTH = 76;
const HIDDEN_STOP: CrosshairStop = { left: 0, top: 0, valueLabel: '', dateLabel: '' };

interface CrosshairProps {
  stops: readonly CrosshairStop[];
  selectedIndex: SharedValue<number>;
  plotWidth: number;
  plotHeight: number;
  colors: Theme['colors'];
}

export function Crosshair({ stops, selectedIndex, plotWidth, plotHeight, colors }: CrosshairProps): ReactNode {
  const font = useFont(semiBoldFont, TEXT_STYLES.tag.fontSize);
  const stop = useDerivedValue(() => stops[selectedIndex.get()] ?? HIDDEN_STOP);
  const opacity = useDerivedValue(() => (stops[selectedIndex.get()] ? 1 : 0));
  const columnTransform = useDerivedValue(() => [{ translateX: stop.get().left }]);
  const rowTransform = useDerivedValue(() => [{ translateY: stop.get().top }]);
  const dateTagTransform = useDerivedValue(() => [
    { translateX: clamp(stop.get().left - DATE_TAG_WIDTH / 2, 0, plotWidth - DATE_TAG_WIDTH) },
    { translateY: plotHeight + AXIS_TAG_HEIGHT / 2 + 3 },
  ]);
  const valueLabel = useDerivedValue(() => stop.get().valueLabel);
  const dateLabel = useDerivedValue(() => stop.get().dateLabel);
  const valueLabelLeft = useDerivedValue(
    () => plotWidth + (VALUE_AXIS_WIDTH - (font?.getTextWidth(valueLabel.get()) ?? 0)) / 2,
  );
  const dateLabelLeft = useDerivedValue(() => (DATE_TAG_WIDTH - (font?.getTextWidth(dateLabel.get()) ?? 0)) / 2);
  const tagProps = { y: -AXIS_TAG_HEIGHT / 2, height: AXIS_TAG_HEIGHT, r: RADII.tag, color: colors.text };

  return (
    <Group opacity={opacity}>
      <Group transform={columnTransform}>
        <Line p1={vec(0, 0)} p2={vec(0, plotHeight)} color={colors.textMuted} strokeWidth={1}>
          <DashPathEffect intervals={[4, 4]} />
        </Line>
      </Group>
      <Group transform={rowTransform}>
        <Line p1={vec(0, 0)} p2={vec(plotWidth, 0)} color={colors.textMuted} strokeWidth={1}>
          <DashPathEffect intervals={[4, 4]} />
        </Line>
        <RoundedRect x={plotWidth} width={VALUE_AXIS_WIDTH} {...tagProps} />
        <Text x={valueLabelLeft} y={BASELINE_OFFSET} text={valueLabel} font={font} color={colors.background} />
        <Group transform={columnTransform}>
          <Circle cx={0} cy={0} r={5.5} color={colors.background} />
          <Circle cx={0} cy={0} r={3.5} color={colors.textStrong} />
        </Group>
      </Group>
      <Group transform={dateTagTransform}>
        <RoundedRect x={0} width={DATE_TAG_WIDTH} {...tagProps} />
        <Text x={dateLabelLeft} y={BASELINE_OFFSET} text={dateLabel} font={font} color={colors.background} />
      </Group>
    </Group>
  );
}
