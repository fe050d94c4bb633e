import { atom } from 'jotai';

import { createCategoryLookup, sortCategories } from '@niyam/core/expenses/categories';
import { listDueBills } from '@niyam/core/expenses/dueBills';
import { getMonth } from '@niyam/core/time/calendar';

import { todayAtom } from '../../state/clock';
import { expenseCategoriesAtom, expensesAtom } from '../../state/collections';
import { expensesByMonthAtom, pinnedMonthAtom } from '../../state/expenses';

export const sortedCategoriesAtom = atom((get) => sortCategories(get(expenseCategoriesAtom)));
export const categoryLookupAtom = atom((get) => createCategoryLookup(get(expenseCategoriesAtom)));

export const selectedMonthAtom = atom(
  (get) => get(pinnedMonthAtom) ?? getMonth(get(todayAtom)),
  (get, set, month: string) => set(pinnedMonthAtom, month === getMonth(get(todayAtom)) ? null : month),
);

export const selectedExpensesAtom = atom((get) => get(expensesByMonthAtom).get(get(selectedMonthAtom)) ?? []);

export const dueBillsAtom = atom((get) => listDueBills(get(expensesAtom), getMonth(get(todayAtom))));
