import type { KeyValueStorage, StorageEntries } from './keyValueStorage';

import { EMPTY_CHUNK } from './chunks';
import { createDeviceState, DEVICE_STATE_KEY } from './deviceState';
import { readAllEntries } from './keyValueStorage';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from './migrations';

function createReplacementValue(key: string): string {
  if (key === FORMAT_VERSION_KEY) return String(FORMAT_VERSION);
  return JSON.stringify(key === DEVICE_STATE_KEY ? createDeviceState() : EMPTY_CHUNK);
}

/**
 * Moves the values of `corruptKeys` under `quarantine/` in one write, so that the rest of the journal opens. After a
 * chunk is moved, the sync cursor is 0, so the next sync pulls the cloud's copy of its records.
 */
export async function quarantineEntries(storage: KeyValueStorage, corruptKeys: string[], nowMs: number): Promise<void> {
  const entries = await readAllEntries(storage);
  const changedEntries: StorageEntries = {};
  for (const key of corruptKeys) {
    changedEntries[`quarantine/${nowMs}/${key}`] = entries[key] ?? '';
    changedEntries[key] = createReplacementValue(key);
  }
  const deviceStateJson = entries[DEVICE_STATE_KEY];
  const hasOnlyChunkKeys = !corruptKeys.includes(DEVICE_STATE_KEY) && !corruptKeys.includes(FORMAT_VERSION_KEY);
  if (deviceStateJson && hasOnlyChunkKeys) {
    changedEntries[DEVICE_STATE_KEY] = JSON.stringify({ ...JSON.parse(deviceStateJson), syncCursor: 0 });
  }
  await storage.setMany(changedEntries);
}

/** Every stored value, unparsed. Keys are read singly, so that one failing read (exported as null) hides no other. */
export async function exportRawEntries(storage: KeyValueStorage): Promise<string> {
  const entries: Record<string, string | null> = {};
  for (const key of await storage.getAllKeys()) {
    Object.assign(entries, await storage.getMany([key]).catch(() => ({ [key]: null })));
  }
  return JSON.stringify(entries);
}
