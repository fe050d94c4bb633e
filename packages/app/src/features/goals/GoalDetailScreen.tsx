import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Goal } from '@niyam/core/goals/goals';

import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { listContributions } from '@niyam/core/goals/contributions';

import { manualContributionsAtom } from '../../state/collections';
import { positionIndexAtom } from '../../state/positions';
import { Screen } from '../../ui/Screen';
import { usePageLimit } from '../../ui/usePageLimit';
import { VirtualList } from '../../ui/VirtualList';
import { ContributionRow } from './ContributionRow';
import { DeletedGoalScreen } from './DeletedGoalScreen';
import { GoalAchievedDialog } from './GoalAchievedDialog';
import { GoalActions } from './GoalActions';
import { useGoal } from './goalHooks';
import { GoalOverview } from './GoalOverview';

function ContributionList({ goal }: { goal: Goal }): ReactNode {
  const { closedPositions } = useAtomValue(positionIndexAtom);
  const manualContributions = useAtomValue(manualContributionsAtom);
  const contributions = useMemo(
    () => listContributions([goal], closedPositions, manualContributions),
    [goal, closedPositions, manualContributions],
  );
  const [rowCount, increaseRowCount] = usePageLimit(contributions.length);
  const items = contributions
    .slice(-rowCount)
    .reverse()
    .map((contribution) => ({ key: contribution.id, type: contribution.source, contribution }));

  return (
    <VirtualList
      data={items}
      ListHeaderComponent={<GoalOverview goal={goal} contributions={contributions} />}
      renderItem={({ item, index }) => <ContributionRow contribution={item.contribution} hasDivider={index > 0} />}
      onEndReached={increaseRowCount}
    />
  );
}

export function GoalDetailScreen({ route }: StaticScreenProps<{ goalId: string }>): ReactNode {
  const goal = useGoal(route.params.goalId);
  if (!goal) return <DeletedGoalScreen />;
  return (
    <Screen title="Goal" actions={<GoalActions goal={goal} />}>
      <ContributionList goal={goal} />
      <GoalAchievedDialog />
    </Screen>
  );
}
