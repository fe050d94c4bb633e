import type { Fill } from '../trades/schema';

import { groupBy, sumBy } from '../collections/arrays';
import { prorateValue } from '../trades/fills';

export type FillGroup = [Fill, ...Fill[]];

function getSignedQuantity({ side, qty }: Pick<Fill, 'side' | 'qty'>): number {
  return side === 'buy' ? qty : -qty;
}

/** Positive for a long position and negative for a short one. */
export function calculateNetQuantity(fills: readonly Fill[]): number {
  return sumBy(fills, getSignedQuantity);
}

/** A fill that no file supplied follows the imported fills of the same time. */
function getSequence(fill: Fill): number {
  return fill.origin?.sequence ?? Number.MAX_SAFE_INTEGER;
}

function compareFills(left: Fill, right: Fill): number {
  return left.at - right.at || getSequence(left) - getSequence(right);
}

/** Splits off `qty` units with their share of the value and the charges. The two parts add up to `fill` exactly. */
export function splitFill(fill: Fill, qty: number): [part: Fill, remainder: Fill] {
  const { origin } = fill;
  const part = { ...fill, qty, value: prorateValue(fill.value, qty, fill.qty) };
  const remainder = { ...fill, qty: fill.qty - qty, value: fill.value - part.value };
  // Without `origin.rowQty`, `mergeFillParts` would take two parts with one id for copies.
  if (!origin) return [part, { ...remainder, id: `${fill.id}+` }];
  if (origin.charges === null) return [part, remainder];
  const charges = prorateValue(origin.charges, qty, fill.qty);
  return [
    { ...part, origin: { ...origin, charges } },
    { ...remainder, origin: { ...origin, charges: origin.charges - charges } },
  ];
}

function mergeParts(parts: FillGroup): Fill {
  const [firstPart] = parts;
  const { origin } = firstPart;
  if (parts.length === 1 || !origin) return firstPart;
  const charges = origin.charges === null ? null : sumBy(parts, (part) => part.origin?.charges ?? 0);
  const fill = {
    ...firstPart,
    qty: sumBy(parts, (part) => part.qty),
    value: sumBy(parts, (part) => part.value),
    origin: { ...origin, charges },
  };
  // Two parts that are each smaller than the row are one split, whose quantities the user may have edited.
  const hasCopies = parts.length > 2 || parts.some((part) => part.qty === origin.rowQty);
  return hasCopies && fill.qty > origin.rowQty ? splitFill(fill, origin.rowQty)[0] : fill;
}

/** Joins the parts of each split fill, and drops the copies of a fill that two devices put into different trades. */
export function mergeFillParts(fills: readonly Fill[]): Fill[] {
  return Array.from(groupBy(fills, (fill) => fill.id).values(), mergeParts);
}

/** A row of day totals gives no order: the side that reduces the position goes first, and otherwise the buy. */
function shouldSwap(fill: Fill, nextFill: Fill, netQty: number): boolean {
  return fill.origin !== null && compareFills(fill, nextFill) === 0 && fill.side === (netQty > 0 ? 'buy' : 'sell');
}

/** Divides one contract's fills into trades that run from a zero position to zero. Only the last can be open. */
export function matchFills(fills: readonly Fill[]): FillGroup[] {
  const sortedFills = [...fills].sort(compareFills);
  const groups: FillGroup[] = [];
  let netQty = 0;

  for (let index = 0; index < sortedFills.length; index++) {
    let fill = sortedFills[index]!;
    const nextFill = sortedFills[index + 1];
    if (nextFill?.at === fill.at && shouldSwap(fill, nextFill, netQty)) {
      sortedFills[index + 1] = fill;
      fill = nextFill;
    }

    const nextNetQty = netQty + getSignedQuantity(fill);
    if (netQty === 0) {
      groups.push([fill]);
    } else if (netQty * nextNetQty >= 0) {
      groups[groups.length - 1]!.push(fill);
    } else {
      const [closingPart, openingPart] = splitFill(fill, Math.abs(netQty));
      groups[groups.length - 1]!.push(closingPart);
      groups.push([openingPart]);
    }
    netQty = nextNetQty;
  }
  return groups;
}
