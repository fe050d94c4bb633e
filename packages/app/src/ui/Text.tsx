import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/themes';
import type { TextVariant } from '../theme/tokens';

import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { TEXT_STYLES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useAmountMask } from './amountMask';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'text',
  caption: 'textMuted',
  label: 'textMuted',
  axis: 'textMuted',
};
/** Inter's tabular set also widens the hyphen, so it applies only to text without a hyphenated word. */
const HYPHENATED_WORD_PATTERN = /\w-\w/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free space of a `Row`. */
  fill?: boolean;
}

export function Text({ variant = 'body', color, align, fill, style, children, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const maskText = useAmountMask();
  const isProse = Children.toArray(children).some(
    (child) => typeof child === 'string' && HYPHENATED_WORD_PATTERN.test(child),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'textStrong'], textAlign: align },
        !isProse && styles.tabular,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? maskText(child) : child))}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1, minWidth: 0 },
});
