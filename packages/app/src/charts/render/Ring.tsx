import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName, Theme } from '../../theme/themes';

import { Circle, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../../ui/Icon';
import { useLayoutWidth } from '../../ui/useLayoutWidth';
import { ChartCanvas } from './ChartFrame';

const STROKE_WIDTH = 5;

export interface RingValue {
  /** Clamped to the range 0 to 1. */
  progress: number;
  color: ColorName;
  icon: LucideIcon;
}

interface RingArcProps extends RingValue {
  centerX: number;
  size: number;
  colors: Theme['colors'];
}

function RingArc({ progress, color, centerX, size, colors }: RingArcProps): ReactNode {
  const radius = (size - STROKE_WIDTH) / 2;
  const arcEnd = useSharedValue(0);
  // Two clockwise half circles from the top.
  const circlePath = `M${centerX} ${STROKE_WIDTH / 2}a${radius} ${radius} 0 1 1 0 ${2 * radius}a${radius} ${radius} 0 1 1 0 ${-2 * radius}`;

  useEffect(() => {
    arcEnd.set(
      withTiming(Math.min(1, Math.max(0, progress)), { duration: DURATIONS_MS.ring, easing: Easing.out(Easing.cubic) }),
    );
  }, [arcEnd, progress]);

  return (
    <>
      <Circle
        cx={centerX}
        cy={size / 2}
        r={radius}
        color={colors.surfaceRaised}
        style="stroke"
        strokeWidth={STROKE_WIDTH}
      />
      <Path
        path={circlePath}
        end={arcEnd}
        color={colors[color]}
        style="stroke"
        strokeWidth={STROKE_WIDTH}
        strokeCap="round"
      />
    </>
  );
}

/** Rings centred in equal columns, on one canvas. They are decorative: state each progress in text beside them. */
export function RingGroup({ rings, size }: { rings: readonly RingValue[]; size: number }): ReactNode {
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.group, { height: size }]}>
      {width > 0 && (
        <ChartCanvas width={width} height={size}>
          {rings.map((ring, index) => (
            <RingArc
              key={index}
              {...ring}
              centerX={((index + 0.5) * width) / rings.length}
              size={size}
              colors={colors}
            />
          ))}
        </ChartCanvas>
      )}
      {rings.map((ring, index) => (
        <Icon key={index} icon={ring.icon} color={ring.color} size={Math.max(18, size / 3)} />
      ))}
    </View>
  );
}

export function Ring({ size = 62, ...ring }: RingValue & { size?: number }): ReactNode {
  return (
    <View style={{ width: size }}>
      <RingGroup rings={[ring]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
