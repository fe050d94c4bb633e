import { test } from '../support/fixtures';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('first trade', async ({ app }) => {
  await openForScreenshots(app);
  await app.pressControl('Log trade');
  await captureScreen(app, 'form-empty');
  await app.pressControl('Save trade');
  await captureScreen(app, 'form-field-errors');
  await app.pressControl(/^Instrument/);
  await captureScreen(app, 'form-instrument');
  await app.pressControl('Index future', 'radio');
  await app.pressControl('Choose another expiry');
  await captureScreen(app, 'form-date');
  await app.pressControl('Dismiss');
  await app.pressControl('New tag');
  await captureScreen(app, 'form-new-tag');
  await app.pressControl('Dismiss');
  await app.pressControl('Close');
  await captureScreen(app, 'form-discard');
});

test('filled trade', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl('Log trade');
  await app.fillFields({
    Underlying: 'NIFTY 26300 CE',
    'Entry price': '118.40',
    'Entry time': '1004',
    'Exit price': '141.45',
    'Exit time': '1031',
    'Stop-loss': '105',
  });
  await app.pressControl('One lot more');
  await app.pressControl('Breakout');
  await captureScreen(app, 'form-filled');
  await app.failNextWrite();
  await app.pressControl('Save trade');
  await captureScreen(app, 'form-failed-write');
  await app.pauseWrites();
  await app.pressControl('Save trade');
  await captureScreen(app, 'form-saving');
});
