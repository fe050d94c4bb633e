import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { RingGroup } from '../../charts/render/Ring';
import { goalsAtom } from '../../state/goals';
import { AddButton } from '../../ui/AddButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GOAL_APPEARANCES } from '../../ui/goalAppearance';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { GoalList } from './GoalList';
import { GoalsSummary } from './GoalsSummary';

const ILLUSTRATION_RINGS = [
  { ...GOAL_APPEARANCES.emergency, progress: 0.75 },
  { ...GOAL_APPEARANCES.travel, progress: 0.5 },
  { ...GOAL_APPEARANCES.car, progress: 0.25 },
];

export function GoalsScreen(): ReactNode {
  const navigation = useNavigation();
  const goals = useAtomValue(goalsAtom).filter((goal) => goal.status !== 'archived');
  const openGoalForm = (): void => navigation.navigate('GoalForm', {});

  return (
    <Screen
      kind="tab"
      title="Goals"
      actions={
        <IconButton icon={Archive} label="Archived goals" onPress={() => navigation.navigate('ArchivedGoals')} />
      }
    >
      {goals.length === 0 ? (
        <EmptyState
          title="No goals yet"
          hint="Earmark a share of every win for something that matters. Niyam keeps count and moves no money."
          illustration={
            <View style={styles.illustration}>
              <RingGroup rings={ILLUSTRATION_RINGS} size={62} />
            </View>
          }
        >
          <Button label="Add goal" icon={Plus} onPress={openGoalForm} />
        </EmptyState>
      ) : (
        <>
          <GoalList goals={goals} header={<GoalsSummary goals={goals} />} />
          <AddButton label="Add goal" onPress={openGoalForm} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 240 },
});
