import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Drawn after the label. */
  icon?: LucideIcon;
  isBorderless?: boolean;
  /** Leaves the label to the screen reader and shows only the icon. */
  isIconOnly?: boolean;
}

export function Chip({ label, onPress, isSelected = false, icon, isBorderless, isIconOnly }: ChipProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          isBorderless && styles.borderless,
          isSelected && styles.selected,
        ]}
      >
        {!isIconOnly && (
          <Text variant={isSelected ? 'strong' : 'body'} color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {icon && <Icon icon={icon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls horizontally. */
export function ChipRow({ children, gap = 6 }: { children: ReactNode; gap?: number }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={{ gap }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: 260, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 11,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1, fontSize: 13 },
  compact: { paddingHorizontal: 6 },
  borderless: { borderColor: 'transparent' },
  selected: { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised },
  row: { flexGrow: 0, minHeight: MIN_TOUCH_SIZE },
}));
