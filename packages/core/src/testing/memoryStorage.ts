import type { KeyValueStorage, StorageEntries } from '../storage/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The keys of each successful `setMany` call. */
  writtenKeys: string[][];
  failNextWrite: () => void;
}

export function createMemoryStorage(initialEntries: StorageEntries = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const writtenKeys: string[][] = [];
  let shouldFailWrite = false;

  function runWrite(write: () => void): Promise<void> {
    if (shouldFailWrite) {
      shouldFailWrite = false;
      return Promise.reject(new Error('SQLITE_FULL: database or disk is full'));
    }
    write();
    return Promise.resolve();
  }

  return {
    entries,
    writtenKeys,
    failNextWrite() {
      shouldFailWrite = true;
    },
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getMany: (keys) => Promise.resolve(Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null]))),
    setMany: (newEntries) =>
      runWrite(() => {
        for (const [key, value] of Object.entries(newEntries)) entries.set(key, value);
        writtenKeys.push(Object.keys(newEntries));
      }),
    clear: () => runWrite(() => entries.clear()),
  };
}
