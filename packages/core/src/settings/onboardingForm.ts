import type { z } from 'zod';

import { DEFAULT_LIMITS, rulesFormSchema } from '../discipline/rules';
import { percentField, timeOfDayField } from '../forms/fields';
import { formatMinuteOfDay } from '../time/format';
import { serializeTimeOfDay } from '../time/timeOfDay';
import { brokerFormSchema, createBrokerInput } from './brokerForm';
import { DEFAULT_SETTINGS } from './schema';

export const onboardingFormSchema = rulesFormSchema
  .pick({ dailyTradeLimit: true, revengeWindowMin: true })
  .extend({ defaultAllocPct: percentField, reminderTime: timeOfDayField.transform(serializeTimeOfDay) })
  .and(brokerFormSchema)
  .transform(({ dailyTradeLimit, revengeWindowMin, ...settings }) => ({
    limits: { ...DEFAULT_LIMITS, dailyTradeLimit, revengeWindowMin },
    settings,
  }));

export type OnboardingValues = z.output<typeof onboardingFormSchema>;

export const ONBOARDING_DEFAULTS: z.input<typeof onboardingFormSchema> = {
  dailyTradeLimit: String(DEFAULT_LIMITS.dailyTradeLimit),
  revengeWindowMin: String(DEFAULT_LIMITS.revengeWindowMin),
  defaultAllocPct: String(DEFAULT_SETTINGS.defaultAllocPct),
  reminderTime: formatMinuteOfDay(timeOfDayField.parse(DEFAULT_SETTINGS.reminderTime)),
  ...createBrokerInput(DEFAULT_SETTINGS.brokerPlan),
};
