import type { FileContent } from '@niyam/core/testing/importTradebook';
import type { AppDriver } from './appDriver';

export async function openImport(app: AppDriver) {
  await app.pressControl('Trades', 'tab');
  await app.pressControl('Import trades');
}

export async function chooseTradebook(
  app: AppDriver,
  content: FileContent,
  buttonName: string | RegExp = 'Choose a file',
) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControl(buttonName)]);
  await chooser.setFiles({ name: 'tradebook', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function openReport(app: AppDriver) {
  await app.pressControl('Trades', 'tab');
  await app.pressControl('Stats', 'tab');
  await app.pressControl(/^Financial-year report/);
}
