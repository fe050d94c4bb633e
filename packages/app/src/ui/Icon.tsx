import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';

import { StyleSheet, View } from 'react-native';

import { getTint } from '../theme/themes';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 18 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
}

/** An icon on a tinted square of `size`. */
export function IconBadge({ icon, color = 'textMuted', size = 36 }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: getTint(theme, color) }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
});
