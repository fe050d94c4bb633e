import type { Transaction } from '../storage/transaction';
import type { SyncRun } from './syncRun';

import { COLLECTION_NAMES } from '../records/collections';
import { CloudError } from './cloudError';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { readRevision } from './syncRun';

const MAX_CONFLICT_RETRY_COUNT = 5;

/** The records still name their owner if a damaged device state has been replaced, and that owner is kept. */
function claimJournal(transaction: Transaction, uid: string): void {
  if (transaction.getDeviceState().ownerId !== null) return;
  const records = COLLECTION_NAMES.flatMap((collection) => transaction.getStoredRecords(collection));
  transaction.updateDeviceState({ ownerId: records.find((record) => record.ownerId !== null)?.ownerId ?? uid });
}

function resetSyncHistory(transaction: Transaction): void {
  for (const collection of COLLECTION_NAMES) {
    for (const record of transaction.getStoredRecords(collection)) {
      transaction.putStoredRecord(collection, record, 'dirty');
    }
  }
  transaction.updateDeviceState({ syncCursor: 0 });
}

/** A complete sync found no deletion marker, so an earlier deletion request had no effect. */
function markSyncComplete(transaction: Transaction): void {
  transaction.updateDeviceState({ lastSyncAt: transaction.nowMs, deletionPending: false });
}

/** Pulls, then pushes. A failure at any step leaves unsent records dirty and the cursor at what is stored in full. */
export async function syncJournal(run: SyncRun): Promise<void> {
  const { store, uid } = run;
  await store.runTransaction((transaction) => claimJournal(transaction, uid));

  for (let retryCount = 0; retryCount <= MAX_CONFLICT_RETRY_COUNT; retryCount++) {
    const revision = await readRevision(run);
    // A revision below the cursor means that the database was restored to an earlier state, and lacks sent records.
    if (revision < store.getDeviceState().syncCursor) await store.runTransaction(resetSyncHistory);
    if (revision > store.getDeviceState().syncCursor) await pullChanges(run, revision);
    if ((await pushChanges(run)) === 'complete') return store.runTransaction(markSyncComplete);
  }
  throw new CloudError('conflict');
}
