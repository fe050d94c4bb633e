import type { CollectionName, StoredRecord } from '../records/collections';

import { z } from 'zod';

import { formatInteger } from '../currency/format';
import { goalSchema } from '../goals/schema';
import { MAX_AMOUNT_PAISE } from '../limits';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS } from '../records/collections';
import { compileRecordSchema } from '../records/compileRecordSchema';
import { timeMsSchema, tombstoneSchema } from '../records/fields';
import { FORMAT_VERSION } from '../storage/migrations';
import { calculateTradeFigures } from '../trades/fills';
import { tradeSchema } from '../trades/schema';
import { COLLECTION_LABELS } from './collectionLabels';
import { BACKUP_APP_ID, BackupError, MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from './format';

const FOREIGN_FILE_REASON = 'This file isn’t a Niyam backup.';
const BACKUP_PREFIX_PATTERN = new RegExp(`^\\{\\s*"app":\\s*"${BACKUP_APP_ID}"`);

const headerSchema = z.looseObject({ app: z.literal(BACKUP_APP_ID), formatVersion: z.int().min(1) });
const contentsSchema = z.looseObject({ exportedAt: timeMsSchema, tombstones: z.record(z.string(), z.unknown()) });

/** Parsing drops the fields that are not stored, and resets the derived values of those that are. */
const RECORD_SCHEMAS: Record<CollectionName, z.ZodType<StoredRecord>> = {
  ...COLLECTION_SCHEMAS,
  trades: tradeSchema.transform((trade) => ({ ...trade, ...calculateTradeFigures(trade.fills, trade.charges) })),
  goals: goalSchema.extend({
    status: z.preprocess((status) => (status === 'achieved' ? 'active' : status), goalSchema.shape.status),
  }),
};

/** The validated stored records of a backup file, tombstones included. */
export interface Backup {
  exportedAt: number;
  recordsByCollection: Map<CollectionName, StoredRecord[]>;
}

/** Call it before reading the file, so that an oversized one is never loaded into memory. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(`This file is larger than the ${MAX_BACKUP_MEGABYTES} MB limit for a backup.`);
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupError('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    if (!BACKUP_PREFIX_PATTERN.test(text)) throw new BackupError(FOREIGN_FILE_REASON);
    throw new BackupError('This backup is incomplete. It may have been cut off while it was being copied.');
  }
}

function isAutoContribution(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'source' in value && value.source === 'auto';
}

function createDamageError(collection: CollectionName, problem: string): BackupError {
  return new BackupError(`This backup is damaged: “${COLLECTION_LABELS[collection]}” ${problem}.`);
}

function describeInvalidEntry({ issues }: z.ZodError): string {
  const issue = issues.find((candidate) => candidate.code === 'too_big');
  if (!issue) return 'has an entry that can’t be read';
  const maximum = Number(issue.maximum);
  const unit = issue.origin === 'string' ? ' characters' : '';
  return `has an entry over the limit of ${maximum === MAX_AMOUNT_PAISE ? '1,000 crore rupees' : formatInteger(maximum) + unit}`;
}

function parseRecords(collection: CollectionName, values: unknown, schema: z.ZodType<StoredRecord>): StoredRecord[] {
  if (!Array.isArray(values)) throw createDamageError(collection, 'is missing');
  const storedValues =
    collection === 'goalContributions' ? values.filter((value) => !isAutoContribution(value)) : values;
  return storedValues.map((value) => {
    const result = compileRecordSchema(schema).safeParse(value);
    if (!result.success) throw createDamageError(collection, describeInvalidEntry(result.error));
    return result.data;
  });
}

function parseCollection(collection: CollectionName, contents: z.infer<typeof contentsSchema>): StoredRecord[] {
  const records = [
    ...parseRecords(collection, contents[collection], RECORD_SCHEMAS[collection]),
    ...parseRecords(collection, contents.tombstones[collection], tombstoneSchema),
  ];
  if (new Set(records.map((record) => record.id)).size < records.length) {
    throw createDamageError(collection, 'lists an entry twice');
  }
  return records;
}

/** Throws BackupError unless every stored record in `text` is valid. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte order mark.
  const header = headerSchema.safeParse(parseJson(text.trim())).data;
  if (!header) throw new BackupError(FOREIGN_FILE_REASON);
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupError('This backup was made by a newer version of Niyam. Update the app to restore it.');
  }
  const contents = contentsSchema.safeParse(header).data;
  if (!contents) throw new BackupError('This backup is damaged: part of it is missing.');
  return {
    exportedAt: contents.exportedAt,
    recordsByCollection: new Map(COLLECTION_NAMES.map((name) => [name, parseCollection(name, contents)])),
  };
}
