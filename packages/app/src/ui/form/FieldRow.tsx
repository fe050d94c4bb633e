import type { ReactNode } from 'react';

import { Children } from 'react';

import { Column } from '../layout';
import { useIsCompact } from '../useIsCompact';

/** Fields side by side, or stacked on a compact screen. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Column gap={8} style={{ flexDirection: isCompact ? 'column' : 'row' }}>
      {Children.map(children, (field) => field && <Column fill={!isCompact}>{field}</Column>)}
    </Column>
  );
}
