import type { Expense, ExpenseCategory } from '../expenses/schema';
import type { Trade } from '../trades/schema';
import type { FinancialYearReport } from './financialYear';

import Papa from 'papaparse';

import { compareStrings } from '../collections/arrays';
import { convertToRupees } from '../currency/paise';
import { createCategoryLookup } from '../expenses/categories';
import { getIstDate, getIstTimeMs, getMinuteOfDay } from '../time/ist';
import { serializeTimeOfDay } from '../time/timeOfDay';
import { formatContract, INSTRUMENT_LABELS, SIDE_LABELS } from '../trades/contract';
import { compareByEntry } from '../trades/positions';
import { createYearFilter } from './financialYear';

/** Papa Parse's default pattern misses text that has leading spaces or several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

/** Amounts must be numbers: as text, a negative one would be escaped. */
type Columns<Row> = Record<string, (row: Row) => string | number | null>;

/** The byte order mark makes Excel read UTF-8. Quoting all text keeps it in one cell under any list separator. */
function serializeCsv<Row>(rows: readonly Row[], columns: Columns<Row>): string {
  const cellGetters = Object.values(columns);
  const lines = [Object.keys(columns), ...rows.map((row) => cellGetters.map((getCell) => getCell(row)))];
  const csv = Papa.unparse(lines, { escapeFormulae: FORMULA_PATTERN, quotes: (cell) => typeof cell === 'string' });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

function convertOptionalPaise(paise: number | null): number | null {
  return paise === null ? null : convertToRupees(paise);
}

function formatFillTime({ at, hasTime }: Trade['fills'][number]): string {
  return hasTime ? `${getIstDate(at)} ${serializeTimeOfDay(getMinuteOfDay(at))}` : getIstDate(at);
}

export function serializeReportCsv(report: FinancialYearReport): string {
  return serializeCsv(report.sections, {
    Segment: (section) => section.title,
    'Income type': (section) => section.taxHead,
    Trades: (section) => section.tradeCount,
    'Gross P&L': (section) => convertToRupees(section.grossPnl),
    Charges: (section) => convertToRupees(section.charges),
    'Net P&L': (section) => convertToRupees(section.netPnl),
    Turnover: (section) => convertOptionalPaise(section.turnover),
    'Option sale premium': (section) => convertOptionalPaise(section.optionSalePremium),
  });
}

/** Every trade that has a fill in `financialYear`, with the figures of the whole trade. */
export function serializeTradesCsv(trades: readonly Trade[], financialYear: number): string {
  const isInYear = createYearFilter(financialYear);
  const yearTrades = trades.filter((trade) => trade.fills.some((fill) => isInYear(fill.at)));
  return serializeCsv(yearTrades.sort(compareByEntry), {
    Contract: formatContract,
    Instrument: (trade) => INSTRUMENT_LABELS[trade.instrumentType],
    Expiry: (trade) => trade.expiry,
    Side: (trade) => SIDE_LABELS[trade.side],
    Quantity: (trade) => trade.qty,
    'Entry (IST)': (trade) => formatFillTime(trade.fills[0]!),
    'Entry price': (trade) => trade.entryPrice,
    'Exit (IST)': (trade) => (trade.status === 'closed' ? formatFillTime(trade.fills.at(-1)!) : null),
    'Exit price': (trade) => trade.exitPrice,
    'Stop-loss': (trade) => trade.stopLoss,
    'Gross P&L': (trade) => (trade.pnl === null ? null : convertToRupees(trade.pnl + trade.charges)),
    Charges: (trade) => convertToRupees(trade.charges),
    'Net P&L': (trade) => convertOptionalPaise(trade.pnl),
    Broker: (trade) => trade.broker,
    Tags: (trade) => trade.tags.join(', '),
    Notes: (trade) => trade.notes,
  });
}

export function serializeExpensesCsv(
  expenses: readonly Expense[],
  categories: readonly ExpenseCategory[],
  financialYear: number,
): string {
  const isInYear = createYearFilter(financialYear);
  const getCategory = createCategoryLookup(categories);
  const yearExpenses = expenses.filter((expense) => isInYear(getIstTimeMs(expense.date)));
  return serializeCsv(
    yearExpenses.sort((left, right) => compareStrings(left.date, right.date)),
    {
      Date: (expense) => expense.date,
      Category: (expense) => getCategory(expense.categoryId).name,
      Amount: (expense) => convertToRupees(expense.amount),
      Recurring: (expense) => (expense.recurring ? 'Yes' : 'No'),
      Note: (expense) => expense.note,
    },
  );
}
