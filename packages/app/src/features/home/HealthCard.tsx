import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { formatCount, formatInteger, formatPercent } from '@niyam/core/currency/format';
import { calculateHealthProgress } from '@niyam/core/health/healthDays';

import { Ring } from '../../charts/render/Ring';
import { useToday } from '../../state/clock';
import { settingsAtom } from '../../state/collections';
import { activityLookupAtom } from '../../state/health';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/layout';

export function HealthCard(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const settings = useAtomValue(settingsAtom);
  const activity = useAtomValue(activityLookupAtom)(today);
  const progress = calculateHealthProgress(activity, settings);
  const label = [
    `Health: ${formatPercent(progress, 0)}`,
    formatCount(activity.waterGlasses, 'glass', 'glasses'),
    formatCount(activity.steps, 'step'),
    `${activity.gymMinutes} min in the gym`,
  ].join(', ');

  return (
    <Card action={{ label, onPress: () => navigation.navigate('Health') }}>
      <Row gap={SPACING.gap}>
        <Ring progress={progress} icon={HeartPulse} color="long" size={46} />
        <Figure label="Water" value={`${activity.waterGlasses} / ${settings.waterTarget}`} />
        <Figure label="Steps" value={formatInteger(activity.steps)} />
        <Figure label="Gym" value={`${activity.gymMinutes} min`} />
      </Row>
    </Card>
  );
}
