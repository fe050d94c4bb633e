import type { RefObject } from 'react';

import { createContext } from 'react';

export interface FocusHandle {
  focus: () => void;
}

/**
 * Holds the field that the enclosing dialog focuses once it is shown; null outside a dialog.
 * On Android, a native `autoFocus` runs before the dialog's window has focus, and opens no keyboard.
 */
export const InitialFocusContext = createContext<RefObject<FocusHandle | null> | null>(null);
