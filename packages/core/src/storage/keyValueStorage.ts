export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Atomic: either every entry is written or none is. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  clear: () => Promise<void>;
}

export type StorageEntries = Record<string, string>;

/** SQLite on older Android versions binds fewer than 1,000 variables in a statement. */
export const MAX_KEYS_PER_CALL = 998;

export async function readAllEntries(storage: KeyValueStorage): Promise<StorageEntries> {
  const keys = await storage.getAllKeys();
  const entries: StorageEntries = {};
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    const batchKeys = keys.slice(start, start + MAX_KEYS_PER_CALL);
    const values = await storage.getMany(batchKeys);
    for (const key of batchKeys) {
      const value = values[key];
      if (typeof value !== 'string') throw new Error(`getMany returned no value for the listed key "${key}"`);
      entries[key] = value;
    }
  }
  return entries;
}
