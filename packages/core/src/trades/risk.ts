import type { Trade } from './schema';

import { sumBy } from '../collections/arrays';
import { convertToPaise } from '../currency/paise';
import { calculateOpenQuantity, matchLotsFifo } from './fills';

function sumEntryValue({ fills }: Trade): number {
  return sumBy(fills, (fill) => (fill.side === fills[0]?.side ? fill.value : 0));
}

function calculateLossAtStop({ side, stopLoss }: Trade, qty: number, entryValue: number): number | null {
  if (stopLoss === null) return null;
  const stopValue = qty * convertToPaise(stopLoss);
  return Math.max(0, side === 'long' ? entryValue - stopValue : stopValue - entryValue);
}

/** Paise lost if the open quantity exits at the stop-loss; 0 for a stop in profit, and null without a stop. */
export function calculateOpenRisk(trade: Trade): number | null {
  const openValue = sumEntryValue(trade) - sumBy(matchLotsFifo(trade.fills), (lot) => lot.entryValue);
  return calculateLossAtStop(trade, calculateOpenQuantity(trade.fills), openValue);
}

/** Gross P&L as a multiple of the planned risk, so an exit at the stop-loss is exactly −1. */
export function calculateRMultiple(trade: Trade): number | null {
  const plannedRisk = calculateLossAtStop(trade, trade.qty, sumEntryValue(trade));
  return plannedRisk && trade.pnl !== null ? (trade.pnl + trade.charges) / plannedRisk : null;
}
