import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { Pressable, StyleSheet } from 'react-native';

import { useAmountMask } from './amountMask';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control: it always has a role, a label and a pressed state. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  const maskText = useAmountMask();
  return (
    <Pressable
      role={role}
      aria-label={maskText(label)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
