import type { ReactNode } from 'react';
import type { ListRowProps } from './ListRow';

import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { ListRow } from './ListRow';

const THUMB_SIZE = 18;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_SIZE : 0, { duration: DURATIONS_MS.transition }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 2 * THUMB_SIZE + 8,
    padding: 3,
    borderRadius: THUMB_SIZE,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE, backgroundColor: colors.textMuted },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
