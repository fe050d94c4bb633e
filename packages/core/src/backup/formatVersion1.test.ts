/** The fixtures were written by format version 1 and must always open. Never regenerate them. */
import { describe, expect, it } from 'vitest';

import { COLLECTION_NAMES, COLLECTION_SCHEMAS } from '../records/collections';
import { createMemoryStorage } from '../testing/memoryStorage';
import { openTestStore } from '../testing/testStore';
import { deriveRecords } from './derivedRecords';
import backupV1 from './fixtures/backupV1.json';
import storageV1 from './fixtures/storageV1.json';
import { parseBackup } from './parseBackup';
import { restoreBackup } from './restore';

async function openStoredJournal() {
  return (await openTestStore(createMemoryStorage(storageV1))).store;
}

async function restoreExport() {
  const { store } = await openTestStore();
  await store.runTransaction((transaction) => restoreBackup(transaction, parseBackup(JSON.stringify(backupV1))));
  return store;
}

describe.each([
  ['stored journal', openStoredJournal],
  ['export', restoreExport],
])('a version 1 %s', (_name, openJournal) => {
  it.each(COLLECTION_NAMES)('has valid %s', async (collection) => {
    const records = (await openJournal()).getRecords(collection);

    expect(COLLECTION_SCHEMAS[collection].array().min(1).safeParse(records).error).toBeUndefined();
  });

  it('gives the goal the amount that it had', async () => {
    expect(deriveRecords(await openJournal()).goals).toMatchObject([{ saved: 1_096_00, status: 'achieved' }]);
  });

  it('keeps the fill ids of a deleted trade', async () => {
    expect((await openJournal()).getStoredRecord('trades', 'deleted')).toMatchObject({ fillIds: ['fill'] });
  });
});
