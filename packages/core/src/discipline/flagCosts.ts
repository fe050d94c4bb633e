import type { TradingDay } from '../stats/statistics';
import type { ClosedPosition } from '../trades/positions';
import type { Flag, FlagType } from './flags';

import { groupBy, sumBy } from '../collections/arrays';
import { calculateStatistics } from '../stats/statistics';

export interface FlagCosts {
  /** A position with two flags counts once here, and once under each type. */
  flaggedPnl: number;
  flaggedCount: number;
  byType: { type: FlagType; pnl: number; positionCount: number }[];
  days: TradingDay[];
  /** The same days with the P&L of each flagged position set to 0. */
  unflaggedDays: TradingDay[];
}

export function filterFlaggedPositions(positions: readonly ClosedPosition[], flags: readonly Flag[]): ClosedPosition[] {
  const flaggedPositions = new Set(flags.map((flag) => flag.position));
  return positions.filter((position) => flaggedPositions.has(position));
}

/** `positions` are a period's closed positions, in exit order. */
export function calculateFlagCosts(positions: readonly ClosedPosition[], flags: readonly Flag[]): FlagCosts {
  const flaggedPositions = filterFlaggedPositions(positions, flags);
  const flaggedSet = new Set(flaggedPositions);
  const byType = Array.from(
    groupBy(flags, (flag) => flag.type),
    ([type, typeFlags]) => {
      const typePositions = filterFlaggedPositions(flaggedPositions, typeFlags);
      return { type, pnl: sumBy(typePositions, (position) => position.pnl), positionCount: typePositions.length };
    },
  );
  return {
    flaggedPnl: sumBy(flaggedPositions, (position) => position.pnl),
    flaggedCount: flaggedPositions.length,
    byType: byType.filter((total) => total.positionCount > 0).sort((left, right) => left.pnl - right.pnl),
    days: calculateStatistics(positions).days,
    unflaggedDays: calculateStatistics(
      positions.map((position) => (flaggedSet.has(position) ? { ...position, pnl: 0 } : position)),
    ).days,
  };
}
