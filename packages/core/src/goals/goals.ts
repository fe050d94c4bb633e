import type { AllocationTotals } from './allocationTotals';
import type { ManualContribution, StoredGoal } from './schema';

import { compareStrings } from '../collections/arrays';

/** Sorts a goal without a target date after every dated goal. */
const NO_TARGET_DATE = '9999-99-99';

export interface Goal extends Omit<StoredGoal, 'status'> {
  /** The sum of contributions. A reversed trade can take it below zero. */
  saved: number;
  status: StoredGoal['status'] | 'achieved';
}

export function getGoalStatus(goal: Pick<StoredGoal, 'status' | 'target'>, saved: number): Goal['status'] {
  return goal.status === 'active' && saved >= goal.target ? 'achieved' : goal.status;
}

/** Adds `saved` and the `achieved` status to each stored goal. The result is in creation order. */
export function deriveGoals(
  storedGoals: readonly StoredGoal[],
  manualContributions: readonly ManualContribution[],
  allocationTotals: AllocationTotals,
): Goal[] {
  const savedByGoalId = new Map(allocationTotals.amountByGoalId);
  for (const { goalId, amount } of manualContributions) {
    savedByGoalId.set(goalId, (savedByGoalId.get(goalId) ?? 0) + amount);
  }
  return storedGoals
    .map((goal) => {
      const saved = savedByGoalId.get(goal.id) ?? 0;
      return { ...goal, saved, status: getGoalStatus(goal, saved) };
    })
    .sort((left, right) => left.createdAt - right.createdAt || compareStrings(left.id, right.id));
}

/** From 0 to 1, rounded down to a whole percent, so that 100% always means achieved. */
export function calculateProgress({ saved, target }: Goal): number {
  return Math.min(100, Math.max(0, Math.floor((saved * 100) / target))) / 100;
}

/** Home's goals: the three active ones with the nearest target date, then the most progress. */
export function selectTopGoals(goals: readonly Goal[]): Goal[] {
  return goals
    .filter((goal) => goal.status === 'active')
    .sort(
      (left, right) =>
        compareStrings(left.targetDate ?? NO_TARGET_DATE, right.targetDate ?? NO_TARGET_DATE) ||
        right.saved / right.target - left.saved / left.target,
    )
    .slice(0, 3);
}
