import type { ReactNode } from 'react';
import type { Goal } from '@niyam/core/goals/goals';

import { useIsFocused } from '@react-navigation/native';
import { atom, useAtom, useAtomValue } from 'jotai';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState } from 'react';

import { formatAmount } from '@niyam/core/currency/format';

import { Ring } from '../../charts/render/Ring';
import { goalsAtom } from '../../state/goals';
import { useServices } from '../../state/store';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/dialog/Dialog';
import { FittedText } from '../../ui/FittedText';
import { getGoalRing } from '../../ui/goalAppearance';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** The goals seen active since the app started, until their achievement has been shown. */
const watchedGoalIdsAtom = atom<readonly string[]>([]);

function AchievementDialog({ goal, onHidden }: { goal: Goal; onHidden: () => void }): ReactNode {
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(true);
  const ring = getGoalRing(goal);

  useEffect(() => haptics.playImpact(), [haptics]);

  return (
    <Dialog title="Goal achieved" isOpen={isOpen} onClose={() => setIsOpen(false)} onHidden={onHidden}>
      <Column align="center">
        <Ring {...ring} icon={Trophy} size={132} />
      </Column>
      <Column gap={4}>
        <Text variant="title" align="center">
          {goal.name}
        </Text>
        <FittedText color={ring.color} align="center">
          {formatAmount(goal.saved)}
        </FittedText>
        <Text align="center">
          {goal.allocPct > 0
            ? `You got there. Its ${goal.allocPct}% of each win is now free for your next goal.`
            : 'You got there.'}
        </Text>
      </Column>
      <Button label="Done" onPress={() => setIsOpen(false)} />
    </Dialog>
  );
}

/** Opens when a goal reaches its target, once the screen that renders it is in front. */
export function GoalAchievedDialog(): ReactNode {
  const isFocused = useIsFocused();
  const goals = useAtomValue(goalsAtom);
  const [watchedIds, setWatchedIds] = useAtom(watchedGoalIdsAtom);

  useEffect(() => {
    const newIds = goals
      .filter(({ id, status }) => status === 'active' && !watchedIds.includes(id))
      .map(({ id }) => id);
    if (newIds.length > 0) setWatchedIds([...watchedIds, ...newIds]);
  }, [goals, watchedIds, setWatchedIds]);

  const goal = goals.find(({ id, status }) => status === 'achieved' && watchedIds.includes(id));
  if (!goal || !isFocused) return null;
  return (
    <AchievementDialog
      key={goal.id}
      goal={goal}
      onHidden={() => setWatchedIds((ids) => ids.filter((id) => id !== goal.id))}
    />
  );
}
