/**
 * A provisional fill is one that the user added to an imported trade, by hand or as an answer in a preview. It stands
 * for a row that no file had supplied, so the real row replaces it.
 */
import type { Fill, Trade } from '../../trades/schema';

import { getDayNumber } from '../../time/ist';
import { calculateNetQuantity, mergeFillParts, splitFill } from '../matchFills';
import { isOpeningAnswerFill } from './questions';

/** The part of `netQty` that is on the side of `fill`, up to the fill's quantity. */
function calculateOverlap(fill: Fill, netQty: number): number {
  return Math.min(fill.qty, Math.max(0, fill.side === 'buy' ? netQty : -netQty));
}

function isSameDayAndSide(left: Fill, right: Fill): boolean {
  return left.side === right.side && getDayNumber(left.at) === getDayNumber(right.at);
}

/** Reduces each fill by the signed quantity that `getExcessQty` gives, which sees the parts removed before it. */
function reduceFills(fills: readonly Fill[], getExcessQty: (fill: Fill, removedParts: Fill[]) => number): Fill[] {
  const removedParts: Fill[] = [];
  return fills.flatMap((fill) => {
    const removedQty = calculateOverlap(fill, getExcessQty(fill, removedParts));
    if (removedQty === 0) return fill;
    const [keptPart, removedPart] = splitFill(fill, fill.qty - removedQty);
    removedParts.push(removedPart);
    return keptPart.qty > 0 ? keptPart : [];
  });
}

function listProvisionalFills(trades: readonly Trade[]): Fill[] {
  const fills = trades.flatMap((trade) => trade.fills).filter((fill) => !fill.origin);
  return mergeFillParts(fills).sort((left, right) => left.at - right.at);
}

/** Removes up to the signed `excessQty` from those of `fills` that `canRemove` accepts. */
export function removeExcess(fills: readonly Fill[], excessQty: number, canRemove: (fill: Fill) => boolean): Fill[] {
  return reduceFills(fills, (fill, removedParts) =>
    canRemove(fill) ? excessQty - calculateNetQuantity(removedParts) : 0,
  );
}

/** Returns what remains of the provisional fills of `trades` once `newFills` have superseded `replacedFills`. */
export function replaceProvisionalFills(
  trades: readonly Trade[],
  newFills: readonly Fill[],
  replacedFills: readonly Fill[],
): Fill[] {
  const provisionalFills = listProvisionalFills(trades);
  if (provisionalFills.length === 0) return [];
  const fillsOfTradeById = new Map(trades.flatMap(({ fills }) => fills.map(({ id }) => [id, fills])));
  const getTradeFills = (fill: Fill): Fill[] => fillsOfTradeById.get(fill.id) ?? [];

  // An opening answer gives way to the position that the new fills build before its trade's first real fill.
  const afterOpenings = reduceFills(provisionalFills, (fill, removedParts) => {
    if (!isOpeningAnswerFill(fill)) return 0;
    const firstRealFill = getTradeFills(fill).find(({ origin }) => origin) ?? fill;
    const earlierFills = newFills.filter(({ at }) => getDayNumber(at) < getDayNumber(firstRealFill.at));
    return calculateNetQuantity(earlierFills) - calculateNetQuantity(removedParts);
  });

  // A hand-entered fill gives way to the new fills of its day and side.
  const afterSameDay = reduceFills(afterOpenings, (fill, removedParts) => {
    if (fill.source !== 'manual' || isOpeningAnswerFill(fill)) return 0;
    const sumSimilarFills = (fills: readonly Fill[]): number =>
      calculateNetQuantity(fills.filter((other) => isSameDayAndSide(fill, other)));
    return sumSimilarFills(newFills) - sumSimilarFills(replacedFills) - sumSimilarFills(removedParts);
  });

  // An exit of any date gives way when the new fills would close its position a second time.
  const addedQty = calculateNetQuantity([...newFills, ...afterSameDay]);
  const excessQty = addedQty - calculateNetQuantity([...replacedFills, ...provisionalFills]);
  const finalQty = calculateNetQuantity(trades.flatMap((trade) => trade.fills)) + excessQty;
  if (excessQty * finalQty <= 0) return afterSameDay;
  const overshootQty = Math.abs(excessQty) < Math.abs(finalQty) ? excessQty : finalQty;
  return removeExcess(afterSameDay, overshootQty, (fill) => fill.side !== getTradeFills(fill)[0]?.side);
}
