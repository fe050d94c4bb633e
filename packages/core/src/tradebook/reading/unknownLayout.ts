import type { TableColumn } from './layout';
import type { Table, TableRow } from './table';

import { UserFacingError } from '../../errors';
import { getFormatLabel } from '../formats/format';
import { KNOWN_FORMATS } from '../formats/knownFormats';
import { parseSide } from './cellValues';
import { listMissingHeaders, listTableColumns, normalizeHeader } from './layout';
import { MAX_TITLE_ROW_COUNT } from './table';

/** Date, symbol, side, quantity and price. */
const MIN_COLUMN_COUNT = 5;
const PNL_HEADING_PATTERN = /P ?& ?L|\bPNL\b|profit (and|&) loss/i;

/** The file has a table of trades that no format describes. The user can map its `columns`. */
export class UnknownLayoutError extends UserFacingError {
  override name = 'UnknownLayoutError';
  readonly columns: readonly TableColumn[];

  constructor(message: string, columns: readonly TableColumn[]) {
    super(message);
    this.columns = columns;
  }
}

function hasEnoughCells(row: TableRow): boolean {
  return row.cells.filter((cell) => cell !== '').length >= MIN_COLUMN_COUNT;
}

function hasMatchingCell(row: TableRow, pattern: RegExp): boolean {
  return row.cells.some((cell) => pattern.test(cell));
}

/** True if a spreadsheet has spread `header` over two adjacent cells of `row`. */
function isHeaderSplit({ cells }: TableRow, header: string): boolean {
  return cells.some((cell, index) => normalizeHeader(cell + cells[index + 1]) === normalizeHeader(header));
}

function describeHeader(header: TableRow, firstTrade: TableRow): UserFacingError {
  const columns = listTableColumns(header, firstTrade);
  for (const format of KNOWN_FORMATS) {
    const [missingHeader, ...otherHeaders] = listMissingHeaders(header, format);
    if (!missingHeader || otherHeaders.length > 0) continue;
    const prefix = `This looks like the ${getFormatLabel(format)} file, but`;
    return isHeaderSplit(header, missingHeader)
      ? new UserFacingError(
          `${prefix} a spreadsheet has shifted its columns. Download it again and import it unedited.`,
        )
      : new UnknownLayoutError(`${prefix} it has no “${missingHeader}” column.`, columns);
  }
  return new UnknownLayoutError(
    `Niyam doesn’t know the column names in row ${header.rowNumber} of this file.`,
    columns,
  );
}

function createWrongReportError(cause: string): UserFacingError {
  return new UserFacingError(`${cause} Download the tradebook or trade history from your broker’s reports instead.`);
}

/** Explains why none of `tables` has a known header. */
export function createLayoutError(tables: readonly Table[]): UserFacingError {
  const topRowsByTable = tables.map((table) => table.slice(0, MAX_TITLE_ROW_COUNT));
  const mentionsPnl = topRowsByTable.flat().some((row) => hasMatchingCell(row, PNL_HEADING_PATTERN));

  for (const topRows of topRowsByTable) {
    const rows = topRows.filter(hasEnoughCells);
    const firstTradeIndex = rows.findIndex((row) => row.cells.some(parseSide));
    const [header, firstTrade] = [rows[firstTradeIndex - 1], rows[firstTradeIndex]];
    if (!firstTrade) continue;
    if (!header)
      return new UserFacingError('This file has no row of column names above its trades. Download it again.');
    // A P&L statement also says buy or sell, for its open positions, but it has no dates.
    if (!mentionsPnl || hasMatchingCell(header, /date|time/i)) return describeHeader(header, firstTrade);
  }

  if (mentionsPnl) return createWrongReportError('This is a P&L statement, which doesn’t list each buy and sell.');
  return createWrongReportError('Niyam found no table of buys and sells in this file.');
}
