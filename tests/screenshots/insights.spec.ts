import { test } from '../support/fixtures';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('insights without trades', async ({ app }) => {
  await openForScreenshots(app);
  await app.pressControl(/^Today’s briefing/);
  await captureScreen(app, 'insights-empty');
});

test('insights', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl(/^Today’s briefing/);
  await captureScreen(app, 'insights-local');
  await app.getText(/not investment advice/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'insights-coaching');
  await app.pressControl(/^Generate/);
  await captureScreen(app, 'insights-consent');
  await app.pressControl('Allow');
  await app.getText('AI').waitFor();
  await captureScreen(app, 'insights-ai');
  await app.setOnline(false);
  await app.pressControl(/^Generate/);
  await captureScreen(app, 'insights-offline');
  await app.pressControl('Earlier briefings');
  await captureScreen(app, 'insights-history');
});
