import { buildContribution, buildStoredGoal } from '@niyam/core/testing/wealthBuilders';

import { test } from '../support/fixtures';
import { captureFormStates, LONG_AMOUNT, LONG_NAME } from '../support/formScreenshots';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('goals: empty and the form', async ({ app }) => {
  await openForScreenshots(app);
  await app.pressControl('Goals', 'tab');
  await captureScreen(app, 'goals-empty');
  await app.pressControl('Archived goals');
  await captureScreen(app, 'goals-archived-empty');
  await app.pressControl('Back');
  await app.pressControl('Add goal');
  await captureScreen(app, 'goal-form');
  await captureFormStates(app, 'goal-form', {
    submitLabel: 'Save goal',
    fillValidValues: () => app.fillFields({ 'Target amount': '3,00,000' }),
  });
});

test('goals: filled', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl('Goals', 'tab');
  await captureScreen(app, 'goals');
  await app.pressControl(/^Ladakh trip/);
  await captureScreen(app, 'goal-detail');
  await app.pressControl('Delete goal');
  await captureScreen(app, 'goal-delete');
  await app.pressControl('Cancel');
  await app.pressControl('Edit goal');
  await app.fillFields({ Allocation: '90' });
  await app.pressControl('Save goal');
  await captureScreen(app, 'goal-form-cap');
});

test('goals: achieved', async ({ app }) => {
  await openForScreenshots(app, { records: { goals: [buildStoredGoal()] } });
  await app.pressControl('Goals', 'tab');
  await app.pressControl(/^New car/);
  await captureScreen(app, 'goal-detail-empty');
  await app.pressControl('Add money');
  await app.pressControl(/^Remaining/);
  await captureScreen(app, 'goal-add-money');
  await app.pressControl('Add money');
  await captureScreen(app, 'goal-achieved');
  await app.pressControl('Done');
  await captureScreen(app, 'goal-detail-achieved');
  await app.pressControl('Withdraw');
  await captureFormStates(app, 'goal-withdraw', {
    submitLabel: 'Used it',
    fillValidValues: () => app.pressControl(/^All/),
  });
});

test('goals: long values, a negative balance and more than 100% allocated', async ({ app }) => {
  const goals = [
    buildStoredGoal({
      id: 'a',
      type: 'child',
      name: LONG_NAME,
      target: 2 * LONG_AMOUNT,
      allocPct: 70,
      targetDate: '2028-06-30',
    }),
    buildStoredGoal({ id: 'b', allocPct: 50 }),
    buildStoredGoal({ id: 'c', type: 'travel', name: 'Goa', status: 'archived' }),
  ];
  const goalContributions = [buildContribution('a', LONG_AMOUNT), buildContribution('b', -100_00)];
  await openForScreenshots(app, { records: { goals, goalContributions } });
  await app.pressControl('Goals', 'tab');
  await captureScreen(app, 'goals-long-values');
  await app.pressControl('Archived goals');
  await captureScreen(app, 'goals-archived');
  await app.pressControl('Back');
  await app.pressControl(/^Higher education/);
  await captureScreen(app, 'goal-detail-long-values');
});
