import type { ReactNode } from 'react';
import type { GoalContribution } from '@niyam/core/goals/contributions';
import type { Goal } from '@niyam/core/goals/goals';

import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';

import { formatAmount, formatPercent } from '@niyam/core/currency/format';
import { calculateDailyBalances } from '@niyam/core/goals/contributions';
import { formatDate } from '@niyam/core/time/format';

import { convertToChartPoints } from '../../charts/layout/chartPoints';
import { LineChart } from '../../charts/render/LineChart';
import { Ring } from '../../charts/render/Ring';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { FittedText } from '../../ui/FittedText';
import { getGoalRing } from '../../ui/goalAppearance';
import { Column, Row } from '../../ui/layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useGoalProjection } from './goalHooks';
import { describeGoalProgress } from './GoalProgress';
import { GoalTag } from './GoalTag';

function ProjectionCard({ goal }: { goal: Goal }): ReactNode {
  const { requiredMonthlyAmount, projectedDate } = useGoalProjection(goal);
  return (
    <Card gap={8}>
      <FigureRow label="Still to go" value={formatAmount(goal.target - goal.saved)} />
      {goal.targetDate && (
        <FigureRow
          label={requiredMonthlyAmount === null ? 'Target date (passed)' : 'Target date'}
          value={formatDate(goal.targetDate)}
        />
      )}
      {requiredMonthlyAmount !== null && (
        <FigureRow label="Needed each month" value={formatAmount(requiredMonthlyAmount)} />
      )}
      <FigureRow
        label="At your recent pace"
        value={projectedDate ? formatDate(projectedDate, 'MMM YYYY') : 'No date yet'}
      />
    </Card>
  );
}

interface GoalOverviewProps {
  goal: Goal;
  /** Oldest first. */
  contributions: readonly GoalContribution[];
}

/** Everything above the list of contributions. */
export function GoalOverview({ goal, contributions }: GoalOverviewProps): ReactNode {
  const navigation = useNavigation();
  const points = useMemo(() => convertToChartPoints(calculateDailyBalances(contributions)), [contributions]);
  const ring = getGoalRing(goal);
  const openForm = (isWithdrawal: boolean): void =>
    navigation.navigate('ContributionForm', { goalId: goal.id, isWithdrawal });

  return (
    <Column>
      <Row gap={SPACING.card}>
        <Ring {...ring} size={84} />
        <Column fill gap={0}>
          <Text variant="value">{goal.name}</Text>
          <FittedText>{formatAmount(goal.saved)}</FittedText>
          <Row wrap>
            <Text variant="caption">{`${formatPercent(ring.progress)} of ${formatAmount(goal.target)}`}</Text>
            <GoalTag goal={goal} />
          </Row>
        </Column>
      </Row>
      {goal.status === 'achieved' && (
        <Banner
          icon={Trophy}
          color="profit"
          message="You reached this goal. Withdraw when you use the money, or raise the target to keep going."
        />
      )}
      {goal.saved < 0 && (
        <Banner message="This goal is below zero: money you withdrew came from a trade or deposit that was later changed or deleted." />
      )}
      {points.length > 0 && (
        <LineChart points={points} color={ring.color} summary={`Progress over time: ${describeGoalProgress(goal)}`} />
      )}
      {goal.status === 'active' && <ProjectionCard goal={goal} />}
      <Row wrap>
        <Button label="Withdraw" variant="secondary" fill disabled={goal.saved <= 0} onPress={() => openForm(true)} />
        {goal.status !== 'archived' && <Button label="Add money" fill onPress={() => openForm(false)} />}
      </Row>
      <SectionHeader title="Contributions" isInList />
      {contributions.length === 0 && <Text>Nothing yet. Add money, or close a winning trade.</Text>}
    </Column>
  );
}
