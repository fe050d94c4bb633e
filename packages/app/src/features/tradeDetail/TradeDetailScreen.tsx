import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { NewFillKind } from '@niyam/core/trades/form/fillForm';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';

import { getPositionFlags } from '@niyam/core/discipline/flagIndex';
import { formatContract } from '@niyam/core/trades/contract';
import { listExpiredLegs } from '@niyam/core/trades/openPositions';
import { getPositionId } from '@niyam/core/trades/positions';
import { isSpread } from '@niyam/core/trades/spreads';

import { currentMinuteAtom } from '../../state/clock';
import { flagIndexAtom } from '../../state/flags';
import { positionIndexAtom } from '../../state/positions';
import { useRecordStore } from '../../state/store';
import { useDeleteTrades } from '../../state/useDeleteTrades';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ExpiryActions } from '../../ui/trades/ExpiryActions';
import { ChargesCard } from './ChargesCard';
import { FillsCard } from './FillsCard';
import { AllocationsCard, SpreadCard } from './PositionCards';
import { TradeFlags } from './TradeFlags';
import { TradeHeadline } from './TradeHeadline';
import { TradePriceChart } from './TradePriceChart';

function NotesCard({ trade: { notes, tags } }: { trade: Trade }): ReactNode {
  if (notes === '' && tags.length === 0) return null;
  return (
    <Card gap={8}>
      <SectionHeader title={notes === '' ? 'Tags' : 'Notes'} />
      {notes !== '' && <Text selectable>{notes}</Text>}
      {tags.length > 0 && (
        <Row wrap gap={6}>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function OpenTradeFooter({ trade }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const openFillForm = (subject: NewFillKind): void => navigation.navigate('FillForm', { trade, subject });
  return (
    <ScreenFooter>
      <Row wrap>
        <Button label="Add quantity" variant="secondary" fill onPress={() => openFillForm('add')} />
        <Button label="Close part" variant="secondary" fill onPress={() => openFillForm('closePart')} />
      </Row>
      <Button label="Close trade" onPress={() => openFillForm('close')} />
    </ScreenFooter>
  );
}

function TradeDetail({ trade, position }: { trade: Trade; position: Position }): ReactNode {
  const navigation = useNavigation();
  const deleteTrades = useDeleteTrades();
  const expiredLegs = listExpiredLegs(position, useAtomValue(currentMinuteAtom));
  const flags = getPositionFlags(useAtomValue(flagIndexAtom), position).filter(
    (flag) => flag.type !== 'stoploss' || flag.trade === trade,
  );

  return (
    <Screen
      title={formatContract(trade)}
      footer={trade.status === 'open' && <OpenTradeFooter trade={trade} />}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Edit trade"
            onPress={() => navigation.navigate('TradeForm', { editedTrade: trade })}
          />
          <IconButton icon={Trash} label="Delete trade" onPress={() => deleteTrades([trade])} />
        </>
      }
    >
      <ScreenContent>
        <TradeHeadline trade={trade} />
        {expiredLegs.includes(trade) && (
          <Card>
            <Text color="warning">
              {expiredLegs.length > 1
                ? `${expiredLegs.length} legs of this spread have expired. How did they end?`
                : 'This contract has expired. How did it end?'}
            </Text>
            <ExpiryActions position={position} legs={expiredLegs} />
          </Card>
        )}
        <TradePriceChart trade={trade} isStopLossMissed={flags.some((flag) => flag.type === 'stoploss')} />
        <TradeFlags flags={flags} />
        <ChargesCard trade={trade} />
        <NotesCard trade={trade} />
        {isSpread(position) && <SpreadCard trade={trade} position={position} />}
        <AllocationsCard position={position} />
        <FillsCard trade={trade} />
        <Row wrap>
          <Button
            label="Log a similar trade"
            icon={Repeat}
            variant="secondary"
            fill
            onPress={() => navigation.navigate('TradeForm', { similarTo: trade })}
          />
          <Button
            label="Add a leg"
            icon={Link}
            variant="secondary"
            fill
            onPress={() => navigation.navigate('TradeForm', { legOf: trade })}
          />
        </Row>
      </ScreenContent>
    </Screen>
  );
}

export function TradeDetailScreen({ route }: StaticScreenProps<{ tradeId: string }>): ReactNode {
  const navigation = useNavigation();
  const { positions } = useAtomValue(positionIndexAtom);
  const trade = useRecordStore().getRecord('trades', route.params.tradeId);
  const position = trade && positions.find(({ id }) => id === getPositionId(trade));

  // The trade can be deleted here or by a sync.
  useFocusEffect(
    useCallback(() => {
      if (!trade) navigation.goBack();
    }, [navigation, trade]),
  );

  return position && <TradeDetail key={trade.id} trade={trade} position={position} />;
}
