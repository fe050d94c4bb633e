import type { CellObject, WorkBook, WorkSheet } from '@e965/xlsx';
import type { ProgressReporter } from '../progress';
import type { Table } from './table';

import { read } from '@e965/xlsx';

import { UserFacingError } from '../../errors';
import { processInBatches } from '../progress';
import { appendRow, createFileTypeError, createRowLimitError, MAX_TABLE_ROW_COUNT } from './table';

const MAX_COLUMN_COUNT = 200;

function readWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, { type: 'array', dense: true, cellText: false, cellHTML: false, cellFormula: false });
  } catch (error) {
    if (!/password|encrypt/i.test(String(error))) throw createFileTypeError();
    throw new UserFacingError('This workbook has a password. Open it, save a copy without one, and import the copy.');
  }
}

/** A date cell gives its serial number, which does not depend on the device's time zone. */
function getCellText(cell: CellObject | undefined): string {
  // The value of an error cell is a numeric code.
  return cell?.t === 'e' ? '#ERROR' : String(cell?.v ?? '');
}

async function convertSheet(sheet: WorkSheet, reportProgress: ProgressReporter): Promise<Table> {
  const rows = Object.entries((sheet['!data'] ?? []) as CellObject[][]);
  if (rows.length > MAX_TABLE_ROW_COUNT) throw createRowLimitError();
  const columnCount = rows.reduce((count, [, cells]) => Math.max(count, cells.length), 0);
  const columnIndexes = [...Array(Math.min(columnCount, MAX_COLUMN_COUNT)).keys()];
  const table: Table = [];
  await processInBatches(rows, reportProgress, ([rowIndex, cells]) => {
    const texts = columnIndexes.map((columnIndex) => getCellText(cells[columnIndex]));
    appendRow(table, Number(rowIndex) + 1, texts);
  });
  return table;
}

export async function parseWorkbookTables(bytes: Uint8Array, reportProgress: ProgressReporter): Promise<Table[]> {
  const { Sheets, SheetNames, Workbook } = readWorkbook(bytes);
  if (Workbook?.WBProps?.date1904) {
    throw new UserFacingError('This workbook uses Excel’s 1904 date system. Save it as CSV and import that.');
  }

  const tables: Table[] = [];
  for (const name of SheetNames) {
    // SheetJS omits a sheet that it cannot parse.
    const sheet = Sheets[name];
    if (!sheet) throw createFileTypeError();
    tables.push(await convertSheet(sheet, reportProgress));
  }
  return tables;
}
