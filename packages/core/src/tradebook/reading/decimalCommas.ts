import type { Table } from './table';

const SAMPLE_ROW_COUNT = 1_000;
// Exactly three digits after a separator could be a digit group, so they prove nothing.
const DECIMAL_COMMA_PATTERN = /^[\d.]+,(\d{1,2}|\d{4,})$/;
const DECIMAL_POINT_PATTERN = /^[\d,]+\.(\d{1,2}|\d{4,})$/;
const COMMA_NUMBER_PATTERN = /^\d+((\.\d{2,3})*\.\d{3})?(,\d+)?$/;

function hasMatchingCell(table: Table, pattern: RegExp): boolean {
  return table.some(({ cells }) => cells.some((cell) => pattern.test(cell)));
}

function convertCell(cell: string): string {
  return COMMA_NUMBER_PATTERN.test(cell) ? cell.replaceAll('.', '').replace(',', '.') : cell;
}

/** Rewrites 1.234,50 as 1234.50 in a table that has decimal commas and no decimal point. */
export function normalizeDecimalCommas(table: Table): Table {
  if (!hasMatchingCell(table.slice(0, SAMPLE_ROW_COUNT), DECIMAL_COMMA_PATTERN)) return table;
  if (hasMatchingCell(table, DECIMAL_POINT_PATTERN)) return table;
  return table.map((row) => ({ ...row, cells: row.cells.map(convertCell) }));
}
