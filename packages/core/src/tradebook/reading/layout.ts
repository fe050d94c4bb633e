import type { HeadersByField, RowField, TradebookFormat } from '../formats/format';
import type { Table, TableRow } from './table';

import { MAX_NAME_LENGTH } from '../../limits';
import { MAX_TITLE_ROW_COUNT } from './table';

/** Where a table keeps the columns of `format`. */
export interface Layout {
  format: TradebookFormat;
  header: TableRow;
  dataRows: TableRow[];
  columns: { field: RowField; index: number }[];
  chargeIndexes: number[];
}

export interface TableColumn {
  header: string;
  /** The column's text in the first row of trades. */
  sample: string;
}

export function normalizeHeader(text: string): string {
  return text.toLowerCase().replace(/[\s_.,:/&()'"#*-]/g, '');
}

/** The columns that a user can map: those with a distinct header. */
export function listTableColumns({ cells }: TableRow, firstTrade: TableRow | undefined): TableColumn[] {
  return cells
    .map((header, index) => ({ header, sample: (firstTrade?.cells[index] ?? '').slice(0, MAX_NAME_LENGTH) }))
    .filter(({ header }, index) => normalizeHeader(header) !== '' && cells.indexOf(header) === index);
}

function locateColumns(headers: readonly string[], headersByField: HeadersByField): Layout['columns'] {
  return Object.entries(headersByField)
    .map(([field, header]) => ({ field: field as RowField, index: headers.indexOf(normalizeHeader(header)) }))
    .filter(({ index }) => index >= 0);
}

/** The columns that `format` requires and `row` lacks. */
export function listMissingHeaders(row: TableRow, format: TradebookFormat): string[] {
  const headers = row.cells.map(normalizeHeader);
  return Object.values(format.columns).filter((header) => !headers.includes(normalizeHeader(header)));
}

function createLayout(table: Table, header: TableRow, format: TradebookFormat): Layout {
  const { unnamedColumn, chargeColumns = [] } = format;
  const headers = header.cells.map(normalizeHeader);
  const columns = locateColumns(headers, { ...format.columns, ...format.optionalColumns });

  if (unnamedColumn && !columns.some(({ field }) => field === unnamedColumn.field)) {
    const index = columns.find(({ field }) => field === unnamedColumn.after)!.index + 1;
    if (headers[index] === '') columns.push({ field: unnamedColumn.field, index });
  }
  const chargeIndexes = chargeColumns
    .map((name) => headers.indexOf(normalizeHeader(name)))
    .filter((index) => index >= 0);
  return { format, header, dataRows: table.slice(table.indexOf(header) + 1), columns, chargeIndexes };
}

/** Finds the first row that is the header of one of `formats`. */
export function findLayout(table: Table, formats: readonly TradebookFormat[]): Layout | null {
  for (const row of table.slice(0, MAX_TITLE_ROW_COUNT)) {
    const format = formats.find((candidate) => listMissingHeaders(row, candidate).length === 0);
    if (format) return createLayout(table, row, format);
  }
  return null;
}
