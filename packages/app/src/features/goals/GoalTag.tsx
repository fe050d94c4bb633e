import type { ReactNode } from 'react';
import type { Goal } from '@niyam/core/goals/goals';

import { GOAL_APPEARANCES } from '../../ui/goalAppearance';
import { Tag } from '../../ui/Tag';

export function formatGoalTag({ status, allocPct }: Goal): string {
  if (status === 'archived') return 'Archived';
  if (status === 'achieved') return 'Achieved';
  return allocPct > 0 ? `${allocPct}% of wins` : 'Manual only';
}

export function GoalTag({ goal }: { goal: Goal }): ReactNode {
  return (
    <Tag label={formatGoalTag(goal)} color={goal.status === 'archived' ? 'text' : GOAL_APPEARANCES[goal.type].color} />
  );
}
