import type { Credentials } from '@niyam/core/sync/protocol';
import type { AppDriver } from './appDriver';

import { expect } from '@playwright/test';

/** What Chromium logs for a response with an error status. */
export const REFUSED_REQUEST_PATTERN = /Failed to load resource: the server responded with a status of/;

/** Starts on Home. */
export async function openSyncScreen(app: AppDriver) {
  await app.pressControl('Settings');
  await app.pressControl(/^Sync/);
}

/** Starts on the Sync screen, and ends on Home. */
export async function closeSyncScreen(app: AppDriver) {
  await app.pressControl('Back');
  await expect(app.getControl('Settings', 'heading')).toBeVisible();
  await app.pressControl('Back');
}

export async function createAccount(app: AppDriver, { email, password }: Credentials) {
  await app.pressControl('Create an account');
  await app.fillFields({ Email: email, Password: password });
  await app.pressControl('Create account');
}

export async function signIn(app: AppDriver, { email, password }: Credentials) {
  await app.pressControl('Sign in');
  await app.fillFields({ Email: email, Password: password });
  await app.pressControl('Sign in');
}

export async function waitUntilSynced(app: AppDriver) {
  await expect(app.getFigure(/^Last sync: Today/)).toBeVisible();
  await expect(app.getText('Up to date')).toBeVisible();
}

export async function syncNow(app: AppDriver) {
  await Promise.all([app.page.waitForResponse(/documents:batchGet/), app.pressControl('Sync now')]);
  await waitUntilSynced(app);
}

/** Starts on the Sync screen. */
export async function deleteAccount(app: AppDriver) {
  await app.pressControl(/^Account/);
  await app.pressControl(/^Delete account/);
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.pressControl('Delete my account');
}
