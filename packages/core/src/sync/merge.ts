import type { z } from 'zod';
import type { CollectionName, StoredRecord } from '../records/collections';
import type { Transaction } from '../storage/transaction';
import type { RecordChange, RemoteDocument } from './protocol';

import { COLLECTION_SCHEMAS } from '../records/collections';
import { compileRecordSchema } from '../records/compileRecordSchema';
import { tombstoneSchema } from '../records/fields';
import { CloudError } from './cloudError';

function parseRecord(collection: CollectionName, value: { deleted?: unknown }): z.ZodSafeParseResult<StoredRecord> {
  const schema: z.ZodType<StoredRecord> = value.deleted ? tombstoneSchema : COLLECTION_SCHEMAS[collection];
  return compileRecordSchema(schema).safeParse(value);
}

export function parseDocument(collection: CollectionName, document: RemoteDocument): RecordChange {
  const result = parseRecord(collection, document);
  if (!result.success) throw new CloudError('invalidRecord', result.error);
  return { collection, record: result.data };
}

/** Keeps only the schema's fields, in the schema's order. The security rules refuse a batch with any other field. */
export function normalizeChange({ collection, record }: RecordChange): RecordChange {
  return { collection, record: parseRecord(collection, record).data ?? record };
}

function isSameVersion(local: StoredRecord, { collection, record }: RecordChange): boolean {
  if (local.updatedAt !== record.updatedAt) return false;
  const localChange = normalizeChange({ collection, record: { ...local, ownerId: record.ownerId } });
  return JSON.stringify(localChange.record) === JSON.stringify(record);
}

/** The last `updatedAt` wins. The cloud wins a tie, so that every device makes the same choice. */
export function mergeChanges(transaction: Transaction, changes: readonly RecordChange[]): void {
  for (const change of changes) {
    const local = transaction.getStoredRecord(change.collection, change.record.id);
    if (local && local.updatedAt > change.record.updatedAt) continue;
    // Keeping the local object for an identical record means that nothing derived from it is recomputed.
    const record = local && isSameVersion(local, change) ? local : change.record;
    transaction.putStoredRecord(change.collection, record, 'clean');
  }
}
