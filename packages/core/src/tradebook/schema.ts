import { z } from 'zod';

import { nameSchema, paiseSchema } from '../records/fields';

/** What an imported fill keeps of its source row, so that a later import can match its contract again. */
export const fillOriginSchema = z.object({
  report: nameSchema,
  charges: paiseSchema.nullable(),
});

/** The user's column choices for a table whose header matches no known report. */
export const columnMappingSchema = z.object({
  headerSignature: z.string(),
  columns: z.record(z.string(), z.string()),
});
