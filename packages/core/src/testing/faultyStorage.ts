import type { KeyValueStorage } from '../storage/keyValueStorage';

export interface FaultyStorage extends KeyValueStorage {
  failNextWrite: () => void;
  /** Holds every write until the returned function is called. */
  pauseWrites: () => () => void;
}

export function createFaultyStorage(storage: KeyValueStorage): FaultyStorage {
  let shouldFailWrite = false;
  let writeGate = Promise.resolve();

  async function runWrite(write: () => Promise<void>): Promise<void> {
    await writeGate;
    if (!shouldFailWrite) return write();
    shouldFailWrite = false;
    throw new Error('SQLITE_FULL: database or disk is full');
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) => runWrite(() => storage.setMany(entries)),
    clear: () => runWrite(() => storage.clear()),
    failNextWrite() {
      shouldFailWrite = true;
    },
    pauseWrites() {
      let resumeWrites = () => {};
      writeGate = new Promise((resolve) => (resumeWrites = resolve));
      return resumeWrites;
    },
  };
}
