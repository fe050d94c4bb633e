import type { Draft } from '../records/fields';
import type { Transaction } from '../storage/transaction';
import type { CategoryValues } from './forms';
import type { Expense, ExpenseCategory } from './schema';

import { compareStrings, groupBy } from '../collections/arrays';
import { UserFacingError } from '../errors';
import { createId } from '../records/fields';
import { OTHER_CATEGORY } from './seededCategories';
import { sumExpenses } from './spending';

export type CategoryLookup = (categoryId: string) => Draft<ExpenseCategory>;

export interface CategoryShare {
  category: Draft<ExpenseCategory>;
  amount: number;
  /** From 0 to 1. */
  share: number;
}

/** The returned function resolves a deleted category to "Other". */
export function createCategoryLookup(categories: readonly Draft<ExpenseCategory>[]): CategoryLookup {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  return (categoryId) => categoriesById.get(categoryId) ?? categoriesById.get(OTHER_CATEGORY.id) ?? OTHER_CATEGORY;
}

/** By name, with "Other" last. */
export function sortCategories(categories: readonly ExpenseCategory[]): ExpenseCategory[] {
  return [...categories].sort(
    (left, right) =>
      Number(left.id === OTHER_CATEGORY.id) - Number(right.id === OTHER_CATEGORY.id) ||
      compareStrings(left.name.toLowerCase(), right.name.toLowerCase()),
  );
}

/** Largest first. */
export function calculateCategoryShares(expenses: readonly Expense[], getCategory: CategoryLookup): CategoryShare[] {
  const total = sumExpenses(expenses);
  const expensesByCategory = groupBy(expenses, (expense) => getCategory(expense.categoryId));
  return Array.from(expensesByCategory, ([category, categoryExpenses]) => {
    const amount = sumExpenses(categoryExpenses);
    return { category, amount, share: amount / total };
  }).sort((left, right) => right.amount - left.amount);
}

export function saveCategory(transaction: Transaction, values: CategoryValues, id = createId()): void {
  const duplicate = transaction
    .getRecords('expenseCategories')
    .find((category) => category.id !== id && category.name.toLowerCase() === values.name.toLowerCase());
  if (duplicate) throw new UserFacingError(`You already have a category called ${duplicate.name}.`);
  transaction.putRecord('expenseCategories', { id, ...values });
}

/** Its expenses keep their `categoryId`, so an undo returns them to the category. */
export function deleteCategory(transaction: Transaction, { id }: Pick<ExpenseCategory, 'id'>): void {
  if (id === OTHER_CATEGORY.id) throw new UserFacingError('Other can’t be deleted.');
  transaction.deleteRecord('expenseCategories', id);
}
