import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';

import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Row } from './layout';

export interface BarSegment {
  /** Segments share the width in proportion to their weights. */
  weight: number;
  color: ColorName;
}

/** Decorative: the text beside it states the same shares. */
export function SegmentBar({ segments, height = 8 }: { segments: readonly BarSegment[]; height?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={3} aria-hidden>
      {segments.map(
        ({ weight, color }, index) =>
          weight > 0 && (
            <View key={index} style={[styles.bar, { flex: weight, height, backgroundColor: colors[color] }]} />
          ),
      )}
    </Row>
  );
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={[styles.progress, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: 3, borderRadius: RADII.tag },
  progress: { height: 6, borderRadius: RADII.tag },
});
