import type { CollectionName, StoredRecord } from '../records/collections';
import type { Clock } from '../time/clock';
import type { ChunkUpdate } from './chunks';
import type { KeyValueStorage, StorageEntries } from './keyValueStorage';
import type { StagedChanges } from './reader';
import type { JournalReader, Snapshot } from './snapshot';
import type { Transaction } from './transaction';

import { sumBy } from '../collections/arrays';
import { UserFacingError } from '../errors';
import { getChunkKey, MAX_CHUNK_RECORD_COUNT } from './chunks';
import { DEVICE_STATE_KEY } from './deviceState';
import { StorageWriteError } from './errors';
import { MAX_KEYS_PER_CALL, readAllEntries } from './keyValueStorage';
import { FORMAT_VERSION, FORMAT_VERSION_KEY, migrateEntries } from './migrations';
import { createReader } from './reader';
import { parseSnapshot } from './snapshot';
import { createTransaction } from './transaction';

/** The chunks that a commit serializes before it yields to the event loop. */
const CHUNK_BATCH_SIZE = 10;

interface CollectionUpdate extends ChunkUpdate {
  collection: CollectionName;
}

export interface RecordStore extends JournalReader {
  /**
   * Queues the synchronous `action` and stores its changes in one atomic write. Memory changes only after that write.
   * Rejects, with nothing changed, if `action` throws or the write fails.
   */
  runTransaction: <Result>(action: (transaction: Transaction) => Result) => Promise<Result>;
  /** Queues the removal of every key, which leaves a fresh install. */
  eraseAll: () => Promise<void>;
  getDirtyRecords: (collection: CollectionName, maxCount: number) => StoredRecord[];
  countDirtyRecords: () => number;
  /** Calls `listener` after each commit, before the next queued action starts. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

function throwWriteError(cause: unknown): never {
  throw new StorageWriteError(cause);
}

function assertKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new UserFacingError(
      'That is too much to save at once: the limit is about 1,99,000 records. Nothing was changed.',
    );
  }
}

async function planUpdates(snapshot: Snapshot, staged: StagedChanges): Promise<CollectionUpdate[]> {
  const updates: CollectionUpdate[] = [];
  for (const [collection, writes] of staged.writesByCollection) {
    for (const update of snapshot.tables[collection].planUpdates(writes.values())) {
      updates.push({ ...update, collection });
      if (updates.length % CHUNK_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return updates;
}

async function commitChanges(storage: KeyValueStorage, snapshot: Snapshot, staged: StagedChanges): Promise<void> {
  const recordCount = sumBy([...staged.writesByCollection.values()], (writes) => writes.size);
  // A lower bound, checked before the slow serialization.
  assertKeyCount(recordCount / MAX_CHUNK_RECORD_COUNT);

  const updates = await planUpdates(snapshot, staged);
  const deviceState = staged.deviceState ?? snapshot.deviceState;

  const entries: StorageEntries = {};
  for (const { collection, chunkIndex, json } of updates) entries[getChunkKey(collection, chunkIndex)] = json;
  if (staged.deviceState || !snapshot.isPersisted) entries[DEVICE_STATE_KEY] = JSON.stringify(deviceState);
  if (!snapshot.isPersisted) entries[FORMAT_VERSION_KEY] = String(FORMAT_VERSION);
  assertKeyCount(Object.keys(entries).length);

  await storage.setMany(entries).catch(throwWriteError);

  for (const { collection, chunkIndex, chunk } of updates) snapshot.tables[collection].setChunk(chunkIndex, chunk);
  snapshot.deviceState = deviceState;
  snapshot.isPersisted = true;
}

function createRecordStore(storage: KeyValueStorage, clock: Clock, snapshot: Snapshot): RecordStore {
  const listeners = new Set<() => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue continues with the next task.
    queueTail = result.catch(() => undefined);
    return result;
  }

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  return {
    ...createReader(snapshot),
    runTransaction: (action) =>
      enqueueTask(async () => {
        const staged: StagedChanges = { writesByCollection: new Map(), deviceState: null };
        const result = action(createTransaction(snapshot, staged, clock.getTime()));
        if (staged.writesByCollection.size === 0 && !staged.deviceState) return result;
        await commitChanges(storage, snapshot, staged);
        notifyListeners();
        return result;
      }),
    eraseAll: () =>
      enqueueTask(async () => {
        await storage.clear().catch(throwWriteError);
        Object.assign(snapshot, parseSnapshot({}));
        notifyListeners();
      }),
    getDirtyRecords: (collection, maxCount) => snapshot.tables[collection].getDirtyRecords(maxCount),
    countDirtyRecords: () => sumBy(Object.values(snapshot.tables), (table) => table.countDirtyRecords()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Rejects with NewerFormatError, CorruptStorageError or the storage's read error, and then has written nothing. */
export async function openRecordStore(storage: KeyValueStorage, clock: Clock): Promise<RecordStore> {
  const entries = await readAllEntries(storage);
  const migratedEntries = migrateEntries(entries);
  const snapshot = parseSnapshot({ ...entries, ...migratedEntries });
  if (Object.keys(migratedEntries).length > 0) await storage.setMany(migratedEntries).catch(throwWriteError);
  return createRecordStore(storage, clock, snapshot);
}
