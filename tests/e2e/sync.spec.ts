import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';
import type { AppDriver } from '../support/appDriver';

import { expect } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { initializeAdminApp } from '@niyam/dev/emulators/adminApp';
import { createNodeCloud, createUniqueCredentials } from '@niyam/dev/emulators/nodeCloud';

import { test } from '../support/fixtures';
import {
  closeSyncScreen,
  createAccount,
  deleteAccount,
  openSyncScreen,
  REFUSED_REQUEST_PATTERN,
  signIn,
  syncNow,
  waitUntilSynced,
} from '../support/syncSteps';

const JOURNAL_WITH_DATA: StorageSeed = { records: { trades: [buildTrade()], expenses: [buildExpense()] } };

/** Ends on the Sync screen. */
async function openWithSyncedAccount(app: AppDriver, seed?: StorageSeed) {
  const credentials = createUniqueCredentials();
  await app.openApp(seed);
  await openSyncScreen(app);
  await createAccount(app, credentials);
  await waitUntilSynced(app);
  return { credentials, uid: (await getAuth().getUserByEmail(credentials.email)).uid };
}

/** Starts on any tab, and ends on the Money tab. */
async function syncAndOpenExpenses(app: AppDriver) {
  await app.pressControl('Home', 'tab');
  await openSyncScreen(app);
  await syncNow(app);
  await closeSyncScreen(app);
  await app.pressControl('Money', 'tab');
}

async function listCloudCollections(uid: string) {
  return (await getFirestore().doc(`users/${uid}`).listCollections()).map((collection) => collection.id);
}

test.beforeAll(initializeAdminApp);

test('Sync: an expense added on A appears on B, and deleting it on B removes it from A', async ({
  app: deviceA,
  secondApp: deviceB,
}) => {
  const { credentials } = await openWithSyncedAccount(deviceA);
  await closeSyncScreen(deviceA);
  await deviceB.openApp();
  await openSyncScreen(deviceB);
  await signIn(deviceB, credentials);
  await waitUntilSynced(deviceB);
  await closeSyncScreen(deviceB);

  await deviceA.pressControl('Money', 'tab');
  await deviceA.pressControl('Add expense');
  await deviceA.fillFields({ Amount: '500' });
  await deviceA.pressControl(/^Category/);
  await deviceA.pressControl('Fuel', 'radio');
  await deviceA.pressControl('Save expense');
  await syncAndOpenExpenses(deviceA);
  await syncAndOpenExpenses(deviceB);
  await expect(deviceB.getControl('Fuel, ₹500')).toBeVisible();

  await deviceB.pressControl('Fuel, ₹500');
  await deviceB.pressControl('Delete expense');
  await deviceB.pressControl('Delete');
  await syncAndOpenExpenses(deviceB);
  await syncAndOpenExpenses(deviceA);
  await expect(deviceA.getText('No expenses yet')).toBeVisible();
});

test('Account deletion: the cloud documents are gone, Onboarding opens and the lists are empty', async ({ app }) => {
  const { uid } = await openWithSyncedAccount(app, JOURNAL_WITH_DATA);
  expect(await listCloudCollections(uid)).toContain('trades');

  await deleteAccount(app);
  await expect(app.getControl('Get started')).toBeVisible({ timeout: 90_000 });
  expect(await listCloudCollections(uid)).toEqual([]);

  await app.pressControl('Get started');
  await app.pressControl('Start my journal');
  await app.pressControl('Money', 'tab');
  await expect(app.getText('No expenses yet')).toBeVisible();
  await app.pressControl('Trades', 'tab');
  await expect(app.getText('No trades yet')).toBeVisible();
});

test('the session survives a restart', async ({ app }) => {
  await openWithSyncedAccount(app);
  const [response] = await Promise.all([app.page.waitForResponse(/documents:batchGet/), app.page.reload()]);

  expect(response.status()).toBe(200);
});

test('erasing everything removes the stored sign-in token', async ({ app }) => {
  await openWithSyncedAccount(app);
  await app.pressControl('Back');
  await app.pressControl(/^Erase everything/);
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Erase/ })
    .click();

  await expect.poll(() => app.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a user who never signs in or consents to AI causes no request and loads no Firebase code', async ({
  app,
  baseURL,
}) => {
  const requestUrls: string[] = [];
  app.page.on('request', (request) => requestUrls.push(request.url()));
  await app.openApp(JOURNAL_WITH_DATA);
  for (const tab of ['Trades', 'Goals', 'Money', 'Home']) await app.pressControl(tab, 'tab');
  await openSyncScreen(app);
  await closeSyncScreen(app);
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.pressControl(/briefing/i);
  await app.pressControl(/^Generate/);
  await app.pressControl('Dismiss');
  await expect(app.getControl('Allow')).toBeHidden();

  expect(requestUrls.filter((url) => !url.startsWith(baseURL!))).toEqual([]);
  for (const url of requestUrls.filter((requestUrl) => requestUrl.endsWith('.js'))) {
    const source = await (await app.page.request.get(url)).text();
    expect(source.includes('@firebase/'), `${url} contains the Firebase SDK`).toBe(false);
  }
});

test.describe('after another device deletes the account', () => {
  test.use({ expectedErrorPattern: REFUSED_REQUEST_PATTERN });
  test.beforeEach(async ({ app }) => {
    const { credentials, uid } = await openWithSyncedAccount(app, JOURNAL_WITH_DATA);
    const otherDevice = createNodeCloud();
    await otherDevice.signIn(credentials);
    await otherDevice.deleteAccount(uid);
  });

  test('a running app says why sync has stopped', async ({ app }) => {
    await app.pressControl('Sync now');

    await expect(app.getText(/^Your account was deleted, along with its cloud copy/)).toBeVisible();
  });

  test('a restarted app says why it is signed out', async ({ app }) => {
    await app.page.reload();

    await expect(app.getText(/^You were signed out because .* your account was deleted/)).toBeVisible();
  });
});
