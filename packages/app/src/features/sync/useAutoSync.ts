import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { CLOUD_ERROR_MESSAGES } from '@niyam/core/sync/cloudError';
import { getSyncUid } from '@niyam/core/sync/session';

import { deviceStateAtom } from '../../state/collections';
import { isOnlineAtom } from '../../state/connectivity';
import { toastAtom } from '../../state/feedback';
import { subscribeToForeground } from '../../state/foreground';
import { syncControllerAtom } from './syncState';

const canSyncAtom = atom((get) => get(isOnlineAtom) && getSyncUid(get(deviceStateAtom)) !== null);

/** Other failures wait on the Sync screen, but the user must learn at once that syncing has ended. */
const runAutoSyncAtom = atom(null, async (get, set): Promise<void> => {
  // The first connectivity report can arrive between the render and its effect.
  if (!get(canSyncAtom)) return;
  await get(syncControllerAtom)?.syncNow();
  const { sessionEndReason } = get(deviceStateAtom);
  if (sessionEndReason) set(toastAtom, { message: CLOUD_ERROR_MESSAGES[sessionEndReason], isError: true });
});

/** Syncs at app open, on return to the foreground, and after signing in, resuming or reconnecting. */
export function useAutoSync(): void {
  const canSync = useAtomValue(canSyncAtom);
  const runAutoSync = useSetAtom(runAutoSyncAtom);
  // The controller must exist while sync is paused too, because it ends the session when the journal is erased.
  useAtomValue(syncControllerAtom);

  useEffect(() => {
    if (!canSync) return undefined;
    void runAutoSync();
    return subscribeToForeground(() => void runAutoSync());
  }, [canSync, runAutoSync]);
}
