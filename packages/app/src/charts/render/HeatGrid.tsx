import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/themes';

import { RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { AMOUNT_MASK, formatCompactNumber, getSign } from '@niyam/core/currency/format';

import { getPnlColor, getTint } from '../../theme/themes';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useAmountsHidden } from '../../ui/amountMask';
import { FittedText } from '../../ui/FittedText';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useLayoutWidth } from '../../ui/useLayoutWidth';
import { calculateHeatAlpha, calculateHeatGridLayout, DAYS_PER_WEEK, HEAT_ROW_HEIGHT } from '../layout/heatGridLayout';
import { ChartCanvas } from './ChartFrame';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export interface HeatDay {
  /** Paise. */
  value: number;
  outlineColor?: ColorName;
}

interface HeatGridProps {
  month: string;
  daysByNumber: ReadonlyMap<number, HeatDay>;
  todayDayNumber: number;
  describeDay: (dayNumber: number) => string;
  onPressDay: (dayNumber: number) => void;
}

/** Two significant digits from 1,000 rupees up, so that the amount fits a cell: +2.1K, −840. */
function formatCellAmount(paise: number): string {
  if (paise === 0) return '₹0';
  const magnitude = Math.abs(paise);
  return getSign(paise) + formatCompactNumber(magnitude < 1_000_00 ? magnitude : Number(magnitude.toPrecision(2)));
}

/** A month on one canvas, under pressable day cells. */
export function HeatGrid({ month, daysByNumber, todayDayNumber, describeDay, onPressDay }: HeatGridProps): ReactNode {
  const theme = useTheme();
  const areAmountsHidden = useAmountsHidden();
  const [width, handleLayout] = useLayoutWidth();
  const { cells, height } = calculateHeatGridLayout(month, width);
  const maxMagnitude = Math.max(0, ...Array.from(daysByNumber.values(), (day) => Math.abs(day.value)));

  function getFillColor(day: HeatDay | undefined): string {
    return day
      ? getTint(theme, getPnlColor(day.value), calculateHeatAlpha(day.value, maxMagnitude))
      : theme.colors.surface;
  }

  return (
    <View style={styles.grid}>
      <Row gap={0} aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" align="center" fill>
            {initial}
          </Text>
        ))}
      </Row>
      <View onLayout={handleLayout} style={{ height }}>
        {width > 0 && (
          <ChartCanvas width={width} height={height}>
            {cells.map(({ dayNumber, rectangle }) => (
              <RoundedRect
                key={dayNumber}
                {...rectangle}
                r={RADII.field}
                color={getFillColor(daysByNumber.get(dayNumber))}
              />
            ))}
            {cells.map(({ dayNumber, rectangle }) => {
              const outlineColor = daysByNumber.get(dayNumber)?.outlineColor;
              return (
                outlineColor && (
                  <RoundedRect
                    key={dayNumber}
                    {...rectangle}
                    r={RADII.field}
                    color={theme.colors[outlineColor]}
                    style="stroke"
                    strokeWidth={2}
                  />
                )
              );
            })}
          </ChartCanvas>
        )}
        {cells.map(({ dayNumber, dayOfMonth, row, column }) => {
          const day = daysByNumber.get(dayNumber);
          const isToday = dayNumber === todayDayNumber;
          return (
            <Touchable
              key={dayNumber}
              label={describeDay(dayNumber)}
              onPress={() => onPressDay(dayNumber)}
              style={[styles.cell, { top: row * HEAT_ROW_HEIGHT, left: `${(100 * column) / DAYS_PER_WEEK}%` }]}
            >
              <Text
                variant="axis"
                color={day || isToday ? 'textStrong' : 'textMuted'}
                style={[styles.dayOfMonth, isToday && styles.today]}
              >
                {dayOfMonth}
              </Text>
              {day && (
                <FittedText variant="tag" align="center">
                  {areAmountsHidden ? AMOUNT_MASK : formatCellAmount(day.value)}
                </FittedText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 4, marginHorizontal: -2 },
  cell: {
    position: 'absolute',
    width: `${100 / DAYS_PER_WEEK}%`,
    height: HEAT_ROW_HEIGHT,
    justifyContent: 'space-between',
    paddingVertical: 7,
    paddingHorizontal: 3,
  },
  dayOfMonth: { paddingLeft: 5 },
  today: { textDecorationLine: 'underline' },
});
