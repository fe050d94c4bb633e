import { z } from 'zod';

import { MAX_QUANTITY } from '../limits';
import { nameSchema, paiseSchema } from '../records/fields';

/** What an imported fill keeps of its source row, so that a later import can match its contract again. */
export const fillOriginSchema = z.object({
  /** The id of the file's format. */
  report: nameSchema,
  /** Orders a contract's fills that have the same time. The buy and the sell of a day's totals row share a value. */
  sequence: z.int().min(0),
  /** The row's whole quantity. It exceeds the fill's when the row closed one trade and opened the next. */
  rowQty: z.int().min(1).max(MAX_QUANTITY),
  /** This fill's share of the row's charges; null when the file has none. */
  charges: paiseSchema.nullable(),
});

/** The user's column choices for a table whose header matches no known report. */
export const columnMappingSchema = z.object({
  headerSignature: z.string(),
  broker: nameSchema,
  /** Header text by field name. */
  columns: z.record(z.string(), z.string()),
});

export type ColumnMapping = z.infer<typeof columnMappingSchema>;
