import type { Draft } from '../records/fields';
import type { Expense } from './schema';

import { compareStrings, groupBy } from '../collections/arrays';
import { addToDate, addToMonth, countDaysInMonth, getMonth } from '../time/calendar';
import { getDayOfMonth } from './spending';

export interface DueBill {
  previousExpense: Expense;
  /** What logging the bill stores. Its id is fixed, so two devices that log one bill end with one expense. */
  expense: Draft<Expense>;
}

function findDueBill(series: Expense[], month: string, previousMonth: string): DueBill | null {
  const newestFirst = series.sort((left, right) => compareStrings(right.date, left.date));
  const previousExpense = newestFirst.find((expense) => getMonth(expense.date) === previousMonth);
  if (!previousExpense?.recurring) return null;

  const { seriesId, categoryId, amount, note } = previousExpense;
  const id = `${seriesId}_${month}`;
  // The id also matches an occurrence that was logged and then moved to another month.
  if (series.some((expense) => expense.id === id || getMonth(expense.date) === month)) return null;

  const originalDay = getDayOfMonth(newestFirst.at(-1)!.date);
  const date = addToDate(`${month}-01`, Math.min(originalDay, countDaysInMonth(month)) - 1, 'days');
  return { previousExpense, expense: { id, seriesId, categoryId, amount, note, date, recurring: true } };
}

/** The previous month's recurring expenses that are not yet logged in `month`, earliest first. */
export function listDueBills(expenses: readonly Expense[], month: string): DueBill[] {
  const previousMonth = addToMonth(month, -1);
  const seriesExpenses = expenses.filter((expense) => expense.seriesId !== null);
  return [...groupBy(seriesExpenses, (expense) => expense.seriesId).values()]
    .flatMap((series) => findDueBill(series, month, previousMonth) ?? [])
    .sort((left, right) => compareStrings(left.expense.date, right.expense.date));
}
