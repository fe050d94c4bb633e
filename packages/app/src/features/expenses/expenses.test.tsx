import type { Expense } from '@niyam/core/expenses/schema';

import { screen } from '@testing-library/react-native';

import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { deleteRow, fillFields, pressControl, renderApp } from '@niyam/dev/testing/renderApp';

const DECEMBER_RENT = buildExpense({ categoryId: 'bills', note: 'Rent', seriesId: 'rent', date: '2026-12-05' });

async function openExpenses(expenses: Expense[] = []) {
  await renderApp({ records: { expenses } });
  await pressControl('Money', 'tab');
}

async function addExpense(amount: string, category: string) {
  await pressControl('Add expense');
  await fillFields({ Amount: amount });
  await pressControl(/^Category/);
  await pressControl(category, 'radio');
  await pressControl('Save expense');
}

describe('Expenses', () => {
  it('saves an expense from only an amount and a category', async () => {
    await openExpenses();
    await addExpense('2,200', 'Fuel');

    expect(await screen.findByRole('button', { name: 'Fuel, ₹2,200' })).toBeOnTheScreen();
  });

  it('asks for a category', async () => {
    await openExpenses();
    await pressControl('Add expense');
    await fillFields({ Amount: '100' });
    await pressControl('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a category');
  });

  it('shows an edit in the list', async () => {
    await openExpenses([buildExpense()]);
    await pressControl('Groceries, ₹500');
    await fillFields({ Amount: '650.50', Note: 'Fruit' });
    await pressControl('Save expense');

    expect(await screen.findByRole('button', { name: 'Groceries, Fruit, ₹650.50' })).toBeOnTheScreen();
  });

  it('closes the form when its expense is deleted', async () => {
    await openExpenses([buildExpense()]);
    await pressControl('Groceries, ₹500');
    await pressControl('Delete expense');
    await pressControl('Delete');

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  });

  it('brings a deleted expense back on Undo', async () => {
    await openExpenses([buildExpense()]);
    await deleteRow('Groceries, ₹500');
    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Groceries, ₹500' })).toBeOnTheScreen();
  });

  it('shows the category shares of the chosen month', async () => {
    await openExpenses([buildExpense(), buildExpense({ categoryId: 'fuel', date: '2026-12-31' })]);
    await pressControl('Previous month');

    expect(screen.getByRole('button', { name: 'By category: Fuel 100%' })).toBeOnTheScreen();
  });

  it('logs a due bill with one tap', async () => {
    await openExpenses([DECEMBER_RENT]);
    await pressControl('Log Rent as paid');

    expect(await screen.findByRole('button', { name: 'Bills, Rent · monthly, ₹500' })).toBeOnTheScreen();
  });

  it('logs a due bill at another amount', async () => {
    await openExpenses([DECEMBER_RENT]);
    await pressControl(/^Rent, Due 5 Jan/);
    await fillFields({ Amount: '650' });
    await pressControl('Save expense');

    expect(await screen.findByRole('button', { name: 'Bills, Rent · monthly, ₹650' })).toBeOnTheScreen();
  });

  it('stops listing a bill that is no longer paid', async () => {
    await openExpenses([DECEMBER_RENT]);
    await pressControl(/^Rent, Due 5 Jan/);
    await pressControl('I no longer pay this bill');

    expect(await screen.findByRole('button', { name: 'Add expense' })).toBeOnTheScreen();
    expect(screen.queryByText('Due this month')).not.toBeOnTheScreen();
  });

  it('returns to the current month when Home’s card opens it', async () => {
    await openExpenses([DECEMBER_RENT]);
    await pressControl('Previous month');
    await pressControl('Home', 'tab');
    await pressControl(/^Spent in Jan/);

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('offers a new category in the expense form', async () => {
    await openExpenses();
    await pressControl('Edit categories');
    await pressControl('Add category');
    await fillFields({ Name: 'Rent' });
    await pressControl('House', 'radio');
    await pressControl('Save category');
    await pressControl('Back');
    await addExpense('18000', 'Rent');

    expect(await screen.findByRole('button', { name: 'Rent, ₹18,000' })).toBeOnTheScreen();
  });

  it('lists an expense of a deleted category under Other', async () => {
    await openExpenses([buildExpense()]);
    await pressControl('Edit categories');
    await deleteRow('Groceries');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Other, ₹500' })).toBeOnTheScreen();
  });
});
