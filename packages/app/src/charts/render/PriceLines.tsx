import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/themes';

import { Circle, DashPathEffect, Line, Rect, vec } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '@niyam/core/currency/format';

import { getTint } from '../../theme/themes';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { calculatePriceLineTops } from '../layout/priceLinesLayout';
import { ChartCanvas, ChartFrame } from './ChartFrame';

const LABEL_ROW_HEIGHT = 30;
const HEIGHT_PER_INTERVAL = 66;
const TIME_LABEL_HEIGHT = 24;
/** The markers' positions, as fractions of the width. */
const ENTRY_MARKER_RATIO = 0.42;
const EXIT_MARKER_RATIO = 0.68;

export interface PriceLine {
  label: string;
  price: number;
  color: ColorName;
}

interface PriceLinesProps {
  entry: PriceLine & { timeLabel: string };
  exit?: PriceLine & { timeLabel: string };
  stopLoss?: PriceLine;
  /** Shades the distance from the stop-loss to the exit, instead of that from the entry. */
  isStopLossMissed: boolean;
}

function PriceLabels({ line, top }: { line: PriceLine; top: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row justify="space-between" style={[styles.labelRow, { top: top - LABEL_ROW_HEIGHT / 2 }]}>
      <View style={[styles.nameLabel, { backgroundColor: colors.surfaceRaised, borderLeftColor: colors[line.color] }]}>
        <Text variant="tag" color={line.color}>
          {line.label}
        </Text>
      </View>
      <View style={[styles.priceTag, { backgroundColor: colors[line.color] }]}>
        <Text variant="tag" color="onAccent" align="center">
          {formatPrice(line.price)}
        </Text>
      </View>
    </Row>
  );
}

export function PriceLines({ entry, exit, stopLoss, isStopLossMissed }: PriceLinesProps): ReactNode {
  const theme = useTheme();
  const { colors } = theme;
  const lines = [entry, stopLoss, exit].filter((line) => line !== undefined);
  const plotHeight = LABEL_ROW_HEIGHT + (lines.length - 1) * HEIGHT_PER_INTERVAL;
  const tops = calculatePriceLineTops(
    lines.map((line) => line.price),
    plotHeight,
    LABEL_ROW_HEIGHT,
  );
  const getTop = (line: PriceLine): number => tops[lines.indexOf(line)] ?? 0;

  const shadeStart = isStopLossMissed && stopLoss ? stopLoss : entry;
  const shadeEnd = exit ?? stopLoss ?? entry;
  const shade = {
    y: Math.min(getTop(shadeStart), getTop(shadeEnd)),
    height: Math.abs(getTop(shadeEnd) - getTop(shadeStart)),
  };
  const markers = [
    { line: entry, ratio: ENTRY_MARKER_RATIO },
    ...(exit ? [{ line: exit, ratio: EXIT_MARKER_RATIO }] : []),
  ];
  const timeLabel = markers.map(({ line }) => line.timeLabel).join('  →  ');
  const summary = [...lines.map((line) => `${line.label} at ${formatPrice(line.price)}`), timeLabel].join(', ');

  return (
    <ChartFrame summary={summary} height={plotHeight + TIME_LABEL_HEIGHT}>
      {(width) => (
        <>
          <ChartCanvas width={width} height={plotHeight}>
            <Rect
              x={0}
              width={width}
              {...shade}
              color={getTint(theme, isStopLossMissed ? 'stopLoss' : shadeEnd.color)}
            />
            {lines.map((line) => (
              <Line
                key={line.label}
                p1={vec(0, getTop(line))}
                p2={vec(width, getTop(line))}
                color={colors[line.color]}
                strokeWidth={1}
              >
                {line === stopLoss && <DashPathEffect intervals={[6, 4]} />}
              </Line>
            ))}
            {exit && (
              <Line
                p1={vec(width * ENTRY_MARKER_RATIO, getTop(entry))}
                p2={vec(width * EXIT_MARKER_RATIO, getTop(exit))}
                color={colors.textMuted}
                strokeWidth={1}
              >
                <DashPathEffect intervals={[2, 4]} />
              </Line>
            )}
            {markers.map(({ line, ratio }) => (
              <Circle key={ratio} cx={width * ratio} cy={getTop(line)} r={5} color={colors[line.color]} />
            ))}
          </ChartCanvas>
          {lines.map((line) => (
            <PriceLabels key={line.label} line={line} top={getTop(line)} />
          ))}
          <Text variant="axis" align="center" style={{ marginTop: plotHeight + 4 }}>
            {timeLabel}
          </Text>
        </>
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  labelRow: { position: 'absolute', left: 0, right: 0, height: LABEL_ROW_HEIGHT },
  nameLabel: { paddingHorizontal: 7, paddingVertical: 1, borderLeftWidth: 3, borderRadius: RADII.tag },
  priceTag: { minWidth: 54, paddingHorizontal: 6, paddingVertical: 1, borderRadius: RADII.tag },
});
