import type { CollectionName, LiveRecord, StoredRecord } from '../records/collections';
import type { RecordWrite } from './chunks';
import type { DeviceState } from './deviceState';
import type { JournalReader, Snapshot } from './snapshot';

/** What a transaction has changed and not yet committed. */
export interface StagedChanges {
  writesByCollection: Map<CollectionName, Map<string, RecordWrite>>;
  deviceState: DeviceState | null;
}

/** Reads `snapshot`, overlaid with `staged` if given. */
export function createReader(snapshot: Snapshot, staged?: StagedChanges): JournalReader {
  function getStoredRecord(collection: CollectionName, id: string): StoredRecord | undefined {
    return (
      staged?.writesByCollection.get(collection)?.get(id)?.record ?? snapshot.tables[collection].getStoredRecord(id)
    );
  }

  function getStoredRecords(collection: CollectionName): readonly StoredRecord[] {
    const records = snapshot.tables[collection].getStoredRecords();
    const writes = staged?.writesByCollection.get(collection);
    if (!writes) return records;
    return [
      ...records.filter((record) => !writes.has(record.id)),
      ...Array.from(writes.values(), (write) => write.record),
    ];
  }

  function getRecord(collection: CollectionName, id: string): LiveRecord | undefined {
    const record = getStoredRecord(collection, id);
    return record?.deleted ? undefined : record;
  }

  function getRecords(collection: CollectionName): readonly LiveRecord[] {
    if (!staged?.writesByCollection.has(collection)) return snapshot.tables[collection].getLiveRecords();
    return getStoredRecords(collection).filter((record) => !record.deleted);
  }

  function getDeviceState(): DeviceState {
    return staged?.deviceState ?? snapshot.deviceState;
  }

  // Each table holds only its own collection's records, which the typed write methods of Transaction guarantee.
  return { getStoredRecord, getStoredRecords, getRecord, getRecords, getDeviceState } as JournalReader;
}
