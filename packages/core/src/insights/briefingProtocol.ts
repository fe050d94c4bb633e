/** The contract of the generateBriefing callable, shared by the app and the function. */
import type { FlagType } from '../discipline/flags';

import { z } from 'zod';

import { dateSchema, nameSchema } from '../records/fields';
import { briefingContentSchema } from './schema';

/** Generations for one installation in one IST day. A failed generation does not count. */
export const DAILY_BRIEFING_LIMIT = 5;
export const BRIEFING_TIMEOUT_MS = 20_000;
export const MAX_TOP_TAG_COUNT = 5;

const countSchema = z.int().min(0);
/** From 0 to 1. */
const winRateSchema = z.number().min(0).max(1);

/** Everything that leaves the phone for a briefing. Amounts are paise, and counts are of closed positions. */
export const briefingRequestSchema = z.strictObject({
  /** Part of a Firestore document id. It is not passed to the model. */
  installationId: z.string().regex(/^[0-9a-z]{20}$/),
  date: dateSchema,
  dailyStats: z.strictObject({
    tradeCount: countSchema,
    winCount: countSchema,
    lossCount: countSchema,
    netPnl: z.int(),
    charges: z.int().min(0),
    averageWin: z.int().nullable(),
    averageLoss: z.int().nullable(),
  }),
  /** The flags raised on `date`. */
  flagCounts: z.strictObject({
    overtrading: countSchema,
    revenge: countSchema,
    stoploss: countSchema,
    dailyloss: countSchema,
  } satisfies Record<FlagType, unknown>),
  /** Over the whole journal; null with no closed position. */
  winRate: winRateSchema.nullable(),
  /** The most used tags, over the whole journal. */
  topTags: z
    .array(z.strictObject({ tag: nameSchema, tradeCount: countSchema, winRate: winRateSchema }))
    .max(MAX_TOP_TAG_COUNT),
});

export const briefingResponseSchema = briefingContentSchema.extend({ remainingCount: countSchema });

export const briefingFailureReasonSchema = z.enum(['offline', 'timeout', 'refused', 'invalidReply', 'dailyLimit']);

export type BriefingRequest = z.infer<typeof briefingRequestSchema>;
export type BriefingResponse = z.infer<typeof briefingResponseSchema>;
export type BriefingFailureReason = z.infer<typeof briefingFailureReasonSchema>;

export class BriefingError extends Error {
  override name = 'BriefingError';
  readonly reason: BriefingFailureReason;

  constructor(reason: BriefingFailureReason, cause?: unknown) {
    super(`generateBriefing failed with reason "${reason}"`, { cause });
    this.reason = reason;
  }
}
