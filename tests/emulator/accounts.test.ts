import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { syncInOrder } from '@niyam/core/testing/testDevice';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { DAY_MS } from '@niyam/core/time/ist';
import { initializeAdminApp } from '@niyam/dev/emulators/adminApp';
import { EMULATORS, formatAddress, PROJECT_ID } from '@niyam/dev/emulators/config';
import { createNodeCloud, createUniqueCredentials } from '@niyam/dev/emulators/nodeCloud';
import { openEmulatorDevicePair } from '@niyam/dev/testing/emulatorDevices';

const SENT_EMAILS_URL = `http://${formatAddress(EMULATORS.auth)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

async function createSignedInCloud() {
  const cloud = createNodeCloud();
  const credentials = createUniqueCredentials();
  return { cloud, credentials, ...(await cloud.createAccount(credentials)) };
}

/** Device A has deleted a synced account, and device B still holds a valid ID token. */
async function deleteSyncedAccount() {
  const pair = await openEmulatorDevicePair();
  await pair.deviceA.completeOnboarding();
  await pair.deviceA.saveExpenses({ fuel: 500 });
  await syncInOrder(pair.deviceA, pair.deviceB);
  await pair.deviceA.deleteAccount(pair.deviceA.store.eraseAll);
  return pair;
}

beforeAll(initializeAdminApp);
afterEach(() => void vi.restoreAllMocks());

describe('authentication', () => {
  it('refuses a wrong password', async () => {
    const { cloud, email } = await createSignedInCloud();

    await expect(cloud.signIn({ email, password: 'wrong-password' })).rejects.toThrow('Wrong email or password.');
  });

  it('gives an unknown email the same message as a wrong password', async () => {
    await expect(createNodeCloud().signIn(createUniqueCredentials())).rejects.toThrow('Wrong email or password.');
  });

  it('refuses a second account for one email', async () => {
    const { cloud, credentials } = await createSignedInCloud();

    await expect(cloud.createAccount(credentials)).rejects.toMatchObject({ reason: 'emailInUse' });
  });

  it('sends a password reset email', async () => {
    const { cloud, email } = await createSignedInCloud();
    await cloud.sendPasswordReset(email);

    const { oobCodes } = (await (await fetch(SENT_EMAILS_URL)).json()) as { oobCodes: unknown[] };
    expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
  });

  it('does not reveal through a password reset that an email is unknown', async () => {
    await expect(createNodeCloud().sendPasswordReset('unknown@example.com')).resolves.toBeUndefined();
  });

  it('sends no request for a user who has signed out', async () => {
    const { cloud, uid } = await createSignedInCloud();
    await cloud.signOut();

    await expect(cloud.readSyncState(uid)).rejects.toMatchObject({ reason: 'sessionExpired' });
  });
});

describe('deleteAccount', () => {
  it('removes every document of the user', async () => {
    const { uid } = await deleteSyncedAccount();

    expect(await getFirestore().doc(`users/${uid}`).listCollections()).toEqual([]);
  });

  it('removes the Auth user', async () => {
    const { uid } = await deleteSyncedAccount();

    await expect(getAuth().getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('leaves a marker with no user data', async () => {
    const { uid } = await deleteSyncedAccount();

    const marker = await getFirestore().doc(`syncState/${uid}`).get();
    expect(marker.data()).toEqual({ deleted: true, expireAt: expect.any(Timestamp) as unknown });
  });

  it('leaves another user’s documents', async () => {
    const { deviceA, deviceB } = await openEmulatorDevicePair();
    await deviceA.saveExpenses({ lunch: 300 });
    await deviceA.syncNow();
    await deleteSyncedAccount();
    await deviceB.syncNow();

    expect(deviceB.getExpenseAmounts()).toEqual({ lunch: 300 });
  });

  it('succeeds when it is repeated', async () => {
    const { deviceB, uid } = await deleteSyncedAccount();

    await expect(deviceB.cloud.deleteAccount(uid)).resolves.toBeUndefined();
  });

  it('reports a failed fetch as offline', async () => {
    const { cloud, uid } = await createSignedInCloud();
    vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    await expect(cloud.deleteAccount(uid)).rejects.toMatchObject({ reason: 'offline' });
  });

  it('refuses a caller who is not signed in', async () => {
    const response = await fetch(
      `http://${formatAddress(EMULATORS.functions)}/${PROJECT_ID}/asia-south1/deleteAccount`,
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ data: null }),
      },
    );

    expect(response.status).toBe(401);
  });

  it('stops a second device from uploading with its unexpired token', async () => {
    const { deviceB, uid } = await deleteSyncedAccount();
    const changes = [{ collection: 'trades', record: buildTrade() }] as const;

    await expect(deviceB.cloud.commitBatch(uid, { revision: 1, formatVersion: 1, changes })).rejects.toMatchObject({
      cause: { code: 'permission-denied' },
    });
  });

  it('ends a second device’s session as deleted', async () => {
    const { deviceB } = await deleteSyncedAccount();
    await deviceB.syncNow();

    expect(deviceB.store.getDeviceState().sessionEndReason).toBe('accountDeleted');
  });

  it('ends a second device’s session as expired once its token is too old', async () => {
    const { deviceB } = await deleteSyncedAccount();
    vi.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
    await deviceB.syncNow();

    expect(deviceB.store.getDeviceState().sessionEndReason).toBe('sessionExpired');
  });
});
