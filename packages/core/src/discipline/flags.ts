import type { PositionIndex } from '../trades/positionIndex';
import type { ClosedPosition, Position } from '../trades/positions';
import type { Trade } from '../trades/schema';
import type { DisciplineLimits } from './schema';

import { findLowerBound } from '../collections/arrays';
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

interface DayLoss {
  runningLoss: number;
  peakLoss: number;
}

const NO_LOSS: DayLoss = { runningLoss: 0, peakLoss: 0 };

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
  if (isWin(position.pnl)) return false;
  const exitFill = position.lastTrade.fills.at(-1);
  return exitFill?.hasTime === true && exitFill.source !== 'settlement';
}

function getExitTime(position: ClosedPosition): number {
  return position.exitAt;
}

function isEnteredBefore(candidate: Position, position: Position): boolean {
  return compareByEntry(candidate, position) < 0;
}

/** `triggers` are in exit order. The latest one inside the window is the evidence. */
function detectRevenge(
  position: Position,
  triggers: readonly ClosedPosition[],
  revengeWindowMin: number,
): FlagEvidence | null {
  for (let index = findLowerBound(triggers, position.entryAt + 1, getExitTime) - 1; index >= 0; index--) {
    const trigger = triggers[index]!;
    const delayMs = position.entryAt - trigger.exitAt;
    if (delayMs > revengeWindowMin * MINUTE_MS) break;
    if (isEnteredBefore(trigger, position)) {
      const minutesAfterLoss = Math.floor(delayMs / MINUTE_MS);
      return { type: 'revenge', minutesAfterLoss, previousLoss: Math.abs(trigger.pnl), revengeWindowMin };
    }
  }
  return null;
}

function addToLoss({ runningLoss, peakLoss }: DayLoss, { pnl }: ClosedPosition): DayLoss {
  return { runningLoss: runningLoss - pnl, peakLoss: Math.max(peakLoss, runningLoss - pnl) };
}

/** The lowest point of the running P&L, as a positive loss. A limit stays reached even if later trades recover. */
export function calculatePeakLoss(positions: readonly ClosedPosition[], initialLoss = NO_LOSS): number {
  return positions.reduce(addToLoss, initialLoss).peakLoss;
}

/** The loss is accumulated once for the day, because a scalper's day can hold hundreds of positions. */
function createDailyLossDetector(
  closedOnDay: readonly ClosedPosition[],
  dailyLossLimit: number,
): (position: Position) => FlagEvidence | null {
  const lossByExitCount = [NO_LOSS];
  for (const position of closedOnDay) lossByExitCount.push(addToLoss(lossByExitCount.at(-1)!, position));

  return (position) => {
    const exitCount = findLowerBound(closedOnDay, position.entryAt, getExitTime);
    const closedAtEntry = closedOnDay
      .slice(exitCount, findLowerBound(closedOnDay, position.entryAt + 1, getExitTime))
      .filter((candidate) => isEnteredBefore(candidate, position));
    const dayLoss = calculatePeakLoss(closedAtEntry, lossByExitCount[exitCount]);
    return dayLoss >= dailyLossLimit ? { type: 'dailyloss', dayLoss, dailyLossLimit } : null;
  };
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
  const triggers = getPositionsClosedOn(index, dayNumber - 1, dayNumber).filter(canTriggerRevenge);
  const detectDailyLoss =
    dailyLossLimit === null ? null : createDailyLossDetector(getPositionsClosedOn(index, dayNumber), dailyLossLimit);
  const flags: Flag[] = [];

  function addEntryFlag(position: Position, evidence: FlagEvidence | null): void {
    if (evidence) flags.push(createFlag(position, position.firstTrade, position.entryAt, evidence));
  }

  dayPositions.forEach((position, positionIndex) => {
    const tradeNumber = positionIndex + 1;
    if (tradeNumber > dailyTradeLimit) addEntryFlag(position, { type: 'overtrading', tradeNumber, dailyTradeLimit });
    if (position.hasEntryTime) {
      addEntryFlag(position, detectRevenge(position, triggers, revengeWindowMin));
      if (detectDailyLoss) addEntryFlag(position, detectDailyLoss(position));
    }
    for (const trade of position.trades) {
      const lossBeyondStop = calculateLossBeyondStop(trade);
      if (lossBeyondStop > 0)
        flags.push(createFlag(position, trade, trade.exitAt ?? trade.entryAt, { type: 'stoploss', lossBeyondStop }));
    }
  });
  return flags;
}
