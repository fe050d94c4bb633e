import type { ReactNode } from 'react';
import type { ListRowProps } from './ListRow';

import { Divider } from './layout';
import { ListRow } from './ListRow';
import { SwipeToDelete } from './SwipeToDelete';

interface DeletableRowProps extends ListRowProps {
  itemId: string;
  /** Draws a divider above the row. */
  hasDivider?: boolean;
  onPress: () => void;
  onDelete: () => void;
}

export function DeletableRow({ itemId, hasDivider, onPress, onDelete, ...listRowProps }: DeletableRowProps): ReactNode {
  return (
    <>
      {hasDivider && <Divider />}
      <SwipeToDelete itemId={itemId} onPress={onPress} onDelete={onDelete}>
        {(rowProps) => <ListRow {...listRowProps} {...rowProps} />}
      </SwipeToDelete>
    </>
  );
}
