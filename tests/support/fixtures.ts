import type { Page } from '@playwright/test';

import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

/** Errors that libraries log in a browser, whatever the app does. */
const LIBRARY_ERROR_PATTERN = /BackHandler is not supported on web|element\.ref was removed/;

interface Fixtures {
  app: AppDriver;
  /** Another device: a browser context with its own storage and session. */
  secondApp: AppDriver;
  /** Console errors that a test causes on purpose, such as a refused request. Set it with `test.use`. */
  expectedErrorPattern: RegExp | null;
}

/** Returns an array that receives each unexpected console error and uncaught exception of `page`. */
function collectErrors(page: Page, expectedErrorPattern: RegExp | null) {
  const errors: string[] = [];

  function recordError(error: string) {
    if (!LIBRARY_ERROR_PATTERN.test(error) && !expectedErrorPattern?.test(error)) errors.push(error);
  }

  page.on('pageerror', (error) => recordError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') recordError(message.text());
  });
  return errors;
}

/** An unexpected console error or uncaught exception fails the test. */
export const test = baseTest.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],
  async app({ page, expectedErrorPattern }, provideFixture) {
    const errors = collectErrors(page, expectedErrorPattern);
    await provideFixture(new AppDriver(page));
    expect(errors).toEqual([]);
  },
  async secondApp({ browser, expectedErrorPattern }, provideFixture) {
    const page = await browser.newPage();
    const errors = collectErrors(page, expectedErrorPattern);
    await provideFixture(new AppDriver(page));
    await page.close();
    expect(errors).toEqual([]);
  },
});
