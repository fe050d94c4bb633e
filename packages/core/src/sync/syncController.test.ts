import { describe, expect, it } from 'vitest';

import { DEVICE_STATE_KEY } from '../storage/deviceState';
import { quarantineEntries } from '../storage/recovery';
import { createMemoryCloud } from '../testing/memoryCloud';
import { openDevicePair, openTestDevice, OTHER_CREDENTIALS, syncInOrder } from '../testing/testDevice';

/** Both devices hold `{ fuel: 500 }`, and their request logs are empty. */
async function openSyncedPair() {
  const pair = await openDevicePair();
  await pair.deviceA.saveExpenses({ fuel: 500 });
  await syncInOrder(pair.deviceA, pair.deviceB);
  for (const device of [pair.deviceA, pair.deviceB]) device.cloud.requestNames.length = 0;
  return pair;
}

describe('the session', () => {
  it('makes no request for a user who never signed in', async () => {
    const device = await openTestDevice(createMemoryCloud());
    await device.saveExpenses({ fuel: 500 });
    await device.syncNow();
    await device.store.eraseAll();

    expect(device.cloud.requestNames).toEqual([]);
  });

  it('makes no request while sync is paused', async () => {
    const { deviceA } = await openSyncedPair();
    await deviceA.store.runTransaction((transaction) => transaction.updateDeviceState({ syncEnabled: false }));
    await deviceA.syncNow();

    expect(deviceA.cloud.requestNames).toEqual([]);
  });

  it('runs one sync for two simultaneous calls', async () => {
    const { deviceA } = await openSyncedPair();
    await Promise.all([deviceA.syncNow(), deviceA.syncNow()]);

    expect(deviceA.cloud.requestNames).toEqual(['readSyncState']);
  });

  it('keeps the journal on sign-out', async () => {
    const { deviceA } = await openSyncedPair();
    await deviceA.signOut();

    expect(deviceA.getExpenseAmounts()).toEqual({ fuel: 500 });
  });

  it('does not sync the first user’s journal with a second user', async () => {
    const { deviceA } = await openSyncedPair();
    await deviceA.saveExpenses({ lunch: 300 });
    await deviceA.signOut();
    await deviceA.createAccount(OTHER_CREDENTIALS);
    await deviceA.syncNow();

    expect(deviceA.cloud.requestNames).toEqual(['signOut', 'createAccount']);
  });

  it('does not sync with a second user after the device state was lost', async () => {
    const { server, deviceB } = await openSyncedPair();
    await deviceB.saveExpenses({ lunch: 300 });
    await quarantineEntries(deviceB.storage, [DEVICE_STATE_KEY], 0);
    const recoveredDevice = await openTestDevice(server, deviceB.storage);
    await recoveredDevice.createAccount(OTHER_CREDENTIALS);
    await recoveredDevice.syncNow();

    expect(recoveredDevice.cloud.requestNames).toEqual(['createAccount']);
  });

  it('ends on a local erase, so that nothing is pulled back', async () => {
    const { deviceA } = await openSyncedPair();
    await deviceA.store.eraseAll();
    await deviceA.completeOnboarding();
    await deviceA.syncNow();

    expect(deviceA.cloud.requestNames).toEqual(['signOut']);
  });

  it('ends with its reason when it has expired', async () => {
    const { deviceA } = await openSyncedPair();
    deviceA.cloud.failRequests('readSyncState', 'sessionExpired');
    await deviceA.syncNow();

    expect(deviceA.store.getDeviceState()).toMatchObject({ account: null, sessionEndReason: 'sessionExpired' });
  });
});

describe('account deletion', () => {
  it('removes the cloud copy and the local store', async () => {
    const { deviceA, getCloudData } = await openSyncedPair();
    await deviceA.deleteAccount(deviceA.store.eraseAll);

    expect([getCloudData().documents.size, deviceA.storage.entries.size]).toEqual([0, 0]);
  });

  it('keeps local data when the cloud step fails', async () => {
    const { deviceA } = await openSyncedPair();
    deviceA.cloud.failRequests('deleteAccount', 'offline');

    await expect(deviceA.deleteAccount(deviceA.store.eraseAll)).rejects.toMatchObject({ reason: 'offline' });
    expect(deviceA.getExpenseAmounts()).toEqual({ fuel: 500 });
  });

  it('blocks sync while it is running', async () => {
    const { deviceA } = await openSyncedPair();
    await Promise.all([deviceA.deleteAccount(deviceA.store.eraseAll), deviceA.syncNow()]);

    expect(deviceA.cloud.requestNames).toEqual(['deleteAccount', 'signOut']);
  });

  it('is requested again after a lost response and a restart', async () => {
    const { server, deviceA } = await openSyncedPair();
    deviceA.cloud.dropNextResponse('deleteAccount');
    await Promise.allSettled([deviceA.deleteAccount(deviceA.store.eraseAll)]);
    const restartedDevice = await openTestDevice(server, deviceA.storage);
    await restartedDevice.syncNow();

    expect(restartedDevice.cloud.requestNames).toEqual(['readSyncState', 'deleteAccount', 'signOut']);
  });

  it('is no longer pending once a sync shows that it never started', async () => {
    const { deviceA } = await openSyncedPair();
    deviceA.cloud.failRequests('deleteAccount', 'offline');
    await Promise.allSettled([deviceA.deleteAccount(deviceA.store.eraseAll)]);
    await deviceA.syncNow();

    expect(deviceA.store.getDeviceState().deletionPending).toBe(false);
  });

  it('signs a second device out with the reason', async () => {
    const { deviceA, deviceB } = await openSyncedPair();
    await deviceA.deleteAccount(deviceA.store.eraseAll);
    await deviceB.syncNow();

    expect(deviceB.store.getDeviceState()).toMatchObject({ account: null, sessionEndReason: 'accountDeleted' });
  });

  it('does not erase a second device', async () => {
    const { deviceA, deviceB } = await openSyncedPair();
    await deviceA.deleteAccount(deviceA.store.eraseAll);
    await deviceB.syncNow();

    expect(deviceB.getExpenseAmounts()).toEqual({ fuel: 500 });
  });
});
