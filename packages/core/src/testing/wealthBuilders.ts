import type { Expense } from '../expenses/schema';
import type { Goal } from '../goals/goals';
import type { ManualContribution, StoredGoal } from '../goals/schema';
import type { GymSession, HealthEntry } from '../health/schema';
import type { Asset, Loan, NetWorthSnapshot } from '../netWorth/schema';

import { createId } from '../records/fields';
import { parseIstTime, TEST_DATE } from './time';

const CREATED_AT = parseIstTime('09:00');

function buildMetadata(id = createId()) {
  return { id, updatedAt: CREATED_AT, deleted: false, ownerId: null } as const;
}

export function buildStoredGoal(fields: Partial<StoredGoal> = {}): StoredGoal {
  return {
    ...buildMetadata(),
    type: 'car',
    name: 'New car',
    target: 1_00_000_00,
    targetDate: null,
    allocPct: 10,
    status: 'active',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return { ...buildStoredGoal(), saved: 0, ...fields };
}

export function buildContribution(goalId: string, amount: number, at = CREATED_AT): ManualContribution {
  return { ...buildMetadata(), goalId, tradeId: null, amount, at, source: 'manual' };
}

/** An expense with a `seriesId` is recurring by default. */
export function buildExpense(fields: Partial<Expense> = {}): Expense {
  const { seriesId = null } = fields;
  return {
    ...buildMetadata(),
    categoryId: 'groceries',
    amount: 500_00,
    date: TEST_DATE,
    note: '',
    recurring: seriesId !== null,
    seriesId,
    ...fields,
  };
}

export function buildLoan(fields: Partial<Loan> = {}): Loan {
  return { ...buildMetadata(), name: 'Home loan', value: 40_000_00, asOf: TEST_DATE, ...fields };
}

export function buildAsset(fields: Partial<Asset> = {}): Asset {
  return { ...buildMetadata(), class: 'bank', name: 'Savings', value: 1_00_000_00, asOf: TEST_DATE, ...fields };
}

export function buildSnapshot(date: string, total: number): NetWorthSnapshot {
  return { ...buildMetadata(date), date, total };
}

export function buildHealthEntry(metric: HealthEntry['metric'], value: number, date = TEST_DATE): HealthEntry {
  return { ...buildMetadata(`${date}_${metric}`), date, metric, value };
}

export function buildGymSession(fields: Partial<GymSession> = {}): GymSession {
  return { ...buildMetadata(), date: TEST_DATE, workout: 'Push day', minutes: 45, notes: '', ...fields };
}
