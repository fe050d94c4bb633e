import type { StorageEntries } from '../storage/keyValueStorage';
import type { FaultyStorage } from './faultyStorage';

import { createFaultyStorage } from './faultyStorage';

export interface MemoryStorage extends FaultyStorage {
  entries: Map<string, string>;
  /** The keys of each successful `setMany` call. */
  writtenKeys: string[][];
}

export function createMemoryStorage(initialEntries: StorageEntries = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const writtenKeys: string[][] = [];
  const storage = createFaultyStorage({
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getMany: (keys) => Promise.resolve(Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null]))),
    setMany(newEntries) {
      for (const [key, value] of Object.entries(newEntries)) entries.set(key, value);
      writtenKeys.push(Object.keys(newEntries));
      return Promise.resolve();
    },
    clear: () => Promise.resolve(entries.clear()),
  });
  return { ...storage, entries, writtenKeys };
}
