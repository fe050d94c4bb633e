import type { SkipReason, TextRow } from '../formats/format';
import type { Layout } from './layout';
import type { TableRow } from './table';

import { UserFacingError } from '../../errors';
import { EMPTY_ROW } from '../formats/format';
import { splitDateTime } from './dateCells';
import { findSkipReason, isTradeRow } from './skipRules';

/** What people and scripts write in a cell that has no value. */
const NO_VALUE_PATTERN = /^(-+|n\/?a|nan|null|none)$/i;

/** A row of trades in the layout that all formats share, still as text. */
export interface SourceRow {
  rowNumber: number;
  /** One for each fill. They differ only in side, quantity, price and value. */
  fillTexts: TextRow[];
  dateText: string;
  timeText: string;
  /** The date part of a time column that holds full timestamps. */
  timestampDateText: string;
  expiryText: string;
  chargeTexts: string[];
}

function getOptionalText(text = ''): string {
  return NO_VALUE_PATTERN.test(text) ? '' : text;
}

/** An unquoted separator or a truncated file would otherwise put a wrong number into a column. */
function checkCellCount({ rowNumber, cells }: TableRow, { header, columns, chargeIndexes }: Layout): void {
  const columnCount = header.cells.length;
  if (cells.length === columnCount) return;
  const hasExtraCell = cells.slice(columnCount).some((cell) => cell !== '');
  // Shares have no expiry, and some programs omit a row's trailing empty cells.
  const requiredIndexes = columns.filter(({ field }) => field !== 'expiry').map(({ index }) => index);
  if (hasExtraCell || Math.max(...requiredIndexes, ...chargeIndexes) >= cells.length) {
    throw new UserFacingError(
      `Row ${rowNumber} has ${cells.length} cells, but the file has ${columnCount} columns. Correct it, or download the file again.`,
    );
  }
}

export function extractSourceRow(row: TableRow, layout: Layout): SourceRow | SkipReason {
  const text = { ...EMPTY_ROW };
  for (const { field, index } of layout.columns) text[field] = row.cells[index] ?? '';
  if (!isTradeRow(text)) return 'note';
  checkCellCount(row, layout);

  const fillTexts = layout.format.convertRow?.(text) ?? [text];
  if (typeof fillTexts === 'string') return fillTexts;
  const skipReason = findSkipReason(fillTexts[0]!);
  if (skipReason) return skipReason;

  const date = splitDateTime(text.date, row.usesDate1904);
  const time = splitDateTime(getOptionalText(text.time), row.usesDate1904);
  return {
    rowNumber: row.rowNumber,
    fillTexts,
    dateText: date.dateText,
    timeText: time.timeText || date.timeText,
    timestampDateText: time.dateText,
    expiryText: splitDateTime(getOptionalText(text.expiry), row.usesDate1904).dateText,
    chargeTexts: layout.chargeIndexes.map((index) => getOptionalText(row.cells[index])),
  };
}
