import type { JournalReader } from '../storage/snapshot';

import { sumBy } from '../collections/arrays';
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

/** One top-level `"key":value` pair. Members are serialized singly, so that the size is known before they are joined. */
interface JsonMember {
  key: string;
  json: string;
  /** An upper bound, at 3 UTF-8 bytes for each code unit outside ASCII. */
  byteCount: number;
}

function serializeMembers(contents: object): JsonMember[] {
  return Object.entries(contents).map(([key, value]) => {
    const json = `"${key}":${JSON.stringify(value)}`;
    const nonAsciiLength = sumBy(json.match(/[\x80-\uffff]+/g) ?? [], (text) => text.length);
    return { key, json, byteCount: json.length + 2 * nonAsciiLength };
  });
}

function isWithinSize(members: readonly JsonMember[], maxBytes: number): boolean {
  const punctuationCount = members.length + 1;
  return sumBy(members, (member) => member.byteCount) + punctuationCount <= maxBytes;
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
  const { autoContributions, ...derivedRecords } = deriveRecords(reader);
  const goalContributions = autoContributions.concat(reader.getRecords('goalContributions'));
  const derivedContents = { ...derivedRecords, goalContributions };

  const storedMembers = serializeMembers(buildStoredContents(reader, nowMs));
  const allMembers = [
    ...storedMembers.filter(({ key }) => !(key in derivedContents)),
    ...serializeMembers(derivedContents),
  ];
  const members = isWithinSize(allMembers, maxBytes) ? allMembers : storedMembers;
  return { json: `{${members.map((member) => member.json).join(',')}}`, isRestorable: isWithinSize(members, maxBytes) };
}
