import type { RecordStore } from '../storage/recordStore';
import type { RemoteStore } from './protocol';

import { FORMAT_VERSION } from '../storage/migrations';
import { applyRequestTimeout, CloudError } from './cloudError';

export interface SyncProgress {
  phase: 'connecting' | 'pulling' | 'pushing';
  /** The records transferred in this phase. */
  recordCount: number;
}

interface SyncRunOptions {
  uid: string;
  store: RecordStore;
  remote: RemoteStore;
  onProgress: (progress: SyncProgress) => void;
}

/** One sync's access to both stores. After `cancel`, it sends, stores and reports nothing. */
export interface SyncRun {
  uid: string;
  store: RecordStore;
  sendRequest: <Result>(send: (remote: RemoteStore) => Promise<Result>) => Promise<Result>;
  reportProgress: (progress: SyncProgress) => void;
  cancel: () => void;
}

export function createSyncRun({ uid, store, remote, onProgress }: SyncRunOptions): SyncRun {
  let isCancelled = false;

  function runIfActive<Result>(action: () => Result): Result {
    if (isCancelled) throw new Error(`The sync for uid "${uid}" was cancelled`);
    return action();
  }

  return {
    uid,
    store: {
      ...store,
      // The check runs inside the write queue, so it also stops a transaction that was queued behind an erase.
      runTransaction: (action) => store.runTransaction((transaction) => runIfActive(() => action(transaction))),
    },
    sendRequest: async (send) => applyRequestTimeout(runIfActive(() => send(remote))),
    reportProgress: (progress) => runIfActive(() => onProgress(progress)),
    cancel() {
      isCancelled = true;
    },
  };
}

/** Rejects if the account was deleted, or if a later release has written to it. */
export async function readRevision(run: SyncRun): Promise<number> {
  const state = await run.sendRequest((remote) => remote.readSyncState(run.uid));
  if ('deleted' in state) throw new CloudError('accountDeleted');
  if (state.formatVersion > FORMAT_VERSION) throw new CloudError('newerFormat');
  return state.revision;
}
