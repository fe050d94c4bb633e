import type { ComponentType, ReactNode } from 'react';
import type { ModalProps } from 'react-native-modal';
import type { FocusHandle } from './initialFocus';

import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReactNativeModal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { LockCover } from '../LockCover';
import { Text } from '../Text';
import { InitialFocusContext } from './initialFocus';

// The library's types rely on `defaultProps` to make its props optional, which React 19's types no longer apply.
const Modal = ReactNativeModal as unknown as ComponentType<Partial<ModalProps>>;

export interface DialogProps {
  title: string;
  isOpen: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called once the dialog has left the screen. Open the next dialog here: iOS cannot present one while another closes. */
  onHidden?: () => void;
  /** Mounted only while the dialog is visible, so its state resets on each opening. */
  children: ReactNode;
}

function DialogContent({ title, onClose, onHidden, children }: Omit<DialogProps, 'isOpen'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // React Native unmounts a modal's content once iOS has dismissed it. The library's `onModalHide` comes earlier.
  const handleUnmount = useEffectEvent(() => onHidden?.());
  useEffect(() => () => handleUnmount(), []);

  return (
    <LockCover>
      {/* A screen reader has the Dismiss button instead. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          aria-modal
          style={[
            styles.dialog,
            { marginTop: insets.top + SPACING.screen, marginBottom: insets.bottom + SPACING.screen },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="value" role="heading" fill>
              {title}
            </Text>
            <IconButton icon={X} label="Dismiss" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </LockCover>
  );
}

/** The only importer of react-native-modal, which uses `InteractionManager`; React Native 0.87 removes that API. */
export function Dialog({ isOpen, ...contentProps }: DialogProps): ReactNode {
  const styles = useStyles();
  const initialFocusRef = useRef<FocusHandle>(null);
  return (
    <Modal
      isVisible={isOpen}
      // The library's backdrop has its own animation, which flickers on a phone (react-native-modal#785).
      hasBackdrop={false}
      onBackButtonPress={contentProps.onClose}
      // While a field behind the dialog has focus, the calendar's scroll view takes the first tap to blur it.
      onModalWillShow={() => Keyboard.dismiss()}
      onModalShow={() => initialFocusRef.current?.focus()}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={DURATIONS_MS.transition}
      animationOutTiming={DURATIONS_MS.transition}
      statusBarTranslucent
      style={styles.modal}
    >
      <InitialFocusContext value={initialFocusRef}>
        <DialogContent {...contentProps} />
      </InitialFocusContext>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A modal is its own window above the app, so it fills the screen and has its own LockCover.
  modal: { margin: 0 },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.6, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    marginHorizontal: SPACING.screen,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: SPACING.screen, paddingRight: 4, paddingVertical: 6 },
  content: { gap: SPACING.screen, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
}));
