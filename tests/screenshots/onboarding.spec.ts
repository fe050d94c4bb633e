import { test } from '../support/fixtures';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('onboarding', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'fresh' });
  await captureScreen(app, 'onboarding-welcome');
  await app.pressControl('Get started');
  await captureScreen(app, 'onboarding-setup');
  await app.fillFields({ 'Daily trade limit': '0' });
  await app.pressControl('Start my journal');
  await app.pressControl(/^Broker/);
  await captureScreen(app, 'onboarding-field-error');
});
