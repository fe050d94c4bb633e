import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/themes';

import { Line, RoundedRect, vec } from '@shopify/react-native-skia';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useLayoutWidth } from '../../ui/useLayoutWidth';
import { calculateBarChartLayout } from '../layout/barChartLayout';
import { ChartCanvas } from './ChartFrame';

const PLOT_HEIGHT = 108;
const HEIGHT = PLOT_HEIGHT + 24;
/** Narrower slots show only the first letter of each label. */
const MIN_LABEL_WIDTH = 26;

export interface Bar {
  value: number;
  /** Three letters below the bar. */
  axisLabel: string;
  /** The bar's period and value, for a screen reader. */
  description: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** Negative bars take the loss colour. */
  color?: ColorName;
  /** The parent shows the selected bar's value. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function BarChart({ bars, color = 'profit', selectedIndex, onSelect }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth();
  const layout = calculateBarChartLayout(
    bars.map((bar) => bar.value),
    width,
    PLOT_HEIGHT,
  );
  const slotWidth = width / bars.length;

  function getBarColor(value: number): string {
    if (value === 0) return colors.textMuted;
    return colors[value < 0 ? 'loss' : color];
  }

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      {width > 0 && (
        <ChartCanvas width={width} height={HEIGHT}>
          {bars.length > 1 && (
            <RoundedRect
              x={selectedIndex * slotWidth}
              y={0}
              width={slotWidth}
              height={HEIGHT}
              r={RADII.field}
              color={colors.surfaceRaised}
            />
          )}
          <Line p1={vec(0, layout.zeroTop)} p2={vec(width, layout.zeroTop)} color={colors.border} strokeWidth={1} />
          {layout.bars.map(({ value, ...rectangle }, index) => (
            <RoundedRect key={index} {...rectangle} r={2} color={getBarColor(value)} />
          ))}
        </ChartCanvas>
      )}
      {bars.map((bar, index) => (
        <Touchable
          key={index}
          label={bar.description}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.slot}
        >
          <Text variant="axis" color={index === selectedIndex ? 'textStrong' : undefined} numberOfLines={1}>
            {slotWidth < MIN_LABEL_WIDTH * fontScale ? bar.axisLabel.charAt(0) : bar.axisLabel}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 3 },
});
