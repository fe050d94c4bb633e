import type { Fill, Trade } from './schema';

import { sumBy } from '../collections/arrays';

export type TradeFigures = Pick<
  Trade,
  'side' | 'qty' | 'entryPrice' | 'exitPrice' | 'entryAt' | 'exitAt' | 'pnl' | 'status'
>;

/** Part of an entry fill paired with part of an exit fill. Values are in paise. */
export interface MatchedLot {
  entryFill: Fill;
  exitFill: Fill;
  qty: number;
  entryValue: number;
  exitValue: number;
  grossPnl: number;
}

/** Rupees, rounded to the paisa. */
export function calculateAveragePrice(valuePaise: number, qty: number): number {
  return Math.round(valuePaise / qty) / 100;
}

/** The share of `valuePaise` that belongs to `partQty` of `totalQty` units, rounded half up. */
export function prorateValue(valuePaise: number, partQty: number, totalQty: number): number {
  if (partQty === totalQty) return valuePaise;
  return Number((2n * BigInt(valuePaise) * BigInt(partQty) + BigInt(totalQty)) / (2n * BigInt(totalQty)));
}

/** Derives a trade's figures from `fills` in execution order. P&L uses fill values, as average prices are rounded. */
export function calculateTradeFigures(fills: readonly Fill[], charges: number): TradeFigures {
  const firstFill = fills[0];
  const lastFill = fills[fills.length - 1];
  if (!firstFill || !lastFill) throw new RangeError('fills must contain at least 1 fill');

  let entryQty = 0;
  let entryValue = 0;
  let exitQty = 0;
  let exitValue = 0;
  for (const fill of fills) {
    if (fill.side === firstFill.side) {
      entryQty += fill.qty;
      entryValue += fill.value;
    } else {
      exitQty += fill.qty;
      exitValue += fill.value;
    }
  }

  const isLong = firstFill.side === 'buy';
  const isClosed = exitQty === entryQty;
  const grossPnl = isLong ? exitValue - entryValue : entryValue - exitValue;
  return {
    side: isLong ? 'long' : 'short',
    qty: entryQty,
    entryPrice: calculateAveragePrice(entryValue, entryQty),
    exitPrice: isClosed ? calculateAveragePrice(exitValue, exitQty) : null,
    entryAt: firstFill.at,
    exitAt: isClosed ? lastFill.at : null,
    pnl: isClosed ? grossPnl - charges : null,
    status: isClosed ? 'closed' : 'open',
  };
}

export function calculateOpenQuantity(fills: readonly Fill[]): number {
  return sumBy(fills, (fill) => (fill.side === fills[0]?.side ? fill.qty : -fill.qty));
}

/** Pairs each exit fill with the oldest open entry fills. */
export function matchLotsFifo(fills: readonly Fill[]): MatchedLot[] {
  const remainders = fills.map((fill) => ({ fill, qty: fill.qty, value: fill.value }));
  const entries = remainders.filter(({ fill }) => fill.side === fills[0]?.side);
  const exits = remainders.filter(({ fill }) => fill.side !== fills[0]?.side);
  const lots: MatchedLot[] = [];

  let entry = entries.shift();
  let exit = exits.shift();
  while (entry && exit) {
    const qty = Math.min(entry.qty, exit.qty);
    const entryValue = prorateValue(entry.value, qty, entry.qty);
    const exitValue = prorateValue(exit.value, qty, exit.qty);
    const grossPnl = entry.fill.side === 'buy' ? exitValue - entryValue : entryValue - exitValue;
    lots.push({ entryFill: entry.fill, exitFill: exit.fill, qty, entryValue, exitValue, grossPnl });
    entry = entry.qty === qty ? entries.shift() : { ...entry, qty: entry.qty - qty, value: entry.value - entryValue };
    exit = exit.qty === qty ? exits.shift() : { ...exit, qty: exit.qty - qty, value: exit.value - exitValue };
  }
  return lots;
}

/** The P&L of the quantity closed so far: FIFO, before charges. */
export function calculateBookedPnl(fills: readonly Fill[]): number {
  return sumBy(matchLotsFifo(fills), (lot) => lot.grossPnl);
}
