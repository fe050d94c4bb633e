import type { StorageEntries } from './keyValueStorage';

import { CorruptStorageError, NewerFormatError } from './errors';

export const FORMAT_VERSION_KEY = 'formatVersion';

/** Takes every stored entry and returns the entries to overwrite. */
export type Migration = (entries: StorageEntries) => StorageEntries;

/** The migration at index N upgrades format version N + 1 to N + 2. Append only. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Returns the entries that bring `entries` to the latest version, or none if they are already there. */
export function migrateEntries(entries: StorageEntries, migrations = MIGRATIONS): StorageEntries {
  if (Object.keys(entries).length === 0) return {};
  const latestVersion = migrations.length + 1;
  const storedVersion = Number(entries[FORMAT_VERSION_KEY]);
  if (!Number.isInteger(storedVersion) || storedVersion < 1) throw new CorruptStorageError([FORMAT_VERSION_KEY]);
  if (storedVersion > latestVersion) throw new NewerFormatError(storedVersion, latestVersion);
  if (storedVersion === latestVersion) return {};

  const changedEntries: StorageEntries = {};
  for (const migrate of migrations.slice(storedVersion - 1)) {
    Object.assign(changedEntries, migrate({ ...entries, ...changedEntries }));
  }
  return { ...changedEntries, [FORMAT_VERSION_KEY]: String(latestVersion) };
}
