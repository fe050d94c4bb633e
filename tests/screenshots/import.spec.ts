import type { TradeOptions } from '@niyam/core/testing/tradeBuilders';
import type { AppDriver } from '../support/appDriver';

import { buildZerodhaCsv, buildZerodhaRow } from '@niyam/core/testing/tradebookFixtures';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { buildStoredGoal } from '@niyam/core/testing/wealthBuilders';

import { test } from '../support/fixtures';
import { chooseTradebook, openImport, openReport } from '../support/importSteps';
import { captureScreen, openForScreenshots } from '../support/screenshots';

const CLOSED_CSV = buildZerodhaCsv(
  ...['04', '05', '06', '07', '08', '11'].flatMap((day, index) => [
    buildZerodhaRow('buy', 650, 120, `${day} 09:30`),
    buildZerodhaRow('sell', 650, 113.35 + 7 * index, `${day} 10:00`),
  ]),
);
const UNFINISHED_CSV = [
  CLOSED_CSV,
  buildZerodhaRow('buy', 130, 12, '11 11:00', { symbol: 'NIFTY2711226000PE' }),
  buildZerodhaRow('sell', 65, 4, '11 11:00', { symbol: 'NIFTY2711225800PE' }),
  buildZerodhaRow('sell', 1_00_000, 40, '11 12:00', {
    symbol: 'Housing and Urban Development Corporation Limited Tax Free N',
  }),
  buildZerodhaRow('buy', 30, 60_100, '12 12:00', { symbol: 'BANKNIFTY27FEBFUT' }),
  buildZerodhaRow('buy', 1, 6_000, '12 19:00', { symbol: 'CRUDEOIL27JANFUT' }),
  'Downloaded on 19 January',
].join('\n');

async function scrollToEnd({ page }: AppDriver) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5_000);
}

function buildStock(options: TradeOptions) {
  return buildTrade({
    instrumentType: 'stock',
    optionType: null,
    strike: null,
    expiry: null,
    exitTime: '14:00',
    charges: 166_39,
    ...options,
  });
}

test('import preview', async ({ app }) => {
  const trades = [buildTrade({ qty: 650, expiry: null, entryTime: '2027-01-11 09:30' })];
  await openForScreenshots(app, { records: { trades, goals: [buildStoredGoal()] } });
  await openImport(app);
  await captureScreen(app, 'import-start');
  await chooseTradebook(app, UNFINISHED_CSV);
  await captureScreen(app, 'import-preview');
  await app.pressControl('Import 6 trades');
  await captureScreen(app, 'import-unanswered');
  await app.pressControl('Go back');

  await app.pressControl('Settled at…');
  await app.pressControl('Save answer');
  await captureScreen(app, 'import-settled-field-error');
  await app.pressControl('Dismiss');
  await app.pressControl('Opened earlier');
  await app.fillFields({ 'Average price': '48.50' });
  await captureScreen(app, 'import-opened-earlier');
  await app.pressControl('Save answer');
  await app.pressControl('Expired at 0 (1)');
  await app.pressControl('Still open (2)');
  await app.pressControl('Show all 4 contracts');
  await captureScreen(app, 'import-answered');
  await scrollToEnd(app);
  await captureScreen(app, 'import-options');
});

test('import result', async ({ app }) => {
  await openForScreenshots(app);
  await openImport(app);
  await chooseTradebook(app, CLOSED_CSV);
  await app.failNextWrite();
  await app.pressControl('Import 6 trades');
  await captureScreen(app, 'import-failed-write');
  await app.pressControl('Import 6 trades');
  await captureScreen(app, 'import-done');
  await app.pressControl(/^Undo the last import/);
  await captureScreen(app, 'import-undo');
  await app.pressControl('Cancel');
  await chooseTradebook(app, CLOSED_CSV, /^Import another file/);
  await captureScreen(app, 'import-nothing-new');

  const largeRows = [buildZerodhaRow('buy', 1, 1, '12 09:30'), buildZerodhaRow('sell', 1, 12_34_56_790.5, '12 10:00')];
  await chooseTradebook(app, buildZerodhaCsv(...largeRows), 'Change');
  await app.pauseWrites();
  await app.pressControl('Import 1 trade');
  await captureScreen(app, 'import-saving');
});

test('import of unusual files', async ({ app }) => {
  await openForScreenshots(app);
  await openImport(app);
  await chooseTradebook(app, 'Realised P&L report');
  await captureScreen(app, 'import-refused');
  await chooseTradebook(app, 'Date,Scrip,B/S,Units,Cost\n05/01/2027,TCS,B,5,3000', 'Choose another file');
  await captureScreen(app, 'import-unknown-table');
  await app.pressControl('Match columns');
  await captureScreen(app, 'import-mapping');
  await app.pressControl('Continue');
  await captureScreen(app, 'import-mapping-field-error');
  await app.fillFields({ Broker: 'Paytm Money' });
  await app.pressControl(/^Price/);
  await app.pressControl('Cost', 'radio');
  await app.pressControl('Continue');
  await captureScreen(app, 'import-date-order');
  await app.pressControl('5 January 2027');
  await captureScreen(app, 'import-mapped-preview');

  // A file that never finishes loading holds the progress screen.
  await app.page.evaluate(() => void (Blob.prototype.text = () => new Promise(() => {})));
  await chooseTradebook(app, CLOSED_CSV, 'Change');
  await captureScreen(app, 'import-progress');
});

test('financial-year report', async ({ app }) => {
  const trades = [
    buildTrade({ qty: 650, entryPrice: 120, exitPrice: 310.35, charges: 12_310_00 }),
    buildTrade({ entryTime: '2027-01-11 10:00', expiry: '2027-01-12', exitPrice: null }),
    buildStock({ underlying: 'TCS', pnlRupees: -4_200 }),
    buildStock({ underlying: 'ITC', pnlRupees: 8_150, entryTime: '2026-08-03 10:00' }),
    buildStock({ underlying: 'SBIN', pnlRupees: 61_400, entryTime: '2024-08-05 10:00' }),
    buildTrade({ pnlRupees: 12_34_56_789.5, entryTime: '2025-08-04 10:00' }),
  ];
  await openForScreenshots(app, { records: { trades } });
  await openReport(app);
  await captureScreen(app, 'report');
  await scrollToEnd(app);
  await captureScreen(app, 'report-share');
  await app.pressControl('Previous year');
  await captureScreen(app, 'report-large-amounts');
  await app.pressControl('Previous year');
  await captureScreen(app, 'report-empty');
});
