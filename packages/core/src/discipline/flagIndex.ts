import type { PositionIndex } from '../trades/positionIndex';
import type { Position } from '../trades/positions';
import type { Flag } from './flags';
import type { DisciplineRules } from './schema';

import { diffArrays, groupBy } from '../collections/arrays';
import { getDayNumber } from '../time/ist';
import { getPositionsEnteredOn } from '../trades/positionIndex';
import { detectDayFlags } from './flags';
import { createLimitsLookup } from './rules';

export interface FlagIndex {
  positionIndex: PositionIndex;
  rules: readonly DisciplineRules[];
  /** Keyed by the day number on which the flagged position was entered. Days without a flag are absent. */
  flagsByEntryDay: ReadonlyMap<number, readonly Flag[]>;
  /** Every flag, in no particular order. */
  flags: readonly Flag[];
}

/** A position affects the entries of its entry day, of its exit day and, through the revenge window, of the day after. */
function listAffectedDays({ entryAt, exitAt }: Position): number[] {
  return exitAt === null
    ? [getDayNumber(entryAt)]
    : [getDayNumber(entryAt), getDayNumber(exitAt), getDayNumber(exitAt) + 1];
}

function groupAffectedPositions(previous: PositionIndex, next: PositionIndex): Map<number, Position[]> {
  const { removed, added } = diffArrays(previous.positions, next.positions);
  const dayNumbers = new Set([...removed, ...added].flatMap(listAffectedDays));
  return new Map(Array.from(dayNumbers, (dayNumber) => [dayNumber, getPositionsEnteredOn(next, dayNumber)]));
}

/** Given a `previous` index for the same rules, it recomputes only the days that the changed positions affect. */
export function buildFlagIndex(
  positionIndex: PositionIndex,
  rules: readonly DisciplineRules[],
  previous?: FlagIndex,
): FlagIndex {
  const reusable = previous?.rules === rules ? previous : undefined;
  const flagsByEntryDay = new Map(reusable?.flagsByEntryDay);
  const positionsByDay = reusable
    ? groupAffectedPositions(reusable.positionIndex, positionIndex)
    : groupBy(positionIndex.positions, (position) => getDayNumber(position.entryAt));
  const getLimits = createLimitsLookup(rules);

  for (const [dayNumber, dayPositions] of positionsByDay) {
    const dayFlags = detectDayFlags(positionIndex, dayNumber, dayPositions, getLimits(dayNumber));
    if (dayFlags.length > 0) flagsByEntryDay.set(dayNumber, dayFlags);
    else flagsByEntryDay.delete(dayNumber);
  }
  return { positionIndex, rules, flagsByEntryDay, flags: [...flagsByEntryDay.values()].flat() };
}

export function getPositionFlags(index: FlagIndex, position: Position): Flag[] {
  const dayFlags = index.flagsByEntryDay.get(getDayNumber(position.entryAt)) ?? [];
  return dayFlags.filter((flag) => flag.position.id === position.id);
}
