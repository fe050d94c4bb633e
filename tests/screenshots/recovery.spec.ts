import { test } from '../support/fixtures';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('corrupt chunk', async ({ app }) => {
  await openForScreenshots(app, { rawEntries: { 'trades/0': '{"records":[' } });
  await captureScreen(app, 'recovery-corrupt');
});

test('newer format', async ({ app }) => {
  await openForScreenshots(app, { rawEntries: { formatVersion: '99' } });
  await captureScreen(app, 'recovery-newer-format');
});

test.describe('render error', () => {
  test.use({ expectedErrorPattern: /TypeError/ });

  test('crash screen', async ({ app }) => {
    await openForScreenshots(app, {
      rawEntries: { 'trades/0': '{"records":[{"id":"a","spreadId":null}],"dirtyIds":[]}' },
    });
    await captureScreen(app, 'recovery-crash');
  });
});
