import type { Goal } from './goals';

import { z } from 'zod';

import { formatAmountInput } from '../currency/format';
import { createNameField, percentField, positiveAmountField } from '../forms/fields';
import { calculateFreePercent } from './allocation';
import { goalSchema } from './schema';

/** The name that choosing a type suggests. */
export const PRESET_GOAL_NAMES: Record<Goal['type'], string> = {
  emergency: 'Emergency fund',
  travel: 'Next trip',
  car: 'New car',
  child: 'Child’s future',
  custom: '',
};

export const goalFormSchema = goalSchema.pick({ type: true, targetDate: true }).extend({
  name: createNameField('Give the goal a name'),
  target: positiveAmountField,
  allocPct: percentField,
});

export const contributionFormSchema = z.object({ amount: positiveAmountField });

export type GoalFields = z.input<typeof goalFormSchema>;
export type GoalValues = z.output<typeof goalFormSchema>;

/** `defaultAllocPct` is limited to the share that `goals` leave free. */
export function createGoalFields(goals: readonly Goal[], defaultAllocPct: number): GoalFields {
  const allocPct = Math.min(defaultAllocPct, calculateFreePercent(goals));
  const type = goals.some((goal) => goal.type === 'emergency') ? 'custom' : 'emergency';
  return { type, name: PRESET_GOAL_NAMES[type], target: '', targetDate: null, allocPct: String(allocPct) };
}

export function convertToGoalFields({ type, name, target, targetDate, allocPct }: Goal): GoalFields {
  return { type, name, target: formatAmountInput(target), targetDate, allocPct: String(allocPct) };
}
