import { z } from 'zod';

import { baseRecordSchema, dateSchema, nameSchema, paiseSchema } from '../records/fields';

export const loanSchema = baseRecordSchema.extend({
  name: nameSchema,
  value: paiseSchema,
  asOf: dateSchema,
});

export const assetSchema = loanSchema.extend({
  class: z.enum(['fd', 'mutual_fund', 'property', 'stock', 'bank', 'gold', 'retirement', 'other']),
});

/** Its id is its date. */
export const netWorthSnapshotSchema = baseRecordSchema.extend({
  date: dateSchema,
  total: z.int(),
});

export type Asset = z.infer<typeof assetSchema>;
export type Loan = z.infer<typeof loanSchema>;
export type NetWorthSnapshot = z.infer<typeof netWorthSnapshotSchema>;
