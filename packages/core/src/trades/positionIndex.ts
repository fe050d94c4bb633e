import type { DateRange } from '../time/calendar';
import type { ClosedPosition, Position } from './positions';
import type { Trade } from './schema';

import { diffArrays, findLowerBound, groupBy } from '../collections/arrays';
import { convertDateToDayNumber, getDayStartMs } from '../time/ist';
import {
  compareByEntry,
  compareByExit,
  createSinglePosition,
  createSpreadPosition,
  getPositionId,
  isClosedPosition,
} from './positions';

/** The journal's positions, sorted oldest first so that any period is a binary search away. */
export interface PositionIndex {
  trades: readonly Trade[];
  /** Open and closed positions in entry order. */
  positions: readonly Position[];
  /** In entry order. */
  openPositions: readonly Position[];
  /** In exit order. */
  closedPositions: readonly ClosedPosition[];
}

const EMPTY_INDEX: PositionIndex = { trades: [], positions: [], openPositions: [], closedPositions: [] };

/** Given the `previous` index, it rebuilds only the positions whose trades changed; the others keep their identity. */
export function buildPositionIndex(trades: readonly Trade[], previous = EMPTY_INDEX): PositionIndex {
  const { removed, added } = diffArrays(previous.trades, trades);
  const changedSpreadIds = new Set(
    [...removed, ...added].filter((trade) => trade.spreadId !== null).map(getPositionId),
  );
  const changedLegs =
    changedSpreadIds.size > 0
      ? trades.filter((trade) => trade.spreadId !== null && changedSpreadIds.has(trade.spreadId))
      : [];

  const staleIds = new Set([...removed.map(getPositionId), ...changedSpreadIds]);
  const newPositions = [
    ...added.filter((trade) => trade.spreadId === null).map(createSinglePosition),
    ...Array.from(groupBy(changedLegs, getPositionId).values(), createSpreadPosition),
  ];

  function mergePositions<Item extends Position>(
    sorted: readonly Item[],
    additions: Item[],
    compare: typeof compareByEntry,
  ): Item[] {
    const retained = staleIds.size > 0 ? sorted.filter((position) => !staleIds.has(position.id)) : sorted;
    return retained.concat(additions).sort(compare);
  }

  return {
    trades,
    positions: mergePositions(previous.positions, newPositions, compareByEntry),
    openPositions: mergePositions(
      previous.openPositions,
      newPositions.filter((position) => !isClosedPosition(position)),
      compareByEntry,
    ),
    closedPositions: mergePositions(previous.closedPositions, newPositions.filter(isClosedPosition), compareByExit),
  };
}

function sliceByDays<Item>(
  sorted: readonly Item[],
  firstDay: number,
  lastDay: number,
  getTime: (item: Item) => number,
): Item[] {
  return sorted.slice(
    findLowerBound(sorted, getDayStartMs(firstDay), getTime),
    findLowerBound(sorted, getDayStartMs(lastDay + 1), getTime),
  );
}

/** Positions entered on the IST day `dayNumber`, in entry order. */
export function getPositionsEnteredOn(index: PositionIndex, dayNumber: number): Position[] {
  return sliceByDays(index.positions, dayNumber, dayNumber, (position) => position.entryAt);
}

/** Positions closed from the IST day number `firstDay` to `lastDay` inclusive, in exit order. */
export function getPositionsClosedOn(index: PositionIndex, firstDay: number, lastDay = firstDay): ClosedPosition[] {
  return sliceByDays(index.closedPositions, firstDay, lastDay, (position) => position.exitAt);
}

/** A null `range` selects every closed position. */
export function getPositionsClosedIn(index: PositionIndex, range: DateRange | null): readonly ClosedPosition[] {
  if (!range) return index.closedPositions;
  return getPositionsClosedOn(index, convertDateToDayNumber(range.startDate), convertDateToDayNumber(range.endDate));
}
