import type { DateOrder } from './dateCells';
import type { SourceRow } from './sourceRows';

import { groupBy } from '../../collections/arrays';
import { memoize } from '../../collections/memoize';
import { UserFacingError } from '../../errors';
import { isTradingDay } from '../../marketData/tradingCalendar';
import { formatDate } from '../../time/format';
import { DATE_ORDERS, parseDate } from './dateCells';

export interface AmbiguousDate {
  rowNumber: number;
  dateText: string;
  datesByOrder: Record<DateOrder, string>;
}

/** Every date in the file is valid in both orders, so the user must choose. */
export class AmbiguousDateError extends UserFacingError {
  override name = 'AmbiguousDateError';
  readonly example: AmbiguousDate;

  constructor(example: AmbiguousDate) {
    const readings = DATE_ORDERS.map((order) => formatDate(example.datesByOrder[order]));
    super(`The date “${example.dateText}” in row ${example.rowNumber} could be ${readings.join(' or ')}.`);
    this.example = example;
  }
}

export type DateParser = (dateText: string) => string | null;

type DateCell = [dateText: string, row: SourceRow];

/** Each distinct date text, with the first row that holds it. */
function listDateCells(rows: readonly SourceRow[]): DateCell[] {
  const rowsByDateText = new Map<string, SourceRow>();
  for (const row of rows) {
    if (!rowsByDateText.has(row.dateText)) rowsByDateText.set(row.dateText, row);
    if (!rowsByDateText.has(row.expiryText)) rowsByDateText.set(row.expiryText, row);
  }
  return [...rowsByDateText];
}

/** False if reading the cell in `order` gives no date, contradicts the row's timestamp, or expires before the trade. */
function isConsistent([dateText, row]: DateCell, order: DateOrder): boolean {
  const date = parseDate(dateText, order);
  if (!date) return false;
  if (dateText === row.dateText) return date === (parseDate(row.timestampDateText, order) ?? date);
  const tradeDate = [order, ...DATE_ORDERS].map((candidate) => parseDate(row.dateText, candidate)).find(Boolean);
  return !tradeDate || tradeDate <= date;
}

function hasOnlyTradingDays(dates: readonly AmbiguousDate[], order: DateOrder): boolean {
  return dates.every(({ datesByOrder }) => isTradingDay(datesByOrder[order]));
}

/**
 * A date that is consistent in only one order decides. Otherwise a report that `isDayFirst` is read that way, unless only
 * the other order puts every date on a trading day. The remaining cases need the user's `chosenOrder`.
 */
function detectDateOrder(cells: readonly DateCell[], isDayFirst: boolean, chosenOrder?: DateOrder): DateOrder {
  const ambiguousDates: AmbiguousDate[] = [];
  for (const cell of cells) {
    const [dateText, { rowNumber }] = cell;
    const dayFirst = parseDate(dateText, 'dayFirst');
    const monthFirst = parseDate(dateText, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    const [order, otherOrder] = DATE_ORDERS.filter((candidate) => isConsistent(cell, candidate));
    if (order && !otherOrder) return order;
    if (dayFirst && monthFirst) ambiguousDates.push({ rowNumber, dateText, datesByOrder: { dayFirst, monthFirst } });
  }
  if (chosenOrder) return chosenOrder;

  const suggestsMonthFirst =
    hasOnlyTradingDays(ambiguousDates, 'monthFirst') && !hasOnlyTradingDays(ambiguousDates, 'dayFirst');
  if (ambiguousDates[0] && (!isDayFirst || suggestsMonthFirst)) throw new AmbiguousDateError(ambiguousDates[0]);
  return 'dayFirst';
}

function getSeparator(dateText: string): string | undefined {
  return /\D/.exec(dateText)?.[0];
}

/**
 * Each separator gets its own order, because a spreadsheet respells the dates that it recognises and leaves the others.
 * Throws AmbiguousDateError when `rows` do not decide an order and there is no `chosenOrder`.
 */
export function createDateParser(rows: readonly SourceRow[], isDayFirst = false, chosenOrder?: DateOrder): DateParser {
  const cellGroups = groupBy(listDateCells(rows), ([dateText]) => getSeparator(dateText));
  const ordersBySeparator = new Map(
    Array.from(cellGroups, ([separator, cells]) => [separator, detectDateOrder(cells, isDayFirst, chosenOrder)]),
  );
  return memoize((dateText) => parseDate(dateText, ordersBySeparator.get(getSeparator(dateText)) ?? 'dayFirst'));
}
