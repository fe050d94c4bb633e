import { buildAsset, buildExpense, buildHealthEntry, buildStoredGoal } from '@niyam/core/testing/wealthBuilders';

import { test } from '../support/fixtures';
import { LONG_AMOUNT, LONG_NAME } from '../support/formScreenshots';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('Home: first day', async ({ app }) => {
  await openForScreenshots(app);
  await captureScreen(app, 'home-first-day');
});

test('Home: filled', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await captureScreen(app, 'home');
});

test('Home: long values', async ({ app }) => {
  const records = {
    goals: [buildStoredGoal({ name: LONG_NAME, type: 'child' }), buildStoredGoal()],
    expenses: [buildExpense({ amount: LONG_AMOUNT })],
    assets: [buildAsset({ value: LONG_AMOUNT })],
    healthEntries: [buildHealthEntry('water', 30), buildHealthEntry('steps', 100_000)],
  };
  await openForScreenshots(app, { records });
  await captureScreen(app, 'home-long-values');
});
