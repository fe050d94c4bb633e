import type { Transaction } from '../storage/transaction';
import type { Position } from './positions';
import type { Trade } from './schema';

import { createId } from '../records/fields';
import { formatContract } from './contract';

function setSpreadId(transaction: Transaction, tradeId: string, spreadId: string | null): void {
  const trade = transaction.getRecord('trades', tradeId);
  if (trade && trade.spreadId !== spreadId) transaction.putRecord('trades', { ...trade, spreadId });
}

export function getOrCreateSpreadId(transaction: Transaction, tradeId: string): string {
  const spreadId = transaction.getRecord('trades', tradeId)?.spreadId ?? createId();
  setSpreadId(transaction, tradeId, spreadId);
  return spreadId;
}

export function linkTrades(transaction: Transaction, tradeIds: readonly string[]): void {
  const spreadId = createId();
  for (const tradeId of tradeIds) setSpreadId(transaction, tradeId, spreadId);
}

export function unlinkTrades(transaction: Transaction, tradeIds: readonly string[]): void {
  for (const tradeId of tradeIds) setSpreadId(transaction, tradeId, null);
}

/** A leg whose other legs were deleted or unlinked keeps its `spreadId`, and counts as a single trade. */
export function isSpread(position: Position): boolean {
  return position.trades.length > 1;
}

export function listOpenLegs(position: Position): Trade[] {
  return position.trades.filter((trade) => trade.status === 'open');
}

/** "NIFTY 26300 CE" or "NIFTY spread". */
export function formatPosition(position: Position): string {
  if (!isSpread(position)) return formatContract(position.firstTrade);
  return `${[...new Set(position.trades.map((trade) => trade.underlying))].join(' + ')} spread`;
}

/** "26100 / 26200", or "linked" for `legs` without an option. */
export function formatStrikes(legs: readonly Trade[]): string {
  const strikes = legs.flatMap((leg) => leg.strike ?? []).sort((left, right) => left - right);
  return [...new Set(strikes)].join(' / ') || 'linked';
}

export function listPositionTags(position: Position): string[] {
  return isSpread(position) ? [...new Set(position.trades.flatMap((trade) => trade.tags))] : position.firstTrade.tags;
}
