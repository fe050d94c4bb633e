import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';

import { goalsAtom } from '../../state/goals';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { GoalList } from './GoalList';

export function ArchivedGoalsScreen(): ReactNode {
  const goals = useAtomValue(goalsAtom).filter((goal) => goal.status === 'archived');
  return (
    <Screen title="Archived goals">
      {goals.length === 0 ? (
        <EmptyState
          icon={Archive}
          iconColor="textMuted"
          title="Nothing archived"
          hint="Archive a goal from its page to keep its history here."
        />
      ) : (
        <GoalList goals={goals} />
      )}
    </Screen>
  );
}
