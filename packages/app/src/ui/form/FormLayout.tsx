import type { ComponentProps, ReactNode } from 'react';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KEYBOARD_HAS_ROUNDED_CORNERS,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  KeyboardToolbar,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Screen, ScreenFooter } from '../Screen';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const KEYBOARD_TOOLBAR_HEIGHT = 42;
/** From iOS 26, the toolbar floats above the keyboard. */
const KEYBOARD_TOOLBAR_MARGIN = KEYBOARD_HAS_ROUNDED_CORNERS ? 11 : 0;
/** Space below the focused field for its error message. */
const FIELD_CLEARANCE = 40;

export interface FormLayoutProps extends ComponentProps<typeof Screen> {
  saveError: string | null;
}

/** Scrolling fields with the footer pinned above the keyboard. The toolbar gives the iOS decimal keypad a Next key. */
export function FormLayout({ saveError, footer, children, ...screenProps }: FormLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  useErrorAnnouncement(saveError);
  const footerOffset = KEYBOARD_TOOLBAR_HEIGHT + KEYBOARD_TOOLBAR_MARGIN - insets.bottom;
  const toolbarColors = {
    primary: colors.accent,
    disabled: colors.textMuted,
    background: colors.surfaceRaised,
    ripple: colors.border,
  };

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <KeyboardStickyView offset={{ opened: -footerOffset }}>
            <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
              <ScreenFooter>
                {saveError && <Banner message={saveError} color="loss" />}
                {footer}
              </ScreenFooter>
            </View>
          </KeyboardStickyView>
          {/* Always mounted: it enables its arrows on the focus event, which precedes the keyboard. */}
          <View style={styles.toolbarLayer}>
            <KeyboardToolbar aria-hidden={!isKeyboardVisible} theme={{ dark: toolbarColors, light: toolbarColors }} />
          </View>
        </>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + footerOffset + FIELD_CLEARANCE}
        extraKeyboardSpace={footerOffset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8, paddingHorizontal: SPACING.screen, paddingTop: 4, paddingBottom: SPACING.screen },
  // Clips the toolbar, which is below the screen's edge while the keyboard is closed.
  toolbarLayer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
