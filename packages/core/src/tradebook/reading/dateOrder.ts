import type { DateOrder } from './dateCells';
import type { SourceRow } from './sourceRows';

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

/** The first row that holds each distinct date text. */
function indexDateTexts(rows: readonly SourceRow[]): Map<string, SourceRow> {
  const rowsByDateText = new Map<string, SourceRow>();
  for (const row of rows) {
    if (!rowsByDateText.has(row.dateText)) rowsByDateText.set(row.dateText, row);
    if (!rowsByDateText.has(row.expiryText)) rowsByDateText.set(row.expiryText, row);
  }
  return rowsByDateText;
}

/** False if reading `dateText` in `order` gives no date, contradicts the row's timestamp, or expires before the trade. */
function isConsistent(row: SourceRow, dateText: string, order: DateOrder): boolean {
  const date = parseDate(dateText, order);
  if (!date) return false;
  if (dateText !== row.dateText) return date >= (parseDate(row.dateText, order) ?? date);
  return date === (parseDate(row.timestampDateText, order) ?? date);
}

function hasOnlyTradingDays(dates: readonly AmbiguousDate[], order: DateOrder): boolean {
  return dates.every(({ datesByOrder }) => isTradingDay(datesByOrder[order]));
}

/**
 * A date that is consistent in only one order decides. Otherwise a report that `isDayFirst` is read that way, unless only
 * the other order puts every date on a trading day. Throws AmbiguousDateError in the remaining cases.
 */
export function detectDateOrder(rows: readonly SourceRow[], isDayFirst = false): DateOrder {
  const ambiguousDates: AmbiguousDate[] = [];
  for (const [dateText, row] of indexDateTexts(rows)) {
    const dayFirst = parseDate(dateText, 'dayFirst');
    const monthFirst = parseDate(dateText, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    const [order, otherOrder] = DATE_ORDERS.filter((candidate) => isConsistent(row, dateText, candidate));
    if (order && !otherOrder) return order;
    if (dayFirst && monthFirst)
      ambiguousDates.push({ rowNumber: row.rowNumber, dateText, datesByOrder: { dayFirst, monthFirst } });
  }

  const suggestsMonthFirst =
    hasOnlyTradingDays(ambiguousDates, 'monthFirst') && !hasOnlyTradingDays(ambiguousDates, 'dayFirst');
  if (ambiguousDates[0] && (!isDayFirst || suggestsMonthFirst)) throw new AmbiguousDateError(ambiguousDates[0]);
  return 'dayFirst';
}
