import type { CellObject, WorkBook, WorkSheet } from '@e965/xlsx';
import type { ProgressReporter } from '../progress';
import type { Table } from './table';

import { read } from '@e965/xlsx';

import { UserFacingError } from '../../errors';
import { processInBatches, scaleProgress } from '../progress';
import { createSlicePacker, listSlicesBySheet } from './sheetSlices';
import { appendRow, createFileTypeError, MAX_COLUMN_COUNT } from './table';
import { readZipEntries } from './zipEntries';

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

function appendSheetRows(table: Table, sheet: WorkSheet | undefined): Table {
  // SheetJS omits a sheet that it cannot parse.
  if (!sheet) throw createFileTypeError();
  for (const [rowIndex, cells] of Object.entries(sheet['!data'] ?? [])) {
    appendRow(table, Number(rowIndex) + 1, Array.from(cells.slice(0, MAX_COLUMN_COUNT), getCellText));
  }
  return table;
}

/** Pads the rows: a sheet stores no trailing empty cells, whereas a short row of a CSV file is an error. */
function completeRows(table: Table, usesDate1904 = false): Table {
  const columnCount = table.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  for (const row of table) {
    while (row.cells.length < columnCount) row.cells.push('');
    row.usesDate1904 = usesDate1904;
  }
  return table;
}

/** Also refuses an encrypted XLSX file, which has the same container as XLS. */
export function parseXlsTables(bytes: Uint8Array): Table[] {
  const { Sheets, SheetNames, Workbook } = readWorkbook(bytes);
  return SheetNames.map((name) => completeRows(appendSheetRows([], Sheets[name]), Workbook?.WBProps?.date1904));
}

export async function parseXlsxTables(bytes: Uint8Array, reportProgress: ProgressReporter): Promise<Table[]> {
  const entries = await readZipEntries(bytes, scaleProgress(reportProgress, 0, 0.2));
  const usesDate1904 = / date1904="(1|true)"/.test(entries.get('xl/workbook.xml') ?? '');
  const sheets = listSlicesBySheet(entries).map((slices) => ({ slices, table: [] as Table }));
  const packSlice = createSlicePacker(entries);
  await processInBatches(
    sheets.flatMap(({ slices, table }) => slices.map((slice) => ({ slice, table }))),
    scaleProgress(reportProgress, 0.2, 1),
    ({ slice, table }) => appendSheetRows(table, Object.values(readWorkbook(packSlice(slice)).Sheets)[0]),
    1,
  );
  return sheets.map(({ table }) => completeRows(table, usesDate1904));
}
