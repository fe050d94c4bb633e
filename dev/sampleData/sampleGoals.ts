import type { Transaction } from '@niyam/core/storage/transaction';
import type { Allocation } from '@niyam/core/trades/schema';

import { buildContribution, buildStoredGoal } from '@niyam/core/testing/wealthBuilders';
import { addToDate } from '@niyam/core/time/calendar';
import { DAY_MS, getIstDate } from '@niyam/core/time/ist';

const GOALS = [
  {
    type: 'emergency',
    name: 'Emergency fund',
    target: 3_00_000_00,
    allocPct: 10,
    monthsLeft: 11,
    monthlyDeposit: 10_000_00,
  },
  { type: 'travel', name: 'Ladakh trip', target: 2_40_000_00, allocPct: 10, monthsLeft: 12, monthlyDeposit: 0 },
  { type: 'car', name: 'New car', target: 8_00_000_00, allocPct: 5, monthsLeft: null, monthlyDeposit: 8_000_00 },
] as const;

/** Three year-old goals, each with its type as its id. Returns the allocations that a closing trade would store. */
export function addSampleGoals(transaction: Transaction): Allocation[] {
  const today = getIstDate(transaction.nowMs);
  const createdAt = transaction.nowMs - 365 * DAY_MS;
  return GOALS.map(({ monthsLeft, monthlyDeposit, ...fields }, index) => {
    const targetDate = monthsLeft && addToDate(today, monthsLeft, 'months');
    const goal = transaction.putRecord(
      'goals',
      buildStoredGoal({ ...fields, id: fields.type, targetDate, createdAt: createdAt + index }),
    );
    for (let month = 1; monthlyDeposit > 0 && month <= 12; month++) {
      transaction.putRecord(
        'goalContributions',
        buildContribution(goal.id, monthlyDeposit, createdAt + month * 30 * DAY_MS),
      );
    }
    return { goalId: goal.id, allocPct: goal.allocPct };
  });
}
