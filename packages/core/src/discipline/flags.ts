import type { PositionIndex } from '../trades/positionIndex';
import type { ClosedPosition, Position } from '../trades/positions';
import type { Trade } from '../trades/schema';
import type { DisciplineLimits } from './schema';

import { convertToPaise } from '../currency/paise';
import { getDayNumber, MINUTE_MS } from '../time/ist';
import { getPositionsClosedOn } from '../trades/positionIndex';
import { compareByEntry, isWin } from '../trades/positions';

/** Amounts are positive paise. */
type FlagEvidence =
  | { type: 'overtrading'; tradeNumber: number; dailyTradeLimit: number }
  | { type: 'revenge'; minutesAfterLoss: number; previousLoss: number; revengeWindowMin: number }
  | { type: 'stoploss'; lossBeyondStop: number }
  | { type: 'dailyloss'; dayLoss: number; dailyLossLimit: number };

export type FlagType = FlagEvidence['type'];

export type Flag = FlagEvidence & {
  /** `{tradeId}_{type}`, which is also the id of its acknowledgement. */
  id: string;
  /** The IST day of the exit for a stop-loss flag, and of the entry for the others. */
  dayNumber: number;
  trade: Trade;
  position: Position;
};

function createFlag(position: Position, trade: Trade, timeMs: number, evidence: FlagEvidence): Flag {
  return { id: `${trade.id}_${evidence.type}`, dayNumber: getDayNumber(timeMs), trade, position, ...evidence };
}

/** Paise lost between the stop-loss and the exit fills; 0 if the trade is open, has no stop or kept to it. */
function calculateLossBeyondStop({ stopLoss, exitPrice, side, fills }: Trade): number {
  if (stopLoss === null || exitPrice === null) return 0;
  if (side === 'long' ? exitPrice >= stopLoss : exitPrice <= stopLoss) return 0;
  let difference = 0;
  for (const fill of fills) {
    if (fill.side !== fills[0]?.side) difference += fill.value - fill.qty * convertToPaise(stopLoss);
  }
  return Math.abs(difference);
}

/** An expiry settlement is no decision of the trader's, and a fill without a time cannot start a window. */
export function canTriggerRevenge(position: ClosedPosition): boolean {
  const exitFill = position.lastTrade.fills.at(-1);
  return !isWin(position.pnl) && exitFill?.hasTime === true && exitFill.source !== 'settlement';
}

function isClosedBefore(candidate: ClosedPosition, position: Position): boolean {
  return candidate.exitAt <= position.entryAt && compareByEntry(candidate, position) < 0;
}

function detectRevenge(
  position: Position,
  recentlyClosed: readonly ClosedPosition[],
  revengeWindowMin: number,
): FlagEvidence | null {
  if (!position.firstTrade.fills[0]?.hasTime) return null;
  const windowStartMs = position.entryAt - revengeWindowMin * MINUTE_MS;
  let trigger: ClosedPosition | undefined;
  for (const candidate of recentlyClosed) {
    if (candidate.exitAt >= windowStartMs && isClosedBefore(candidate, position) && canTriggerRevenge(candidate))
      trigger = candidate;
  }
  if (!trigger) return null;
  const minutesAfterLoss = Math.floor((position.entryAt - trigger.exitAt) / MINUTE_MS);
  return { type: 'revenge', minutesAfterLoss, previousLoss: Math.abs(trigger.pnl), revengeWindowMin };
}

/** The lowest point of the running P&L, as a positive loss. A limit stays reached even if later trades recover. */
export function calculatePeakLoss(positions: readonly ClosedPosition[]): number {
  let runningLoss = 0;
  let peakLoss = 0;
  for (const position of positions) {
    runningLoss -= position.pnl;
    peakLoss = Math.max(peakLoss, runningLoss);
  }
  return peakLoss;
}

function detectDailyLoss(
  position: Position,
  closedOnDay: readonly ClosedPosition[],
  dailyLossLimit: number | null,
): FlagEvidence | null {
  if (dailyLossLimit === null || !position.firstTrade.fills[0]?.hasTime) return null;
  const dayLoss = calculatePeakLoss(closedOnDay.filter((candidate) => isClosedBefore(candidate, position)));
  return dayLoss >= dailyLossLimit ? { type: 'dailyloss', dayLoss, dailyLossLimit } : null;
}

/** The flags of `dayPositions`, which are all the positions entered on `dayNumber`, in entry order. */
export function detectDayFlags(
  index: PositionIndex,
  dayNumber: number,
  dayPositions: readonly Position[],
  limits: DisciplineLimits,
): Flag[] {
  const { dailyTradeLimit, revengeWindowMin, dailyLossLimit } = limits;
  // A revenge window is at most a day long, so it can start on the previous day.
  const recentlyClosed = getPositionsClosedOn(index, dayNumber - 1, dayNumber);
  const closedOnDay = dailyLossLimit === null ? [] : getPositionsClosedOn(index, dayNumber);
  const flags: Flag[] = [];

  function addEntryFlag(position: Position, evidence: FlagEvidence | null): void {
    if (evidence) flags.push(createFlag(position, position.firstTrade, position.entryAt, evidence));
  }

  dayPositions.forEach((position, positionIndex) => {
    const tradeNumber = positionIndex + 1;
    if (tradeNumber > dailyTradeLimit) addEntryFlag(position, { type: 'overtrading', tradeNumber, dailyTradeLimit });
    addEntryFlag(position, detectRevenge(position, recentlyClosed, revengeWindowMin));
    addEntryFlag(position, detectDailyLoss(position, closedOnDay, dailyLossLimit));
    for (const trade of position.trades) {
      const lossBeyondStop = calculateLossBeyondStop(trade);
      if (lossBeyondStop > 0)
        flags.push(createFlag(position, trade, trade.exitAt ?? trade.entryAt, { type: 'stoploss', lossBeyondStop }));
    }
  });
  return flags;
}
