import type { DateRange } from '../../time/calendar';
import type { Fill } from '../../trades/schema';
import type { TradebookFormat } from '../formats/format';
import type { ProgressReporter } from '../progress';
import type { ColumnMapping } from '../schema';
import type { DateOrder } from './dateCells';
import type { Layout, TableColumn } from './layout';
import type { KeyedContract, ParsedRow } from './rowParser';
import type { SkippedRow } from './skipRules';
import type { SourceRow } from './sourceRows';
import type { Table } from './table';

import { compareStrings, groupBy, sumBy } from '../../collections/arrays';
import { UserFacingError } from '../../errors';
import { listMappedFormats, MAPPED_FORMAT_ID } from '../formats/columnMapping';
import { KNOWN_FORMATS } from '../formats/knownFormats';
import { CONTRACT_BATCH_SIZE, processInBatches, scaleProgress } from '../progress';
import { AmbiguousDateError, createDateParser } from './dateOrder';
import { buildDayFills } from './dayFills';
import { normalizeDecimalCommas } from './decimalCommas';
import { findLayout, listTableColumns } from './layout';
import { createRowParser } from './rowParser';
import { groupSkippedRows } from './skipRules';
import { extractSourceRow } from './sourceRows';
import { createRowLimitError, MAX_ROW_COUNT } from './table';
import { createLayoutError, UnknownLayoutError } from './unknownLayout';

export interface ContractFills extends KeyedContract {
  fills: Fill[];
}

export interface Tradebook {
  format: TradebookFormat;
  contracts: ContractFills[];
  fillCount: number;
  dateRange: DateRange;
  skippedRows: SkippedRow[];
  /** The table's columns, when the user's mapping read it. */
  mappedColumns?: TableColumn[];
}

export interface ParseOptions {
  columnMappings?: readonly ColumnMapping[];
  /** The user's answer to an AmbiguousDateError. */
  dateOrder?: DateOrder;
}

function findLayouts(tables: readonly Table[], columnMappings: readonly ColumnMapping[]): [Layout, ...Layout[]] {
  const layouts = tables.flatMap(
    (table) => findLayout(table, [...KNOWN_FORMATS, ...listMappedFormats(table, columnMappings)]) ?? [],
  );
  const [firstLayout, ...otherLayouts] = layouts;
  if (!firstLayout) throw createLayoutError(tables);
  if (
    otherLayouts.some(
      ({ format }) => format.id !== firstLayout.format.id || format.broker !== firstLayout.format.broker,
    )
  ) {
    throw new UserFacingError('This workbook holds different reports. Save each sheet as its own file.');
  }
  return [firstLayout, ...otherLayouts];
}

/** The first and last rows show the direction. When their times are equal, the report's usual direction applies. */
function sortOldestFirst(rows: ParsedRow[], { rowOrder }: TradebookFormat): ParsedRow[] {
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if ((rowOrder !== 'newestFirst' && rowOrder !== 'unknown') || !firstRow || !lastRow) return rows;
  const difference = compareStrings(firstRow.date, lastRow.date) || firstRow.secondOfDay - lastRow.secondOfDay;
  const isNewestFirst = difference === 0 ? rowOrder === 'newestFirst' : difference > 0;
  return isNewestFirst ? rows.reverse() : rows;
}

function createNoTradesError(skippedRows: readonly SkippedRow[]): UserFacingError {
  const labels = groupSkippedRows(skippedRows).map(({ label }) => label.toLowerCase());
  const detail = labels.length > 0 ? `It has only ${labels.join('; ')}.` : 'Check the dates that you downloaded.';
  return new UserFacingError(`This file has no stock or F&O trades. ${detail}`);
}

async function parseRows(
  layouts: readonly [Layout, ...Layout[]],
  dateOrder: DateOrder | undefined,
  reportProgress: ProgressReporter,
): Promise<{ rows: ParsedRow[]; skippedRows: SkippedRow[] }> {
  const sourceRows: SourceRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const layout of layouts) {
    await processInBatches(layout.dataRows, scaleProgress(reportProgress, 0, 0.5), (row) => {
      const result = extractSourceRow(row, layout);
      if (typeof result === 'string') skippedRows.push({ rowNumber: row.rowNumber, reason: result });
      else sourceRows.push(result);
      if (sourceRows.length > MAX_ROW_COUNT) throw createRowLimitError();
    });
  }

  const { format } = layouts[0];
  const parseRow = createRowParser(format.broker, createDateParser(sourceRows, format.isDayFirst, dateOrder));
  const rows: ParsedRow[] = [];
  await processInBatches(sourceRows, scaleProgress(reportProgress, 0.5, 1), (row) => rows.push(parseRow(row)));
  return { rows: sortOldestFirst(rows, format), skippedRows };
}

async function buildTradebook(
  layouts: readonly [Layout, ...Layout[]],
  dateOrder: DateOrder | undefined,
  reportProgress: ProgressReporter,
): Promise<Tradebook> {
  const { format } = layouts[0];
  const { rows, skippedRows } = await parseRows(layouts, dateOrder, scaleProgress(reportProgress, 0, 0.8));

  const contracts: ContractFills[] = [];
  const rowGroups = [...groupBy(rows, (row) => row.contractKey).values()];
  function appendContract(contractRows: [ParsedRow, ...ParsedRow[]]): void {
    const { contractKey, contract } = contractRows[0];
    const days = Array.from(groupBy(contractRows, (row) => row.date).values(), (dayRows) =>
      buildDayFills(dayRows, format),
    );
    const fills = days.flatMap((day) => day.fills);
    if (fills.length > 0) contracts.push({ contractKey, contract, fills });
    for (const { rowNumber } of days.flatMap((day) => day.unusedRows)) {
      skippedRows.push({ rowNumber, reason: 'zeroQuantity' });
    }
  }
  await processInBatches(rowGroups, scaleProgress(reportProgress, 0.8, 1), appendContract, CONTRACT_BATCH_SIZE);
  if (contracts.length === 0) throw createNoTradesError(skippedRows);

  const dates = [...new Set(rows.map((row) => row.date))].sort();
  const dateRange = { startDate: dates[0]!, endDate: dates.at(-1)! };
  return { format, contracts, fillCount: sumBy(contracts, ({ fills }) => fills.length), dateRange, skippedRows };
}

/** Every row below the header becomes fills, is listed in `skippedRows`, or rejects the file with a UserFacingError. */
export async function parseTradebook(
  tables: readonly Table[],
  { columnMappings = [], dateOrder }: ParseOptions,
  reportProgress: ProgressReporter,
): Promise<Tradebook> {
  const layouts = findLayouts(tables.map(normalizeDecimalCommas), columnMappings);
  const { format, header, dataRows } = layouts[0];
  if (format.id !== MAPPED_FORMAT_ID) return buildTradebook(layouts, dateOrder, reportProgress);

  const mappedColumns = listTableColumns(header, dataRows[0]);
  try {
    return { ...(await buildTradebook(layouts, dateOrder, reportProgress)), mappedColumns };
  } catch (error) {
    // The saved mapping may be the cause, so the user must be able to change it.
    const isRefusal = error instanceof UserFacingError && !(error instanceof AmbiguousDateError);
    throw isRefusal ? new UnknownLayoutError(error.message, mappedColumns) : error;
  }
}
