import { formatInteger } from '../../currency/format';
import { UserFacingError } from '../../errors';

export const MEGABYTE = 2 ** 20;
export const MAX_ROW_COUNT = 100_000;
/** The header must be among the first rows that have content. */
export const MAX_TITLE_ROW_COUNT = 100;
/** The data rows, with room for titles and a footer. */
export const MAX_TABLE_ROW_COUNT = MAX_ROW_COUNT + 2 * MAX_TITLE_ROW_COUNT;
/** A spreadsheet can save every row of a sheet, however few have content. */
export const EXCEL_ROW_COUNT = 2 ** 20;
/** Further columns are ignored. */
export const MAX_COLUMN_COUNT = 200;

export interface TableRow {
  /** From 1, as a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
  /** Set in a workbook whose date serial numbers count from 1904. */
  usesDate1904?: boolean;
}

/** A CSV file or one sheet of a workbook, without its empty rows. */
export type Table = TableRow[];

export function createLimitError(limit: string): UserFacingError {
  return new UserFacingError(
    `This file is over the limit of ${limit}. Download a shorter period and import each part.`,
  );
}

export function createRowLimitError(): UserFacingError {
  return createLimitError(`${formatInteger(MAX_ROW_COUNT)} rows`);
}

export function createFileTypeError(): UserFacingError {
  return new UserFacingError(
    'This file is damaged, or isn’t a CSV (UTF-8) or Excel file. Download your tradebook again as CSV or XLSX.',
  );
}

/** Counts rows in unparsed `text` by the global `rowPattern`, which is many times faster than parsing them. */
export function checkRowCount(text: string, rowPattern: RegExp, maxCount: number): void {
  const pattern = new RegExp(rowPattern);
  for (let count = 1; pattern.test(text); count++) {
    if (count > maxCount) throw createRowLimitError();
  }
}

export function appendRow(table: Table, rowNumber: number, cells: readonly string[]): void {
  if (!cells.some((cell) => cell.trim() !== '')) return;
  if (table.length >= MAX_TABLE_ROW_COUNT) throw createRowLimitError();
  table.push({ rowNumber, cells: cells.map((cell) => cell.trim()) });
}
