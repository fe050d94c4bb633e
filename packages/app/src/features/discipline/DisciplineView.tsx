import type { ReactElement, ReactNode } from 'react';
import type { Flag, FlagType } from '@niyam/core/discipline/flags';

import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatInteger } from '@niyam/core/currency/format';
import { FLAG_SHORT_TITLES } from '@niyam/core/discipline/flagText';
import { formatDayLabel } from '@niyam/core/time/format';
import { convertDayNumberToDate } from '@niyam/core/time/ist';

import { useToday } from '../../state/clock';
import { tradesAtom } from '../../state/collections';
import { acknowledgedFlagIdsAtom, flagIndexAtom } from '../../state/flags';
import { useFocusedAtomValue } from '../../state/useFocusedAtomValue';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FilterChip } from '../../ui/FilterChip';
import { Column, Divider, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { createOptions } from '../../ui/options';
import { SectionHeader } from '../../ui/SectionHeader';
import { NoTradesState } from '../../ui/trades/NoTradesState';
import { usePageLimit } from '../../ui/usePageLimit';
import { VirtualList } from '../../ui/VirtualList';
import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { FlagCostSummary } from './FlagCostSummary';
import { FlagRow } from './FlagRow';
import { RulesCard } from './RulesCard';

const TYPE_OPTIONS = createOptions(FLAG_SHORT_TITLES);

const newestFlagsAtom = atom((get) =>
  [...get(flagIndexAtom).flags]
    .sort((left, right) => left.dayNumber - right.dayNumber || left.trade.entryAt - right.trade.entryAt)
    .reverse(),
);

interface FlagItem {
  key: string;
  type: 'firstOfDay' | 'flag';
  flag: Flag;
}

function DayHeader({ dayNumber }: { dayNumber: number }): ReactNode {
  return <SectionHeader title={formatDayLabel(convertDayNumberToDate(dayNumber), useToday())} isInList />;
}

function renderItem({ item }: { item: FlagItem }): ReactElement {
  return (
    <>
      {item.type === 'firstOfDay' ? <DayHeader dayNumber={item.flag.dayNumber} /> : <Divider />}
      <FlagRow flag={item.flag} />
    </>
  );
}

function createItems(flags: readonly Flag[]): FlagItem[] {
  return flags.map((flag, index) => ({
    key: flag.id,
    type: flags[index - 1]?.dayNumber === flag.dayNumber ? 'flag' : 'firstOfDay',
    flag,
  }));
}

export function DisciplineView(): ReactNode {
  const navigation = useNavigation();
  const hasTrades = useAtomValue(tradesAtom).length > 0;
  const allFlags = useFocusedAtomValue(newestFlagsAtom);
  const acknowledgedIds = useAtomValue(acknowledgedFlagIdsAtom);
  const [flagType, setFlagType] = useState<FlagType | null>(null);
  const [showsOpenOnly, setShowsOpenOnly] = useState(false);
  const [pageLimit, increasePageLimit] = usePageLimit(allFlags.length);
  const flags = allFlags.filter((flag) => flagType === null || flag.type === flagType);
  const openFlags = flags.filter((flag) => !acknowledgedIds.has(flag.id));

  if (!hasTrades) {
    return (
      <NoTradesState title="No flags yet" hint="Each trade you log is checked against your rules.">
        <Button label="Edit rules" variant="secondary" onPress={() => navigation.navigate('DisciplineRules')} />
      </NoTradesState>
    );
  }

  return (
    <VirtualList
      data={createItems((showsOpenOnly ? openFlags : flags).slice(0, pageLimit))}
      renderItem={renderItem}
      onEndReached={increasePageLimit}
      ListEmptyComponent={
        <ListRow
          icon={ShieldCheck}
          iconColor="profit"
          title={allFlags.length > 0 ? 'No flags match' : 'No flags'}
          subtitle={
            allFlags.length > 0 ? 'Clear a filter to see the others.' : 'Every trade so far has kept to your rules.'
          }
        />
      }
      ListHeaderComponent={
        <Column style={styles.header}>
          <FlagCostSummary />
          <RulesCard />
          {allFlags.length > 0 && (
            <Row wrap gap={0} justify="space-between">
              <Row gap={6}>
                <FilterChip title="Type" options={TYPE_OPTIONS} value={flagType} onChange={setFlagType} />
                <Chip
                  label={`${formatInteger(openFlags.length)} open`}
                  isSelected={showsOpenOnly}
                  onPress={() => setShowsOpenOnly(!showsOpenOnly)}
                />
              </Row>
              <AcknowledgeAllButton flags={openFlags} />
            </Row>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8 },
});
