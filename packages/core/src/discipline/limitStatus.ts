import type { PositionIndex } from '../trades/positionIndex';
import type { DisciplineLimits } from './schema';

import { getDayNumber, MINUTE_MS } from '../time/ist';
import { getPositionsClosedOn, getPositionsEnteredOn } from '../trades/positionIndex';
import { calculatePeakLoss, canTriggerRevenge } from './flags';

export interface LimitStatus {
  isTradeLimitReached: boolean;
  isLossLimitReached: boolean;
  /** Null outside a revenge window. The window includes its last minute, when this is 0. */
  revengeMinutesLeft: number | null;
}

export function getLimitStatus(index: PositionIndex, limits: DisciplineLimits, nowMs: number): LimitStatus {
  const dayNumber = getDayNumber(nowMs);
  const lastLoss = getPositionsClosedOn(index, dayNumber - 1, dayNumber)
    .filter((position) => position.exitAt <= nowMs && canTriggerRevenge(position))
    .at(-1);
  const windowLeftMs = lastLoss ? lastLoss.exitAt + limits.revengeWindowMin * MINUTE_MS - nowMs : -1;
  return {
    isTradeLimitReached: getPositionsEnteredOn(index, dayNumber).length >= limits.dailyTradeLimit,
    isLossLimitReached:
      calculatePeakLoss(getPositionsClosedOn(index, dayNumber)) >= (limits.dailyLossLimit ?? Infinity),
    revengeMinutesLeft: windowLeftMs >= 0 ? Math.ceil(windowLeftMs / MINUTE_MS) : null,
  };
}
