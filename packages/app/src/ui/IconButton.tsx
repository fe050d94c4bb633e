import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { TouchableProps } from './Touchable';

import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'text', outlined: 'text', raised: 'textStrong', primary: 'onAccent' } as const;

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({ icon, variant = 'plain', style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, variant !== 'plain' && styles[variant], style]} {...props}>
      <Icon icon={icon} color={ICON_COLORS[variant]} size={variant === 'plain' ? 22 : 18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  raised: { backgroundColor: colors.surfaceRaised },
  primary: { backgroundColor: colors.accent },
}));
