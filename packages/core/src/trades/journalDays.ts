import type { ClosedPosition, Position } from './positions';

import { getDayNumber } from '../time/ist';

export interface JournalDay {
  dayNumber: number;
  pnl: number;
  /** Newest exit first. */
  positions: ClosedPosition[];
}

/**
 * Groups the matching `closedPositions` (in exit order) by day, newest first. It stops at the first day boundary after
 * `minPositionCount` matches, so a page costs the same in a journal of any length and its day totals are complete.
 */
export function listJournalDays(
  closedPositions: readonly ClosedPosition[],
  matchesPosition: (position: Position) => boolean,
  minPositionCount: number,
): JournalDay[] {
  const days: JournalDay[] = [];
  let day: JournalDay | undefined;
  let matchCount = 0;

  for (let index = closedPositions.length - 1; index >= 0; index--) {
    const position = closedPositions[index]!;
    if (!matchesPosition(position)) continue;
    const dayNumber = getDayNumber(position.exitAt);
    if (day?.dayNumber !== dayNumber) {
      if (matchCount >= minPositionCount) break;
      day = { dayNumber, pnl: 0, positions: [] };
      days.push(day);
    }
    day.positions.push(position);
    day.pnl += position.pnl;
    matchCount++;
  }
  return days;
}
