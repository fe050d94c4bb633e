import type { Position } from './positions';
import type { Trade } from './schema';

import { sumBy } from '../collections/arrays';
import { getDerivativesCloseMinute } from '../marketData/tradingCalendar';
import { getIstTimeMs } from '../time/ist';
import { calculateBookedPnl } from './fills';
import { calculatePositionRisk } from './risk';

function listTrades(positions: readonly Position[]): Trade[] {
  return positions.flatMap((position) => position.trades);
}

/** Whether `trade` is still open after the market closed on its expiry date. It never closes by itself. */
export function isExpiredOpenTrade({ status, expiry }: Trade, nowMs: number): boolean {
  return status === 'open' && expiry !== null && nowMs >= getIstTimeMs(expiry, getDerivativesCloseMinute(expiry));
}

export function listExpiredLegs(position: Position, nowMs: number): Trade[] {
  return position.trades.filter((trade) => isExpiredOpenTrade(trade, nowMs));
}

/** `risk` leaves out the `unlimitedCount` positions that have neither a stop-loss nor a hedge. */
export function summarizeOpenRisk(openPositions: readonly Position[]): { risk: number; unlimitedCount: number } {
  const risks = openPositions.flatMap((position) => calculatePositionRisk(position) ?? []);
  return { risk: sumBy(risks, (risk) => risk), unlimitedCount: openPositions.length - risks.length };
}

/** The P&L of partial exits and closed legs, before charges. */
export function sumBookedPnl(openPositions: readonly Position[]): number {
  return sumBy(listTrades(openPositions), (trade) => calculateBookedPnl(trade.fills));
}
