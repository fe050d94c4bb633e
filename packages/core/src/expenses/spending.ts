import type { Expense } from './schema';

import { groupBy, sumBy } from '../collections/arrays';
import { roundToRupee } from '../currency/paise';
import { countDaysInMonth, getMonth, getMonthRange } from '../time/calendar';
import { convertDateToDayNumber, convertDayNumberToDate } from '../time/ist';

const FIRST_FORECAST_DAY = 3;

export interface MonthSpending {
  /** Up to and including today. */
  spent: number;
  /** Null before FIRST_FORECAST_DAY. */
  forecast: number | null;
}

export function sumExpenses(expenses: readonly Pick<Expense, 'amount'>[]): number {
  return sumBy(expenses, (expense) => expense.amount);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function groupExpensesByMonth(expenses: readonly Expense[]): ReadonlyMap<string, readonly Expense[]> {
  return groupBy(expenses, (expense) => getMonth(expense.date));
}

/**
 * `monthExpenses` are those of the month of `today`. Each counts once, and the daily average of the non-recurring ones
 * up to `today` is added for each remaining day. That addition is rounded to whole rupees.
 */
export function calculateMonthSpending(monthExpenses: readonly Expense[], today: string): MonthSpending {
  const pastExpenses = monthExpenses.filter((expense) => expense.date <= today);
  const spent = sumExpenses(pastExpenses);
  const elapsedDays = getDayOfMonth(today);
  if (elapsedDays < FIRST_FORECAST_DAY) return { spent, forecast: null };

  const dailyAverage = sumExpenses(pastExpenses.filter((expense) => !expense.recurring)) / elapsedDays;
  const remainingDays = countDaysInMonth(getMonth(today)) - elapsedDays;
  return { spent, forecast: sumExpenses(monthExpenses) + roundToRupee(dailyAverage * remainingDays) };
}

/** The running total by day number, from the first day of the month of `lastDate` to `lastDate`. */
export function calculateCumulativeSpending(monthExpenses: readonly Expense[], lastDate: string): Map<number, number> {
  const expensesByDate = groupBy(monthExpenses, (expense) => expense.date);
  const firstDay = convertDateToDayNumber(getMonthRange(getMonth(lastDate)).startDate);
  const lastDay = convertDateToDayNumber(lastDate);
  const totalByDay = new Map<number, number>();
  let total = 0;
  for (let dayNumber = firstDay; dayNumber <= lastDay; dayNumber++) {
    total += sumExpenses(expensesByDate.get(convertDayNumberToDate(dayNumber)) ?? []);
    totalByDay.set(dayNumber, total);
  }
  return totalByDay;
}
