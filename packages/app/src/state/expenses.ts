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
