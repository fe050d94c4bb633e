import type { PrepareAction } from '../testing/journalActions';
import type { KeyValueStorage } from './keyValueStorage';
import type { RecordStore } from './recordStore';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { COLLECTION_NAMES } from '../records/collections';
import { JOURNAL_ACTIONS } from '../testing/journalActions';
import { createMemoryStorage } from '../testing/memoryStorage';
import { createRandom } from '../testing/random';
import { createFakeClock } from '../testing/time';
import { StorageWriteError } from './errors';
import { openRecordStore } from './recordStore';

type ApplyWrite = () => Promise<void>;
type WriteHandler = (applyWrite: ApplyWrite) => Promise<void>;

const rejectWrite: WriteHandler = () => Promise.reject(new Error('SQLITE_FULL: database or disk is full'));

function readJournal(store: RecordStore) {
  // Empty storage gets a new installation id on every start.
  const { installationId, ...deviceState } = store.getDeviceState();
  return {
    deviceState,
    records: COLLECTION_NAMES.map((name) => store.getStoredRecords(name)),
    dirtyIds: COLLECTION_NAMES.map((name) => store.getDirtyRecords(name, Infinity).map((record) => record.id)),
  };
}

async function setUpAction(prepareAction: PrepareAction) {
  // With the same random ids, two runs of an action give equal journals.
  vi.spyOn(Math, 'random').mockImplementation(createRandom(1));
  const memoryStorage = createMemoryStorage();
  const handleWrite = vi.fn<WriteHandler>((applyWrite) => applyWrite());
  const storage: KeyValueStorage = {
    ...memoryStorage,
    setMany: (entries) => handleWrite(() => memoryStorage.setMany(entries)),
    clear: () => handleWrite(memoryStorage.clear),
  };
  const store = await openRecordStore(storage, createFakeClock());
  const runAction = await prepareAction(store);
  handleWrite.mockClear();
  const readAfterRestart = async () => readJournal(await openRecordStore(memoryStorage, createFakeClock()));

  /** Starts the action and leaves its write pending for ever. Resolves to the function that applies that write. */
  const interruptAction = () =>
    new Promise<ApplyWrite>((resolve) => {
      handleWrite.mockImplementationOnce((applyWrite) => {
        resolve(applyWrite);
        return new Promise(() => {});
      });
      void runAction();
    });

  return { store, runAction, interruptAction, handleWrite, readAfterRestart, initialJournal: readJournal(store) };
}

async function readCompletedJournal(prepareAction: PrepareAction) {
  const { store, runAction } = await setUpAction(prepareAction);
  await runAction();
  return readJournal(store);
}

afterEach(() => void vi.restoreAllMocks());

describe.each(Object.entries(JOURNAL_ACTIONS))('%s', (_name, prepareAction) => {
  it('makes exactly one write, so no fault can fall between two', async () => {
    const { runAction, handleWrite } = await setUpAction(prepareAction);

    await runAction();

    expect(handleWrite).toHaveBeenCalledTimes(1);
  });

  it('changes neither memory nor storage when the write fails', async () => {
    const { store, runAction, handleWrite, readAfterRestart, initialJournal } = await setUpAction(prepareAction);
    handleWrite.mockImplementationOnce(rejectWrite);

    await expect(runAction()).rejects.toThrow(StorageWriteError);

    expect(readJournal(store)).toEqual(initialJournal);
    expect(await readAfterRestart()).toEqual(initialJournal);
  });

  it('is absent after a restart when the app stops before the write', async () => {
    const { interruptAction, readAfterRestart, initialJournal } = await setUpAction(prepareAction);

    await interruptAction();

    expect(await readAfterRestart()).toEqual(initialJournal);
  });

  it('is complete after a restart when the write is applied but never acknowledged', async () => {
    const expectedJournal = await readCompletedJournal(prepareAction);
    const { interruptAction, readAfterRestart } = await setUpAction(prepareAction);

    const applyWrite = await interruptAction();
    await applyWrite();

    expect(await readAfterRestart()).toEqual(expectedJournal);
  });
});
