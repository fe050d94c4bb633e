import type { CollectionName, LiveRecord, StoredRecord } from '../records/collections';
import type { Tombstone } from '../records/fields';
import type { JournalReader } from '../storage/snapshot';
import type { Transaction } from '../storage/transaction';
import type { Backup } from './parseBackup';

import { refreshTodaySnapshot } from '../netWorth/snapshots';
import { COLLECTION_SCHEMAS } from '../records/collections';
import { compileRecordSchema } from '../records/compileRecordSchema';
import { repairImportedTrades } from '../tradebook/repair';

/** What a restore would do to one collection. */
export interface CollectionPlan {
  collection: CollectionName;
  added: LiveRecord[];
  updated: LiveRecord[];
  /** Deleted on this device since the backup. They return only if the user confirms. */
  revivable: LiveRecord[];
  /** Tombstones of ids unknown to this device. They keep a deleted trade out of a later import. */
  tombstones: Tombstone[];
  /** Records that are identical or newer on this device. */
  unchangedCount: number;
}

/** Parsing puts the keys of both records in the schema's order. */
function hasSameContents(collection: CollectionName, local: LiveRecord, restored: LiveRecord): boolean {
  const schema = compileRecordSchema(COLLECTION_SCHEMAS[collection]);
  const normalized = schema.safeParse({ ...local, ownerId: restored.ownerId }).data;
  return JSON.stringify(normalized) === JSON.stringify(restored);
}

function planCollection(
  reader: JournalReader,
  collection: CollectionName,
  records: readonly StoredRecord[],
): CollectionPlan {
  const plan: CollectionPlan = { collection, added: [], updated: [], revivable: [], tombstones: [], unchangedCount: 0 };
  for (const record of records) {
    const local = reader.getStoredRecord(collection, record.id);
    const isLocalNewer = local !== undefined && local.updatedAt > record.updatedAt;
    if (record.deleted) {
      if (!local) plan.tombstones.push(record);
    } else if (!local || local.deleted) {
      (isLocalNewer ? plan.revivable : plan.added).push(record);
    } else if (isLocalNewer || hasSameContents(collection, local, record)) {
      plan.unchangedCount++;
    } else {
      plan.updated.push(record);
    }
  }
  return plan;
}

/** Merges by the backup's own `updatedAt`, and the backup wins a tie. No live record is removed. */
export function planRestore(reader: JournalReader, backup: Backup): CollectionPlan[] {
  return Array.from(backup.recordsByCollection, ([collection, records]) => planCollection(reader, collection, records));
}

/**
 * Restored records take this device's owner and are dirty, so the next sync sends them. They keep their `updatedAt`,
 * so the pull that precedes that push replaces any that the cloud holds in a newer version.
 */
export function restoreBackup(transaction: Transaction, backup: Backup, { revivesDeleted = false } = {}): void {
  const { ownerId } = transaction.getDeviceState();
  for (const { collection, added, updated, tombstones, revivable } of planRestore(transaction, backup)) {
    for (const record of [...added, ...updated, ...tombstones]) {
      transaction.putStoredRecord(collection, { ...record, ownerId }, 'dirty');
    }
    if (revivesDeleted) revivable.forEach((record) => transaction.putRecord(collection, record));
  }
  repairImportedTrades(transaction);
  refreshTodaySnapshot(transaction);
}
