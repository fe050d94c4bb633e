import type { ReactNode } from 'react';
import type { TradingDay } from '@niyam/core/stats/statistics';

import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';

import { groupBy } from '@niyam/core/collections/arrays';
import { formatCount, formatPnl } from '@niyam/core/currency/format';
import { summarizeMonth } from '@niyam/core/stats/calendarMonth';
import { getMonth } from '@niyam/core/time/calendar';
import { formatDate } from '@niyam/core/time/format';
import { convertDateToDayNumber, convertDayNumberToDate, getIstDate } from '@niyam/core/time/ist';

import { HeatGrid } from '../../charts/render/HeatGrid';
import { useToday } from '../../state/clock';
import { flagIndexAtom } from '../../state/flags';
import { positionIndexAtom } from '../../state/positions';
import { useFocusedAtomValue } from '../../state/useFocusedAtomValue';
import { getPnlColor } from '../../theme/themes';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { MonthPicker } from '../../ui/MonthPicker';
import { ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const EXTREME_DAYS = [
  { field: 'bestDay', title: 'Best day', icon: TrendingUp, color: 'profit' },
  { field: 'worstDay', title: 'Worst day', icon: TrendingDown, color: 'loss' },
] as const;

const flagsByDayAtom = atom((get) => groupBy(get(flagIndexAtom).flags, (flag) => flag.dayNumber));

function formatDay(dayNumber: number): string {
  return formatDate(convertDayNumberToDate(dayNumber), 'ddd, D MMM');
}

export function CalendarView(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const positionIndex = useAtomValue(positionIndexAtom);
  const flagsByDay = useFocusedAtomValue(flagsByDayAtom);
  const lastExitAt = positionIndex.closedPositions.at(-1)?.exitAt;
  const [month, setMonth] = useState(getMonth(lastExitAt ? getIstDate(lastExitAt) : today));

  const summary = summarizeMonth(positionIndex, month);
  const { days, netPnl, greenDayCount } = summary;
  const cleanDayCount = days.filter((day) => !flagsByDay.has(day.dayNumber)).length;
  const findExtreme = (day: TradingDay): (typeof EXTREME_DAYS)[number] | undefined =>
    EXTREME_DAYS.find(({ field }) => summary[field] === day);

  function describeDay(dayNumber: number): string {
    const day = days.find((candidate) => candidate.dayNumber === dayNumber);
    if (!day) return `${formatDay(dayNumber)}, no trades`;
    return [
      formatDay(dayNumber),
      formatPnl(day.pnl),
      formatCount(day.positionCount, 'trade'),
      findExtreme(day)?.title.toLowerCase(),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function describeActivity({ dayNumber, positionCount }: TradingDay): string {
    const flags = flagsByDay.get(dayNumber);
    return [formatDay(dayNumber), formatCount(positionCount, 'trade'), flags && formatCount(flags.length, 'flag')]
      .filter(Boolean)
      .join(' · ');
  }

  function openDay(dayNumber: number): void {
    navigation.navigate('DayTrades', { date: convertDayNumberToDate(dayNumber) });
  }

  return (
    <ScreenContent>
      <MonthPicker month={month} onChange={setMonth} />
      <Row align="flex-end">
        <Figure label="Net P&L" value={formatPnl(netPnl)} color={getPnlColor(netPnl)} />
        <Figure label="Green days" value={`${greenDayCount} of ${days.length}`} />
        <Figure label="Clean days" value={`${cleanDayCount} of ${days.length}`} />
      </Row>
      <HeatGrid
        month={month}
        daysByNumber={
          new Map(days.map((day) => [day.dayNumber, { value: day.pnl, outlineColor: findExtreme(day)?.color }]))
        }
        todayDayNumber={convertDateToDayNumber(today)}
        describeDay={describeDay}
        onPressDay={openDay}
      />
      {days.length > 1 && (
        <ListCard>
          {EXTREME_DAYS.map(({ field, title, icon, color }) => {
            const day = summary[field];
            return (
              day && (
                <ListRow
                  key={field}
                  icon={icon}
                  iconColor={color}
                  title={title}
                  subtitle={describeActivity(day)}
                  value={formatPnl(day.pnl)}
                  valueColor={getPnlColor(day.pnl)}
                  onPress={() => openDay(day.dayNumber)}
                />
              )
            );
          })}
        </ListCard>
      )}
      {days.length === 0 && (
        <Card>
          <Text align="center">Days take their colour when you close a trade.</Text>
          <Button
            label="Log a trade"
            icon={Plus}
            variant="secondary"
            onPress={() => navigation.navigate('TradeForm')}
          />
        </Card>
      )}
    </ScreenContent>
  );
}
