import type { TestDevice } from '../testing/testDevice';

import { describe, expect, it } from 'vitest';

import { refreshTodaySnapshot } from '../netWorth/snapshots';
import { getSettings } from '../settings/actions';
import { importTradebook } from '../testing/importTradebook';
import { openDevicePair, syncInOrder } from '../testing/testDevice';
import { parseIstTime, TEST_DATE } from '../testing/time';
import { buildZerodhaCsv, buildZerodhaRow } from '../testing/tradebookFixtures';

function saveAsset(device: TestDevice, id: string, value: number) {
  return device.store.runTransaction((transaction) => {
    transaction.putRecord('assets', { id, class: 'bank', name: id, value, asOf: TEST_DATE });
    refreshTodaySnapshot(transaction);
  });
}

describe('merging', () => {
  it('delivers an offline edit that is pushed after the other device has synced', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    deviceA.clock.setTime(parseIstTime('10:00'));
    await deviceA.saveExpenses({ fuel: 500 });
    deviceB.clock.setTime(parseIstTime('10:05'));
    await deviceB.syncNow();
    deviceA.clock.setTime(parseIstTime('10:10'));
    await syncInOrder(deviceA, deviceB);

    expect(deviceB.getExpenseAmounts()).toEqual({ fuel: 500 });
  });

  it('lets a later edit win over one from a clock that is an hour fast', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    deviceA.clock.setTime(parseIstTime('16:00'));
    await deviceA.saveExpenses({ fuel: 500 });
    await syncInOrder(deviceA, deviceB);
    await deviceB.saveExpenses({ fuel: 700 });
    await syncInOrder(deviceB, deviceA);

    expect([deviceA.getExpenseAmounts(), deviceB.getExpenseAmounts()]).toEqual([{ fuel: 700 }, { fuel: 700 }]);
  });

  it('gives two fresh installs 5 categories and the first device’s settings', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    await deviceA.completeOnboarding({ defaultAllocPct: 25 });
    await deviceB.completeOnboarding({ defaultAllocPct: 40 });
    await syncInOrder(deviceA, deviceB, deviceA);

    for (const { store } of [deviceA, deviceB]) {
      expect(store.getRecords('expenseCategories')).toHaveLength(5);
      expect(getSettings(store).defaultAllocPct).toBe(25);
    }
  });

  it('keeps the later of two offline edits when the earlier one syncs last', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    deviceB.clock.setTime(parseIstTime('15:01'));
    await deviceB.saveExpenses({ fuel: 700 });
    await syncInOrder(deviceB, deviceA, deviceB);

    expect([deviceA.getExpenseAmounts(), deviceB.getExpenseAmounts()]).toEqual([{ fuel: 700 }, { fuel: 700 }]);
  });

  it('delivers a deletion', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    await syncInOrder(deviceA, deviceB);
    await deviceB.deleteExpense('fuel');
    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getExpenseAmounts()).toEqual({});
  });

  it('recomputes today’s net worth snapshot from both devices’ assets', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    await saveAsset(deviceA, 'savings', 300);
    await saveAsset(deviceB, 'salary', 200);
    await syncInOrder(deviceA, deviceB, deviceA);

    expect(deviceA.store.getRecord('netWorthSnapshots', TEST_DATE)?.total).toBe(500);
  });

  it('counts a fill once when two devices import overlapping tradebooks offline', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    const sharedRow = buildZerodhaRow('buy', 75, 100, '11 10:00');
    await importTradebook(deviceA.store, buildZerodhaCsv(buildZerodhaRow('buy', 75, 90, '08 10:00'), sharedRow));
    await importTradebook(deviceB.store, buildZerodhaCsv(sharedRow));
    await syncInOrder(deviceA, deviceB, deviceA);

    for (const { store } of [deviceA, deviceB]) expect(store.getRecords('trades')).toMatchObject([{ qty: 150 }]);
  });

  it('sends no field that the record’s schema lacks', async () => {
    const { deviceA, getCloudData } = await openDevicePair();
    const category = { id: 'fuel', name: 'Fuel', icon: 'fuel', derivedTotal: 500 };
    await deviceA.store.runTransaction((transaction) => transaction.putRecord('expenseCategories', category));
    await deviceA.syncNow();

    expect(getCloudData().documents.get('expenseCategories/fuel')).not.toHaveProperty('derivedTotal');
  });

  it('sends everything again after the database is restored to an earlier state', async () => {
    const { deviceA, deviceB, getCloudData } = await openDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    await deviceA.syncNow();
    getCloudData().syncState = { revision: 0, formatVersion: 1 };
    getCloudData().documents.clear();
    await syncInOrder(deviceA, deviceB);

    expect(deviceB.getExpenseAmounts()).toEqual({ fuel: 500 });
  });
});

describe('cost', () => {
  it('is one read for an idle sync', async () => {
    const { deviceA } = await openDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    await deviceA.syncNow();
    deviceA.cloud.requestNames.length = 0;
    await deviceA.syncNow();

    expect(deviceA.cloud.requestNames).toEqual(['readSyncState']);
  });

  it('is 26 requests up and 40 down for 10,000 records', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    await deviceA.saveManyExpenses(10_000);
    deviceA.cloud.requestNames.length = 0;
    deviceB.cloud.requestNames.length = 0;
    await syncInOrder(deviceA, deviceB);

    expect([deviceA.cloud.requestNames.length, deviceB.cloud.requestNames.length]).toEqual([26, 40]);
  });

  it('is 3 changes of the collection for a pull of 10,000 records', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    await deviceA.saveManyExpenses(10_000);
    const observedCounts = new Set<number>();
    deviceB.store.subscribe(() => observedCounts.add(deviceB.store.getRecords('expenses').length));
    await syncInOrder(deviceA, deviceB);

    expect([...observedCounts]).toEqual([0, 4_000, 8_000, 10_000]);
  });

  it('is no change of the collection when a device pulls its own records', async () => {
    const { deviceA } = await openDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    const expenses = deviceA.store.getRecords('expenses');
    deviceA.cloud.dropNextResponse('commitBatch');
    await deviceA.syncNow();

    expect(deviceA.store.getRecords('expenses')).toBe(expenses);
  });
});

describe('reporting', () => {
  it('counts the records sent, batch by batch', async () => {
    const { deviceA } = await openDevicePair();
    await deviceA.saveManyExpenses(500);
    await deviceA.syncNow();

    expect(deviceA.activities).toEqual([
      { phase: 'connecting', recordCount: 0 },
      { phase: 'pushing', recordCount: 0 },
      { phase: 'pushing', recordCount: 400 },
      { phase: 'idle' },
    ]);
  });

  it('keeps the time of the last successful sync', async () => {
    const { deviceA } = await openDevicePair();
    await deviceA.syncNow();
    deviceA.clock.setTime(parseIstTime('16:00'));
    deviceA.cloud.failRequests('readSyncState', 'offline');
    await deviceA.syncNow();

    expect(deviceA.store.getDeviceState().lastSyncAt).toBe(parseIstTime('15:00'));
  });
});
