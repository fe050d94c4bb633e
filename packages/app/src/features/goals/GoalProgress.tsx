import type { ReactNode } from 'react';
import type { Goal } from '@niyam/core/goals/goals';

import { formatAmount, formatPercent } from '@niyam/core/currency/format';
import { calculateProgress } from '@niyam/core/goals/goals';

import { Ring } from '../../charts/render/Ring';
import { SPACING } from '../../theme/tokens';
import { FittedText } from '../../ui/FittedText';
import { getGoalRing } from '../../ui/goalAppearance';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** What `GoalProgress` shows, for a screen reader. */
export function describeGoalProgress(goal: Goal): string {
  return `${goal.name}, ${formatAmount(goal.saved)} of ${formatAmount(goal.target)}, ${formatPercent(calculateProgress(goal))}`;
}

export function GoalProgress({ goal }: { goal: Goal }): ReactNode {
  const ring = getGoalRing(goal);
  return (
    <Row gap={SPACING.card}>
      <Ring {...ring} />
      <Column fill gap={0}>
        <Row align="flex-start">
          <Text variant="strong" numberOfLines={3} fill>
            {goal.name}
          </Text>
          <Text variant="strong">{formatPercent(ring.progress)}</Text>
        </Row>
        <FittedText variant="title">{formatAmount(goal.saved)}</FittedText>
        <Text variant="caption">{`of ${formatAmount(goal.target)}`}</Text>
      </Column>
    </Row>
  );
}
