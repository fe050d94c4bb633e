import type { ReactNode } from 'react';
import type { JournalFilter } from '@niyam/core/trades/journalFilter';
import type { PositionSelection } from './PositionRow';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { startTransition, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { toggleItem } from '@niyam/core/collections/arrays';
import { EMPTY_FILTER } from '@niyam/core/trades/journalFilter';

import { positionIndexAtom } from '../../state/positions';
import { SPACING } from '../../theme/tokens';
import { AddButton } from '../../ui/AddButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { NoTradesState } from '../../ui/trades/NoTradesState';
import { JournalFilters } from './JournalFilters';
import { PositionList } from './PositionList';
import { SearchBar } from './SearchBar';
import { SelectionBar } from './SelectionBar';

export function JournalView({
  isSearching,
  onCloseSearch,
}: {
  isSearching: boolean;
  onCloseSearch: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const { positions, openPositions, closedPositions } = useAtomValue(positionIndexAtom);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const selection = useMemo(
    (): PositionSelection => ({
      selectedIds,
      togglePosition: (positionId) => setSelectedIds(toggleItem(selectedIds ?? [], positionId)),
    }),
    [selectedIds],
  );

  function updateFilter(changes: Partial<JournalFilter>): void {
    // A transition lets the next keystroke interrupt the list's render.
    startTransition(() => setFilter((current) => ({ ...current, ...changes })));
  }

  function closeSearch(changes: Partial<JournalFilter>): void {
    updateFilter(changes);
    onCloseSearch();
  }

  if (positions.length === 0)
    return <NoTradesState title="No trades yet" hint="Log one and your stats work themselves out." />;
  return (
    <>
      <Column gap={4} style={styles.filters}>
        {isSearching && (
          <SearchBar onChangeText={(query) => updateFilter({ query })} onClose={() => closeSearch({ query: '' })} />
        )}
        <JournalFilters filter={filter} onChange={updateFilter} onStartSelection={() => setSelectedIds([])} />
      </Column>
      <PositionList
        openPositions={openPositions}
        closedPositions={closedPositions}
        filter={filter}
        selection={selection}
        emptyState={
          <EmptyState
            icon={SearchX}
            iconColor="textMuted"
            title="No trades match"
            hint="Try another word, or fewer filters."
          >
            <Button label="Clear filters" variant="secondary" onPress={() => closeSearch(EMPTY_FILTER)} />
          </EmptyState>
        }
      />
      {selectedIds ? (
        <SelectionBar selectedIds={selectedIds} onClose={() => setSelectedIds(null)} />
      ) : (
        <AddButton label="Add trade" onPress={() => navigation.navigate('TradeForm')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.screen, paddingTop: 8 },
});
