import type { JournalReader } from '../storage/snapshot';

import { createLimitsLookup } from '../discipline/rules';
import { COLLECTION_NAMES } from '../records/collections';
import { FORMAT_VERSION } from '../storage/migrations';
import { getDayNumber } from '../time/ist';
import { deriveRecords } from './derivedRecords';
import { BACKUP_APP_ID, MAX_BACKUP_BYTES } from './format';

interface SerializedBackup {
  json: string;
  /** False when even the stored records alone exceed the size that a restore accepts. */
  isRestorable: boolean;
}

/** Counts 3 UTF-8 bytes, the maximum, for each code unit outside printable ASCII. */
function isWithinSize(json: string, maxBytes: number): boolean {
  return 3 * json.length <= maxBytes || json.length + 2 * json.replace(/[ -~]+/g, '').length <= maxBytes;
}

function buildStoredContents(reader: JournalReader, nowMs: number): object {
  const { aiConsent, syncEnabled, lastSyncAt } = reader.getDeviceState();
  const limits = createLimitsLookup(reader.getRecords('disciplineRules'))(getDayNumber(nowMs));
  return {
    app: BACKUP_APP_ID,
    formatVersion: FORMAT_VERSION,
    exportedAt: nowMs,
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, reader.getRecords(name)])),
    settings: reader
      .getRecords('settings')
      .map((settings) => ({ ...settings, ...limits, aiConsent, syncEnabled, lastSyncAt })),
    tombstones: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, reader.getStoredRecords(name).filter((record) => record.deleted)]),
    ),
  };
}

/** Derived records are left out if they would take the file past `maxBytes`, because a restore does not need them. */
export function serializeBackup(reader: JournalReader, nowMs: number, maxBytes = MAX_BACKUP_BYTES): SerializedBackup {
  const storedContents = buildStoredContents(reader, nowMs);
  const { autoContributions, ...derivedRecords } = deriveRecords(reader);
  const goalContributions = autoContributions.concat(reader.getRecords('goalContributions'));
  const fullJson = JSON.stringify({ ...storedContents, ...derivedRecords, goalContributions });
  if (isWithinSize(fullJson, maxBytes)) return { json: fullJson, isRestorable: true };

  const json = JSON.stringify(storedContents);
  return { json, isRestorable: isWithinSize(json, maxBytes) };
}
