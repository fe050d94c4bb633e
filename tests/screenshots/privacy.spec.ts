import { test } from '../support/fixtures';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('hidden amounts', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample', deviceState: { amountsHidden: true } });
  await captureScreen(app, 'privacy-hidden-home');
  await app.pressControl('Trades', 'tab');
  await app.pressControl('Stats', 'tab');
  await captureScreen(app, 'privacy-hidden-stats');
  await app.pressControl('Calendar', 'tab');
  await captureScreen(app, 'privacy-hidden-calendar');
});

test('privacy page and broker', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl('Settings');
  await app.pressControl('What leaves your phone');
  await captureScreen(app, 'privacy-page');
  await app.pressControl('Back');
  await app.pressControl(/^Broker/);
  await captureScreen(app, 'settings-broker');
});

test('lock screen', async ({ app }) => {
  await openForScreenshots(app, { deviceState: { appLockEnabled: true } }, { authenticationResult: 'rejected' });
  await captureScreen(app, 'privacy-locked');
});
