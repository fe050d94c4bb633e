import type { SyncActivity, SyncController } from '@niyam/core/sync/syncController';

import { atom, useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';

import { createSyncController } from '@niyam/core/sync/syncController';

import { createStoreAtom } from '../../state/collections';
import { recordStoreAtom, servicesAtom } from '../../state/store';

/** Its dependencies never change, so the app has one controller. Null when no Firebase project is configured. */
export const syncControllerAtom = atom((get) => {
  const { cloud } = get(servicesAtom);
  return cloud && createSyncController(get(recordStoreAtom), cloud);
});

export const unsentCountAtom = createStoreAtom((store) => store.countDirtyRecords());

export function useSyncController(): SyncController {
  const controller = useAtomValue(syncControllerAtom);
  if (!controller) throw new Error('useSyncController requires a non-null services.cloud');
  return controller;
}

export function useSyncActivity(): SyncActivity {
  const { subscribe, getActivity } = useSyncController();
  return useSyncExternalStore(subscribe, getActivity);
}
