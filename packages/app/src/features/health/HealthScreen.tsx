import type { ReactNode } from 'react';
import type { GymSession } from '@niyam/core/health/schema';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { addToDate } from '@niyam/core/time/calendar';
import { formatDayLabel } from '@niyam/core/time/format';

import { useToday } from '../../state/clock';
import { TextButton } from '../../ui/Button';
import { DeletableRow } from '../../ui/DeletableRow';
import { IconButton } from '../../ui/IconButton';
import { Column, Divider } from '../../ui/layout';
import { Pager } from '../../ui/Pager';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { usePageLimit } from '../../ui/usePageLimit';
import { VirtualList } from '../../ui/VirtualList';
import { DayCards } from './DayCards';
import { sortedSessionsAtom, useDeleteGymSession } from './gymSessions';
import { WeekChart } from './WeekChart';

function DayOverview(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  // Null follows today, also across midnight.
  const [earlierDate, setEarlierDate] = useState<string | null>(null);
  const date = earlierDate ?? today;
  const selectDate = (selectedDate: string): void => setEarlierDate(selectedDate < today ? selectedDate : null);

  return (
    <>
      <Pager unit="day" hasNext={date < today} onStep={(step) => selectDate(addToDate(date, step, 'days'))}>
        <Text variant="value">{formatDayLabel(date, today)}</Text>
      </Pager>
      <Column>
        <DayCards date={date} />
        <WeekChart selectedDate={date} onSelectDate={selectDate} />
      </Column>
      <SectionHeader title="Gym log">
        <TextButton label="Add workout" onPress={() => navigation.navigate('GymSessionForm', { date })} />
      </SectionHeader>
    </>
  );
}

function GymSessionRow({ session }: { session: GymSession }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const deleteSession = useDeleteGymSession();
  return (
    <DeletableRow
      itemId={session.id}
      title={session.workout}
      subtitle={[formatDayLabel(session.date, today), session.notes].filter(Boolean).join(' · ')}
      icon={Dumbbell}
      iconColor="chartTertiary"
      value={`${session.minutes} min`}
      onPress={() => navigation.navigate('GymSessionForm', { date: session.date, sessionId: session.id })}
      onDelete={() => deleteSession(session)}
    />
  );
}

export function HealthScreen(): ReactNode {
  const navigation = useNavigation();
  const sessions = useAtomValue(sortedSessionsAtom);
  const [rowCount, increaseRowCount] = usePageLimit(sessions.length);
  return (
    <Screen
      title="Health"
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label="Daily targets"
          onPress={() => navigation.navigate('HealthTargetsForm')}
        />
      }
    >
      <VirtualList
        data={sessions.slice(0, rowCount).map((session) => ({ key: session.id, type: 'session', session }))}
        onEndReached={increaseRowCount}
        ListHeaderComponent={<DayOverview />}
        ListEmptyComponent={<Text>No workouts yet. Add one after your next session.</Text>}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <GymSessionRow session={item.session} />}
      />
    </Screen>
  );
}
