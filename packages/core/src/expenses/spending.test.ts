import { describe, expect, it } from 'vitest';

import { buildExpense } from '../testing/wealthBuilders';
import { calculateCumulativeSpending, calculateMonthSpending } from './spending';

const groceries = buildExpense({ amount: 5_000_00, date: '2026-11-01' });

describe('calculateMonthSpending', () => {
  it('forecasts ₹15,000 from ₹5,000 on the 10th of a 30-day month', () => {
    expect(calculateMonthSpending([groceries], '2026-11-10').forecast).toBe(15_000_00);
  });

  it('counts a recurring expense once', () => {
    const rent = buildExpense({ amount: 20_000_00, date: '2026-11-02', seriesId: 'rent' });

    expect(calculateMonthSpending([groceries, rent], '2026-11-10').forecast).toBe(35_000_00);
  });

  it('adds a future-dated expense to the forecast once, and not to the amount spent', () => {
    const booking = buildExpense({ amount: 1_000_00, date: '2026-11-25' });

    expect(calculateMonthSpending([groceries, booking], '2026-11-10')).toEqual({
      spent: 5_000_00,
      forecast: 16_000_00,
    });
  });

  it('has no forecast on the 2nd', () => {
    expect(calculateMonthSpending([groceries], '2026-11-02').forecast).toBeNull();
  });

  it('has a forecast from the 3rd', () => {
    expect(calculateMonthSpending([groceries], '2026-11-03').forecast).toBe(50_000_00);
  });

  it('forecasts exactly the amount spent on the last day of a leap February', () => {
    expect(calculateMonthSpending([buildExpense({ amount: 100_45, date: '2028-02-01' })], '2028-02-29').forecast).toBe(
      100_45,
    );
  });
});

describe('calculateCumulativeSpending', () => {
  it('carries the total through days without an expense', () => {
    const expenses = [groceries, buildExpense({ amount: 100_00, date: '2026-11-03' })];

    expect([...calculateCumulativeSpending(expenses, '2026-11-04').values()]).toEqual([
      5_000_00, 5_000_00, 5_100_00, 5_100_00,
    ]);
  });
});
