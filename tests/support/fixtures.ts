import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

/** Errors that libraries log in a browser, whatever the app does. */
const LIBRARY_ERROR_PATTERN = /BackHandler is not supported on web|element\.ref was removed/;

interface Fixtures {
  app: AppDriver;
  /** Console errors that a test causes on purpose, such as a refused request. Set it with `test.use`. */
  expectedErrorPattern: RegExp | null;
}

/** Any other console error or uncaught exception fails the test. */
export const test = baseTest.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],
  async app({ page, expectedErrorPattern }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await provideFixture(new AppDriver(page));
    expect(errors.filter((error) => !LIBRARY_ERROR_PATTERN.test(error) && !expectedErrorPattern?.test(error))).toEqual(
      [],
    );
  },
});
