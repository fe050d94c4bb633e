import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

function BackButton({ isModal }: { isModal: boolean }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? X : ArrowLeft}
      label={isModal ? 'Close' : 'Back'}
      onPress={() => navigation.goBack()}
      style={styles.backButton}
    />
  );
}

interface ScreenProps {
  /** `stack` and `modal` have a back or close button. `tab` leaves the bottom inset to the tab bar. */
  kind?: 'stack' | 'modal' | 'tab' | 'root';
  title?: string;
  /** Icon buttons on the right of the title. */
  actions?: ReactNode;
  /** A `ScreenFooter`, which takes over the bottom inset. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ kind = 'stack', title, actions, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const paddingBottom = kind === 'tab' || footer ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right, paddingBottom },
      ]}
    >
      {title !== undefined && (
        <Row gap={0} style={styles.header}>
          {(kind === 'stack' || kind === 'modal') && <BackButton isModal={kind === 'modal'} />}
          <Text variant={isCompact ? 'value' : 'title'} role="heading" numberOfLines={2} fill>
            {title}
          </Text>
          {actions}
        </Row>
      )}
      <Column fill gap={0}>
        {children}
      </Column>
      {footer}
    </View>
  );
}

/** A screen's scrolling column of cards. */
export function ScreenContent({ children, hasAddButton }: { children: ReactNode; hasAddButton?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasAddButton && styles.addButtonClearance]}
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children, isAboveTabBar }: { children: ReactNode; isAboveTabBar?: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: (isAboveTabBar ? 0 : insets.bottom) + SPACING.gap }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: { minHeight: 52, paddingLeft: SPACING.screen, paddingRight: 5 },
  backButton: { marginLeft: -11, marginRight: 4 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingTop: 8, paddingBottom: 24 },
  addButtonClearance: { paddingBottom: ADD_BUTTON_CLEARANCE },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
