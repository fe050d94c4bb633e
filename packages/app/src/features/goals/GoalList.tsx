import type { ReactElement, ReactNode } from 'react';
import type { Goal } from '@niyam/core/goals/goals';

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatProjection } from '@niyam/core/goals/projection';

import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import { useGoalProjection } from './goalHooks';
import { describeGoalProgress, GoalProgress } from './GoalProgress';
import { formatGoalTag, GoalTag } from './GoalTag';

function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const navigation = useNavigation();
  const projection = formatProjection(goal, useGoalProjection(goal));
  const label = `${describeGoalProgress(goal)}, ${formatGoalTag(goal)}, ${projection}`;

  return (
    <Card action={{ label, onPress: () => navigation.navigate('GoalDetail', { goalId: goal.id }) }}>
      <GoalProgress goal={goal} />
      <Divider />
      <Row wrap justify="space-between">
        <GoalTag goal={goal} />
        <Text variant="caption">{projection}</Text>
      </Row>
    </Card>
  );
}

export function GoalList({ goals, header }: { goals: readonly Goal[]; header?: ReactElement }): ReactNode {
  return (
    <VirtualList
      data={goals.map((goal) => ({ key: goal.id, type: 'goal', goal }))}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <GoalCard goal={item.goal} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.gap },
});
