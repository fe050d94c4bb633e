import type { GymSession } from './schema';

import { z } from 'zod';

import { createIntegerField, createNameField, notesField } from '../forms/fields';
import { dateSchema } from '../records/fields';
import { HEALTH_LIMITS, MAX_WORKOUT_MINUTES } from './schema';

export const stepsFormSchema = z.object({ steps: createIntegerField(0, HEALTH_LIMITS.steps) });

export const healthTargetsFormSchema = z.object({
  waterTarget: createIntegerField(1, HEALTH_LIMITS.water),
  stepsTarget: createIntegerField(1, HEALTH_LIMITS.steps),
});

export const gymSessionFormSchema = z.object({
  workout: createNameField('Name the workout'),
  minutes: createIntegerField(1, MAX_WORKOUT_MINUTES),
  date: dateSchema,
  notes: notesField,
});

type GymSessionFields = z.input<typeof gymSessionFormSchema>;
export type GymSessionValues = z.output<typeof gymSessionFormSchema>;

export function createGymSessionFields(date: string): GymSessionFields {
  return { workout: '', minutes: '', date, notes: '' };
}

export function convertToGymSessionFields({ workout, minutes, date, notes }: GymSession): GymSessionFields {
  return { workout, minutes: String(minutes), date, notes };
}
