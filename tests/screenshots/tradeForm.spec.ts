import { buildTrade } from '@niyam/core/testing/tradeBuilders';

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

test('open spread', async ({ app }) => {
  const leg = { qty: 130, exitPrice: null, spreadId: 'condor' };
  const trades = [
    buildTrade({ ...leg, side: 'short', strike: 26500, entryPrice: 60 }),
    buildTrade({ ...leg, strike: 26700, entryPrice: 20, entryTime: '09:31' }),
    buildTrade({
      ...leg,
      side: 'short',
      optionType: 'PE',
      strike: 26100,
      entryPrice: 55,
      stopLoss: 80,
      entryTime: '09:32',
    }),
    buildTrade({ ...leg, optionType: 'PE', strike: 25900, entryPrice: 25, entryTime: '09:33' }),
  ];
  await openForScreenshots(app, { records: { trades } });
  await app.pressControl('Trades', 'tab');
  await app.pressControl(/^NIFTY spread/);
  await captureScreen(app, 'journal-open-spread');
  await app.pressControl('Add a leg');
  await captureScreen(app, 'form-leg');
  await app.pressControl('Close');
  await app.getControl('Trades', 'heading').waitFor();
  await app.pressControl('Close');
  await app.fillFields({ 'Price of NIFTY 26500 CE': '31.50', 'Price of NIFTY 26700 CE': '4.20' });
  await captureScreen(app, 'form-close-spread');
  await app.fillFields({ 'Price of NIFTY 26100 PE': '92' });
  await captureScreen(app, 'form-close-spread-stop-missed');
});
