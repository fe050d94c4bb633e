/** Hints for input that is unusual but possible. A hint never prevents saving. */
import type { Side } from '../schema';

import { formatCount, formatInteger } from '../../currency/format';
import { parseAmount } from '../../currency/paise';
import { getDerivativesCloseMinute, isTradingDay, MARKET_OPEN_MINUTE } from '../../marketData/tradingCalendar';
import { getIstTimeMs } from '../../time/ist';
import { quantityField } from './tradeFields';
import { parseTradeTime } from './tradeTime';

export function getTimeHint(date: string, timeText: string, nowMs: number): string | undefined {
  const minuteOfDay = parseTradeTime(timeText);
  if (minuteOfDay === null) return undefined;
  if (getIstTimeMs(date, minuteOfDay) > nowMs) return 'This is in the future';
  if (!isTradingDay(date)) return 'The market is usually closed on this day';
  if (minuteOfDay < MARKET_OPEN_MINUTE || minuteOfDay > getDerivativesCloseMinute(date)) return 'Outside market hours';
  return undefined;
}

export function getExpiryHint(expiry: string | null, entryDate: string): string | undefined {
  return expiry !== null && entryDate > expiry ? 'The entry is after this expiry' : undefined;
}

export function getStopLossHint(side: Side, entryPriceText: string, stopLossText: string): string | undefined {
  const entryPrice = parseAmount(entryPriceText);
  const stopLoss = parseAmount(stopLossText);
  if (!entryPrice || !stopLoss) return undefined;
  if (side === 'long') return stopLoss > entryPrice ? 'Above the entry of a long trade' : undefined;
  return stopLoss < entryPrice ? 'Below the entry of a short trade' : undefined;
}

/** `lotsLabel` ("2 lots of 65") for a whole number of lots, and otherwise a `hint`. */
export function describeLots(qtyText: string, lotSize: number | null): { lotsLabel?: string; hint?: string } {
  const qty = quantityField.safeParse(qtyText).data;
  if (!qty || !lotSize) return {};
  if (qty % lotSize !== 0) return { hint: `Not a multiple of the lot size, ${formatInteger(lotSize)}` };
  return { lotsLabel: `${formatCount(qty / lotSize, 'lot')} of ${formatInteger(lotSize)}` };
}
