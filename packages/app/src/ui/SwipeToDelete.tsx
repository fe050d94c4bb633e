import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface SwipeableRowProps extends AccessibilityProps {
  onTouchStart: () => void;
  onPress: () => void;
}

interface SwipeToDeleteProps {
  itemId: string;
  onPress: () => void;
  onDelete: () => void;
  /** Spread `rowProps` on the row's `Touchable`: they give screen readers the same action. */
  children: (rowProps: SwipeableRowProps) => ReactNode;
}

export function SwipeToDelete({ itemId, onPress, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [itemId]);

  // FlashList recycles a row with its swipe offset.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  /** The finger that ends a swipe is lifted inside the row, which must not count as a press. */
  function handlePress(): void {
    if (!isSwiping) onPress();
  }

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={64}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Column gap={2} align="center" justify="center" aria-hidden style={styles.action}>
          <Icon icon={Trash} color="onAccent" />
          <Text variant="tag" color="onAccent">
            Delete
          </Text>
        </Column>
      )}
    >
      {children({
        // A swipe that the system interrupts ends without `onSwipeableClose`.
        onTouchStart: () => setIsSwiping(false),
        onPress: handlePress,
        accessibilityActions: DELETE_ACTIONS,
        onAccessibilityAction: onDelete,
      })}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.background },
  action: { width: 76, marginLeft: 12, marginVertical: 4, borderRadius: RADII.field, backgroundColor: colors.loss },
}));
