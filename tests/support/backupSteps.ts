import type { AppDriver } from './appDriver';

import { readFile } from 'node:fs/promises';

/** Starts in Settings. Returns the contents of the exported file. */
export async function exportBackup(app: AppDriver) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressControl(/^Export all data/)]);
  return readFile(await download.path());
}

/** Starts on the Restore screen. */
export async function chooseBackupFile(app: AppDriver, buffer: Buffer, onPickerOpen?: () => Promise<void>) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControl(/^Choose .* file$/)]);
  await onPickerOpen?.();
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
