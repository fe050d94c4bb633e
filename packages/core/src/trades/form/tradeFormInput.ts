import type { StockLotSizes } from '../lotSize';
import type { Contract, Trade } from '../schema';
import type { TradeFormInput } from './tradeFormSchema';

import { listUpcomingExpiries } from '../../marketData/expiries';
import { findLotSize } from '../lotSize';
import { formatChargesInput } from '../tradeCharges';
import { isWorthlessExpiry } from './tradeFormSchema';
import { formatTradeTimeInput } from './tradeTime';

type TradeTemplate = Contract & Pick<Trade, 'side'> & { qty?: number };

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

/** A spread's next leg usually has the same time and size, the other side and another strike. */
export function createLegInput(leg: Trade, stockLotSizes: StockLotSizes): TradeFormInput {
  return createNewTradeInput(leg.entryAt, stockLotSizes, {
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
