import type { Trade } from '../trades/schema';
import type { RecordStore } from './recordStore';

import { describe, expect, it } from 'vitest';

import { openTestStore } from '../testing/testStore';
import { buildTrade } from '../testing/tradeBuilders';
import { StorageWriteError } from './errors';
import { openRecordStore } from './recordStore';

function buildTrades(count: number, notes = '') {
  return Array.from({ length: count }, (_, index) => buildTrade({ id: `trade${index}`, notes }));
}

function putTrades(store: RecordStore, trades: Trade[]) {
  return store.runTransaction((transaction) => trades.forEach((trade) => transaction.putRecord('trades', trade)));
}

describe('record store', () => {
  it('keeps 5,000 trades across a restart on storage that cannot read a value above 2 MB', async () => {
    const { store, storage, clock } = await openTestStore();
    await putTrades(store, buildTrades(5000, 'नियम'.repeat(500)));
    const getMany = (keys: string[]) =>
      keys.some((key) => Buffer.byteLength(storage.entries.get(key)!) > 2 * 2 ** 20)
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : storage.getMany(keys);

    expect((await openRecordStore({ ...storage, getMany }, clock)).getRecords('trades')).toHaveLength(5000);
  });

  it.each([1000, 10_000])('writes one chunk for a new trade with %i stored', async (tradeCount) => {
    const { store, storage } = await openTestStore();
    await putTrades(store, buildTrades(tradeCount));
    await putTrades(store, [buildTrade()]);

    expect(storage.writtenKeys.at(-1)).toHaveLength(1);
  });

  it('rewrites only the chunk that holds an edited record', async () => {
    const { store, storage } = await openTestStore();
    await putTrades(store, buildTrades(1000));
    await putTrades(store, [buildTrade({ id: 'trade250' })]);

    expect(storage.writtenKeys.at(-1)).toEqual(['trades/1']);
  });

  it('splits a chunk that edits grow past 1 MB', async () => {
    const { store, storage, reopenStore } = await openTestStore();
    await putTrades(store, buildTrades(200));
    await putTrades(store, buildTrades(200, 'न'.repeat(2000)));

    expect(Math.max(...Array.from(storage.entries.values(), (value) => Buffer.byteLength(value)))).toBeLessThan(
      2 ** 20,
    );
    expect((await reopenStore()).getRecords('trades')).toHaveLength(200);
  });

  it('lets a timer run while it serializes a large commit', async () => {
    const { store } = await openTestStore();
    const commit = putTrades(store, buildTrades(5000)).then(() => 'commit');
    const timer = new Promise((resolve) => setTimeout(() => resolve('timer'), 0));

    expect(await Promise.race([commit, timer])).toBe('timer');
  });

  it('refuses an action that needs more keys than one atomic write can hold', async () => {
    const { store } = await openTestStore();
    const commit = store.runTransaction((transaction) => {
      for (let index = 0; index < 200_000; index++) transaction.putRecord('flagAcknowledgements', { id: `${index}` });
    });

    await expect(commit).rejects.toThrow('the limit is about 1,99,000 records');
  });

  it('applies queued actions in order', async () => {
    const { store } = await openTestStore();
    const appendNote = (text: string) =>
      store.runTransaction((transaction) => {
        const notes = (transaction.getRecord('trades', 'a')?.notes ?? '') + text;
        transaction.putRecord('trades', buildTrade({ id: 'a', notes }));
      });
    await Promise.all(['1', '2', '3'].map(appendNote));

    expect(store.getRecord('trades', 'a')?.notes).toBe('123');
  });

  it('leaves memory unchanged when a write fails', async () => {
    const { store, storage } = await openTestStore();
    storage.failNextWrite();

    await expect(putTrades(store, [buildTrade()])).rejects.toBeInstanceOf(StorageWriteError);
    expect(store.getRecords('trades')).toEqual([]);
  });

  it('runs the next action after a failed one', async () => {
    const { store, storage } = await openTestStore();
    storage.failNextWrite();
    await Promise.allSettled([
      putTrades(store, [buildTrade({ id: 'a' })]),
      putTrades(store, [buildTrade({ id: 'b' })]),
    ]);

    expect(store.getRecords('trades').map((trade) => trade.id)).toEqual(['b']);
  });

  it('writes nothing when an action throws', async () => {
    const { store, storage } = await openTestStore();
    const result = store.runTransaction((transaction) => {
      transaction.putRecord('trades', buildTrade());
      throw new RangeError('refused');
    });

    await expect(result).rejects.toThrow('refused');
    expect(storage.writtenKeys).toEqual([]);
  });

  it('raises updatedAt even when the clock goes back', async () => {
    const { store, clock } = await openTestStore();
    clock.setTime(5000);
    await putTrades(store, [buildTrade({ id: 'a' })]);
    clock.setTime(1000);
    await putTrades(store, [buildTrade({ id: 'a' })]);

    expect(store.getRecord('trades', 'a')?.updatedAt).toBe(5001);
  });

  it('keeps only ids in a tombstone', async () => {
    const { store, clock } = await openTestStore();
    clock.setTime(5000);
    await putTrades(store, [buildTrade({ id: 'a', notes: 'private' })]);
    await store.runTransaction((transaction) => transaction.deleteRecord('trades', 'a'));

    expect(store.getStoredRecords('trades')).toEqual([
      { id: 'a', updatedAt: 5001, deleted: true, ownerId: null, fillIds: [] },
    ]);
  });

  it('keeps the identity of a collection that an action did not change', async () => {
    const { store } = await openTestStore();
    await putTrades(store, [buildTrade()]);
    const trades = store.getRecords('trades');
    await store.runTransaction((transaction) => transaction.putRecord('flagAcknowledgements', { id: 'a_revenge' }));

    expect(store.getRecords('trades')).toBe(trades);
  });

  it('removes every key when erased', async () => {
    const { store, storage } = await openTestStore();
    await putTrades(store, [buildTrade()]);
    await store.eraseAll();

    expect(storage.entries.size).toBe(0);
    expect(store.getRecords('trades')).toEqual([]);
  });
});
