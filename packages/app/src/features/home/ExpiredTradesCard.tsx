import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';

import { formatInteger } from '@niyam/core/currency/format';
import { formatShortDate } from '@niyam/core/time/format';
import { formatContract, SIDE_LABELS } from '@niyam/core/trades/contract';
import { calculateOpenQuantity } from '@niyam/core/trades/fills';

import { useToday } from '../../state/clock';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { ExpiryActions } from '../../ui/trades/ExpiryActions';
import { expiredTradesAtom } from './tradingAtoms';

const MAX_ROW_COUNT = 4;

export function ExpiredTradesCard(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const trades = useAtomValue(expiredTradesAtom);
  if (trades.length === 0) return null;
  return (
    <Card gap={4}>
      <SectionHeader title={`Expired and still open · ${trades.length}`} />
      {trades.slice(0, MAX_ROW_COUNT).map((trade) => (
        <View key={trade.id}>
          <ListRow
            icon={CalendarClock}
            iconColor="warning"
            title={formatContract(trade)}
            subtitle={`${SIDE_LABELS[trade.side]} ${formatInteger(calculateOpenQuantity(trade.fills))} · expired ${formatShortDate(trade.expiry ?? today, today)}`}
            hasChevron
            onPress={() => navigation.navigate('TradeDetail', { tradeId: trade.id })}
          />
          <ExpiryActions trade={trade} />
        </View>
      ))}
      {trades.length > MAX_ROW_COUNT && (
        <TextButton
          label="See all in the Journal"
          onPress={() => navigation.navigate('Main', { screen: 'Trades', params: { segment: 'journal' } })}
        />
      )}
    </Card>
  );
}
