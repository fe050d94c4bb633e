import type { FlagIndex } from '../discipline/flagIndex';
import type { Flag } from '../discipline/flags';
import type { Statistics } from '../stats/statistics';
import type { ClosedPosition, Position } from '../trades/positions';

import { calculateStatistics } from '../stats/statistics';
import { convertDateToDayNumber } from '../time/ist';
import { getPositionsClosedOn, getPositionsEnteredOn } from '../trades/positionIndex';

/** One IST day of trading, as Home and the briefings present it. */
export interface DayReview {
  date: string;
  enteredPositions: Position[];
  closedPositions: ClosedPosition[];
  statistics: Statistics;
  flags: Flag[];
}

export function createDayReview({ positionIndex, flags }: FlagIndex, date: string): DayReview {
  const dayNumber = convertDateToDayNumber(date);
  const closedPositions = getPositionsClosedOn(positionIndex, dayNumber);
  return {
    date,
    enteredPositions: getPositionsEnteredOn(positionIndex, dayNumber),
    closedPositions,
    statistics: calculateStatistics(closedPositions),
    flags: flags.filter((flag) => flag.dayNumber === dayNumber),
  };
}
