import type { ReactNode } from 'react';
import type { SelectionProps } from './options';

import { View } from 'react-native';

import { getTint } from '../theme/themes';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  label: string;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = option.color ? getTint(theme, option.color) : theme.colors.surfaceRaised;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor }]}
          >
            <Text variant="strong" color={isSelected ? (option.color ?? 'accent') : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', padding: 4, borderRadius: RADII.field, borderWidth: 1, borderColor: colors.border },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADII.field },
}));
