import type { ReactNode } from 'react';

import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.screen;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor: colors.accent }]}>
      <Icon icon={Plus} color="onAccent" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: SPACING.screen,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
