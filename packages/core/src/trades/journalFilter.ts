import type { Position } from './positions';
import type { InstrumentType, Trade } from './schema';

import { formatContract } from './contract';
import { isWin } from './positions';

export type PositionResult = 'win' | 'loss' | 'open';

export interface JournalFilter {
  instrumentType: InstrumentType | null;
  result: PositionResult | null;
  tag: string | null;
  /** Every word must occur in a trade's contract, side, tags or notes. */
  query: string;
}

export const EMPTY_FILTER: JournalFilter = { instrumentType: null, result: null, tag: null, query: '' };

const searchTextCache = new WeakMap<Trade, string>();

function getSearchText(trade: Trade): string {
  let text = searchTextCache.get(trade);
  if (text === undefined) {
    text = `${formatContract(trade)} ${trade.side} ${trade.tags.join(' ')} ${trade.notes}`.toLowerCase();
    searchTextCache.set(trade, text);
  }
  return text;
}

export function getPositionResult({ pnl }: Position): PositionResult {
  if (pnl === null) return 'open';
  return isWin(pnl) ? 'win' : 'loss';
}

/** A spread matches when one of its legs does. */
export function createPositionMatcher({
  instrumentType,
  result,
  tag,
  query,
}: JournalFilter): (position: Position) => boolean {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  const matchesTrade = (trade: Trade): boolean =>
    (instrumentType === null || trade.instrumentType === instrumentType) &&
    (tag === null || trade.tags.includes(tag)) &&
    words.every((word) => getSearchText(trade).includes(word));
  return (position) =>
    (result === null || getPositionResult(position) === result) && position.trades.some(matchesTrade);
}
