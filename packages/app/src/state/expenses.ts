import { atom } from 'jotai';

import { calculateMonthSpending, groupExpensesByMonth } from '@niyam/core/expenses/spending';
import { getMonth } from '@niyam/core/time/calendar';

import { todayAtom } from './clock';
import { expensesAtom } from './collections';

export const expensesByMonthAtom = atom((get) => groupExpensesByMonth(get(expensesAtom)));

export const currentSpendingAtom = atom((get) => {
  const today = get(todayAtom);
  return calculateMonthSpending(get(expensesByMonthAtom).get(getMonth(today)) ?? [], today);
});

/** The month that Expenses shows. Null follows the current month, also across midnight. */
export const pinnedMonthAtom = atom<string | null>(null);
// Once unmounted, as when the journal is erased, Expenses reopens on the current month.
pinnedMonthAtom.onMount = (setMonth) => () => setMonth(null);
