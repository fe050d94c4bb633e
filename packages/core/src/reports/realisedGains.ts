import type { MatchedLot } from '../trades/fills';
import type { Fill, Trade } from '../trades/schema';

import { groupBy, sumBy } from '../collections/arrays';
import { getDayNumber, getIstDate } from '../time/ist';
import { calculateNetQuantity, matchFills, splitFill } from '../tradebook/matchFills';
import { isOption } from '../trades/contract';
import { matchLotsFifo } from '../trades/fills';
import { compareByEntry } from '../trades/positions';

export type IncomeCategory = 'derivatives' | 'intraday' | 'shortTerm' | 'longTerm';

/** The closed lots of one round trip that fall under one category. */
export interface RealisedGain {
  category: IncomeCategory;
  isOption: boolean;
  lots: MatchedLot[];
}

/** Lists the fills of `trades`, each with an `origin` that holds its index and its share of its trade's charges. */
function listChargedFills(trades: readonly Trade[]): Fill[] {
  const fills: Fill[] = [];
  for (const trade of trades) {
    let remainingQty = sumBy(trade.fills, (fill) => fill.qty);
    let remainingCharges = trade.charges;
    for (const fill of trade.fills) {
      const charges = Math.round(remainingCharges * (fill.qty / remainingQty));
      fills.push({ ...fill, origin: { report: '', sequence: fills.length, rowQty: fill.qty, charges } });
      remainingQty -= fill.qty;
      remainingCharges -= charges;
    }
  }
  return fills;
}

/** Unrounded paise. */
export function calculateLotCharges({ entryFill, exitFill, qty }: MatchedLot): number {
  const getShare = (fill: Fill): number => ((fill.origin?.charges ?? 0) * qty) / fill.qty;
  return getShare(entryFill) + getShare(exitFill);
}

export function calculateDerivativeGain(trade: Trade): RealisedGain {
  const lots = matchLotsFifo(listChargedFills([trade]));
  return { category: 'derivatives', isOption: isOption(trade.instrumentType), lots };
}

/** The newest entries of `fills`, which FIFO leaves open. */
function listOpenParts(fills: readonly Fill[]): Fill[] {
  let openQty = Math.abs(calculateNetQuantity(fills));
  const parts: Fill[] = [];
  for (const fill of fills.filter(({ side }) => side === fills[0]?.side).reverse()) {
    if (openQty <= 0) break;
    parts.push(fill.qty > openQty ? splitFill(fill, fill.qty - openQty)[1] : fill);
    openQty -= fill.qty;
  }
  return parts;
}

/** Held for more than 12 months. */
function isLongTerm({ entryFill, exitFill }: MatchedLot): boolean {
  const entryDate = getIstDate(entryFill.at);
  const anniversary = `${Number(entryDate.slice(0, 4)) + 1}${entryDate.slice(4)}`;
  return entryFill.side === 'buy' && getIstDate(exitFill.at) > anniversary;
}

function listHoldingGains(trades: Trade[]): RealisedGain[] {
  const fillsByDay = groupBy(listChargedFills(trades.sort(compareByEntry)), (fill) => getDayNumber(fill.at));
  const sameDayGroups = [...fillsByDay.values()].flatMap(matchFills);
  const deliveryLots = matchFills(sameDayGroups.flatMap(listOpenParts)).map(matchLotsFifo);
  const createGain = (category: IncomeCategory, lots: MatchedLot[]): RealisedGain => ({
    category,
    isOption: false,
    lots,
  });
  return [
    ...sameDayGroups.map((fills) => createGain('intraday', matchLotsFifo(fills))),
    ...deliveryLots.map((lots) =>
      createGain(
        'shortTerm',
        lots.filter((lot) => !isLongTerm(lot)),
      ),
    ),
    ...deliveryLots.map((lots) => createGain('longTerm', lots.filter(isLongTerm))),
  ];
}

/**
 * Tax pairs shares differently from the journal: within one broker and stock, a day's buys and sells first offset each
 * other as intraday, and what remains is delivery, matched FIFO across trades.
 */
export function listStockGains(stockTrades: readonly Trade[]): RealisedGain[] {
  const getHoldingKey = ({ broker, underlying }: Trade): string => `${broker} ${underlying}`.toUpperCase();
  return [...groupBy(stockTrades, getHoldingKey).values()].flatMap(listHoldingGains);
}
