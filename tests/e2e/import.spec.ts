import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

import {
  buildZerodhaCsv,
  buildZerodhaRow,
  convertCsvToXlsx,
  generateZerodhaCsv,
} from '@niyam/core/testing/tradebookFixtures';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';

import { test } from '../support/fixtures';
import { chooseTradebook, openImport, openReport } from '../support/importSteps';

const CSV = buildZerodhaCsv(
  buildZerodhaRow('buy', 75, 120, '11 09:30'),
  buildZerodhaRow('sell', 75, 135, '11 10:00'),
  buildZerodhaRow('buy', 75, 12, '11 11:00', { symbol: 'NIFTY2711226000PE' }),
  buildZerodhaRow('sell', 75, 4, '11 12:00', { symbol: 'NIFTY2711225800PE' }),
);

test('a workbook’s trades and the answers about them reach the report after a restart', async ({ app }) => {
  await app.openApp();
  await openImport(app);
  await chooseTradebook(app, convertCsvToXlsx(CSV));
  await app.pressControl('Expired at 0 (2)');
  await app.pressControl('Import 3 trades');
  await expect(app.getText('3 trades imported')).toBeVisible();

  await app.page.goto('/app.html');
  await openReport(app);

  await expect(app.getFigure('Turnover: ₹2,325')).toBeVisible();
});

test('a file of 1,00,000 rows can be cancelled while it is read', async ({ app }) => {
  await app.openApp();
  await openImport(app);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await chooseTradebook(app, generateZerodhaCsv(1, 100_000));
  await app.pressControl('Cancel');

  await expect(app.getControl('Choose a file')).toBeVisible();
});

test('the XLSX reader is not loaded for a CSV file', async ({ app }) => {
  const requestedUrls: string[] = [];
  app.page.on('request', (request) => requestedUrls.push(request.url()));
  await app.openApp();
  await openImport(app);
  await chooseTradebook(app, CSV);
  await expect(app.getText('Zerodha tradebook')).toBeVisible();

  expect(requestedUrls.filter((url) => /xlsx|workbook/i.test(url))).toEqual([]);
});

test('the report is shared as a CSV file', async ({ app }) => {
  await app.openApp({ records: { trades: [buildTrade({ qty: 100, entryPrice: 20, exitPrice: 30 })] } });
  await openReport(app);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressControl(/^Summary/)]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    '"Non-speculative business income",1,1000,0,1000,1000,3000',
  );
});
