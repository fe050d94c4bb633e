import type { StockLotSizes } from '../lotSize';
import type { Contract, Trade } from '../schema';
import type { TradeFormInput } from './tradeFormSchema';

import { listUpcomingExpiries } from '../../marketData/expiries';
import { MINUTE_MS } from '../../time/ist';
import { findLotSize } from '../lotSize';
import { isExpiredOpenTrade } from '../openPositions';
import { formatChargesInput } from '../tradeCharges';
import { isWorthlessExpiry } from './tradeFormSchema';
import { formatTradeTimeInput } from './tradeTime';

type TradeTemplate = Contract & Pick<Trade, 'side'> & { qty?: number };

/** A leg that is added to a running spread this long after its last leg was logged is an adjustment. */
const ADJUSTMENT_DELAY_MS = 15 * MINUTE_MS;

const FIRST_TRADE_TEMPLATE: TradeTemplate = {
  underlying: 'NIFTY',
  instrumentType: 'index_option',
  optionType: 'CE',
  strike: null,
  expiry: null,
  side: 'long',
};

export function findNearestExpiry(
  contract: Pick<Contract, 'underlying' | 'instrumentType'>,
  date: string,
): string | null {
  return listUpcomingExpiries(contract, date, 1)[0] ?? null;
}

/** A new trade entered at `entryAt`, with the contract, side and size of `template`. A past expiry moves to the next. */
export function createNewTradeInput(
  entryAt: number,
  stockLotSizes: StockLotSizes,
  template = FIRST_TRADE_TEMPLATE,
): TradeFormInput {
  const entry = formatTradeTimeInput(entryAt);
  const expiry =
    template.expiry && template.expiry >= entry.date ? template.expiry : findNearestExpiry(template, entry.date);
  const lotSize = findLotSize({ ...template, expiry }, stockLotSizes);
  return {
    underlying: template.underlying,
    instrumentType: template.instrumentType,
    optionType: template.optionType ?? 'CE',
    strike: String(template.strike ?? ''),
    expiry,
    lotSize: String(lotSize ?? ''),
    side: template.side,
    qty: String(template.qty ?? lotSize ?? ''),
    entryPrice: '',
    entryDate: entry.date,
    entryTime: entry.time,
    exitPrice: '',
    exitDate: entry.date,
    exitTime: '',
    isExpiredWorthless: false,
    stopLoss: '',
    typedCharges: '',
    tags: [],
    notes: '',
  };
}

function isAdjustment(legs: readonly Trade[], nowMs: number): boolean {
  const isRunning = legs.some((leg) => leg.status === 'open' && !isExpiredOpenTrade(leg, nowMs));
  return isRunning && legs.every((leg) => nowMs - leg.createdAt > ADJUSTMENT_DELAY_MS);
}

/** The next leg after `leg` has its size, the other side and another strike; and its time, unless it is an adjustment. */
export function createLegInput(
  leg: Trade,
  otherLegs: readonly Trade[],
  stockLotSizes: StockLotSizes,
  nowMs: number,
): TradeFormInput {
  const entryAt = isAdjustment([leg, ...otherLegs], nowMs) ? nowMs : leg.entryAt;
  return createNewTradeInput(entryAt, stockLotSizes, {
    ...leg,
    strike: null,
    side: leg.side === 'long' ? 'short' : 'long',
  });
}

export function createEditInput(trade: Trade, stockLotSizes: StockLotSizes): TradeFormInput {
  const isExpiredWorthless = isWorthlessExpiry(trade.fills.at(-1));
  const exit = trade.exitAt === null || isExpiredWorthless ? null : formatTradeTimeInput(trade.exitAt);
  return {
    ...createNewTradeInput(trade.entryAt, stockLotSizes, trade),
    ...(exit && { exitPrice: trade.exitPrice?.toFixed(2) ?? '', exitDate: exit.date, exitTime: exit.time }),
    expiry: trade.expiry,
    entryPrice: trade.entryPrice.toFixed(2),
    isExpiredWorthless,
    stopLoss: trade.stopLoss?.toFixed(2) ?? '',
    typedCharges: formatChargesInput(trade),
    tags: trade.tags,
    notes: trade.notes,
  };
}
