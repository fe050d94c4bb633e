import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { CalendarView } from '../features/calendar/CalendarView';
import { DisciplineView } from '../features/discipline/DisciplineView';
import { JournalView } from '../features/journal/JournalView';
import { StatsView } from '../features/stats/StatsView';
import { IconButton } from '../ui/IconButton';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { TabStrip } from '../ui/TabStrip';

const SEGMENT_LABELS = { journal: 'Journal', stats: 'Stats', calendar: 'Calendar', discipline: 'Discipline' };
const SEGMENT_OPTIONS = createOptions(SEGMENT_LABELS);

type TradesTabParams = { segment: keyof typeof SEGMENT_LABELS } | undefined;

export function TradesTab({ route }: StaticScreenProps<TradesTabParams>): ReactNode {
  const navigation = useNavigation();
  const [isSearching, setIsSearching] = useState(false);
  const segment = route.params?.segment ?? 'journal';

  function showSegment(nextSegment: keyof typeof SEGMENT_LABELS, shouldSearch: boolean): void {
    navigation.navigate('Main', { screen: 'Trades', params: { segment: nextSegment } });
    setIsSearching(shouldSearch);
  }

  return (
    <Screen
      kind="tab"
      title="Trades"
      actions={
        <>
          <IconButton icon={Search} label="Search" onPress={() => showSegment('journal', true)} />
          <IconButton icon={FileUp} label="Import trades" onPress={() => navigation.navigate('Import')} />
        </>
      }
    >
      <TabStrip
        options={SEGMENT_OPTIONS}
        value={segment}
        onChange={(nextSegment) => showSegment(nextSegment, isSearching && nextSegment === 'journal')}
      />
      {segment === 'journal' && <JournalView isSearching={isSearching} onCloseSearch={() => setIsSearching(false)} />}
      {segment === 'stats' && <StatsView />}
      {segment === 'calendar' && <CalendarView />}
      {segment === 'discipline' && <DisciplineView />}
    </Screen>
  );
}
