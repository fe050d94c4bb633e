import type { Page } from '@playwright/test';

import { expect } from '@playwright/test';

import { THEMES } from '@niyam/app/theme/themes';

import { test } from '../support/fixtures';
import { countPixels } from '../support/pixels';

const { colors } = THEMES.dark;

/** React reports each commit to its DevTools hook, in production builds too. Call it before the page loads. */
async function installCommitCounter(page: Page) {
  await page.addInitScript(() => {
    const hook = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => performance.mark('reactCommit') };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  return () => page.evaluate(() => performance.getEntriesByName('reactCommit').length);
}

test('dragging a chart’s crosshair causes no React render', async ({ app, page }) => {
  const countCommits = await installCommitCounter(page);
  await app.openApp({ scenario: 'sample' });
  await app.pressControl('Trades', 'tab');
  await app.pressControl('Stats', 'tab');
  const chart = app.getControl(/^Equity curve/, 'img');
  await expect.poll(() => countPixels(chart, colors.profit)).toBeGreaterThan(100);
  // In a browser, the tab renders when it loses the focus and the pointer.
  await app.getControl('Stats', 'tab').blur();
  await chart.hover();
  const initialCommitCount = await countCommits();

  await app.dragAcross(chart, 0.2, 0.5);
  await expect.poll(() => countPixels(chart, colors.text)).toBeGreaterThan(1000);

  expect(initialCommitCount).toBeGreaterThan(0);
  expect(await countCommits()).toBe(initialCommitCount);
});

test('start-up loads neither Firebase nor the XLSX reader', async ({ app, page }) => {
  const scriptTexts: Promise<string>[] = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scriptTexts.push(response.text());
  });

  await app.openApp({ scenario: 'sample' });
  await page.waitForLoadState('networkidle');

  const markers = (await Promise.all(scriptTexts)).join().match(/Log trade|FirebaseError|SheetJS/g);
  expect([...new Set(markers)]).toEqual(['Log trade']);
});
