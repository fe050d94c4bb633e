import type { CollectionName, LiveRecord, StoredRecord } from '../records/collections';
import type { Draft } from '../records/fields';
import type { RecordWrite, SyncStatus } from './chunks';
import type { DeviceState } from './deviceState';
import type { StagedChanges } from './reader';
import type { JournalReader, Snapshot } from './snapshot';

import { createReader } from './reader';

/** One atomic action. Its reads include its own writes. */
export interface Transaction extends JournalReader {
  nowMs: number;
  /** Saves a local edit: sets `updatedAt` and `ownerId`, and marks the record dirty. Also revives a deleted record. */
  putRecord: <Name extends CollectionName>(collection: Name, draft: Draft<LiveRecord<Name>>) => LiveRecord<Name>;
  /** Replaces a live record with a dirty tombstone. Does nothing for an unknown or deleted `id`. */
  deleteRecord: (collection: CollectionName, id: string, fillIds?: string[]) => void;
  /** Stores `record` unchanged, for seeds, sync and restore. */
  putStoredRecord: <Name extends CollectionName>(
    collection: Name,
    record: StoredRecord<Name>,
    syncStatus: SyncStatus,
  ) => void;
  updateDeviceState: (changes: Partial<DeviceState>) => void;
}

export function createTransaction(snapshot: Snapshot, staged: StagedChanges, nowMs: number): Transaction {
  const reader = createReader(snapshot, staged);

  function putStoredRecord(collection: CollectionName, record: StoredRecord, syncStatus: SyncStatus): void {
    const writes = staged.writesByCollection.get(collection) ?? new Map<string, RecordWrite>();
    staged.writesByCollection.set(collection, writes.set(record.id, { record, syncStatus }));
  }

  /** `updatedAt` always increases, so an edit wins over a version from a device whose clock is ahead. */
  function createMetadata(collection: CollectionName, id: string): { updatedAt: number; ownerId: string | null } {
    const previousUpdatedAt = reader.getStoredRecord(collection, id)?.updatedAt ?? 0;
    return { updatedAt: Math.max(nowMs, previousUpdatedAt + 1), ownerId: reader.getDeviceState().ownerId };
  }

  function putRecord<Name extends CollectionName>(collection: Name, draft: Draft<LiveRecord<Name>>): LiveRecord<Name> {
    const { id } = draft as { id: string };
    const record = { ...draft, ...createMetadata(collection, id), deleted: false } as LiveRecord<Name>;
    putStoredRecord(collection, record, 'dirty');
    return record;
  }

  function deleteRecord(collection: CollectionName, id: string, fillIds: string[] = []): void {
    if (!reader.getRecord(collection, id)) return;
    putStoredRecord(collection, { id, ...createMetadata(collection, id), deleted: true, fillIds }, 'dirty');
  }

  function updateDeviceState(changes: Partial<DeviceState>): void {
    staged.deviceState = { ...reader.getDeviceState(), ...changes };
  }

  return { ...reader, nowMs, putRecord, deleteRecord, putStoredRecord, updateDeviceState };
}
