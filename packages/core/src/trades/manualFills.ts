import type { Fill, Side } from './schema';

import { MAX_AMOUNT_PAISE, MAX_FILL_COUNT } from '../limits';
import { SETTLEMENT_MINUTE } from '../marketData/tradingCalendar';
import { createId } from '../records/fields';
import { getIstTimeMs, MINUTE_MS } from '../time/ist';

export const ENTRY_SIDES: Record<Side, Fill['side']> = { long: 'buy', short: 'sell' };
export const EXIT_SIDES: Record<Side, Fill['side']> = { long: 'sell', short: 'buy' };

interface TypedFill extends Pick<Fill, 'side' | 'qty' | 'at'> {
  pricePaise: number;
}

export interface FillError {
  field: 'qty' | 'time';
  message: string;
}

export function isSameMinute(leftMs: number, rightMs: number): boolean {
  return Math.floor(leftMs / MINUTE_MS) === Math.floor(rightMs / MINUTE_MS);
}

/** When it edits `original`, an unchanged price or minute keeps the stored value, which can be more precise. */
export function createManualFill({ side, qty, pricePaise, at }: TypedFill, original?: Fill): Fill {
  const value = qty * pricePaise;
  if (!original)
    return {
      id: createId(),
      side,
      qty,
      value,
      at,
      hasTime: true,
      orderId: null,
      exchange: null,
      source: 'manual',
      origin: null,
    };
  const isValueUnchanged = qty === original.qty && pricePaise === Math.round(original.value / qty);
  return {
    ...original,
    side,
    qty,
    ...(!isValueUnchanged && { value }),
    ...(!isSameMinute(at, original.at) && { at, hasTime: true }),
  };
}

/** 15:30 on the expiry date, or the time of the last fill if that is later. */
export function getSettlementTimeMs(expiry: string, lastFillTimeMs: number): number {
  return Math.max(getIstTimeMs(expiry, SETTLEMENT_MINUTE), lastFillTimeMs);
}

/** Checks that `fills`, in execution order, are one `side` trade: its position is zero only at the end. */
export function findFillError(fills: readonly Fill[], side: Side): FillError | null {
  if (fills.length > MAX_FILL_COUNT) return { field: 'qty', message: 'A trade can have up to 2,000 fills' };
  if (fills[0]?.side !== ENTRY_SIDES[side]) return { field: 'time', message: 'An exit can’t be before the entry' };

  let openQty = 0;
  for (const fill of fills) {
    if (fill.value > MAX_AMOUNT_PAISE)
      return { field: 'qty', message: 'Quantity × price is over the limit of 1,000 crore rupees' };
    const isEntry = fill.side === ENTRY_SIDES[side];
    if (isEntry && openQty === 0 && fill !== fills[0])
      return { field: 'time', message: 'The trade would already be closed before one of its entries' };
    openQty += isEntry ? fill.qty : -fill.qty;
    if (openQty < 0) return { field: 'qty', message: 'The exits would be more than the open quantity' };
  }
  return null;
}
