import type { TradeDraft } from './tradeDraft';

import { groupBy } from '../../collections/arrays';
import { MINUTE_MS } from '../../time/ist';
import { compareByEntry } from '../../trades/positions';

const SPREAD_ID_PREFIX = 'spread|';
const MAX_ENTRY_GAP_MS = MINUTE_MS;

type Legs = [TradeDraft, ...TradeDraft[]];

function isSameContract(left: TradeDraft, right: TradeDraft): boolean {
  return left.expiry === right.expiry && left.strike === right.strike && left.optionType === right.optionType;
}

function canJoinSpread(legs: Legs, trade: TradeDraft): boolean {
  return (
    trade.entryAt - legs[0].entryAt <= MAX_ENTRY_GAP_MS &&
    legs.every((leg) => (leg.exitAt ?? Infinity) > trade.entryAt && !isSameContract(leg, trade))
  );
}

/** Groups unlinked contracts of one underlying that were entered within a minute and held at the same time. */
export function suggestSpreads(trades: readonly TradeDraft[]): Legs[] {
  const candidates = trades.filter(
    ({ instrumentType, spreadId, fills }) => instrumentType !== 'stock' && spreadId === null && fills[0]?.hasTime,
  );
  const spreads: Legs[] = [];
  for (const underlyingTrades of groupBy(candidates, (trade) => trade.underlying).values()) {
    let legs: Legs | undefined;
    for (const trade of underlyingTrades.sort(compareByEntry)) {
      if (legs && canJoinSpread(legs, trade)) legs.push(trade);
      else spreads.push((legs = [trade]));
    }
  }
  return spreads.filter((legs) => legs.length > 1);
}

export function isSuggestedSpreadId(spreadId: string): boolean {
  return spreadId.startsWith(SPREAD_ID_PREFIX);
}

export function linkSpreads(trades: readonly TradeDraft[], spreads: readonly Legs[]): TradeDraft[] {
  const spreadIds = new Map(spreads.flatMap((legs) => legs.map((leg) => [leg, SPREAD_ID_PREFIX + legs[0].id])));
  return trades.map((trade) => ({ ...trade, spreadId: spreadIds.get(trade) ?? trade.spreadId }));
}
