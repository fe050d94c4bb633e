import { z } from 'zod';

import { baseRecordSchema, dateSchema, paiseSchema } from '../records/fields';

/** The id of onboarding's rules. It sorts before every real date, so these rules cover all earlier days. */
export const INITIAL_RULES_ID = '1900-01-01';
export const MAX_DAILY_TRADE_LIMIT = 1_000;
export const MAX_REVENGE_WINDOW_MIN = 24 * 60;

export const disciplineRulesSchema = baseRecordSchema.extend({
  /** The date from which these limits apply. */
  id: dateSchema,
  dailyTradeLimit: z.int().min(1).max(MAX_DAILY_TRADE_LIMIT),
  revengeWindowMin: z.int().min(0).max(MAX_REVENGE_WINDOW_MIN),
  dailyLossLimit: paiseSchema.positive().nullable(),
});

/** Its id is that of the acknowledged flag: `{tradeId}_{type}`. */
export const flagAcknowledgementSchema = baseRecordSchema.extend({});

export type DisciplineRules = z.infer<typeof disciplineRulesSchema>;
export type DisciplineLimits = Pick<DisciplineRules, 'dailyTradeLimit' | 'revengeWindowMin' | 'dailyLossLimit'>;
