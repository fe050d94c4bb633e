import type { Transaction } from '@niyam/core/storage/transaction';
import type { TestDevice } from '@niyam/core/testing/testDevice';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { MAX_FILL_COUNT } from '@niyam/core/limits';
import { COLLECTION_NAMES } from '@niyam/core/records/collections';
import { createId } from '@niyam/core/records/fields';
import { importTradebook } from '@niyam/core/testing/importTradebook';
import { syncInOrder } from '@niyam/core/testing/testDevice';
import { TEST_DATE } from '@niyam/core/testing/time';
import { generateZerodhaCsv } from '@niyam/core/testing/tradebookFixtures';
import { buildFill, buildTrade } from '@niyam/core/testing/tradeBuilders';
import { SCENARIOS } from '@niyam/dev/sampleData/scenarios';
import { openEmulatorDevicePair } from '@niyam/dev/testing/emulatorDevices';

/** `ownerId` is left out, because only the cloud's copy of a record saved before the first sync has it. */
function getRecordsByPath({ store }: TestDevice) {
  return Object.fromEntries(
    COLLECTION_NAMES.flatMap((collection) =>
      store
        .getStoredRecords(collection)
        .map(({ ownerId, ...record }) => [`${collection}/${record.id}`, record] as const),
    ),
  );
}

function fillEveryCollection(transaction: Transaction) {
  SCENARIOS.sample(transaction);
  const content = { summary: 'A steady day.', strengths: ['Patience'], leaks: ['Charges'], tips: ['Plan each stop'] };
  transaction.putRecord('briefings', { ...content, id: TEST_DATE, date: TEST_DATE, source: 'ai' });
  transaction.putRecord('flagAcknowledgements', { id: 'trade_revenge' });
}

function buildLargestTrade() {
  const fills = Array.from({ length: MAX_FILL_COUNT }, (_, index) =>
    buildFill(index < MAX_FILL_COUNT / 2 ? 'buy' : 'sell', 75, 100, '10:00', {
      id: createId().padStart(200, '0'),
      orderId: '9'.repeat(60),
      exchange: 'NSE',
      origin: { report: 'r'.repeat(60), sequence: index, rowQty: 75, charges: 20_00 },
    }),
  );
  return buildTrade({ fills, notes: 'न'.repeat(2_000) });
}

afterEach(() => void vi.restoreAllMocks());

describe('sync through Firestore', () => {
  it('copies the records of every collection unchanged', async () => {
    const { deviceA, deviceB } = await openEmulatorDevicePair();
    await deviceA.store.runTransaction(fillEveryCollection);
    await importTradebook(deviceA.store, generateZerodhaCsv(1, 10));
    const expectedRecords = getRecordsByPath(deviceA);
    await syncInOrder(deviceA, deviceB);

    expect(COLLECTION_NAMES.filter((collection) => deviceB.store.getRecords(collection).length === 0)).toEqual([]);
    expect(getRecordsByPath(deviceB)).toEqual(expectedRecords);
  });

  it('delivers a deletion', async () => {
    const { deviceA, deviceB } = await openEmulatorDevicePair();
    await deviceA.saveExpenses({ fuel: 500, lunch: 300 });
    await syncInOrder(deviceA, deviceB);
    await deviceB.deleteExpense('fuel');
    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getExpenseAmounts()).toEqual({ lunch: 300 });
  });

  it('continues a page that ends inside a revision', async () => {
    const { deviceA, deviceB } = await openEmulatorDevicePair();
    await deviceA.saveManyExpenses(150, 'second');
    await deviceA.syncNow();
    await deviceA.saveManyExpenses(400, 'first');
    await syncInOrder(deviceA, deviceB);

    expect(deviceB.store.getRecords('expenses')).toHaveLength(550);
  });

  it('commits 400 records in one batch', async () => {
    const { deviceA } = await openEmulatorDevicePair();
    await deviceA.saveManyExpenses(400);
    await deviceA.syncNow();

    expect(deviceA.cloud.requestNames).toEqual(['createAccount', 'readSyncState', 'commitBatch']);
  });

  it('splits trades of 2,000 fills into batches within the request limit', async () => {
    const { deviceA, deviceB } = await openEmulatorDevicePair();
    await deviceA.store.runTransaction((transaction) => {
      for (let index = 0; index < 3; index++) transaction.putRecord('trades', buildLargestTrade());
    });
    await syncInOrder(deviceA, deviceB);

    expect(deviceA.cloud.requestNames.slice(2)).toEqual(['commitBatch', 'commitBatch', 'commitBatch']);
    expect(deviceB.store.getRecords('trades')).toHaveLength(3);
  });

  it('keeps both records when two devices push at once', async () => {
    const { deviceA, deviceB } = await openEmulatorDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    await deviceB.saveExpenses({ lunch: 300 });
    await Promise.all([deviceA.syncNow(), deviceB.syncNow()]);
    await syncInOrder(deviceA, deviceB);

    for (const device of [deviceA, deviceB]) expect(device.getExpenseAmounts()).toEqual({ fuel: 500, lunch: 300 });
  });

  it('makes one HTTP request when nothing has changed', async () => {
    const { deviceA } = await openEmulatorDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    await deviceA.syncNow();
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    await deviceA.syncNow();

    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  it('reports a failed fetch as offline', async () => {
    const { deviceA } = await openEmulatorDevicePair();
    vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    await deviceA.syncNow();

    expect(deviceA.activities.at(-1)).toMatchObject({ error: { reason: 'offline' } });
  });
});
