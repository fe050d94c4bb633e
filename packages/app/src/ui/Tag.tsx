import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';

import { StyleSheet, View } from 'react-native';

import { getTint } from '../theme/themes';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

interface TagProps {
  label: string;
  color?: ColorName;
}

export function Tag({ label, color = 'text' }: TagProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: getTint(theme, color) }]}>
      <Text variant="tag" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', borderRadius: RADII.tag, paddingHorizontal: 6, paddingVertical: 1 },
});
