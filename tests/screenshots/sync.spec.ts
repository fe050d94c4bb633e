import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';
import type { AppDriver } from '../support/appDriver';

import { expect } from '@playwright/test';

import { parseIstTime } from '@niyam/core/testing/time';
import { createNodeCloud, createUniqueCredentials } from '@niyam/dev/emulators/nodeCloud';
import { generateTrades } from '@niyam/dev/sampleData/generateTrades';

import { test } from '../support/fixtures';
import { captureScreen, openForScreenshots } from '../support/screenshots';
import {
  createAccount,
  deleteAccount,
  openSyncScreen,
  REFUSED_REQUEST_PATTERN,
  signIn,
  waitUntilSynced,
} from '../support/syncSteps';

test.use({ expectedErrorPattern: REFUSED_REQUEST_PATTERN });

/** Leaves requests to `url` unanswered, after letting `skipCount` of them through. */
async function holdRequests({ page }: AppDriver, url: RegExp, skipCount = 0) {
  let requestCount = 0;
  await page.route(url, async (route) => {
    if (requestCount++ < skipCount) await route.continue();
  });
}

async function openWithNewAccount(app: AppDriver, seed: StorageSeed = {}, credentials = createUniqueCredentials()) {
  await openForScreenshots(app, seed);
  await openSyncScreen(app);
  await createAccount(app, credentials);
  return credentials;
}

test('sync: signing in', async ({ app }) => {
  await openForScreenshots(app);
  await openSyncScreen(app);
  await captureScreen(app, 'sync-signed-out');
  await signIn(app, createUniqueCredentials());
  await expect(app.getText('Wrong email or password.')).toBeVisible();
  await captureScreen(app, 'sync-wrong-password');
  await app.pressControl('Forgot your password?');
  await captureScreen(app, 'sync-reset-password');
  await app.pressControl('Close');
  await holdRequests(app, /signInWithPassword/);
  await app.pressControl('Sign in');
  await captureScreen(app, 'sync-signing-in');
});

test('sync: creating an account', async ({ app }) => {
  await openWithNewAccount(app, {}, { email: 'trader@example.com', password: 'short' });
  await captureScreen(app, 'sync-create-account-field-error');
});

test('sync: a long first sync', async ({ app }) => {
  const trades = generateTrades({
    seed: 1,
    tradeCount: 1_200,
    endTimeMs: parseIstTime('15:00'),
    averageTradesPerDay: 4,
    allocations: [],
  });
  await holdRequests(app, /documents:commit/, 2);
  await openWithNewAccount(app, { records: { trades } });
  await expect(app.getText(/^Sent 800 of/)).toBeVisible({ timeout: 90_000 });
  await captureScreen(app, 'sync-syncing');
  await app.pressControl(/^Sync this phone/, 'switch');
  await captureScreen(app, 'sync-paused');
  await app.setOnline(false);
  await app.pressControl(/^Sync this phone/, 'switch');
  await captureScreen(app, 'sync-offline');
});

test('sync: outcomes', async ({ app }) => {
  const credentials = await openWithNewAccount(app);
  await waitUntilSynced(app);
  await captureScreen(app, 'sync-up-to-date');
  await app.page.route(/documents:batchGet/, (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
  await app.pressControl('Sync now');
  await expect(app.getText('Sync failed')).toBeVisible();
  await captureScreen(app, 'sync-failed');

  const otherDevice = createNodeCloud();
  await otherDevice.deleteAccount((await otherDevice.signIn(credentials)).uid);
  await app.pressControl('Sync now');
  await expect(app.getText('Sync has stopped')).toBeVisible();
  await captureScreen(app, 'sync-account-deleted');
});

test('sync: another account’s journal', async ({ app }) => {
  const { email, password } = createUniqueCredentials();
  await openWithNewAccount(
    app,
    { deviceState: { ownerId: 'another-user' } },
    { email: email.padStart(60, 'weeklyexpiry'), password },
  );
  await expect(app.getText('This journal belongs to another account')).toBeVisible();
  await captureScreen(app, 'sync-account-mismatch');
  await app.pressControl(/^Erase this journal/);
  await captureScreen(app, 'sync-erase-journal');
});

test('sync: the account', async ({ app }) => {
  await openWithNewAccount(app);
  await waitUntilSynced(app);
  await app.pressControl(/^Account/);
  await captureScreen(app, 'account');
  await app.pressControl(/^Sign out/);
  await captureScreen(app, 'account-sign-out');
});

test('sync: deleting the account', async ({ app }) => {
  await openWithNewAccount(app);
  await waitUntilSynced(app);
  await app.setOnline(false);
  await deleteAccount(app);
  await expect(app.getText(/^Couldn’t reach the cloud/)).toBeVisible();
  await captureScreen(app, 'account-deletion-failed');
  await holdRequests(app, /deleteAccount/);
  await app.setOnline(true);
  await app.pressControl('Delete my account');
  await captureScreen(app, 'account-deleting');
});

test('sync: no Firebase project', async ({ app }) => {
  await openForScreenshots(app, {}, { hasFirebaseProject: false });
  await openSyncScreen(app);
  await captureScreen(app, 'sync-unavailable');
});
