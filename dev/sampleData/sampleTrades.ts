import type { Transaction } from '@niyam/core/storage/transaction';
import type { TradeOptions } from '@niyam/core/testing/tradeBuilders';
import type { Allocation } from '@niyam/core/trades/schema';

import { listUpcomingExpiries } from '@niyam/core/marketData/expiries';
import { buildTrade } from '@niyam/core/testing/tradeBuilders';
import { DAY_MS, getIstDate } from '@niyam/core/time/ist';

import { generateTrades } from './generateTrades';

const TODAY_TRADES: TradeOptions[] = [
  {
    strike: 26200,
    optionType: 'PE',
    qty: 130,
    entryPrice: 96,
    exitPrice: 81,
    stopLoss: 86,
    charges: 63_00,
    entryTime: '09:34',
    exitTime: '09:58',
    tags: ['Gap fill'],
    notes: 'Expected the gap to fill. Waited for a bounce instead of taking the stop.',
  },
  {
    qty: 130,
    entryPrice: 118.4,
    exitPrice: 141.45,
    stopLoss: 105,
    charges: 69_50,
    entryTime: '10:04',
    exitTime: '10:31',
    tags: ['Breakout'],
  },
  {
    underlying: 'BANKNIFTY',
    instrumentType: 'index_future',
    strike: null,
    optionType: null,
    side: 'short',
    qty: 30,
    entryPrice: 59_840,
    exitPrice: 59_725,
    charges: 78_00,
    entryTime: '12:50',
    exitTime: '13:42',
    tags: ['Reversal'],
  },
  {
    underlying: 'SENSEX',
    strike: 86400,
    qty: 50,
    entryPrice: 310,
    exitPrice: null,
    stopLoss: 280,
    entryTime: '14:10',
    allocations: null,
  },
];

function getNextExpiry({ underlying = 'NIFTY', instrumentType = 'index_option' }: TradeOptions, date: string): string {
  return listUpcomingExpiries({ underlying, instrumentType }, date, 1)[0]!;
}

/** A year of trades, and a current day with two flags and an open position. Closed trades carry `allocations`. */
export function addSampleTrades(transaction: Transaction, allocations: Allocation[]): void {
  const today = getIstDate(transaction.nowMs);
  const earlierTrades = generateTrades({
    seed: 11,
    tradeCount: 860,
    endTimeMs: transaction.nowMs - DAY_MS,
    averageTradesPerDay: 3.4,
    allocations,
  });
  const todayTrades = TODAY_TRADES.map(({ entryTime, exitTime = entryTime, ...options }) =>
    buildTrade({
      expiry: getNextExpiry(options, today),
      allocations,
      entryTime: `${today} ${entryTime}`,
      exitTime: `${today} ${exitTime}`,
      ...options,
    }),
  );
  for (const trade of [...earlierTrades, ...todayTrades]) transaction.putRecord('trades', trade);
}
