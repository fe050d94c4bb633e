import type { Position } from './positions';
import type { Trade } from './schema';

/** The distinct values of `positions` (in entry order), most recently used first. */
export function listRecentValues(
  positions: readonly Position[],
  getValues: (trade: Trade) => readonly string[],
): string[] {
  const values = new Set<string>();
  for (let index = positions.length - 1; index >= 0; index--) {
    for (const trade of positions[index]!.trades) {
      for (const value of getValues(trade)) values.add(value);
    }
  }
  return [...values];
}

/** The trade that was logged last, which may be back-dated. */
export function findLastLoggedTrade(trades: readonly Trade[]): Trade | undefined {
  return trades.reduce((latest, trade) => (latest && latest.createdAt > trade.createdAt ? latest : trade), trades[0]);
}
