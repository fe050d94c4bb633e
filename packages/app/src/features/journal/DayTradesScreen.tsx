import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';

import { formatDate } from '@niyam/core/time/format';
import { convertDateToDayNumber } from '@niyam/core/time/ist';
import { getPositionsClosedOn } from '@niyam/core/trades/positionIndex';

import { positionIndexAtom } from '../../state/positions';
import { AddButton } from '../../ui/AddButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ClosedPositionsScreen } from './ClosedPositionsScreen';

export function DayTradesScreen({ route }: StaticScreenProps<{ date: string }>): ReactNode {
  const { date } = route.params;
  const navigation = useNavigation();
  const positions = getPositionsClosedOn(useAtomValue(positionIndexAtom), convertDateToDayNumber(date));
  const openTradeForm = (): void => navigation.navigate('TradeForm', { date });
  return (
    <ClosedPositionsScreen
      title={formatDate(date, 'ddd, D MMM YYYY')}
      positions={positions}
      emptyState={
        <EmptyState icon={CalendarDays} title="No trades closed" hint="Traded on this day? You can still log it.">
          <Button label="Log a trade" icon={Plus} onPress={openTradeForm} />
        </EmptyState>
      }
    >
      {positions.length > 0 && <AddButton label="Add trade" onPress={openTradeForm} />}
    </ClosedPositionsScreen>
  );
}
