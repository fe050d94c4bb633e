import type { Transaction } from '../storage/transaction';
import type { GoalValues } from './forms';
import type { Goal } from './goals';
import type { ManualContribution, StoredGoal } from './schema';

import { formatAmount } from '../currency/format';
import { UserFacingError } from '../errors';
import { createId } from '../records/fields';
import { calculateFreePercent, sumActivePercent } from './allocation';
import { getGoalStatus } from './goals';

/** `goals` are the current goals. A save that raises their active allocation above 100% is refused. */
export function saveGoal(transaction: Transaction, goals: readonly Goal[], values: GoalValues, id = createId()): void {
  const { status = 'active', createdAt = transaction.nowMs } = transaction.getRecord('goals', id) ?? {};
  const storedGoal = transaction.putRecord('goals', { id, ...values, status, createdAt });

  const saved = goals.find((goal) => goal.id === id)?.saved ?? 0;
  const otherGoals = goals.filter((goal) => goal.id !== id);
  const totalPercent = sumActivePercent([
    ...otherGoals,
    { ...storedGoal, saved, status: getGoalStatus(storedGoal, saved) },
  ]);
  if (totalPercent > Math.max(100, sumActivePercent(goals))) {
    throw new UserFacingError(
      `Goals are capped at 100% of a win. Your other goals take ${sumActivePercent(otherGoals)}%, so ${calculateFreePercent(otherGoals)}% is free.`,
    );
  }
}

export function setGoalStatus(transaction: Transaction, goalId: string, status: StoredGoal['status']): void {
  const goal = transaction.getRecord('goals', goalId);
  if (goal) transaction.putRecord('goals', { ...goal, status });
}

export function addContribution(transaction: Transaction, goalId: string, amount: number): void {
  const at = transaction.nowMs;
  transaction.putRecord('goalContributions', { id: createId(), goalId, tradeId: null, amount, at, source: 'manual' });
}

export function withdrawFromGoal(transaction: Transaction, goal: Goal, amount: number): void {
  if (amount > goal.saved) {
    throw new UserFacingError(`You can withdraw up to ${formatAmount(Math.max(0, goal.saved))} from this goal.`);
  }
  addContribution(transaction, goal.id, -amount);
}

/** Also deletes the goal's manual contributions. Trades keep their `allocations`, so an undo restores every amount. */
export function deleteGoal(transaction: Transaction, goal: StoredGoal): void {
  for (const { id, goalId } of transaction.getRecords('goalContributions')) {
    if (goalId === goal.id) transaction.deleteRecord('goalContributions', id);
  }
  transaction.deleteRecord('goals', goal.id);
}

export function restoreGoal(
  transaction: Transaction,
  goal: StoredGoal,
  contributions: readonly ManualContribution[],
): void {
  transaction.putRecord('goals', goal);
  for (const contribution of contributions) transaction.putRecord('goalContributions', contribution);
}
