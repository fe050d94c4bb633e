import type { RecordStore } from '../storage/recordStore';
import type { Transaction } from '../storage/transaction';
import type { RecordChange } from './protocol';
import type { SyncRun } from './syncRun';

import { COLLECTION_NAMES } from '../records/collections';
import { FORMAT_VERSION } from '../storage/migrations';
import { normalizeChange } from './merge';
import { readRevision } from './syncRun';

const MAX_BATCH_RECORD_COUNT = 400;
/** In JSON code units. Firestore accepts 10 MiB a request, and its typed encoding is about three times as long. */
const MAX_BATCH_LENGTH = 1_500_000;

/** The first record is always included, whatever its length. */
function collectDirtyChanges(store: RecordStore, maxCount: number): RecordChange[] {
  const changes: RecordChange[] = [];
  let batchLength = 0;
  for (const collection of COLLECTION_NAMES) {
    for (const record of store.getDirtyRecords(collection, maxCount - changes.length)) {
      batchLength += JSON.stringify(record).length;
      if (batchLength > MAX_BATCH_LENGTH && changes.length > 0) return changes;
      changes.push({ collection, record });
    }
  }
  return changes;
}

/** A record that was edited while its batch was in flight is a different object, and stays dirty. */
function markBatchSent(transaction: Transaction, changes: RecordChange[], revision: number): void {
  for (const { collection, record } of changes) {
    const isUnchanged = transaction.getStoredRecord(collection, record.id) === record;
    if (isUnchanged) transaction.putStoredRecord(collection, record, 'clean');
  }
  transaction.updateDeviceState({ syncCursor: revision });
}

/** Commits batches until no record is dirty, or until the cloud's revision has moved past the cursor. */
export async function pushChanges(run: SyncRun): Promise<'complete' | 'conflict'> {
  let maxCount = MAX_BATCH_RECORD_COUNT;
  let recordCount = 0;
  for (;;) {
    const changes = collectDirtyChanges(run.store, maxCount);
    if (changes.length === 0) return 'complete';
    run.reportProgress({ phase: 'pushing', recordCount });
    const { syncCursor } = run.store.getDeviceState();
    const batch = { revision: syncCursor + 1, formatVersion: FORMAT_VERSION, changes: changes.map(normalizeChange) };
    try {
      await run.sendRequest((remote) => remote.commitBatch(run.uid, batch));
    } catch (error) {
      // The error code does not distinguish a conflict or a lost response from a refused batch; the revision does.
      if ((await readRevision(run)) !== syncCursor) return 'conflict';
      if (changes.length === 1) throw error;
      maxCount = Math.ceil(changes.length / 2);
      continue;
    }
    await run.store.runTransaction((transaction) => markBatchSent(transaction, changes, batch.revision));
    recordCount += changes.length;
  }
}
