import type { CollectionName, StoredRecord } from '../records/collections';
import type { RecordStore } from '../storage/recordStore';
import type { Transaction } from '../storage/transaction';
import type { RecordChange, RemoteDocument } from './protocol';
import type { SyncRun } from './syncRun';

import { refreshTodaySnapshot } from '../netWorth/snapshots';
import { COLLECTION_NAMES } from '../records/collections';
import { combineImportedVersions } from '../tradebook/combineVersions';
import { repairImportedTrades } from '../tradebook/repair';
import { mergeChanges, parseDocument } from './merge';

const PAGE_SIZE = 400;
/** Each write recomputes the open screen's figures, so pages are buffered up to this count and stored together. */
const MAX_BUFFERED_RECORD_COUNT = 4_000;

function storeChanges(transaction: Transaction, store: RecordStore, changes: readonly RecordChange[]): void {
  const unsentIds = new Set(store.getDirtyRecords('trades', Infinity).map(({ id }) => id));
  const conflictingVersions = changes
    .filter(({ collection, record }) => collection === 'trades' && unsentIds.has(record.id))
    .flatMap(({ record }) => [record, transaction.getStoredRecord('trades', record.id)] as StoredRecord<'trades'>[]);
  mergeChanges(transaction, changes);
  combineImportedVersions(transaction, conflictingVersions);
}

/** Stores every document above the cursor, and only then moves the cursor to `revision`. */
export async function pullChanges(run: SyncRun, revision: number): Promise<void> {
  const afterRevision = run.store.getDeviceState().syncCursor;
  const bufferedChanges: RecordChange[] = [];
  let recordCount = 0;
  let hasPulledTrades = false;

  async function storePage(collection: CollectionName, page: RemoteDocument[]): Promise<void> {
    bufferedChanges.push(...page.map((document) => parseDocument(collection, document)));
    recordCount += page.length;
    if (collection === 'trades' && page.length > 0) hasPulledTrades = true;
    run.reportProgress({ phase: 'pulling', recordCount });
    if (bufferedChanges.length < MAX_BUFFERED_RECORD_COUNT) return;
    const changes = bufferedChanges.splice(0);
    await run.store.runTransaction((transaction) => storeChanges(transaction, run.store, changes));
  }

  async function pullCollection(collection: CollectionName): Promise<void> {
    let page: RemoteDocument[] = [];
    do {
      const query = { collection, afterRevision, lastDocument: page.at(-1), pageSize: PAGE_SIZE };
      page = await run.sendRequest((remote) => remote.readPage(run.uid, query));
      await storePage(collection, page);
    } while (page.length === PAGE_SIZE);
  }

  await Promise.all(COLLECTION_NAMES.map(pullCollection));
  await run.store.runTransaction((transaction) => {
    storeChanges(transaction, run.store, bufferedChanges);
    if (hasPulledTrades) repairImportedTrades(transaction);
    refreshTodaySnapshot(transaction);
    transaction.updateDeviceState({ syncCursor: revision });
  });
}
