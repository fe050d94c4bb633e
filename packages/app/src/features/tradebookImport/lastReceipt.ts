import type { ImportReceipt } from '@niyam/core/tradebook/applyImport';

import { atom } from 'jotai';

/** Outlives the import screen, so that the user can look at the journal before undoing. */
export const lastReceiptAtom = atom<ImportReceipt | null>(null);
