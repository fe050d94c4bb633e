import type { ReactElement, ReactNode } from 'react';
import type { JournalDay } from '@niyam/core/trades/journalDays';
import type { JournalFilter } from '@niyam/core/trades/journalFilter';
import type { ClosedPosition, Position } from '@niyam/core/trades/positions';
import type { PositionSelection } from './PositionRow';

import { useCallback, useMemo } from 'react';

import { formatAmount, formatCount } from '@niyam/core/currency/format';
import { formatDayLabel } from '@niyam/core/time/format';
import { convertDayNumberToDate } from '@niyam/core/time/ist';
import { listJournalDays } from '@niyam/core/trades/journalDays';
import { createPositionMatcher, EMPTY_FILTER } from '@niyam/core/trades/journalFilter';
import { summarizeOpenRisk } from '@niyam/core/trades/openPositions';

import { useToday } from '../../state/clock';
import { Divider } from '../../ui/layout';
import { PnlText } from '../../ui/PnlText';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { usePageLimit } from '../../ui/usePageLimit';
import { VirtualList } from '../../ui/VirtualList';
import { PositionRow } from './PositionRow';

const NO_POSITIONS: readonly Position[] = [];

type ListItem = { key: string } & (
  | { type: 'openHeader'; positions: readonly Position[] }
  | { type: 'dayHeader'; day: JournalDay }
  | { type: 'position'; position: Position; isFirstInGroup: boolean }
);

function createGroupItems(header: ListItem, positions: readonly Position[]): ListItem[] {
  const rows = positions.map((position, index): ListItem => ({
    type: 'position',
    key: position.id,
    position,
    isFirstInGroup: index === 0,
  }));
  return rows.length > 0 ? [header, ...rows] : [];
}

function OpenHeader({ positions }: { positions: readonly Position[] }): ReactNode {
  const { risk, unlimitedCount } = summarizeOpenRisk(positions);
  const unlimitedText = risk > 0 && unlimitedCount > 0 ? ` · ${unlimitedCount} with no stop` : '';
  return (
    <SectionHeader title={`Open · ${positions.length}${unlimitedText}`} isInList>
      {risk > 0 && <Text variant="strong">{`${formatAmount(risk)} at risk`}</Text>}
    </SectionHeader>
  );
}

function DayHeader({ day }: { day: JournalDay }): ReactNode {
  const dayLabel = formatDayLabel(convertDayNumberToDate(day.dayNumber), useToday());
  return (
    <SectionHeader title={`${dayLabel} · ${formatCount(day.positions.length, 'trade')}`} isInList>
      <PnlText paise={day.pnl} />
    </SectionHeader>
  );
}

interface PositionListProps {
  /** In entry order. */
  openPositions?: readonly Position[];
  /** In exit order. */
  closedPositions: readonly ClosedPosition[];
  filter?: JournalFilter;
  selection?: PositionSelection;
  header?: ReactElement;
  emptyState: ReactNode;
}

/** Open positions first, then closed ones by exit date, newest first. */
export function PositionList({
  openPositions = NO_POSITIONS,
  closedPositions,
  filter = EMPTY_FILTER,
  selection,
  header,
  emptyState,
}: PositionListProps): ReactNode {
  const [pageLimit, increasePageLimit] = usePageLimit(closedPositions.length);

  const items = useMemo(() => {
    const matchesPosition = createPositionMatcher(filter);
    const positions = openPositions.filter(matchesPosition).reverse();
    const days = listJournalDays(closedPositions, matchesPosition, pageLimit);
    return [
      ...createGroupItems({ type: 'openHeader', key: 'open', positions }, positions),
      ...days.flatMap((day) => createGroupItems({ type: 'dayHeader', key: String(day.dayNumber), day }, day.positions)),
    ];
  }, [openPositions, closedPositions, filter, pageLimit]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (item.type === 'openHeader') return <OpenHeader positions={item.positions} />;
      if (item.type === 'dayHeader') return <DayHeader day={item.day} />;
      return (
        <>
          {!item.isFirstInGroup && <Divider />}
          <PositionRow position={item.position} selection={selection} />
        </>
      );
    },
    [selection],
  );

  if (items.length === 0) return emptyState;
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={increasePageLimit}
      keyboardDismissMode="on-drag"
    />
  );
}
