import { z } from 'zod';

import { DEFAULT_LIMITS, rulesFormSchema } from '../discipline/rules';
import { percentField, timeOfDayField } from '../forms/fields';
import { brokerPlanSchema } from '../marketData/schema';
import { formatMinuteOfDay } from '../time/format';
import { serializeTimeOfDay } from '../time/timeOfDay';
import { DEFAULT_SETTINGS } from './schema';

export const onboardingFormSchema = rulesFormSchema
  .pick({ dailyTradeLimit: true, revengeWindowMin: true })
  .extend({
    defaultAllocPct: percentField,
    reminderTime: timeOfDayField.transform(serializeTimeOfDay),
    broker: z.string(),
  })
  .transform(({ dailyTradeLimit, revengeWindowMin, broker, ...settings }) => ({
    limits: { ...DEFAULT_LIMITS, dailyTradeLimit, revengeWindowMin },
    settings: { ...settings, brokerPlan: broker === 'none' ? null : brokerPlanSchema.parse({ broker }) },
  }));

export type OnboardingValues = z.output<typeof onboardingFormSchema>;

export const ONBOARDING_DEFAULTS: z.input<typeof onboardingFormSchema> = {
  dailyTradeLimit: String(DEFAULT_LIMITS.dailyTradeLimit),
  revengeWindowMin: String(DEFAULT_LIMITS.revengeWindowMin),
  defaultAllocPct: String(DEFAULT_SETTINGS.defaultAllocPct),
  reminderTime: formatMinuteOfDay(timeOfDayField.parse(DEFAULT_SETTINGS.reminderTime)),
  broker: 'none',
};
