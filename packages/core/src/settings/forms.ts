import { z } from 'zod';

import { percentField, timeOfDayField } from '../forms/fields';
import { serializeTimeOfDay } from '../time/timeOfDay';

export const reminderFormSchema = z.object({
  reminderEnabled: z.boolean(),
  reminderTime: timeOfDayField.transform(serializeTimeOfDay),
});

export const defaultAllocationFormSchema = z.object({ defaultAllocPct: percentField });
