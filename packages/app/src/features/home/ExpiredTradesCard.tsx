import type { ReactNode } from 'react';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';

import { formatInteger } from '@niyam/core/currency/format';
import { formatShortDate } from '@niyam/core/time/format';
import { formatContract, SIDE_LABELS } from '@niyam/core/trades/contract';
import { calculateOpenQuantity } from '@niyam/core/trades/fills';
import { formatPosition, formatStrikes } from '@niyam/core/trades/spreads';

import { useToday } from '../../state/clock';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { ExpiryActions } from '../../ui/trades/ExpiryActions';
import { expiredPositionsAtom } from './tradingAtoms';

const MAX_ROW_COUNT = 4;

function ExpiredPositionRow({ position, legs }: { position: Position; legs: readonly Trade[] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const firstLeg = legs[0]!;
  const [title, details] =
    legs.length > 1
      ? [formatPosition(position), formatStrikes(legs)]
      : [
          formatContract(firstLeg),
          `${SIDE_LABELS[firstLeg.side]} ${formatInteger(calculateOpenQuantity(firstLeg.fills))}`,
        ];

  return (
    <View>
      <ListRow
        icon={CalendarClock}
        iconColor="warning"
        title={title}
        subtitle={`${details} · expired ${formatShortDate(firstLeg.expiry ?? today, today)}`}
        hasChevron
        onPress={() => navigation.navigate('TradeDetail', { tradeId: firstLeg.id })}
      />
      <ExpiryActions position={position} legs={legs} />
    </View>
  );
}

export function ExpiredTradesCard(): ReactNode {
  const navigation = useNavigation();
  const rows = useAtomValue(expiredPositionsAtom);
  if (rows.length === 0) return null;

  return (
    <Card gap={4}>
      <SectionHeader title={`Expired and still open · ${rows.length}`} />
      {rows.slice(0, MAX_ROW_COUNT).map((row) => (
        <ExpiredPositionRow key={row.position.id} {...row} />
      ))}
      {rows.length > MAX_ROW_COUNT && (
        <TextButton
          label="See all in the Journal"
          onPress={() => navigation.navigate('Main', { screen: 'Trades', params: { segment: 'journal' } })}
        />
      )}
    </Card>
  );
}
