import type { ClosedPosition } from '../trades/positions';

import { diffArrays } from '../collections/arrays';
import { calculatePositionAmounts } from './allocation';

/** The sum of the automatic contributions of `positions`, by goal id. */
export interface AllocationTotals {
  positions: readonly ClosedPosition[];
  amountByGoalId: ReadonlyMap<string, number>;
}

/** Given the `previous` totals, it visits only the positions that were added or removed. */
export function buildAllocationTotals(
  positions: readonly ClosedPosition[],
  previous?: AllocationTotals,
): AllocationTotals {
  const { removed, added } = previous ? diffArrays(previous.positions, positions) : { removed: [], added: positions };
  const amountByGoalId = new Map(previous?.amountByGoalId);

  function addAmounts(changedPositions: readonly ClosedPosition[], sign: 1 | -1): void {
    for (const position of changedPositions) {
      for (const { goalId, amount } of calculatePositionAmounts(position)) {
        amountByGoalId.set(goalId, (amountByGoalId.get(goalId) ?? 0) + sign * amount);
      }
    }
  }

  addAmounts(removed, -1);
  addAmounts(added, 1);
  return { positions, amountByGoalId };
}
