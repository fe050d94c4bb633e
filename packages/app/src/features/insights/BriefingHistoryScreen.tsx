import type { ReactNode } from 'react';

import { atom, useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { createDayReview } from '@niyam/core/insights/dayReview';
import { createLocalBriefing } from '@niyam/core/insights/localBriefing';
import { calculateStatistics } from '@niyam/core/stats/statistics';
import { convertDateToDayNumber, convertDayNumberToDate } from '@niyam/core/time/ist';

import { aiBriefingsAtom } from '../../state/collections';
import { flagIndexAtom } from '../../state/flags';
import { positionIndexAtom } from '../../state/positions';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { NoTradesState } from '../../ui/trades/NoTradesState';
import { VirtualList } from '../../ui/VirtualList';
import { BriefingText } from './BriefingText';

/** Every day with a closed position or an AI briefing, newest first. */
const briefingItemsAtom = atom((get) => {
  const tradingDays = calculateStatistics(get(positionIndexAtom).closedPositions).days.map((day) => day.dayNumber);
  const aiDays = get(aiBriefingsAtom).map((briefing) => convertDateToDayNumber(briefing.date));
  return [...new Set([...tradingDays, ...aiDays])]
    .sort((left, right) => right - left)
    .map((dayNumber) => ({ key: String(dayNumber), type: 'briefing', dayNumber }));
});

function DayBriefing({ date }: { date: string }): ReactNode {
  const flagIndex = useAtomValue(flagIndexAtom);
  const aiBriefing = useAtomValue(aiBriefingsAtom).find((briefing) => briefing.date === date);
  return (
    <View style={styles.item}>
      <Card gap={10}>
        <BriefingText briefing={aiBriefing ?? createLocalBriefing(createDayReview(flagIndex, date))} />
      </Card>
    </View>
  );
}

export function BriefingHistoryScreen(): ReactNode {
  const items = useAtomValue(briefingItemsAtom);
  return (
    <Screen title="Earlier briefings">
      {items.length > 0 ? (
        <VirtualList
          data={items}
          renderItem={({ item }) => <DayBriefing date={convertDayNumberToDate(item.dayNumber)} />}
        />
      ) : (
        <NoTradesState title="No briefings yet" hint="Every day that you trade gets one." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: SPACING.gap / 2 },
});
