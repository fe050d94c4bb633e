import type { ReactNode } from 'react';
import type { RingValue } from '../../charts/render/Ring';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { formatCount, formatInteger } from '@niyam/core/currency/format';
import { adjustWater } from '@niyam/core/health/actions';

import { Ring } from '../../charts/render/Ring';
import { useCommitAction } from '../../state/actions';
import { settingsAtom } from '../../state/collections';
import { activityLookupAtom } from '../../state/health';
import { useServices } from '../../state/store';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/useIsCompact';

interface MetricCardProps extends RingValue {
  label: string;
  value: string;
  target: string;
  /** The buttons. */
  children: ReactNode;
}

function MetricCard({ label, value, target, children, ...ring }: MetricCardProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card>
      <Row gap={SPACING.gap}>
        <Ring {...ring} size={isCompact ? 46 : 62} />
        <Column fill gap={2} accessible role="group" aria-label={`${label}: ${value} of ${target}`}>
          <Text variant="label">{label}</Text>
          <Row wrap gap={0} align="baseline">
            <Text variant="title" style={styles.value}>
              {value}
            </Text>
            <Text variant="caption">{`of ${target}`}</Text>
          </Row>
        </Column>
        <Row>{children}</Row>
      </Row>
    </Card>
  );
}

/** The water and steps of one day. */
export function DayCards({ date }: { date: string }): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const commitAction = useCommitAction();
  const { waterTarget, stepsTarget } = useAtomValue(settingsAtom);
  const { waterGlasses, steps } = useAtomValue(activityLookupAtom)(date);

  function stepWater(step: 1 | -1): void {
    haptics.playSelection();
    commitAction((transaction) => adjustWater(transaction, date, step));
  }

  return (
    <>
      <MetricCard
        label="Water"
        value={String(waterGlasses)}
        target={formatCount(waterTarget, 'glass', 'glasses')}
        progress={waterGlasses / waterTarget}
        icon={Droplet}
        color="long"
      >
        <IconButton
          icon={Minus}
          variant="raised"
          label="Remove a glass"
          disabled={waterGlasses === 0}
          onPress={() => stepWater(-1)}
        />
        <IconButton icon={Plus} variant="primary" label="Add a glass" onPress={() => stepWater(1)} />
      </MetricCard>
      <MetricCard
        label="Steps"
        value={formatInteger(steps)}
        target={formatInteger(stepsTarget)}
        progress={steps / stepsTarget}
        icon={Footprints}
        color="profit"
      >
        <IconButton
          icon={Pencil}
          variant="raised"
          label="Enter steps"
          onPress={() => navigation.navigate('StepsForm', { date })}
        />
      </MetricCard>
    </>
  );
}

const styles = StyleSheet.create({
  value: { marginRight: 4 },
});
