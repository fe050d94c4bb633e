import type { Goal } from '@niyam/core/goals/goals';
import type { GoalProjection } from '@niyam/core/goals/projection';

import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { projectGoal } from '@niyam/core/goals/projection';

import { todayAtom } from '../../state/clock';
import { manualContributionsAtom } from '../../state/collections';
import { goalsAtom } from '../../state/goals';
import { positionIndexAtom } from '../../state/positions';

const projectionInputsAtom = atom((get) => ({
  positionIndex: get(positionIndexAtom),
  manualContributions: get(manualContributionsAtom),
  today: get(todayAtom),
}));

export function useGoal(goalId: string | undefined): Goal | undefined {
  return useAtomValue(goalsAtom).find((goal) => goal.id === goalId);
}

export function useGoalProjection(goal: Goal): GoalProjection {
  const inputs = useAtomValue(projectionInputsAtom);
  return useMemo(() => projectGoal(goal, inputs), [goal, inputs]);
}
