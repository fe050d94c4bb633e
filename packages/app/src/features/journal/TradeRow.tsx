import type { ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';
import type { JournalRowControls } from './JournalRowLayout';

import { formatCount, formatPnl, formatPrice } from '@niyam/core/currency/format';
import { formatIstTime } from '@niyam/core/time/format';
import { formatContract, SIDE_LABELS } from '@niyam/core/trades/contract';
import { calculateBookedPnl, calculateOpenQuantity } from '@niyam/core/trades/fills';
import { formatQuantity } from '@niyam/core/trades/lotSize';
import { sumBookedPnl } from '@niyam/core/trades/openPositions';
import { formatPosition, formatStrikes, listOpenLegs } from '@niyam/core/trades/spreads';

import { useLotSize } from '../../state/tradeEditing';
import { JournalRowLayout } from './JournalRowLayout';

function formatExitTime({ exitAt, fills }: Trade): string | null {
  return exitAt !== null && fills.at(-1)?.hasTime ? formatIstTime(exitAt) : null;
}

function formatTradeDetails(trade: Trade, lotSize: number | null): string {
  const entryPrice = formatPrice(trade.entryPrice);
  if (trade.exitPrice !== null) {
    return `${formatQuantity(trade.qty, trade.instrumentType, lotSize)} · ${entryPrice} → ${formatPrice(trade.exitPrice)}`;
  }
  const openQty = calculateOpenQuantity(trade.fills);
  const parts = [`${formatQuantity(openQty, trade.instrumentType, lotSize)} at ${entryPrice}`];
  if (trade.stopLoss !== null) parts.push(`SL ${formatPrice(trade.stopLoss)}`);
  if (openQty < trade.qty) parts.push(`${formatPnl(calculateBookedPnl(trade.fills))} booked`);
  return parts.join(' · ');
}

function formatSpreadDetails(position: Position): string {
  const openLegs = listOpenLegs(position);
  const isPartlyClosed = openLegs.length > 0 && openLegs.length < position.trades.length;
  return isPartlyClosed
    ? `${openLegs.length} open · ${formatPnl(sumBookedPnl([position]))} booked`
    : formatStrikes(position.trades);
}

interface RowProps extends JournalRowControls {
  flags: readonly Flag[];
}

export function TradeRow({ trade, ...props }: RowProps & { trade: Trade }): ReactNode {
  const lotSize = useLotSize(trade);
  return (
    <JournalRowLayout
      title={formatContract(trade)}
      sideLabel={SIDE_LABELS[trade.side]}
      sideColor={trade.side}
      details={formatTradeDetails(trade, lotSize)}
      pnl={trade.pnl}
      exitTime={formatExitTime(trade)}
      {...props}
    />
  );
}

export function SpreadRow({ position, ...props }: RowProps & { position: Position }): ReactNode {
  return (
    <JournalRowLayout
      title={formatPosition(position)}
      sideLabel={formatCount(position.trades.length, 'leg')}
      sideColor="chartTertiary"
      details={formatSpreadDetails(position)}
      pnl={position.pnl}
      exitTime={position.pnl === null ? null : formatExitTime(position.lastTrade)}
      {...props}
    />
  );
}
