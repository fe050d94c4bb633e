import type { TradebookFormat } from './format';

import { ANGEL_ONE_TRADES } from './angelOneTrades';
import { DHAN_GLOBAL_TRANSACTIONS } from './dhanGlobalTransactions';
import { DHAN_TRADE_HISTORY } from './dhanTradeHistory';
import { FYERS_TRADEBOOK } from './fyersTradebook';
import { GROWW_ORDERS } from './growwOrders';
import { ICICI_DIRECT_ORDERS } from './iciciDirectOrders';
import { KITE_ORDERS } from './kiteOrders';
import { KOTAK_TRANSACTIONS } from './kotakTransactions';
import { UPSTOX_TRADES } from './upstoxTrades';
import { ZERODHA_TRADEBOOK } from './zerodhaTradebook';

export const KNOWN_FORMATS: readonly TradebookFormat[] = [
  ZERODHA_TRADEBOOK,
  KITE_ORDERS,
  GROWW_ORDERS,
  ANGEL_ONE_TRADES,
  UPSTOX_TRADES,
  DHAN_TRADE_HISTORY,
  DHAN_GLOBAL_TRANSACTIONS,
  FYERS_TRADEBOOK,
  KOTAK_TRANSACTIONS,
  ICICI_DIRECT_ORDERS,
];
