import type { AppDriver } from '../support/appDriver';

import { expect } from '@playwright/test';

import { THEMES } from '@niyam/app/theme/themes';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';

import { test } from '../support/fixtures';
import { countPixels } from '../support/pixels';

const { colors } = THEMES.dark;
const TRADES = [
  buildTrade({ strike: 26100, pnlRupees: -700, entryTime: '2026-12-30 10:00' }),
  buildTrade({ strike: 26200, pnlRupees: -200, entryTime: '2027-01-07 10:00' }),
  buildTrade({ strike: 26250, pnlRupees: 100, entryTime: '2027-01-11 10:00' }),
  buildTrade({ strike: 26300, pnlRupees: 2000, entryTime: '2027-01-15 10:00' }),
];

async function openSegment(app: AppDriver, segment: string, trades = TRADES) {
  await app.openApp({ records: { trades } });
  await app.pressControl('Trades', 'tab');
  await app.pressControl(segment, 'tab');
}

test('a closed trade in the last-used underlying takes a strike, two prices and 5 taps', async ({ app, page }) => {
  await app.openApp({
    records: { trades: [buildTrade({ underlying: 'SENSEX', strike: 86000, qty: 50, entryTime: '2027-01-18 10:00' })] },
  });

  await app.pressControl('Log trade');
  for (const [label, text] of Object.entries({ Strike: '86400', 'Entry price': '310', 'Exit price': '342.5' })) {
    await app.getField(label).click({ delay: 50 });
    await page.keyboard.type(text, { delay: 20 });
  }
  await app.pressControl('Save trade');

  await app.pressControl('Trades', 'tab');
  await expect(app.getControl('SENSEX 86400 CE, Long, 2 lots · 310.00 → 342.50, +₹1,625')).toBeVisible();
});

test('a saved trade survives a reload', async ({ app, page }) => {
  await app.openApp();
  await app.pressControl('Log trade');
  await app.fillFields({ Strike: '26300', 'Entry price': '100', 'Exit price': '110' });
  await app.pressControl('Save trade');
  await app.getControl('Log trade').waitFor();
  await page.reload();

  await expect(app.getControl(/^Today’s net P&L: \+₹650,/)).toBeVisible();
});

test('a swipe deletes a trade after a confirmation', async ({ app }) => {
  await openSegment(app, 'Journal');
  await app.dragAcross(app.getControl(/^NIFTY 26300 CE/), 0.8, 0.3);
  await app.pressControl('Delete');

  await expect(app.getControl('Undo')).toBeVisible();
  await expect(app.getControl(/^NIFTY 26\d+ CE/)).toHaveCount(3);
});

test('a row opens after its swipe is cancelled', async ({ app }) => {
  await openSegment(app, 'Journal');
  await app.dragAcross(app.getControl(/^NIFTY 26300 CE/), 0.8, 0.3);
  await app.pressControl('Cancel');
  await app.pressControl(/^NIFTY 26300 CE/);

  await expect(app.getControl('Edit trade')).toBeVisible();
});

test('the equity curve takes the loss colour below zero', async ({ app }) => {
  await openSegment(app, 'Stats');
  const chart = app.getControl(/^Equity curve/, 'img');

  await expect.poll(() => countPixels(chart, colors.profit)).toBeGreaterThan(100);
  await expect.poll(() => countPixels(chart, colors.loss)).toBeGreaterThan(100);
});

test('a horizontal drag shows the crosshair’s tags', async ({ app }) => {
  await openSegment(app, 'Stats');
  const chart = app.getControl(/^Equity curve/, 'img');
  await expect.poll(() => countPixels(chart, colors.profit)).toBeGreaterThan(100);
  expect(await countPixels(chart, colors.text)).toBe(0);

  await app.dragAcross(chart, 0.2, 0.5);

  await expect.poll(() => countPixels(chart, colors.text)).toBeGreaterThan(1000);
});

test('a tap on a monthly bar shows its value', async ({ app }) => {
  await openSegment(app, 'Stats');
  await app.pressControl('December 2026: −₹700');

  await expect(app.getText('Monthly P&L · Dec 2026')).toBeVisible();
});

test('the calendar outlines only the best and worst days', async ({ app }) => {
  await openSegment(app, 'Calendar');

  await expect.poll(() => countPixels(app.getControl(/best day$/), colors.profit)).toBeGreaterThan(100);
  expect(await countPixels(app.getControl(/worst day$/), colors.loss)).toBeGreaterThan(100);
  expect(await countPixels(app.getControl(/^Mon, 11 Jan/), colors.profit)).toBe(0);
});

test.describe('on a device in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('the calendar shows an exit at 09:20 IST on its IST day', async ({ app }) => {
    await openSegment(app, 'Calendar', [buildTrade({ entryTime: '2026-06-01 09:20' })]);

    await expect(app.getControl(/^Mon, 1 Jun, \+₹10,/)).toBeVisible();
  });

  test('the date picker returns the day that was tapped', async ({ app }) => {
    await app.openApp();
    await app.pressControl('Log trade');
    await app.pressControl('Entry date: today');
    await app.page.getByTestId('react-native-paper-dates-day-2027-0-12').click();

    await expect(app.getControl('Entry date: 12 Jan')).toBeVisible();
  });
});
