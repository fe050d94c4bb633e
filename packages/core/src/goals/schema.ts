import { z } from 'zod';

import { MAX_AMOUNT_PAISE } from '../limits';
import {
  baseRecordSchema,
  dateSchema,
  idSchema,
  nameSchema,
  paiseSchema,
  percentSchema,
  timeMsSchema,
} from '../records/fields';

export const goalSchema = baseRecordSchema.extend({
  type: z.enum(['car', 'travel', 'emergency', 'child', 'custom']),
  name: nameSchema,
  target: paiseSchema.positive(),
  targetDate: dateSchema.nullable(),
  allocPct: percentSchema,
  status: z.enum(['active', 'archived']),
  createdAt: timeMsSchema,
});

/** Only manual contributions are stored. Automatic ones are derived from each trade's `allocations`. */
export const goalContributionSchema = baseRecordSchema.extend({
  goalId: idSchema,
  tradeId: z.null(),
  /** Negative for a withdrawal. */
  amount: z.int().min(-MAX_AMOUNT_PAISE).max(MAX_AMOUNT_PAISE),
  at: timeMsSchema,
  source: z.literal('manual'),
});

/** A goal without its derived `saved` amount and `achieved` status. */
export type StoredGoal = z.infer<typeof goalSchema>;
export type ManualContribution = z.infer<typeof goalContributionSchema>;
