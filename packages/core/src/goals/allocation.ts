import type { ClosedPosition } from '../trades/positions';
import type { Allocation } from '../trades/schema';
import type { Goal } from './goals';

import { sumBy } from '../collections/arrays';
import { calculatePercentage, convertToBasisPoints } from '../currency/paise';
import { isWin } from '../trades/positions';

const CAP_BASIS_POINTS = 100_00;

export interface AllocatedAmount {
  goalId: string;
  amount: number;
}

/** Each goal's share of `pnl`, rounded down to paise. A loss allocates nothing. */
export function calculateAllocatedAmounts(pnl: number, allocations: readonly Allocation[]): AllocatedAmount[] {
  if (!isWin(pnl)) return [];
  return allocations.map(({ goalId, allocPct }) => ({ goalId, amount: calculatePercentage(pnl, allocPct) }));
}

/** A position allocates its net P&L at the percentages stored on its last-closed trade. */
export function calculatePositionAmounts(position: ClosedPosition): AllocatedAmount[] {
  return calculateAllocatedAmounts(position.pnl, position.lastTrade.allocations ?? []);
}

function sumActiveBasisPoints(goals: readonly Goal[]): number {
  return sumBy(goals, (goal) => (goal.status === 'active' ? convertToBasisPoints(goal.allocPct) : 0));
}

/** Exceeds 100 only after a goal reopens or a sync merges goals from two devices. */
export function sumActivePercent(goals: readonly Goal[]): number {
  return sumActiveBasisPoints(goals) / 100;
}

export function calculateFreePercent(goals: readonly Goal[]): number {
  return Math.max(0, CAP_BASIS_POINTS - sumActiveBasisPoints(goals)) / 100;
}

/** What a trade that closes now stores. A total above 100% is scaled down pro rata. */
export function listActiveAllocations(goals: readonly Goal[]): Allocation[] {
  const totalBasisPoints = Math.max(CAP_BASIS_POINTS, sumActiveBasisPoints(goals));
  return goals
    .filter((goal) => goal.status === 'active' && goal.allocPct > 0)
    .map((goal) => ({
      goalId: goal.id,
      allocPct: Math.floor((convertToBasisPoints(goal.allocPct) * CAP_BASIS_POINTS) / totalBasisPoints) / 100,
    }));
}
