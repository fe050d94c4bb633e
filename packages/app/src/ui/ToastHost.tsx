import type { ReactNode } from 'react';
import type { Toast } from '../state/feedback';

import { useAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toastAtom } from '../state/feedback';
import { DURATIONS_MS, RADII, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { useAmountMask } from './amountMask';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** Clears the tab bar with the add button above it, and a form's footer. */
const BOTTOM_OFFSET = 140;

function getDurationMs(toast: Toast): number {
  return toast.action || toast.isError ? 7_000 : 2_500;
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maskText = useAmountMask();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(maskText(toast.message));
    const timeout = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timeout);
  }, [maskText, setToast, toast]);

  function handleAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  if (!toast) return null;
  const bottom = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + SPACING.screen);
  return (
    <Animated.View
      testID="toast"
      entering={FadeIn.duration(DURATIONS_MS.transition)}
      exiting={FadeOut.duration(DURATIONS_MS.transition)}
      style={[styles.toast, { bottom, pointerEvents: toast.action ? 'auto' : 'none' }]}
    >
      <Row gap={10}>
        <Icon icon={toast.isError ? CircleAlert : CircleCheck} color={toast.isError ? 'loss' : 'accent'} />
        <Text color="textStrong" fill style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && <TextButton label={toast.action.label} onPress={handleAction} />}
      </Row>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceRaised,
  },
  message: { paddingVertical: 13 },
}));
