import type { ReactNode } from 'react';

import { Screen, ScreenFooter } from '../../ui/Screen';

/** The frame that every step of an import shares. */
export function ImportLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Screen kind="modal" title="Import trades" footer={footer && <ScreenFooter>{footer}</ScreenFooter>}>
      {children}
    </Screen>
  );
}
