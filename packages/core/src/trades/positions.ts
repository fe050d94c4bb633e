import type { Trade } from './schema';

import { compareStrings, sumBy } from '../collections/arrays';

/** One trade, or the trades linked as a spread. Statistics, flags and goals count positions. */
export interface Position {
  /** The `spreadId` of a spread, otherwise the trade's id. */
  id: string;
  /** In entry order. */
  trades: readonly Trade[];
  /** The first leg entered. Flags on the position are attached to it. */
  firstTrade: Trade;
  /** The last leg closed. Its `allocations` apply to the position. */
  lastTrade: Trade;
  entryAt: number;
  /** False for a trade imported from a file that gives only dates. */
  hasEntryTime: boolean;
  createdAt: number;
  /** Null, like `pnl`, while any leg is open. */
  exitAt: number | null;
  pnl: number | null;
  charges: number;
}

export interface ClosedPosition extends Position {
  exitAt: number;
  pnl: number;
}

type Sortable = Pick<Position, 'id' | 'createdAt' | 'entryAt' | 'exitAt'>;

export function compareByEntry(left: Sortable, right: Sortable): number {
  return left.entryAt - right.entryAt || left.createdAt - right.createdAt || compareStrings(left.id, right.id);
}

export function compareByExit(left: Sortable, right: Sortable): number {
  return (
    (left.exitAt ?? 0) - (right.exitAt ?? 0) || left.createdAt - right.createdAt || compareStrings(left.id, right.id)
  );
}

export function isClosedPosition(position: Position): position is ClosedPosition {
  return position.pnl !== null;
}

/** A P&L of 0 is a loss. */
export function isWin(pnl: number): boolean {
  return pnl > 0;
}

export function getPositionId(trade: Trade): string {
  return trade.spreadId ?? trade.id;
}

export function createSinglePosition(trade: Trade): Position {
  return {
    id: trade.id,
    trades: [trade],
    firstTrade: trade,
    lastTrade: trade,
    entryAt: trade.entryAt,
    hasEntryTime: trade.fills[0]?.hasTime === true,
    createdAt: trade.createdAt,
    exitAt: trade.exitAt,
    pnl: trade.pnl,
    charges: trade.charges,
  };
}

export function createSpreadPosition(legs: readonly [Trade, ...Trade[]]): Position {
  const trades = [...legs].sort(compareByEntry);
  const firstTrade = trades[0]!;
  const lastTrade = legs.reduce((latest, leg) => (compareByExit(leg, latest) > 0 ? leg : latest));
  const isClosed = legs.every((leg) => leg.status === 'closed');
  return {
    ...createSinglePosition(firstTrade),
    id: getPositionId(firstTrade),
    trades,
    lastTrade,
    exitAt: isClosed ? lastTrade.exitAt : null,
    pnl: isClosed ? sumBy(legs, (leg) => leg.pnl ?? 0) : null,
    charges: sumBy(legs, (leg) => leg.charges),
  };
}
