import { atom } from 'jotai';

import { openRecordStore } from '@niyam/core/storage/recordStore';

import { commitCountAtom, recordStoreAtom, servicesAtom } from '../../state/store';

type LoadState = { status: 'loading' | 'loaded' } | { status: 'failed'; error: unknown };

export const loadStateAtom = atom<LoadState>({ status: 'loading' });

export const loadJournalAtom = atom(null, async (get, set): Promise<void> => {
  const { storage, clock, splashScreen } = get(servicesAtom);
  set(loadStateAtom, { status: 'loading' });
  try {
    const store = await openRecordStore(storage, clock);
    store.subscribe(() => set(commitCountAtom, (count) => count + 1));
    set(recordStoreAtom, store);
    set(loadStateAtom, { status: 'loaded' });
  } catch (error) {
    set(loadStateAtom, { status: 'failed', error });
  }
  await splashScreen.hide();
});
