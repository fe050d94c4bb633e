import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Target from 'lucide-react-native/icons/target';

import { formatAmount, formatPercent } from '@niyam/core/currency/format';
import { calculateProgress, selectTopGoals } from '@niyam/core/goals/goals';

import { RingGroup } from '../../charts/render/Ring';
import { goalsAtom } from '../../state/goals';
import { Card, ListCard } from '../../ui/Card';
import { getGoalRing } from '../../ui/goalAppearance';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { allocatedTodayAtom } from './tradingAtoms';

export function GoalsCard(): ReactNode {
  const navigation = useNavigation();
  const goals = useAtomValue(goalsAtom);
  const allocatedToday = useAtomValue(allocatedTodayAtom);
  const topGoals = selectTopGoals(goals);
  const openGoals = (): void => navigation.navigate('Main', { screen: 'Goals' });

  if (topGoals.length === 0) {
    return (
      <ListCard>
        <ListRow
          title={goals.length === 0 ? 'Set your first goal' : 'Set your next goal'}
          subtitle="Count a share of every win towards it."
          icon={Target}
          iconColor="accent"
          hasChevron
          onPress={openGoals}
        />
      </ListCard>
    );
  }

  const summary = topGoals.map((goal) => `${goal.name} ${formatPercent(calculateProgress(goal))}`).join(', ');
  return (
    <Card gap={8} action={{ label: `Goals: ${summary}`, onPress: openGoals }}>
      <Row wrap justify="space-between">
        <Text variant="label">Goals</Text>
        {allocatedToday > 0 && <Text variant="caption">{`${formatAmount(allocatedToday)} set aside today`}</Text>}
      </Row>
      <RingGroup rings={topGoals.map(getGoalRing)} size={56} />
      <Row align="flex-start" gap={4}>
        {topGoals.map((goal) => (
          <Column key={goal.id} fill gap={0}>
            <Text variant="strong" align="center">
              {formatPercent(calculateProgress(goal))}
            </Text>
            <Text variant="caption" align="center" numberOfLines={1}>
              {goal.name}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
