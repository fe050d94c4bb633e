import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Unlike the library's fixed-height bar, this one grows with the text size. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const focused = index === state.index;
        const color = focused ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            {descriptors[route.key]?.options.tabBarIcon?.({ focused, color: colors[color], size: 22 })}
            <Text variant="axis" color={color}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 6 },
}));
