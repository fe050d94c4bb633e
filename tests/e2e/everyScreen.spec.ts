import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/appDriver';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

/** The name of a button, or of a tab. */
type Step = string | RegExp | { tab: string };

/** Each route starts on Home with the sample data. Together they open every screen of a signed-out journal. */
const ROUTES: Record<string, Step[]> = {
  trades: [
    'Log trade',
    'New tag',
    'Dismiss',
    'Close',
    { tab: 'Trades' },
    /^NIFTY 26300 CE/,
    /^Sold 130/,
    'Close',
    'Back',
    /^SENSEX 86400 CE/,
    'Back',
    'Result',
    'Dismiss',
    'Search',
    'Link legs',
    'Import trades',
  ],
  review: [
    { tab: 'Trades' },
    { tab: 'Stats' },
    /^NIFTY, /,
    'Back',
    /^Financial-year report/,
    'Back',
    { tab: 'Calendar' },
    /^Tue, 19 Jan/,
    'Back',
    { tab: 'Discipline' },
    'Edit rules',
    'Close',
    { tab: 'Home' },
    /^Today’s briefing/,
    'Earlier briefings',
  ],
  goals: [
    { tab: 'Goals' },
    'Archived goals',
    'Back',
    'Add goal',
    'Close',
    /^Ladakh trip/,
    'Add money',
    'Close',
    'Withdraw',
    'Close',
    'Delete goal',
  ],
  money: [
    { tab: 'Money' },
    'Add expense',
    /^Category/,
    'Close',
    'Edit categories',
    'Add category',
    'Close',
    'Back',
    { tab: 'Net worth' },
    /^Stocks/,
    /^Long-term portfolio/,
  ],
  health: [/^Health/, 'Add workout', 'Close', 'Enter steps', 'Close', 'Daily targets'],
  settings: [
    'Settings',
    /^Broker/,
    'Close',
    /^Daily reminder/,
    'Close',
    /^Default allocation/,
    'Close',
    'Restore a backup',
    'Back',
    'What leaves your phone',
    'Back',
    'About Niyam',
    'Back',
    /^Sync/,
    'Sign in',
  ],
};

/** Runs `findFaults` on Home and after each step, and returns each fault with the step that showed it. */
async function collectFaults(app: AppDriver, steps: Step[], findFaults: (page: Page) => Promise<string[]>) {
  const faults = await findFaults(app.page);
  for (const step of steps) {
    const isTab = typeof step === 'object' && 'tab' in step;
    const name = isTab ? step.tab : step;
    await app.pressControl(name, isTab ? 'tab' : 'button');
    faults.push(...(await findFaults(app.page)).map((fault) => `After ${name}: ${fault}`));
  }
  return faults;
}

/** In a browser, every pressable view and text input is focusable. */
function findUnlabelledControls(page: Page) {
  return page
    .locator('[tabindex="0"], button, input, textarea')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => !control.ariaLabel || !(control.role || control.matches('input, textarea')))
        .map((control) => control.outerHTML.slice(0, 200)),
    );
}

/** Rupee amounts, and the calendar's short amounts, in text and in accessibility labels. */
function findAmounts(page: Page) {
  return page.evaluate(() => {
    const labels = Array.from(document.querySelectorAll('[aria-label]'), (element) => element.ariaLabel);
    return [...([document.body.innerText, ...labels].join('\n').match(/.*(₹ ?\d|\d(K|L|Cr)\b).*/g) ?? [])];
  });
}

for (const [routeName, steps] of Object.entries(ROUTES)) {
  test(`every control has a role and a label: ${routeName}`, async ({ app }) => {
    await app.openApp({ scenario: 'sample' });

    expect(await collectFaults(app, steps, findUnlabelledControls)).toEqual([]);
  });

  test(`Hide amounts covers every amount: ${routeName}`, async ({ app }) => {
    await app.openApp({ scenario: 'sample' });
    await app.pressControl('Hide amounts', 'switch');
    await expect(app.getControl('Hide amounts', 'switch')).toBeChecked();

    expect(await collectFaults(app, steps, findAmounts)).toEqual([]);
  });
}
