import type { TradeDraft } from './tradeDraft';

import { sumBy } from '../../collections/arrays';

export interface TradeTotals {
  closedTradeCount: number;
  openTradeCount: number;
  /** The amounts cover closed trades. */
  grossPnl: number;
  charges: number;
  netPnl: number;
  hasEstimatedCharges: boolean;
}

export function calculateTradeTotals(trades: readonly TradeDraft[]): TradeTotals {
  const closedTrades = trades.filter((trade) => trade.status === 'closed');
  const charges = sumBy(closedTrades, (trade) => trade.charges);
  const netPnl = sumBy(closedTrades, (trade) => trade.pnl ?? 0);
  return {
    closedTradeCount: closedTrades.length,
    openTradeCount: trades.length - closedTrades.length,
    grossPnl: netPnl + charges,
    charges,
    netPnl,
    hasEstimatedCharges: closedTrades.some((trade) => trade.chargesSource === 'estimated'),
  };
}
