import type { ReactNode } from 'react';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';

import { useNavigation } from '@react-navigation/native';

import { formatAmount, formatCount, formatInteger, formatPnl } from '@niyam/core/currency/format';
import { formatContract, SIDE_LABELS } from '@niyam/core/trades/contract';
import { listOpenLegs, unlinkTrades } from '@niyam/core/trades/spreads';

import { useCommitAction } from '../../state/actions';
import { usePositionAllocations } from '../../state/usePositionAllocations';
import { getPnlColor } from '../../theme/themes';
import { TextButton } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PnlText } from '../../ui/PnlText';
import { SectionHeader } from '../../ui/SectionHeader';

export function SpreadCard({ trade, position }: { trade: Trade; position: Position }): ReactNode {
  const navigation = useNavigation();
  const commitAction = useCommitAction();
  const openLegs = listOpenLegs(position);
  return (
    <>
      <SectionHeader title={`Spread · ${formatCount(position.trades.length, 'leg')}`}>
        {position.pnl !== null && <PnlText paise={position.pnl} />}
      </SectionHeader>
      <ListCard>
        {position.trades.map((leg) => (
          <ListRow
            key={leg.id}
            title={formatContract(leg)}
            subtitle={`${SIDE_LABELS[leg.side]} ${formatInteger(leg.qty)}${leg === trade ? ' · this leg' : ''}`}
            value={leg.pnl === null ? 'Open' : formatPnl(leg.pnl)}
            valueColor={getPnlColor(leg.pnl ?? 0)}
            onPress={leg === trade ? undefined : () => navigation.navigate('TradeDetail', { tradeId: leg.id })}
          />
        ))}
        <Row wrap justify="space-between">
          <TextButton
            label="Unlink this leg"
            onPress={() => commitAction((transaction) => unlinkTrades(transaction, [trade.id]))}
          />
          {openLegs.length > 1 && (
            <TextButton
              label="Close spread"
              onPress={() => navigation.navigate('SpreadExitForm', { position, legs: openLegs, kind: 'close' })}
            />
          )}
        </Row>
      </ListCard>
    </>
  );
}

export function AllocationsCard({ position }: { position: Position }): ReactNode {
  const navigation = useNavigation();
  const allocations = usePositionAllocations(position);
  if (allocations.length === 0) return null;
  return (
    <>
      <SectionHeader title="Goes to goals" />
      <ListCard>
        {allocations.map(({ goal, amount }) => (
          <ListRow
            key={goal.id}
            title={goal.name}
            value={formatAmount(amount)}
            hasChevron
            onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
