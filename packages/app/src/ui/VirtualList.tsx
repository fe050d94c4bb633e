import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { ADD_BUTTON_CLEARANCE } from './AddButton';

/** With FlashList's default, a row inserted at the top would land above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

interface VirtualListItem {
  key: string;
  /** Rows of one type are recycled together. */
  type: string;
}

export function VirtualList<Item extends VirtualListItem>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: ADD_BUTTON_CLEARANCE },
});
