import type { Fill, Trade } from '../../trades/schema';
import type { FillGroup } from '../matchFills';

import { findLowerBound, groupBy } from '../../collections/arrays';
import { getDayNumber } from '../../time/ist';
import { isOpeningAnswerFill } from './questions';
import { isSuggestedSpreadId } from './spreads';

/** The fills of a new or changed trade, and the stored trades that it replaces. */
export interface Successor {
  fills: FillGroup;
  predecessors: readonly Trade[];
}

function hasPrefix(fills: readonly Fill[], prefix: readonly Fill[]): boolean {
  return prefix.every(({ id, qty }, index) => fills[index]?.id === id && fills[index].qty === qty);
}

/** The group that starts nearest to `trade`, on the same side if there is one. */
export function findNearestGroup(trade: Trade, groups: readonly FillGroup[]): FillGroup | undefined {
  const getDistanceMs = (group: FillGroup): number => Math.abs(group[0].at - trade.entryAt);
  const sameSideGroups = groups.filter((group) => group[0].side === trade.fills[0]?.side);
  const candidates = sameSideGroups.length > 0 ? sameSideGroups : [...groups];
  return candidates.sort((left, right) => getDistanceMs(left) - getDistanceMs(right))[0];
}

/** The groups that overlap a day, or all of them if none does. `groups` are in time order. */
function listGroupsOpenOn(groups: readonly FillGroup[], dayNumber: number): readonly FillGroup[] {
  const startIndex = findLowerBound(groups, dayNumber, (group) => getDayNumber(group.at(-1)!.at));
  const endIndex = findLowerBound(groups, dayNumber + 1, (group) => getDayNumber(group[0].at));
  return startIndex < endIndex ? groups.slice(startIndex, endIndex) : groups;
}

/** Assigns each of `storedTrades` to the group that holds its first surviving fill. Omits the unchanged trades. */
export function listSuccessors(storedTrades: readonly Trade[], groups: readonly FillGroup[]): Successor[] {
  if (storedTrades.length === 0) return groups.map((fills) => ({ fills, predecessors: [] }));
  const groupsByFirstFillId = new Map(groups.map((group) => [group[0].id, group]));
  // Reversed, so that a split fill maps to the earlier of its two groups.
  const groupsByFillId = new Map(groups.flatMap((group) => group.map(({ id }) => [id, group] as const)).reverse());

  const tradesByGroup = groupBy(storedTrades, (trade) => {
    const survivingFill = trade.fills.find(({ id }) => groupsByFillId.has(id));
    if (!survivingFill) return findNearestGroup(trade, listGroupsOpenOn(groups, getDayNumber(trade.entryAt)));
    return groupsByFirstFillId.get(trade.fills[0]!.id) ?? groupsByFillId.get(survivingFill.id);
  });

  return groups.flatMap((fills) => {
    const predecessors = tradesByGroup.get(fills) ?? [];
    const storedFills = predecessors.length === 1 ? predecessors[0].fills : [];
    const isUnchanged = storedFills.length === fills.length && hasPrefix(fills, storedFills);
    return isUnchanged ? [] : { fills, predecessors };
  });
}

function isEdited({ notes, tags, stopLoss, chargesSource, spreadId, fills }: Trade): boolean {
  return (
    notes !== '' ||
    tags.length > 0 ||
    stopLoss !== null ||
    chargesSource === 'typed' ||
    (spreadId !== null && !isSuggestedSpreadId(spreadId)) ||
    fills.some((fill) => fill.source === 'manual' && !isOpeningAnswerFill(fill))
  );
}

/** Further fills at the end of a trade do not change its pairing. */
export function countRematchedEdits({ fills, predecessors }: Successor): number {
  return predecessors.filter((trade) => isEdited(trade) && !hasPrefix(fills, trade.fills)).length;
}
