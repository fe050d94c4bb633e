import type { CollectionName, LiveRecord, StoredRecord } from '../records/collections';
import type { DeviceState } from './deviceState';
import type { StorageEntries } from './keyValueStorage';

import { COLLECTION_NAMES } from '../records/collections';
import { getChunkKey, isChunk } from './chunks';
import { CollectionTable } from './collectionTable';
import { createDeviceState, DEVICE_STATE_KEY, deviceStateSchema } from './deviceState';
import { CorruptStorageError } from './errors';

/** Read access shared by the store and by a transaction. "Stored" records include tombstones. */
export interface JournalReader {
  getRecords: <Name extends CollectionName>(collection: Name) => readonly LiveRecord<Name>[];
  getRecord: <Name extends CollectionName>(collection: Name, id: string) => LiveRecord<Name> | undefined;
  getStoredRecords: <Name extends CollectionName>(collection: Name) => readonly StoredRecord<Name>[];
  getStoredRecord: <Name extends CollectionName>(collection: Name, id: string) => StoredRecord<Name> | undefined;
  getDeviceState: () => DeviceState;
}

/** The committed contents of storage, in memory. */
export interface Snapshot {
  tables: Record<CollectionName, CollectionTable>;
  deviceState: DeviceState;
  /** False on a fresh install, until the first write stores the format version and the device state. */
  isPersisted: boolean;
}

function parseJson(json: string | undefined): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}

/** Counts to the highest stored index, so that a missing chunk below it is reported. */
function countChunks(keys: string[], collection: CollectionName): number {
  const prefix = `${collection}/`;
  const chunkIndexes = keys.filter((key) => key.startsWith(prefix)).map((key) => Number(key.slice(prefix.length)));
  return Math.max(-1, ...chunkIndexes) + 1;
}

/** Throws CorruptStorageError with every malformed key. A parse failure never becomes an empty collection. */
export function parseSnapshot(entries: StorageEntries): Snapshot {
  const keys = Object.keys(entries);
  const corruptKeys: string[] = [];
  const tables = {} as Snapshot['tables'];

  for (const collection of COLLECTION_NAMES) {
    tables[collection] = new CollectionTable();
    const chunkCount = countChunks(keys, collection);
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const key = getChunkKey(collection, chunkIndex);
      const chunk = parseJson(entries[key]);
      if (isChunk(chunk)) tables[collection].setChunk(chunkIndex, chunk);
      else corruptKeys.push(key);
    }
  }

  const isPersisted = keys.length > 0;
  const deviceState = isPersisted
    ? deviceStateSchema.safeParse(parseJson(entries[DEVICE_STATE_KEY])).data
    : createDeviceState();
  if (!deviceState) throw new CorruptStorageError([...corruptKeys, DEVICE_STATE_KEY]);
  if (corruptKeys.length > 0) throw new CorruptStorageError(corruptKeys);
  return { tables, deviceState, isPersisted };
}
