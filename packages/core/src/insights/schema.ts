import { z } from 'zod';

import { baseRecordSchema, dateSchema } from '../records/fields';

const briefingLinesSchema = z.array(z.string().min(1).max(300)).max(5);

export const briefingContentSchema = z.strictObject({
  summary: z.string().min(1).max(1_000),
  strengths: briefingLinesSchema,
  leaks: briefingLinesSchema,
  tips: briefingLinesSchema,
});

/** Its id is its date. Only AI briefings are stored; local ones are derived. */
export const briefingSchema = baseRecordSchema.extend({
  ...briefingContentSchema.shape,
  date: dateSchema,
  source: z.literal('ai'),
});

export type BriefingContent = z.infer<typeof briefingContentSchema>;

export interface Briefing extends BriefingContent {
  date: string;
  source: 'ai' | 'local';
}
