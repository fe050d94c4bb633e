import type { DateOrder } from './dateCells';
import type { SourceRow } from './sourceRows';

import { UserFacingError } from '../../errors';
import { formatDate } from '../../time/format';
import { parseDate } from './dateCells';

/** Every date in the file is valid in both orders, so the user must choose. */
export class AmbiguousDateError extends UserFacingError {
  override name = 'AmbiguousDateError';
  readonly dateText: string;
  readonly datesByOrder: Record<DateOrder, string>;

  constructor(rowNumber: number, dateText: string, datesByOrder: Record<DateOrder, string>) {
    const { dayFirst, monthFirst } = datesByOrder;
    super(`The date “${dateText}” in row ${rowNumber} could be ${formatDate(dayFirst)} or ${formatDate(monthFirst)}.`);
    this.dateText = dateText;
    this.datesByOrder = datesByOrder;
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

/**
 * A date that is valid in only one order decides, and so does one that the row's timestamp repeats unambiguously.
 * Otherwise `defaultOrder` applies, and without it the file is ambiguous.
 */
export function resolveDateOrder(rows: readonly SourceRow[], defaultOrder: DateOrder | undefined): DateOrder {
  let ambiguity: AmbiguousDateError | undefined;
  for (const [dateText, row] of indexDateTexts(rows)) {
    const dayFirst = parseDate(dateText, 'dayFirst');
    const monthFirst = parseDate(dateText, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    const timestampDate = dateText === row.dateText ? row.timestampDateText : '';
    if (!monthFirst || timestampDate === dayFirst) return 'dayFirst';
    if (!dayFirst || timestampDate === monthFirst) return 'monthFirst';
    ambiguity ??= new AmbiguousDateError(row.rowNumber, dateText, { dayFirst, monthFirst });
  }
  if (ambiguity && !defaultOrder) throw ambiguity;
  return defaultOrder ?? 'dayFirst';
}
