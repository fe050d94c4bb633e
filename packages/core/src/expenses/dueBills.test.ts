import type { Expense } from './schema';

import { describe, expect, it } from 'vitest';

import { openTestStore } from '../testing/testStore';
import { buildExpense } from '../testing/wealthBuilders';
import { saveExpense } from './actions';
import { listDueBills } from './dueBills';

const januaryRent = buildExpense({ seriesId: 'rent', date: '2027-01-31' });
const februaryRent = buildExpense({ id: 'rent_2027-02', seriesId: 'rent', date: '2027-02-28' });

function listDueDates(expenses: readonly Expense[], month: string) {
  return listDueBills(expenses, month).map((bill) => bill.expense.date);
}

describe('listDueBills', () => {
  it('makes rent of 31 January due on 28 February', () => {
    expect(listDueDates([januaryRent], '2027-02')).toEqual(['2027-02-28']);
  });

  it('returns to the 31st in March', () => {
    expect(listDueDates([januaryRent, februaryRent], '2027-03')).toEqual(['2027-03-31']);
  });

  it('builds the id from the series and the month', () => {
    expect(listDueBills([januaryRent], '2027-02')[0]?.expense.id).toBe('rent_2027-02');
  });

  it('repeats the latest amount', () => {
    expect(listDueBills([januaryRent, { ...februaryRent, amount: 600_00 }], '2027-03')[0]?.expense.amount).toBe(600_00);
  });

  it('omits a bill that is logged in the month', () => {
    expect(listDueDates([januaryRent, februaryRent], '2027-02')).toEqual([]);
  });

  it('omits a bill that was logged and then moved to the month before', () => {
    expect(listDueDates([januaryRent, { ...februaryRent, date: '2027-01-30' }], '2027-02')).toEqual([]);
  });

  it('ends a series whose last expense no longer recurs', () => {
    expect(listDueDates([januaryRent, { ...februaryRent, recurring: false }], '2027-03')).toEqual([]);
  });

  it('lists an expense saved as recurring in the next month', async () => {
    const { store } = await openTestStore();
    const values = { amount: 999_00, categoryId: 'bills', date: '2026-12-18', note: '', recurring: true };
    await store.runTransaction((transaction) => saveExpense(transaction, values));

    expect(listDueDates(store.getRecords('expenses'), '2027-01')).toEqual(['2027-01-18']);
  });
});
