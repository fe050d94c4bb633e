import type { ClosedPosition } from '../trades/positions';
import type { Goal } from './goals';
import type { ManualContribution } from './schema';

import { sumBy } from '../collections/arrays';
import { getDayNumber } from '../time/ist';
import { calculatePositionAmounts } from './allocation';

export interface GoalContribution extends Omit<ManualContribution, 'tradeId' | 'source'> {
  tradeId: string | null;
  source: 'auto' | 'manual';
}

/** The automatic contributions of `positions` to `goals`, in the order of `positions`. */
export function listAutoContributions(
  goals: readonly Goal[],
  positions: readonly ClosedPosition[],
): GoalContribution[] {
  const goalIds = new Set(goals.map((goal) => goal.id));
  const contributions: GoalContribution[] = [];
  for (const position of positions) {
    const { id: tradeId, updatedAt, ownerId } = position.lastTrade;
    for (const { goalId, amount } of calculatePositionAmounts(position)) {
      if (amount === 0 || !goalIds.has(goalId)) continue;
      const id = `${tradeId}_${goalId}`;
      contributions.push({
        id,
        goalId,
        tradeId,
        amount,
        at: position.exitAt,
        source: 'auto',
        updatedAt,
        deleted: false,
        ownerId,
      });
    }
  }
  return contributions;
}

export function sumAutoContributions(goals: readonly Goal[], positions: readonly ClosedPosition[]): number {
  return sumBy(listAutoContributions(goals, positions), (contribution) => contribution.amount);
}

/** The automatic and manual contributions to `goals`, oldest first. */
export function listContributions(
  goals: readonly Goal[],
  positions: readonly ClosedPosition[],
  manualContributions: readonly ManualContribution[],
): GoalContribution[] {
  const goalIds = new Set(goals.map((goal) => goal.id));
  return listAutoContributions(goals, positions)
    .concat(manualContributions.filter((contribution) => goalIds.has(contribution.goalId)))
    .sort((left, right) => left.at - right.at);
}

/** The closing balance by day number, from 0 on the day before the first of `sortedContributions`. */
export function calculateDailyBalances(sortedContributions: readonly GoalContribution[]): Map<number, number> {
  const balanceByDay = new Map<number, number>();
  let balance = 0;
  for (const { at, amount } of sortedContributions) {
    if (balanceByDay.size === 0) balanceByDay.set(getDayNumber(at) - 1, 0);
    balance += amount;
    balanceByDay.set(getDayNumber(at), balance);
  }
  return balanceByDay;
}
