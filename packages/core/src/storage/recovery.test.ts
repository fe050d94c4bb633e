import { describe, expect, it } from 'vitest';

import { createMemoryStorage } from '../testing/memoryStorage';
import { openTestStore } from '../testing/testStore';
import { buildTrade } from '../testing/tradeBuilders';
import { NewerFormatError } from './errors';
import { migrateEntries } from './migrations';
import { exportRawEntries, quarantineEntries } from './recovery';

async function createTwoChunkStore() {
  const context = await openTestStore();
  await context.store.runTransaction((transaction) => {
    for (let index = 0; index < 250; index++) transaction.putRecord('trades', buildTrade());
    transaction.updateDeviceState({ syncCursor: 7 });
  });
  return context;
}

describe('opening damaged storage', () => {
  it.each(['{"records":[', 'null', '{"records":[null],"dirtyIds":[]}'])(
    'reports the chunk %s as corrupt',
    async (value) => {
      const { storage, reopenStore } = await createTwoChunkStore();
      storage.entries.set('trades/0', value);

      await expect(reopenStore()).rejects.toMatchObject({ name: 'CorruptStorageError', keys: ['trades/0'] });
    },
  );

  it('reports a missing chunk', async () => {
    const { storage, reopenStore } = await createTwoChunkStore();
    storage.entries.delete('trades/0');

    await expect(reopenStore()).rejects.toMatchObject({ keys: ['trades/0'] });
  });

  it('refuses a newer format without writing', async () => {
    const storage = createMemoryStorage({ formatVersion: '2' });

    await expect(openTestStore(storage)).rejects.toBeInstanceOf(NewerFormatError);
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('quarantineEntries', () => {
  async function quarantineFirstChunk() {
    const { storage, reopenStore } = await createTwoChunkStore();
    storage.entries.set('trades/0', 'damaged');
    await quarantineEntries(storage, ['trades/0'], 1000);
    return { storage, store: await reopenStore() };
  }

  it('lets the other chunks open', async () => {
    expect((await quarantineFirstChunk()).store.getRecords('trades')).toHaveLength(50);
  });

  it('keeps the damaged value under another key', async () => {
    expect((await quarantineFirstChunk()).storage.entries.get('quarantine/1000/trades/0')).toBe('damaged');
  });

  it('resets the sync cursor', async () => {
    expect((await quarantineFirstChunk()).store.getDeviceState().syncCursor).toBe(0);
  });
});

describe('exportRawEntries', () => {
  it('exports the readable keys when one read fails', async () => {
    const storage = createMemoryStorage({ 'trades/0': 'a', 'trades/1': 'b' });
    const getMany = (keys: string[]) =>
      keys.includes('trades/0') ? Promise.reject(new Error('I/O error')) : storage.getMany(keys);

    expect(await exportRawEntries({ ...storage, getMany })).toBe('{"trades/0":null,"trades/1":"b"}');
  });
});

describe('migrateEntries', () => {
  const migrations = ['2', '3'].map((suffix) => (entries: Record<string, string>) => ({
    value: entries.value + suffix,
  }));

  it.each([
    ['1', { value: 'v23', formatVersion: '3' }],
    ['2', { value: 'v3', formatVersion: '3' }],
    ['3', {}],
  ])('runs the migrations after version %s in order', (formatVersion, expected) => {
    expect(migrateEntries({ formatVersion, value: 'v' }, migrations)).toEqual(expected);
  });
});
