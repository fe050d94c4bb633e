import type { ReactNode } from 'react';
import type { SelectionProps } from './options';

import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

/** The underlined segments below a tab's title. */
export function TabStrip<Value>({ options, value, onChange }: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  const tabPadding = useIsCompact() && options.length > 3 ? 4 : 10;
  return (
    <View role="tablist" style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: SPACING.screen - tabPadding }}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, { paddingHorizontal: tabPadding }]}
            >
              <Text variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'textStrong' : 'textMuted'}>
                {option.label}
              </Text>
              {isSelected && <View style={[styles.indicator, { left: tabPadding, right: tabPadding }]} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  indicator: { position: 'absolute', bottom: 0, height: 2, backgroundColor: colors.accent },
}));
