import type { ComponentType, ReactNode } from 'react';
import type { ModalProps } from 'react-native-modal';

import X from 'lucide-react-native/icons/x';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReactNativeModal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { LockCover } from '../LockCover';
import { Text } from '../Text';

// The library's types rely on `defaultProps` to make its props optional, which React 19's types no longer apply.
const Modal = ReactNativeModal as unknown as ComponentType<Partial<ModalProps>>;

export interface DialogProps {
  title: string;
  isOpen: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called after the closing animation. Open the next dialog here: iOS cannot present one while another closes. */
  onHidden?: () => void;
  /** Mounted only while the dialog is visible, so its state resets on each opening. */
  children: ReactNode;
}

/** The only importer of react-native-modal, which uses `InteractionManager`; React Native 0.87 removes that API. */
export function Dialog({ title, isOpen, onClose, onHidden, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  return (
    <Modal
      isVisible={isOpen}
      // The default backdrop is an unlabelled control; a screen reader has the Dismiss button instead.
      customBackdrop={<Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={DURATIONS_MS.transition}
      animationOutTiming={DURATIONS_MS.transition}
      backdropTransitionInTiming={DURATIONS_MS.transition}
      backdropTransitionOutTiming={DURATIONS_MS.transition}
      backdropOpacity={0.6}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <LockCover>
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
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A modal is its own window above the app, so it fills the screen and has its own LockCover.
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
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
