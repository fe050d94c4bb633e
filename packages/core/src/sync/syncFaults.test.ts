import { afterEach, describe, expect, it, vi } from 'vitest';

import { importTradebook } from '../testing/importTradebook';
import { CREDENTIALS, openDevicePair, OTHER_CREDENTIALS } from '../testing/testDevice';
import { generateZerodhaCsv } from '../testing/tradebookFixtures';

/** Device B is pulling `{ fuel: 500 }`, and its pages are in flight. */
async function startHeldPull() {
  const pair = await openDevicePair();
  await pair.deviceA.saveExpenses({ fuel: 500 });
  await pair.deviceA.syncNow();
  const heldPage = pair.deviceB.cloud.holdResponses('readPage');
  const completion = pair.deviceB.syncNow();
  return { ...pair, completion, releaseResponses: await heldPage };
}

/** Device A is pushing 500 expenses, and the response to the first 400 is in flight. */
async function startHeldPush() {
  const pair = await openDevicePair();
  await pair.deviceA.saveManyExpenses(500);
  const heldCommit = pair.deviceA.cloud.holdResponses('commitBatch');
  const completion = pair.deviceA.syncNow();
  return { ...pair, completion, releaseResponses: await heldCommit };
}

afterEach(() => void vi.useRealTimers());

describe('during a push', () => {
  it('an edit of a record in flight is sent too', async () => {
    const { deviceA, deviceB, completion, releaseResponses } = await startHeldPush();
    await deviceA.saveExpenses({ bulk0: 900 });
    releaseResponses();
    await completion;
    await deviceB.syncNow();

    expect(deviceB.getExpenseAmounts().bulk0).toBe(900);
  });

  it('a tradebook import is sent in full', async () => {
    const { deviceA, deviceB, completion, releaseResponses } = await startHeldPush();
    await importTradebook(deviceA.store, generateZerodhaCsv(1, 2_000));
    releaseResponses();
    await completion;
    await deviceB.syncNow();

    expect(deviceB.store.getRecords('trades')).toHaveLength(1_000);
  });

  it('signing out sends no further batch', async () => {
    const { deviceA, getCloudData, completion, releaseResponses } = await startHeldPush();
    await deviceA.signOut();
    releaseResponses();
    await completion;

    expect(getCloudData().documents.size).toBe(400);
  });

  it('signing out leaves the rest for the next sign-in', async () => {
    const { deviceA, getCloudData, releaseResponses } = await startHeldPush();
    await deviceA.signOut();
    deviceA.cloud.clearFaults();
    await deviceA.signIn(CREDENTIALS);
    await deviceA.syncNow();
    releaseResponses();

    expect(getCloudData().documents.size).toBe(500);
  });

  it('switching accounts sends nothing to the second account', async () => {
    const { server, deviceA, completion, releaseResponses } = await startHeldPush();
    await deviceA.signOut();
    await deviceA.createAccount(OTHER_CREDENTIALS);
    releaseResponses();
    await Promise.all([completion, deviceA.syncNow()]);

    expect(server.getUserData(OTHER_CREDENTIALS.email).documents.size).toBe(0);
  });

  it('pausing sends no further batch', async () => {
    const { deviceA, getCloudData, completion, releaseResponses } = await startHeldPush();
    await deviceA.store.runTransaction((transaction) => transaction.updateDeviceState({ syncEnabled: false }));
    releaseResponses();
    await completion;

    expect(getCloudData().documents.size).toBe(400);
  });

  it('erasing leaves storage empty', async () => {
    const { deviceA, completion, releaseResponses } = await startHeldPush();
    await deviceA.store.eraseAll();
    releaseResponses();
    await completion;

    expect(deviceA.storage.entries.size).toBe(0);
  });
});

describe('during a pull', () => {
  it('a later edit of a record in flight is kept', async () => {
    const { deviceA, deviceB, completion, releaseResponses } = await startHeldPull();
    deviceB.clock.setTime(deviceB.clock.getTime() + 1);
    await deviceB.saveExpenses({ fuel: 700 });
    releaseResponses();
    await completion;
    await deviceA.syncNow();

    expect([deviceA.getExpenseAmounts(), deviceB.getExpenseAmounts()]).toEqual([{ fuel: 700 }, { fuel: 700 }]);
  });

  it('a tradebook import is stored beside the pulled records', async () => {
    const { deviceB, completion, releaseResponses } = await startHeldPull();
    await importTradebook(deviceB.store, generateZerodhaCsv(1, 2_000));
    releaseResponses();
    await completion;

    const store = await deviceB.reopenStore();
    expect([store.getRecords('trades').length, store.getRecords('expenses').length]).toEqual([1_000, 1]);
  });

  it('a record that another device pushes arrives with the next sync', async () => {
    const { deviceA, deviceB, completion, releaseResponses } = await startHeldPull();
    await deviceA.saveExpenses({ lunch: 300 });
    await deviceA.syncNow();
    releaseResponses();
    await completion;
    await deviceB.syncNow();

    expect(deviceB.getExpenseAmounts()).toEqual({ fuel: 500, lunch: 300 });
  });

  it('signing out discards the pages', async () => {
    const { deviceB, completion, releaseResponses } = await startHeldPull();
    await deviceB.signOut();
    releaseResponses();
    await completion;

    expect(deviceB.getExpenseAmounts()).toEqual({});
  });

  it('erasing discards a merge that is queued behind it', async () => {
    const { deviceB, completion, releaseResponses } = await startHeldPull();
    const resumeWrites = deviceB.storage.pauseWrites();
    const erasure = deviceB.store.eraseAll();
    releaseResponses();
    await new Promise((resolve) => setImmediate(resolve));
    resumeWrites();
    await Promise.all([erasure, completion]);

    expect(deviceB.storage.entries.size).toBe(0);
  });
});

describe('a failed sync', () => {
  it('keeps the unsent records dirty', async () => {
    const { deviceA } = await openDevicePair();
    await deviceA.saveManyExpenses(1_000);
    deviceA.cloud.failRequests('commitBatch', 'offline', 1);
    await deviceA.syncNow();

    expect((await deviceA.reopenStore()).countDirtyRecords()).toBe(600);
  });

  it('halves a refused batch down to one record before it gives up', async () => {
    const { deviceA } = await openDevicePair();
    await deviceA.saveManyExpenses(8);
    const commitBatch = vi.spyOn(deviceA.cloud, 'commitBatch');
    deviceA.cloud.failRequests('commitBatch', 'refused');
    await deviceA.syncNow();

    expect(commitBatch.mock.calls.map(([, batch]) => batch.changes.length)).toEqual([8, 4, 2, 1]);
  });

  it('reports a conflict when another device commits before each of 6 attempts', async () => {
    const { deviceA, deviceB } = await openDevicePair();
    await deviceA.saveExpenses({ fuel: 500 });
    deviceA.cloud.interceptRequests(async (name, send) => {
      if (name === 'commitBatch') await deviceB.saveExpenses({ lunch: 300 }).then(deviceB.syncNow);
      return send();
    });
    await deviceA.syncNow();

    expect(deviceA.cloud.requestNames.filter((name) => name === 'commitBatch')).toHaveLength(6);
    expect(deviceA.activities.at(-1)).toMatchObject({ error: { reason: 'conflict' } });
  });

  it('discards a page that arrives after the 30-second timeout', async () => {
    vi.useFakeTimers();
    const { deviceB, releaseResponses } = await startHeldPull();
    await vi.advanceTimersByTimeAsync(30_000);
    releaseResponses();
    await vi.runAllTimersAsync();

    expect(deviceB.activities.at(-1)).toMatchObject({ error: { reason: 'timeout' } });
    expect(deviceB.getExpenseAmounts()).toEqual({});
  });

  it('stops at an invalid record without moving the cursor', async () => {
    const { deviceA, getCloudData } = await openDevicePair();
    getCloudData().syncState = { revision: 1, formatVersion: 1 };
    getCloudData().documents.set('expenses/fuel', { id: 'fuel', revision: 1, deleted: false });
    await deviceA.syncNow();

    expect(deviceA.activities.at(-1)).toMatchObject({ error: { reason: 'invalidRecord' } });
    expect(deviceA.store.getDeviceState().syncCursor).toBe(0);
  });

  it('sends nothing to a cloud copy in a newer format', async () => {
    const { deviceA, getCloudData } = await openDevicePair();
    getCloudData().syncState = { revision: 1, formatVersion: 99 };
    await deviceA.saveExpenses({ fuel: 500 });
    await deviceA.syncNow();

    expect(deviceA.activities.at(-1)).toMatchObject({ error: { reason: 'newerFormat' } });
    expect(getCloudData().documents.size).toBe(0);
  });

  it('pulls again what a full disk refused', async () => {
    const { deviceB, completion, releaseResponses } = await startHeldPull();
    deviceB.storage.failNextWrite();
    releaseResponses();
    await completion;
    await deviceB.syncNow();

    expect(deviceB.getExpenseAmounts()).toEqual({ fuel: 500 });
  });
});
