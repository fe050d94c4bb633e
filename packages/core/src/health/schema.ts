import { z } from 'zod';

import { baseRecordSchema, dateSchema, nameSchema, notesSchema } from '../records/fields';

export const HEALTH_LIMITS = { water: 30, steps: 100_000 };
export const MAX_WORKOUT_MINUTES = 24 * 60;

/** Its id is `{date}_{metric}`: one record a metric, so that two devices do not overwrite each other's entry. */
export const healthEntrySchema = baseRecordSchema
  .extend({
    date: dateSchema,
    metric: z.enum(['water', 'steps']),
    value: z.int().min(0),
  })
  .refine((entry) => entry.value <= HEALTH_LIMITS[entry.metric], { path: ['value'] });

export const gymSessionSchema = baseRecordSchema.extend({
  date: dateSchema,
  workout: nameSchema,
  minutes: z.int().min(1).max(MAX_WORKOUT_MINUTES),
  notes: notesSchema,
});

export type HealthEntry = z.infer<typeof healthEntrySchema>;
export type GymSession = z.infer<typeof gymSessionSchema>;
