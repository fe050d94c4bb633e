import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import History from 'lucide-react-native/icons/rotate-ccw-clock';

import { MIN_PATTERN_POSITION_COUNT } from '@niyam/core/insights/patterns';

import { periodAtom } from '../../state/period';
import { positionIndexAtom } from '../../state/positions';
import { useFocusedAtomValue } from '../../state/useFocusedAtomValue';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { NoTradesState } from '../../ui/trades/NoTradesState';
import { PeriodPicker } from '../../ui/trades/PeriodPicker';
import { findingsAtom } from './atoms';
import { CoachingCard } from './CoachingCard';
import { DailyBriefingCard } from './DailyBriefingCard';
import { FindingList } from './FindingList';

function PeriodFindings(): ReactNode {
  const [period, setPeriod] = useAtom(periodAtom);
  const { strengths, leaks } = useFocusedAtomValue(findingsAtom);
  return (
    <>
      <PeriodPicker period={period} onChange={setPeriod} />
      <FindingList title="Leaks" findings={leaks} emptyHint="No leaks found in this period." />
      <FindingList
        title="Strengths"
        findings={strengths}
        emptyHint={`None yet. A strength needs at least ${MIN_PATTERN_POSITION_COUNT} similar trades that beat the rest.`}
      />
      <CoachingCard />
      <Text variant="caption">
        An early sign could still be luck; a confirmed pattern has passed a statistical test. These describe your past
        trades and are not investment advice.
      </Text>
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const navigation = useNavigation();
  const { closedPositions } = useAtomValue(positionIndexAtom);
  return (
    <Screen
      title="Insights"
      actions={
        <IconButton icon={History} label="Earlier briefings" onPress={() => navigation.navigate('BriefingHistory')} />
      }
    >
      <ScreenContent>
        <DailyBriefingCard />
        {closedPositions.length > 0 ? (
          <PeriodFindings />
        ) : (
          <NoTradesState title="No strengths or leaks yet" hint="They come from your closed trades." />
        )}
      </ScreenContent>
    </Screen>
  );
}
