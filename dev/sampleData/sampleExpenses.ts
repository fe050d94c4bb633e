import type { Expense } from '@niyam/core/expenses/schema';
import type { Transaction } from '@niyam/core/storage/transaction';

import { createRandom } from '@niyam/core/testing/random';
import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { addToMonth, getMonth } from '@niyam/core/time/calendar';
import { DAY_MS, getIstDate } from '@niyam/core/time/ist';

const PURCHASES = [
  { categoryId: 'groceries', note: 'Weekly shop', rupees: 1_700 },
  { categoryId: 'groceries', note: 'Milk and vegetables', rupees: 320 },
  { categoryId: 'groceries', note: 'Fruit', rupees: 260 },
  { categoryId: 'dining', note: 'Lunch', rupees: 380 },
  { categoryId: 'dining', note: 'Chai and snacks', rupees: 120 },
  { categoryId: 'dining', note: 'Dinner out', rupees: 1_300 },
  { categoryId: 'fuel', note: 'Petrol', rupees: 1_400 },
  { categoryId: 'other', note: 'Pharmacy', rupees: 450 },
];
const MONTHLY_BILLS = [
  { seriesId: 'rent', note: 'Rent', amount: 18_000_00, day: '02' },
  { seriesId: 'broadband', note: 'Broadband', amount: 999_00, day: '18' },
  { seriesId: 'electricity', note: 'Electricity', amount: 2_150_00, day: '25' },
];

/** Seeded non-recurring expenses, spread evenly over the year that ends at `endTimeMs`. */
export function generateExpenses(seed: number, expenseCount: number, endTimeMs: number): Expense[] {
  const getRandom = createRandom(seed);
  return Array.from({ length: expenseCount }, (_, index) => {
    const { rupees, ...fields } = PURCHASES[Math.floor(getRandom() * PURCHASES.length)]!;
    const date = getIstDate(endTimeMs - Math.floor((index * 365) / expenseCount) * DAY_MS);
    return buildExpense({ ...fields, date, amount: 100 * Math.round(rupees * (0.7 + 0.6 * getRandom())) });
  });
}

/** A year of purchases and monthly bills. A bill whose day has not come this month is left due. */
export function addSampleExpenses(transaction: Transaction): void {
  const today = getIstDate(transaction.nowMs);
  const months = Array.from({ length: 12 }, (_, index) => addToMonth(getMonth(today), -index));
  const bills = months.flatMap((month) =>
    MONTHLY_BILLS.map(({ day, ...fields }) =>
      buildExpense({ ...fields, categoryId: 'bills', date: `${month}-${day}` }),
    ),
  );
  for (const expense of [...generateExpenses(5, 480, transaction.nowMs), ...bills]) {
    if (expense.date <= today) transaction.putRecord('expenses', expense);
  }
}
