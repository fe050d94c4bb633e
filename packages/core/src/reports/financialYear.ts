import type { MatchedLot } from '../trades/fills';
import type { Trade } from '../trades/schema';
import type { IncomeCategory, RealisedGain } from './realisedGains';

import { sumBy } from '../collections/arrays';
import { getFinancialYear, getFinancialYearRange } from '../time/calendar';
import { DAY_MS, getIstDate, getIstTimeMs } from '../time/ist';
import { calculateDerivativeGain, calculateLotCharges, listStockGains } from './realisedGains';

const INCOME_CATEGORIES = [
  { category: 'derivatives', title: 'Futures and options', taxHead: 'Non-speculative business income' },
  { category: 'intraday', title: 'Intraday shares', taxHead: 'Speculative business income' },
  { category: 'shortTerm', title: 'Shares held up to 12 months', taxHead: 'Short-term capital gains' },
  { category: 'longTerm', title: 'Shares held over 12 months', taxHead: 'Long-term capital gains' },
] as const;

/** Amounts are in paise. */
interface PnlTotals {
  grossPnl: number;
  charges: number;
  netPnl: number;
}

export interface ReportSection extends PnlTotals {
  category: IncomeCategory;
  title: string;
  taxHead: string;
  tradeCount: number;
  /** The sum of each trade's absolute gross P&L. Null for capital gains. */
  turnover: number | null;
  /** Some accountants add it to turnover. Null outside F&O. */
  optionSalePremium: number | null;
}

export interface FinancialYearReport extends PnlTotals {
  sections: ReportSection[];
  /** Contracts that expired in the year but are still open in the journal, so that their result is missing. */
  unsettledTradeCount: number;
}

export function createYearFilter(financialYear: number): (timeMs: number) => boolean {
  const { startDate, endDate } = getFinancialYearRange(financialYear);
  const [startMs, endMs] = [getIstTimeMs(startDate), getIstTimeMs(endDate) + DAY_MS];
  return (timeMs) => timeMs >= startMs && timeMs < endMs;
}

/** The first financial year that has a trade or one of `expenses`, and at the latest the year of `today`. */
export function findFirstFinancialYear(
  trades: readonly Trade[],
  expenses: readonly { date: string }[],
  today: string,
): number {
  const firstDate = expenses.reduce((earliest, { date }) => (date < earliest ? date : earliest), today);
  const firstTimeMs = trades.reduce((timeMs, trade) => Math.min(timeMs, trade.entryAt), getIstTimeMs(firstDate));
  return getFinancialYear(getIstDate(firstTimeMs));
}

function sumGrossPnl({ lots }: RealisedGain): number {
  return sumBy(lots, (lot) => lot.grossPnl);
}

function getSaleValue(lot: MatchedLot): number {
  return lot.entryFill.side === 'sell' ? lot.entryValue : lot.exitValue;
}

function buildSection(labels: (typeof INCOME_CATEGORIES)[number], yearGains: readonly RealisedGain[]): ReportSection {
  const { category } = labels;
  const gains = yearGains.filter((gain) => gain.category === category);
  const grossPnl = sumBy(gains, sumGrossPnl);
  const charges = Math.round(sumBy(gains, (gain) => sumBy(gain.lots, calculateLotCharges)));
  const isBusinessIncome = category === 'derivatives' || category === 'intraday';
  return {
    ...labels,
    tradeCount: gains.length,
    grossPnl,
    charges,
    netPnl: grossPnl - charges,
    turnover: isBusinessIncome ? sumBy(gains, (gain) => Math.abs(sumGrossPnl(gain))) : null,
    optionSalePremium:
      category === 'derivatives' ? sumBy(gains, (gain) => (gain.isOption ? sumBy(gain.lots, getSaleValue) : 0)) : null,
  };
}

/** A gain belongs to the year of its closing fill, so a partial exit counts even while its trade is open. */
export function buildFinancialYearReport(
  trades: readonly Trade[],
  financialYear: number,
  today: string,
): FinancialYearReport {
  const isInYear = createYearFilter(financialYear);
  const yearTrades = trades.filter((trade) => trade.fills.some((fill) => isInYear(fill.at)));
  const isStock = (trade: Trade): boolean => trade.instrumentType === 'stock';
  // FIFO needs a stock's earlier years too.
  const tradedStocks = new Set(yearTrades.filter(isStock).map((trade) => trade.underlying));

  const gains = [
    ...yearTrades.filter((trade) => !isStock(trade)).map(calculateDerivativeGain),
    ...listStockGains(trades.filter((trade) => isStock(trade) && tradedStocks.has(trade.underlying))),
  ]
    .map((gain) => ({ ...gain, lots: gain.lots.filter((lot) => isInYear(lot.exitFill.at)) }))
    .filter((gain) => gain.lots.length > 0);

  const sections = INCOME_CATEGORIES.map((labels) => buildSection(labels, gains));
  const unsettledTrades = trades.filter(
    ({ status, expiry }) => status === 'open' && expiry !== null && expiry < today && isInYear(getIstTimeMs(expiry)),
  );
  return {
    sections,
    grossPnl: sumBy(sections, (section) => section.grossPnl),
    charges: sumBy(sections, (section) => section.charges),
    netPnl: sumBy(sections, (section) => section.netPnl),
    unsettledTradeCount: unsettledTrades.length,
  };
}
