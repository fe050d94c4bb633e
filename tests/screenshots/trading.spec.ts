import { buildFill, buildTrade } from '@niyam/core/testing/tradeBuilders';

import { test } from '../support/fixtures';
import { captureScreen, openForScreenshots } from '../support/screenshots';

const SEGMENTS = ['Journal', 'Stats', 'Calendar', 'Discipline'];
const LONG_NAME = 'HINDUSTAN INTERNATIONAL INFRASTRUCTURE AND POWER CORPORATION';

const LONG_VALUE_TRADES = [
  buildTrade({
    underlying: LONG_NAME,
    qty: 10,
    entryPrice: 100,
    exitPrice: 1_23_45_778.95,
    tags: [LONG_NAME],
    exitTime: '11:00',
  }),
  buildTrade({
    qty: 10,
    entryPrice: 1_23_45_778.95,
    exitPrice: 100,
    stopLoss: 200,
    charges: 1_23_456_78,
    entryTime: '2027-01-18 10:00',
  }),
];

const SEEDS = {
  empty: {},
  sample: { scenario: 'sample' },
  'long-values': { records: { trades: LONG_VALUE_TRADES } },
  'one-flat-trade': { records: { trades: [buildTrade({ pnlRupees: 0, entryPrice: 100 })] } },
} as const;

for (const [seedName, seed] of Object.entries(SEEDS)) {
  test(`trades tab: ${seedName}`, async ({ app }) => {
    await openForScreenshots(app, seed);
    await app.pressControl('Trades', 'tab');
    for (const segment of SEGMENTS) {
      await app.pressControl(segment, 'tab');
      await captureScreen(app, `trades-${seedName}-${segment.toLowerCase()}`);
    }
  });
}

test('journal filters, linking and deletion', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl('Trades', 'tab');
  await app.pressControl('Instrument');
  await captureScreen(app, 'journal-filter');
  await app.pressControl('Dismiss');
  await app.pressControl('Search');
  await app.fillFields({ 'Search trades': 'crude' });
  await captureScreen(app, 'journal-no-match');
  await app.pressControl('Clear filters');
  await app.pressControl('Link legs');
  await app.pressControl(/^NIFTY 26300 CE/, 'checkbox');
  await app.pressControl(/^NIFTY 26200 PE/, 'checkbox');
  await captureScreen(app, 'journal-selection');
  await app.pressControl('Link as spread');
  await app.pressControl(/^NIFTY spread/);
  await captureScreen(app, 'journal-spread');
  await app.dragAcross(app.getControl(/^BANKNIFTY JAN FUT/).first(), 0.8, 0.3);
  await captureScreen(app, 'journal-delete');
  await app.pressControl('Delete');
  await captureScreen(app, 'journal-undo');
});

test('stats, calendar and rules', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl('Trades', 'tab');
  await app.pressControl('Stats', 'tab');
  await app.getControl(/^Financial-year report/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'review-breakdown');
  await app.pressControl(/^NIFTY, /);
  await captureScreen(app, 'review-segment-trades');
  await app.pressControl('Back');
  await app.pressControl('Custom');
  await captureScreen(app, 'review-custom-period');
  await app.pressControl('Dismiss');
  await app.pressControl('Calendar', 'tab');
  await app.pressControl(/choose a month/);
  await captureScreen(app, 'review-month-picker');
  await app.pressControl('Dismiss');
  await app.pressControl(/^Tue, 19 Jan/);
  await captureScreen(app, 'review-day-trades');
  await app.pressControl('Back');
  await app.pressControl('Discipline', 'tab');
  await app.pressControl('Edit rules');
  await captureScreen(app, 'review-rules');
});

test('trade detail', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample', records: { trades: LONG_VALUE_TRADES.slice(0, 1) } });
  await app.pressControl('Trades', 'tab');
  for (const [name, row] of Object.entries({
    loss: /^NIFTY 26200 PE/,
    win: /^NIFTY 26300 CE/,
    'long-values': /^HINDUSTAN/,
  })) {
    await app.pressControl(row);
    await captureScreen(app, `detail-${name}`);
    await app.pressControl('Back');
  }
  await app.pressControl(/^SENSEX 86400 CE/);
  await captureScreen(app, 'detail-open');
  await app.pressControl('Close part');
  await app.fillFields({ 'Exit price': '342.5' });
  await captureScreen(app, 'detail-close-part');
  await app.pressControl('Save');
  await app.getControl('Add a leg').scrollIntoViewIfNeeded();
  await captureScreen(app, 'detail-fills');
});

test('expired contracts and reached limits', async ({ app }) => {
  const expiredTrade = buildTrade({ expiry: '2027-01-12', fills: [buildFill('buy', 65, 12, '2027-01-11 14:00')] });
  const losses = ['10:00', '11:00', '12:00', '13:00', '14:54'].map((entryTime) =>
    buildTrade({ qty: 65, exitPrice: 90, entryTime }),
  );
  await openForScreenshots(app, { records: { trades: [expiredTrade, ...losses] } });
  await captureScreen(app, 'home-limits');
  await app.pressControl('Settled at…');
  await captureScreen(app, 'detail-settle');
});
