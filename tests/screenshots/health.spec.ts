import { buildGymSession, buildHealthEntry } from '@niyam/core/testing/wealthBuilders';

import { test } from '../support/fixtures';
import { captureFormStates, LONG_NAME } from '../support/formScreenshots';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('health: empty and the workout form', async ({ app }) => {
  await openForScreenshots(app);
  await app.pressControl(/^Health/);
  await captureScreen(app, 'health-empty');
  await app.pressControl('Add workout');
  await captureFormStates(app, 'workout-form', {
    submitLabel: 'Save workout',
    fillValidValues: () => app.fillFields({ Workout: 'Run', Duration: '32' }),
  });
});

test('health: filled and the steps form', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl(/^Health/);
  await captureScreen(app, 'health');
  await app.pressControl('Enter steps');
  await app.fillFields({ Steps: '100001' });
  await captureFormStates(app, 'steps-form', {
    submitLabel: 'Save steps',
    fillValidValues: () => app.fillFields({ Steps: '7500' }),
  });
});

test('health: values at their limits, and the targets', async ({ app }) => {
  const records = {
    healthEntries: [buildHealthEntry('water', 30), buildHealthEntry('steps', 100_000)],
    gymSessions: [buildGymSession({ workout: LONG_NAME, minutes: 1_440 })],
  };
  await openForScreenshots(app, { records });
  await app.pressControl(/^Health/);
  await captureScreen(app, 'health-long-values');
  await app.pressControl('Daily targets');
  await captureScreen(app, 'health-targets');
});
