import type { ClosedPosition } from '../trades/positions';

import { getDayNumber, getDayStartMs } from '../time/ist';
import { isWin } from '../trades/positions';

export interface TradingDay {
  dayNumber: number;
  pnl: number;
  /** The cumulative P&L at the end of the day: the equity curve. */
  equity: number;
  positionCount: number;
}

/** Amounts are paise after charges. Losses and the drawdown are zero or negative. */
export interface Statistics {
  positionCount: number;
  winCount: number;
  lossCount: number;
  /** From 0 to 1. */
  winRate: number;
  netPnl: number;
  /** Infinity with wins and no lost money; null when both sums are 0. */
  profitFactor: number | null;
  averageWin: number | null;
  averageLoss: number | null;
  /** The average P&L of a position. */
  expectancy: number | null;
  /** Positive for consecutive wins, negative for consecutive losses. */
  currentStreak: number;
  longestWinStreak: number;
  longestLossStreak: number;
  /** The largest fall of the cumulative P&L from a peak, position by position. */
  maxDrawdown: number;
  charges: number;
  /** The days with a closed position, oldest first. */
  days: TradingDay[];
}

function calculateAverage(sum: number, count: number): number | null {
  return count === 0 ? null : Math.round(sum / count);
}

/** `positions` must be in exit order. Every figure comes from one pass, because a phone interprets this loop. */
export function calculateStatistics(positions: readonly ClosedPosition[]): Statistics {
  const days: TradingDay[] = [];
  let day: TradingDay | undefined;
  let dayEndMs = 0;
  let winCount = 0;
  let winSum = 0;
  let charges = 0;
  let equity = 0;
  let peakEquity = 0;
  let maxDrawdown = 0;
  let winStreak = 0;
  let lossStreak = 0;
  let longestWinStreak = 0;
  let longestLossStreak = 0;

  for (const position of positions) {
    const { pnl, exitAt } = position;
    charges += position.charges;
    equity += pnl;

    if (isWin(pnl)) {
      winCount++;
      winSum += pnl;
      winStreak++;
      lossStreak = 0;
      if (winStreak > longestWinStreak) longestWinStreak = winStreak;
      if (equity > peakEquity) peakEquity = equity;
    } else {
      lossStreak++;
      winStreak = 0;
      if (lossStreak > longestLossStreak) longestLossStreak = lossStreak;
      if (equity - peakEquity < maxDrawdown) maxDrawdown = equity - peakEquity;
    }

    if (!day || exitAt >= dayEndMs) {
      day = { dayNumber: getDayNumber(exitAt), pnl: 0, equity: 0, positionCount: 0 };
      dayEndMs = getDayStartMs(day.dayNumber + 1);
      days.push(day);
    }
    day.pnl += pnl;
    day.equity = equity;
    day.positionCount++;
  }

  const positionCount = positions.length;
  const lossCount = positionCount - winCount;
  const lossSum = equity - winSum;
  return {
    positionCount,
    winCount,
    lossCount,
    winRate: positionCount === 0 ? 0 : winCount / positionCount,
    netPnl: equity,
    profitFactor: winSum === 0 && lossSum === 0 ? null : winSum / Math.abs(lossSum),
    averageWin: calculateAverage(winSum, winCount),
    averageLoss: calculateAverage(lossSum, lossCount),
    expectancy: calculateAverage(equity, positionCount),
    currentStreak: winStreak - lossStreak,
    longestWinStreak,
    longestLossStreak,
    maxDrawdown,
    charges,
    days,
  };
}
