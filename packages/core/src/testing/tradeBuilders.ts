import type { Fill, Trade } from '../trades/schema';

import { convertToPaise } from '../currency/paise';
import { createId } from '../records/fields';
import { calculateTradeFigures } from '../trades/fills';
import { parseIstTime, TEST_DATE } from './time';

/** `price` is in rupees and `time` is in the format of `parseIstTime`. */
export function buildFill(
  side: Fill['side'],
  qty: number,
  price: number,
  time = '10:00',
  fields: Partial<Fill> = {},
): Fill {
  return {
    id: createId(),
    side,
    qty,
    value: qty * convertToPaise(price),
    at: parseIstTime(time),
    hasTime: true,
    orderId: null,
    exchange: null,
    source: 'manual',
    origin: null,
    ...fields,
  };
}

export interface TradeOptions extends Partial<Omit<Trade, 'pnl' | 'status' | 'entryAt' | 'exitAt'>> {
  entryTime?: string;
  /** Defaults to `entryTime`. */
  exitTime?: string;
  /** Sets the prices of a one-unit long trade that makes this gross P&L. */
  pnlRupees?: number;
}

/** A closed NIFTY option trade. `exitPrice: null` leaves it open, and `fills` overrides the prices and times. */
export function buildTrade({
  entryTime = '09:30',
  exitTime = entryTime,
  pnlRupees,
  ...fields
}: TradeOptions = {}): Trade {
  const { side = 'long', qty = 1, charges = 0, entryPrice = pnlRupees === undefined ? 100 : 1_000_000 } = fields;
  const { exitPrice = entryPrice + (pnlRupees ?? 10) } = fields;
  const fills = fields.fills ?? [
    buildFill(side === 'long' ? 'buy' : 'sell', qty, entryPrice, entryTime),
    ...(exitPrice === null ? [] : [buildFill(side === 'long' ? 'sell' : 'buy', qty, exitPrice, exitTime)]),
  ];
  const figures = calculateTradeFigures(fills, charges);
  return {
    id: createId(),
    updatedAt: figures.entryAt,
    deleted: false,
    ownerId: null,
    underlying: 'NIFTY',
    instrumentType: 'index_option',
    optionType: 'CE',
    strike: 26300,
    expiry: TEST_DATE,
    stopLoss: null,
    tags: [],
    notes: '',
    createdAt: figures.entryAt,
    spreadId: null,
    allocations: figures.status === 'closed' ? [] : null,
    broker: null,
    chargesSource: charges > 0 ? 'typed' : null,
    chargeBreakdown: null,
    ...fields,
    ...figures,
    charges,
    fills,
  };
}
