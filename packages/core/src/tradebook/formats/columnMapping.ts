import type { Transaction } from '../../storage/transaction';
import type { TableColumn } from '../reading/layout';
import type { Table } from '../reading/table';
import type { ColumnMapping } from '../schema';
import type { TradebookFormat } from './format';

import { z } from 'zod';

import { createNameField } from '../../forms/fields';
import { getSettings, updateSettings } from '../../settings/actions';
import { normalizeHeader } from '../reading/layout';
import { MAX_TITLE_ROW_COUNT } from '../reading/table';
import { KNOWN_FORMATS } from './knownFormats';

const MAX_SAVED_MAPPING_COUNT = 20;

export const MAPPED_FORMAT_ID = 'mapped';

/** `pattern` matches the normalized headers that usually hold the field. */
export const MAPPED_FIELDS = [
  { field: 'date', label: 'Date', isRequired: true, pattern: /^(trade|order|txn|transaction)?date(time)?$/ },
  {
    field: 'symbol',
    label: 'Symbol or contract',
    isRequired: true,
    pattern: /symbol|scrip|contract|security|^(instrument|stock)(name)?$/,
  },
  {
    field: 'side',
    label: 'Buy or sell',
    isRequired: true,
    pattern: /side|buysell|^action|^bs$|^(trade|txn|transaction)?type$/,
  },
  { field: 'qty', label: 'Quantity in units', isRequired: true, pattern: /qty|quantity|units|shares/ },
  { field: 'price', label: 'Price', isRequired: true, pattern: /^(?!strike).*(price|rate)/ },
  { field: 'time', label: 'Time', isRequired: false, pattern: /^(?!.*date).*time/ },
  { field: 'charges', label: 'Total charges', isRequired: false, pattern: /^(total)?(charges|fees)$/ },
  { field: 'expiry', label: 'Expiry', isRequired: false, pattern: /expir/ },
  { field: 'strike', label: 'Strike', isRequired: false, pattern: /strike/ },
  { field: 'optionType', label: 'Call or put', isRequired: false, pattern: /opt(ion)?type|cepe|callput/ },
  { field: 'exchange', label: 'Exchange', isRequired: false, pattern: /^exch(ange)?$/ },
  { field: 'status', label: 'Order status', isRequired: false, pattern: /status/ },
  { field: 'tradeId', label: 'Trade number', isRequired: false, pattern: /trade(id|no|num)/ },
  { field: 'orderId', label: 'Order number', isRequired: false, pattern: /order(id|no|num|ref)/ },
] as const;

/** A field without a column has an empty header. */
export type MappingValues = Pick<ColumnMapping, 'broker' | 'columns'>;

export const mappingFormSchema: z.ZodType<MappingValues, MappingValues> = z.object({
  broker: createNameField('Enter your broker’s name'),
  columns: z.record(z.string(), z.string()).superRefine((columns, context) => {
    const labelsByHeader = new Map<string, string>();
    for (const { field, label, isRequired } of MAPPED_FIELDS) {
      const header = columns[field];
      const otherLabel = header && labelsByHeader.get(header);
      if (otherLabel) context.addIssue({ code: 'custom', path: [field], message: `Already used for ${otherLabel}` });
      else if (header) labelsByHeader.set(header, label);
      else if (isRequired) context.addIssue({ code: 'custom', path: [field], message: 'Choose a column' });
    }
  }),
});

function createHeaderSignature(headers: readonly string[]): string {
  return [...new Set(headers.map(normalizeHeader))].filter(Boolean).sort().join();
}

function createColumnsSignature(columns: readonly TableColumn[]): string {
  return createHeaderSignature(columns.map((column) => column.header));
}

/** The table's saved mapping, or else a guess from its headers. */
export function suggestMapping(columns: readonly TableColumn[], mappings: readonly ColumnMapping[]): MappingValues {
  const savedMapping = mappings.find((mapping) => mapping.headerSignature === createColumnsSignature(columns));
  const entries = MAPPED_FIELDS.map(({ field, pattern }): [string, string] => {
    const guessedHeader = columns.find(({ header }) => pattern.test(normalizeHeader(header)))?.header;
    return [field, (savedMapping ? savedMapping.columns[field] : guessedHeader) ?? ''];
  });
  return { broker: savedMapping?.broker ?? '', columns: Object.fromEntries(entries) };
}

/** Replaces any earlier mapping of a table with the same `columns`. */
export function saveColumnMapping(
  transaction: Transaction,
  columns: readonly TableColumn[],
  values: MappingValues,
): void {
  const knownFormat = KNOWN_FORMATS.find(({ broker }) => normalizeHeader(broker) === normalizeHeader(values.broker));
  const mapping = {
    headerSignature: createColumnsSignature(columns),
    broker: knownFormat?.broker ?? values.broker,
    columns: Object.fromEntries(Object.entries(values.columns).filter(([, header]) => header !== '')),
  };
  const otherMappings = getSettings(transaction).columnMappings.filter(
    ({ headerSignature }) => headerSignature !== mapping.headerSignature,
  );
  updateSettings(transaction, { columnMappings: [...otherMappings, mapping].slice(-MAX_SAVED_MAPPING_COUNT) });
}

/** The formats of the `mappings` whose header row is in `table`. */
export function listMappedFormats(table: Table, mappings: readonly ColumnMapping[]): TradebookFormat[] {
  const signatures = table.slice(0, MAX_TITLE_ROW_COUNT).map((row) => createHeaderSignature(row.cells));
  return mappings
    .filter((mapping) => signatures.includes(mapping.headerSignature))
    .map(({ broker, columns: { charges, ...columns } }) => ({
      id: MAPPED_FORMAT_ID,
      broker,
      reportName: 'trades',
      columns,
      chargeColumns: charges ? [charges] : [],
      rowOrder: 'unknown',
    }));
}
