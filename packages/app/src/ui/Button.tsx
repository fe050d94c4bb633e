import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';

import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { FONTS, MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useAmountMask } from './amountMask';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

const VARIANTS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'surfaceRaised', text: 'textStrong' },
  destructive: { background: 'loss', text: 'onAccent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Row` with the other buttons. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  fill,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const maskedLabel = useAmountMask()(label);
  const { background, text } = VARIANTS[variant];
  return (
    <PaperButton
      mode="contained"
      accessibilityLabel={maskedLabel}
      buttonColor={colors[background]}
      textColor={colors[text]}
      icon={icon && (() => <Icon icon={icon} color={disabled ? 'textMuted' : text} />)}
      // A busy button is disabled, and keeps its colours.
      theme={
        isLoading ? { colors: { surfaceDisabled: colors[background], onSurfaceDisabled: colors[text] } } : undefined
      }
      loading={isLoading}
      disabled={disabled || isLoading}
      maxFontSizeMultiplier={1.3}
      onPress={() => onPress()}
      style={[styles.button, fill && styles.fill]}
      contentStyle={styles.content}
      labelStyle={[
        styles.label,
        isCompact && styles.compactLabel,
        fill && styles.fillLabel,
        (icon || isLoading) && styles.labelAfterIcon,
      ]}
    >
      {maskedLabel}
    </PaperButton>
  );
}

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accent' }: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.textButton}>
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.button },
  fill: { flexGrow: 1, minWidth: '40%' },
  content: { minHeight: 48 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, marginLeft: 14, marginRight: 14 },
  compactLabel: { fontSize: 13 },
  fillLabel: { marginLeft: 8, marginRight: 8 },
  labelAfterIcon: { marginLeft: 22 },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
