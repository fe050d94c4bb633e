import { parseIstTime } from '@niyam/core/testing/time';
import { buildExpense } from '@niyam/core/testing/wealthBuilders';

import { test } from '../support/fixtures';
import { captureFormStates, LONG_AMOUNT, LONG_NAME } from '../support/formScreenshots';
import { captureScreen, openForScreenshots } from '../support/screenshots';

test('expenses: empty and the form', async ({ app }) => {
  await openForScreenshots(app);
  await app.pressControl('Money', 'tab');
  await captureScreen(app, 'expenses-empty');
  await app.pressControl('Add expense');
  await captureFormStates(app, 'expense-form', {
    submitLabel: 'Save expense',
    async fillValidValues() {
      await app.fillFields({ Amount: '2,200' });
      await app.pressControl(/^Category/);
      await captureScreen(app, 'expense-form');
      await app.pressControl('Fuel', 'radio');
    },
  });
});

test('expenses: filled', async ({ app }) => {
  await openForScreenshots(app, { scenario: 'sample' });
  await app.pressControl('Money', 'tab');
  await captureScreen(app, 'expenses');
  await app.pressControl(/^By category/);
  await captureScreen(app, 'expenses-by-category');
  await app.pressControl('Dismiss');
  await app.pressControl('Previous month');
  await captureScreen(app, 'expenses-past-month');
  await app.pressControl('Edit categories');
  await captureScreen(app, 'categories');
  await app.pressControl('Add category');
  await captureFormStates(app, 'category-form', {
    submitLabel: 'Save category',
    fillValidValues: () => app.fillFields({ Name: 'Shopping' }),
  });
});

test('expenses: long values on the 2nd of the month', async ({ app }) => {
  const records = {
    expenseCategories: [{ id: 'education', name: LONG_NAME, icon: 'graduation-cap' }],
    expenses: [buildExpense({ categoryId: 'education', amount: LONG_AMOUNT, date: '2027-01-02', note: LONG_NAME })],
  };
  await openForScreenshots(app, { records }, { nowMs: parseIstTime('2027-01-02 15:00') });
  await app.pressControl('Money', 'tab');
  await captureScreen(app, 'expenses-long-values');
  await app.pressControl('Previous month');
  await captureScreen(app, 'expenses-empty-month');
});

test('expenses: a due bill', async ({ app }) => {
  const bill = buildExpense({ categoryId: 'bills', note: 'Electricity', seriesId: 'power', date: '2026-12-05' });
  await openForScreenshots(app, { records: { expenses: [bill] } });
  await app.pressControl('Money', 'tab');
  await app.pressControl(/^Electricity/);
  await captureScreen(app, 'expense-form-due-bill');
});
