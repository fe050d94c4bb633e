import { describe, expect, it } from 'vitest';

import { openTestStore } from '../testing/testStore';
import { buildExpense } from '../testing/wealthBuilders';
import { calculateCategoryShares, createCategoryLookup, deleteCategory, saveCategory } from './categories';
import { SEEDED_CATEGORIES } from './seededCategories';

describe('categories', () => {
  it('counts the expenses of a deleted category in the share of Other', () => {
    const storedCategories = SEEDED_CATEGORIES.map((category) => ({ ...category }));
    const expenses = ['fuel', 'other', 'deleted', 'deleted'].map((categoryId) => buildExpense({ categoryId }));

    expect(calculateCategoryShares(expenses, createCategoryLookup(storedCategories))).toMatchObject([
      { category: { name: 'Other' }, share: 0.75 },
      { category: { name: 'Fuel' }, share: 0.25 },
    ]);
  });

  it('refuses to delete Other', async () => {
    const { store } = await openTestStore();

    await expect(store.runTransaction((transaction) => deleteCategory(transaction, { id: 'other' }))).rejects.toThrow(
      'Other can’t be deleted.',
    );
  });

  it('refuses a name that differs from another only in case', async () => {
    const { store } = await openTestStore();
    const saveName = (name: string) =>
      store.runTransaction((transaction) => saveCategory(transaction, { name, icon: 'house' }));
    await saveName('Rent');

    await expect(saveName('RENT')).rejects.toThrow('You already have a category called Rent.');
  });
});
