import { buildAsset, buildLoan } from '@niyam/core/testing/wealthBuilders';

import { test } from '../support/fixtures';
import { captureFormStates, LONG_AMOUNT, LONG_NAME } from '../support/formScreenshots';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('net worth: empty and the form', async ({ app }) => {
  await openForScreenshots(app);
  await app.pressControl(/^Net worth/);
  await captureScreen(app, 'net-worth-empty');
  await app.pressControl('Add asset or loan');
  await captureFormStates(app, 'holding-form', {
    submitLabel: 'Save asset',
    fillValidValues: () => app.fillFields({ Name: 'Salary account', 'Current value': '1,42,500' }),
  });
});

test('net worth: filled', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl(/^Net worth/);
  await captureScreen(app, 'net-worth');
  await app.pressControl(/^Stocks/);
  await captureScreen(app, 'net-worth-class');
  await app.pressControl(/^Long-term portfolio/);
  await captureScreen(app, 'holding-form');
  await app.pressControl('Delete asset');
  await app.pressControl('Delete');
  await captureScreen(app, 'net-worth-class-empty');
});

test('net worth: long values on the first day', async ({ app }) => {
  const records = {
    assets: [buildAsset({ name: LONG_NAME, value: LONG_AMOUNT })],
    loans: [buildLoan({ value: 2 * LONG_AMOUNT })],
  };
  await openForScreenshots(app, { records });
  await app.pressControl(/^Net worth/);
  await captureScreen(app, 'net-worth-long-values');
  await app.pressControl(/^Bank accounts/);
  await captureScreen(app, 'net-worth-class-long-values');
});
