import type { ParseStepResult } from 'papaparse';
import type { ProgressReporter } from '../progress';
import type { Table } from './table';

import Papa from 'papaparse';

import { sumBy } from '../../collections/arrays';
import { UserFacingError } from '../../errors';
import {
  appendRow,
  checkRowCount,
  createFileTypeError,
  EXCEL_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 2 ** 16;
const SAMPLE_LENGTH = 2 ** 13;

function parseRows(text: string, delimiter: string): ParseStepResult<string[]>[] {
  const rows: ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text, { delimiter, newline: '\n', step: (row) => rows.push(row) });
  return rows;
}

/** Papa Parse's own detection expects rows of equal length, which title rows break. */
function detectDelimiter(sample: string): string {
  const cellCounts = DELIMITERS.map((delimiter) => sumBy(parseRows(sample, delimiter), (row) => row.data.length));
  return DELIMITERS[cellCounts.indexOf(Math.max(...cellCounts))]!;
}

/** Matches a line that has a digit and at least five cells. */
function createTradeLinePattern(delimiter: string): RegExp {
  return new RegExp(`^(?=.*?\\d)(?:[^${delimiter}\\r\\n]*[${delimiter}]){4}`, 'gm');
}

/** Parses in chunks, so that the screen stays responsive. */
export async function parseCsvTable(fileText: string, reportProgress: ProgressReporter): Promise<Table> {
  const delimiter = detectDelimiter(fileText.slice(0, SAMPLE_LENGTH));
  checkRowCount(fileText, /\r\n?|\n/g, EXCEL_ROW_COUNT);
  checkRowCount(fileText, createTradeLinePattern(delimiter), MAX_ROW_COUNT);

  // Papa Parse accepts one kind of line ending, and its cursor does not count a byte order mark.
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll(Papa.BYTE_ORDER_MARK, '');
  const table: Table = [];
  let rowNumber = 0;
  let offset = 0;

  while (offset < text.length) {
    await reportProgress(offset / text.length);
    const isLastChunk = offset + CHUNK_LENGTH >= text.length;
    const rows = parseRows(text.slice(offset, offset + CHUNK_LENGTH), delimiter);
    // The next chunk starts with this chunk's incomplete last row.
    if (!isLastChunk) rows.pop();
    const lastRow = rows.at(-1);
    if (!lastRow) throw createFileTypeError();

    for (const { data, errors } of rows) {
      rowNumber++;
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${rowNumber} has a stray quotation mark. Remove it, or download the file again.`,
        );
      }
      appendRow(table, rowNumber, data.slice(0, MAX_COLUMN_COUNT));
    }
    offset = isLastChunk ? text.length : offset + lastRow.meta.cursor;
  }
  return table;
}
