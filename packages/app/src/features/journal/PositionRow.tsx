import type { ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';

import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet, View } from 'react-native';

import { getPositionFlags } from '@niyam/core/discipline/flagIndex';
import { isSpread, listOpenLegs, unlinkTrades } from '@niyam/core/trades/spreads';

import { useCommitAction } from '../../state/actions';
import { flagIndexAtom } from '../../state/flags';
import { useDeleteTrades } from '../../state/useDeleteTrades';
import { TextButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { SpreadRow, TradeRow } from './TradeRow';

interface SwipeableRowProps {
  flags: readonly Flag[];
  onLongPress?: () => void;
}

function SwipeableTradeRow({ trade, ...props }: SwipeableRowProps & { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const deleteTrades = useDeleteTrades();
  const closeButton = trade.status === 'open' && (
    <Chip label="Close" onPress={() => navigation.navigate('FillForm', { trade, subject: 'close' })} />
  );
  return (
    <SwipeToDelete
      itemId={trade.id}
      onPress={() => navigation.navigate('TradeDetail', { tradeId: trade.id })}
      onDelete={() => deleteTrades([trade])}
    >
      {(rowProps) => <TradeRow trade={trade} trailing={closeButton} {...props} {...rowProps} />}
    </SwipeToDelete>
  );
}

function ExpandableSpreadRow({ position, ...props }: SwipeableRowProps & { position: Position }): ReactNode {
  const navigation = useNavigation();
  const deleteTrades = useDeleteTrades();
  const commitAction = useCommitAction();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [position.id]);
  const tradeIds = position.trades.map((trade) => trade.id);
  const closeButton = position.pnl === null && (
    <Chip
      label="Close"
      onPress={() => navigation.navigate('SpreadExitForm', { position, legs: listOpenLegs(position), kind: 'close' })}
    />
  );
  return (
    <>
      <SwipeToDelete
        itemId={position.id}
        onPress={() => setIsExpanded(!isExpanded)}
        onDelete={() => deleteTrades(position.trades)}
      >
        {(rowProps) => (
          <SpreadRow
            position={position}
            aria-expanded={isExpanded}
            trailing={closeButton}
            accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
            {...props}
            {...rowProps}
          />
        )}
      </SwipeToDelete>
      {isExpanded && (
        <View style={styles.legs}>
          {position.trades.map((trade) => (
            <SwipeableTradeRow
              key={trade.id}
              trade={trade}
              flags={props.flags.filter((flag) => flag.trade === trade && flag.type === 'stoploss')}
            />
          ))}
          <Row wrap justify="space-between">
            <TextButton
              label="Add a leg"
              onPress={() => navigation.navigate('TradeForm', { legOf: position.trades.at(-1) })}
            />
            <TextButton
              label="Unlink legs"
              onPress={() => commitAction((transaction) => unlinkTrades(transaction, tradeIds))}
            />
          </Row>
        </View>
      )}
    </>
  );
}

export interface PositionSelection {
  /** Null outside selection mode, which a long press starts. */
  selectedIds: readonly string[] | null;
  togglePosition: (positionId: string) => void;
}

export function PositionRow({ position, selection }: { position: Position; selection?: PositionSelection }): ReactNode {
  const flags = getPositionFlags(useAtomValue(flagIndexAtom), position);
  const toggleSelection = selection && ((): void => selection.togglePosition(position.id));

  if (!selection?.selectedIds) {
    const rowProps = { flags, onLongPress: toggleSelection };
    return isSpread(position) ? (
      <ExpandableSpreadRow position={position} {...rowProps} />
    ) : (
      <SwipeableTradeRow trade={position.firstTrade} {...rowProps} />
    );
  }

  const isSelected = selection.selectedIds.includes(position.id);
  const leading = (
    <Icon icon={isSelected ? SquareCheck : Square} color={isSelected ? 'accent' : 'textMuted'} size={22} />
  );
  const checkboxProps = {
    flags,
    leading,
    role: 'checkbox',
    'aria-checked': isSelected,
    onPress: toggleSelection,
  } as const;
  return isSpread(position) ? (
    <SpreadRow position={position} {...checkboxProps} />
  ) : (
    <TradeRow trade={position.firstTrade} {...checkboxProps} />
  );
}

const styles = StyleSheet.create({
  legs: { paddingLeft: 15 },
});
