import type { Draft } from '../records/fields';
import type { ExpenseCategory } from './schema';

/** Stands for every deleted category, so it cannot be deleted itself. */
export const OTHER_CATEGORY: Draft<ExpenseCategory> = { id: 'other', name: 'Other', icon: 'shapes' };

/** The ids are fixed, so that two devices that sync end with one set of categories. */
export const SEEDED_CATEGORIES: readonly Draft<ExpenseCategory>[] = [
  { id: 'fuel', name: 'Fuel', icon: 'fuel' },
  { id: 'groceries', name: 'Groceries', icon: 'shopping-basket' },
  { id: 'bills', name: 'Bills', icon: 'receipt-indian-rupee' },
  { id: 'dining', name: 'Dining', icon: 'utensils' },
  OTHER_CATEGORY,
];
