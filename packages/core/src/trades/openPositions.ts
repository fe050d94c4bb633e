import type { Position } from './positions';
import type { Trade } from './schema';

import { sumBy } from '../collections/arrays';
import { getDerivativesCloseMinute } from '../marketData/tradingCalendar';
import { getIstTimeMs } from '../time/ist';
import { calculateBookedPnl } from './fills';
import { calculateOpenRisk } from './risk';

function listTrades(positions: readonly Position[]): Trade[] {
  return positions.flatMap((position) => position.trades);
}

/** Whether `trade` is still open after the market closed on its expiry date. It never closes by itself. */
export function isExpiredOpenTrade({ status, expiry }: Trade, nowMs: number): boolean {
  return status === 'open' && expiry !== null && nowMs >= getIstTimeMs(expiry, getDerivativesCloseMinute(expiry));
}

export function listExpiredTrades(openPositions: readonly Position[], nowMs: number): Trade[] {
  return listTrades(openPositions).filter((trade) => isExpiredOpenTrade(trade, nowMs));
}

export function sumOpenRisk(openPositions: readonly Position[]): number {
  return sumBy(listTrades(openPositions), (trade) => calculateOpenRisk(trade) ?? 0);
}

/** The P&L of partial exits and closed legs, before charges. */
export function sumBookedPnl(openPositions: readonly Position[]): number {
  return sumBy(listTrades(openPositions), (trade) => calculateBookedPnl(trade.fills));
}
