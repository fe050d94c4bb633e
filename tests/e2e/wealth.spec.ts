import { expect } from '@playwright/test';

import { buildExpense } from '@niyam/core/testing/wealthBuilders';

import { chooseBackupFile, exportBackup } from '../support/backupSteps';
import { test } from '../support/fixtures';

test('a goal is created, funded and achieved', async ({ app }) => {
  await app.openApp();
  await app.pressControl(/^Set your first goal/);
  await app.pressControl('Add goal');
  await app.fillFields({ 'Target amount': '50,000' });
  await app.pressControl('Save goal');
  await app.pressControl(/^Emergency fund/);
  await app.pressControl('Add money');
  await app.pressControl('Remaining ₹50,000');
  await app.pressControl('Add money');
  await app.pressControl('Done');
  await app.pressControl('Back');

  await expect(app.getControl(/^Emergency fund, ₹50,000 of ₹50,000, 100%, Achieved/)).toBeVisible();
  await expect(app.getText('Goal achieved')).toBeHidden();
});

test('an expense added offline is in the forecast on Home after a restart', async ({ app }) => {
  await app.openApp();
  await app.setOnline(false);
  await app.pressControl('Money', 'tab');
  await app.pressControl('Add expense');
  await app.fillFields({ Amount: '1,900' });
  await app.pressControl(/^Category/);
  await app.pressControl('Fuel', 'radio');
  await app.pressControl('Save expense');
  await app.getControl('Fuel, ₹1,900').waitFor();
  await app.page.reload();

  await expect(app.getControl('Spent in Jan: ₹1,900, Forecast ₹3,100')).toBeVisible();
});

test('a swiped expense is deleted, and returns on Undo', async ({ app }) => {
  await app.openApp({ records: { expenses: [buildExpense()] } });
  await app.pressControl('Money', 'tab');
  await app.dragAcross(app.getControl('Groceries, ₹500'), 0.8, 0.2);
  await app.pressControl('Delete');
  await expect(app.getText('No expenses yet')).toBeVisible();
  await app.pressControl('Undo');

  await expect(app.getControl('Groceries, ₹500')).toBeVisible();
});

test('an asset is added to the net worth on Home', async ({ app }) => {
  await app.openApp();
  await app.pressControl('Money', 'tab');
  await app.pressControl('Net worth', 'tab');
  await app.pressControl('Add asset or loan');
  await app.pressControl(/^Class/);
  await app.pressControl('Fixed deposits', 'radio');
  await app.fillFields({ Name: 'Three-year deposit', 'Current value': '4,00,000' });
  await app.pressControl('Save asset');
  await expect(app.getControl('Fixed deposits, 1 asset · 100%, ₹4,00,000')).toBeVisible();
  await app.pressControl('Home', 'tab');

  await expect(app.getControl(/^Net worth: ₹4L/)).toBeVisible();
});

test('water, steps and a workout fill the health card on Home', async ({ app }) => {
  await app.openApp();
  await app.pressControl(/^Health/);
  await app.getControl('Add a glass').click({ clickCount: 4 });
  await app.pressControl('Enter steps');
  await app.fillFields({ Steps: '8000' });
  await app.pressControl('Save steps');
  await app.pressControl('Add workout');
  await app.pressControl('Run');
  await app.fillFields({ Duration: '32' });
  await app.pressControl('Save workout');
  await app.pressControl('Back');

  await expect(app.getControl('Health: 75%, 4 glasses, 8,000 steps, 32 min in the gym')).toBeVisible();
});

test('setting a reminder time schedules the notification', async ({ app }) => {
  await app.openApp();
  await app.pressControl('Settings');
  await app.pressControl(/^Daily reminder/);
  await app.fillFields({ 'Reminder time': '845' });
  await app.pressControl('Save reminder');

  await expect(app.getControl('Daily reminder, 8:45 am')).toBeVisible();
  expect(await app.page.evaluate(() => window.previewServices.notifications.scheduledReminder?.title)).toBe(
    'Your rules for today',
  );
});

test('a year of data exports identically after erasing and restoring it', async ({ app }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressControl('Settings');
  const backup = await exportBackup(app);
  await app.pressControl('Erase everything');
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.pressControl('Erase my data');
  await app.getControl('Get started').waitFor();
  await app.pressControl('Restore a backup');
  await chooseBackupFile(app, backup);
  await app.pressControl('Restore');
  await app.pressControl('Settings');

  expect(JSON.parse(String(await exportBackup(app)))).toEqual(JSON.parse(String(backup)));
});
