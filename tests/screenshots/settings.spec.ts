import { chooseBackupFile, exportBackup } from '../support/backupSteps';
import { test } from '../support/fixtures';
import { captureFormStates } from '../support/formScreenshots';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('settings', async ({ app }) => {
  await openForScreenshots(app, { deviceState: { aiConsent: true } });
  await app.pressControl('Settings');
  await captureScreen(app, 'settings');
  await app.pressControl('About Niyam');
  await captureScreen(app, 'settings-about');
  await app.pressControl('Back');
  await app.pressControl(/^Theme/);
  await captureScreen(app, 'settings-theme');
  await app.pressControl('Dismiss');
  await app.getControl('About Niyam').scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-end');
  await app.pressControl('Erase everything');
  await captureScreen(app, 'settings-erase');
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.failNextWrite();
  await app.pressControl('Erase my data');
  await captureScreen(app, 'settings-erase-failed-write');
});

test('settings: the reminder without permission, and the default allocation', async ({ app }) => {
  await openForScreenshots(app);
  await app.page.evaluate(() => (window.previewServices.notifications.permission = 'denied'));
  await app.pressControl('Settings');
  await app.pressControl(/^Daily reminder/);
  await captureScreen(app, 'reminder-form');
  await app.pressControl('Save reminder');
  await captureScreen(app, 'settings-permission-denied');
  await app.pressControl(/^Default allocation/);
  await app.fillFields({ Allocation: '101' });
  await captureFormStates(app, 'allocation-form', {
    submitLabel: 'Save allocation',
    fillValidValues: () => app.fillFields({ Allocation: '15' }),
  });
});

test('restore', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl('Settings');
  const backup = await exportBackup(app);
  await app.pressControl('Back');
  await app.pressControl('Goals', 'tab');
  await app.pressControl(/^New car/);
  await app.pressControl('Delete goal');
  await app.pressControl('Delete');
  await app.pressControl('Home', 'tab');
  await app.pressControl('Settings');
  await app.pressControl('Restore a backup');
  await app.getControl('Undo').waitFor({ state: 'hidden' });
  await captureScreen(app, 'restore');
  await chooseBackupFile(app, backup.subarray(0, 1_000));
  await captureScreen(app, 'restore-truncated-file');
  await chooseBackupFile(app, backup, () => captureScreen(app, 'restore-loading'));
  await captureScreen(app, 'restore-deleted-entries');

  await openForScreenshots(app, { scenario: 'fresh' });
  await app.pressControl('Restore a backup');
  await chooseBackupFile(app, backup);
  await captureScreen(app, 'restore-preview');
  await app.failNextWrite();
  await app.pressControl('Restore');
  await captureScreen(app, 'restore-failed-write');
});
