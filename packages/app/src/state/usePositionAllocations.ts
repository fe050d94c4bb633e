import type { Goal } from '@niyam/core/goals/goals';
import type { Position } from '@niyam/core/trades/positions';

import { useAtomValue } from 'jotai';

import { calculatePositionAmounts } from '@niyam/core/goals/allocation';
import { isClosedPosition } from '@niyam/core/trades/positions';

import { goalsAtom } from './goals';

/** What `position` contributes to each goal that still exists. */
export function usePositionAllocations(position: Position): { goal: Goal; amount: number }[] {
  const goals = useAtomValue(goalsAtom);
  if (!isClosedPosition(position)) return [];
  return calculatePositionAmounts(position).flatMap(({ goalId, amount }) => {
    const goal = goals.find(({ id }) => id === goalId);
    return goal && amount > 0 ? [{ goal, amount }] : [];
  });
}
