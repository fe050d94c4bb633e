import type { Draft } from '../records/fields';

import { z } from 'zod';

import { HEALTH_LIMITS } from '../health/schema';
import { MAX_QUANTITY } from '../limits';
import { brokerPlanSchema } from '../marketData/schema';
import { baseRecordSchema, nameSchema, percentSchema } from '../records/fields';
import { columnMappingSchema } from '../tradebook/schema';

export const SETTINGS_ID = 'settings';

export const settingsSchema = baseRecordSchema.extend({
  id: z.literal(SETTINGS_ID),
  defaultAllocPct: percentSchema,
  /** `HH:mm` in the device's time zone. */
  reminderTime: z.iso.time({ precision: -1 }),
  reminderEnabled: z.boolean(),
  brokerPlan: brokerPlanSchema.nullable(),
  waterTarget: z.int().min(1).max(HEALTH_LIMITS.water),
  stepsTarget: z.int().min(1).max(HEALTH_LIMITS.steps),
  stockLotSizes: z.array(z.object({ underlying: nameSchema, lotSize: z.int().min(1).max(MAX_QUANTITY) })),
  columnMappings: z.array(columnMappingSchema),
});

/** The synced settings. Discipline limits are in `disciplineRules`, and device-only settings in `DeviceState`. */
export type Settings = Draft<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  defaultAllocPct: 10,
  reminderTime: '09:00',
  reminderEnabled: true,
  brokerPlan: null,
  waterTarget: 8,
  stepsTarget: 8_000,
  stockLotSizes: [],
  columnMappings: [],
};
