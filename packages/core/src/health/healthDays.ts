import type { Settings } from '../settings/schema';
import type { GymSession, HealthEntry } from './schema';

import { groupBy, sumBy } from '../collections/arrays';
import { addToDate, countDaysBetween } from '../time/calendar';

const WEEK_DAYS = 7;

/** One date's water and steps entries. Its metadata is that of the later entry. */
export interface HealthDay extends Omit<HealthEntry, 'id' | 'metric' | 'value'> {
  waterGlasses: number;
  steps: number;
}

export interface DailyActivity extends Pick<HealthDay, 'date' | 'waterGlasses' | 'steps'> {
  gymMinutes: number;
}

function getMetricValues(dayEntries: readonly HealthEntry[]): Pick<HealthDay, 'waterGlasses' | 'steps'> {
  return {
    waterGlasses: dayEntries.find((entry) => entry.metric === 'water')?.value ?? 0,
    steps: dayEntries.find((entry) => entry.metric === 'steps')?.value ?? 0,
  };
}

export function listHealthDays(entries: readonly HealthEntry[]): HealthDay[] {
  return Array.from(groupBy(entries, (entry) => entry.date).values(), (dayEntries) => {
    const { date, updatedAt, deleted, ownerId } = dayEntries.reduce((latest, entry) =>
      entry.updatedAt > latest.updatedAt ? entry : latest,
    );
    return { date, ...getMetricValues(dayEntries), updatedAt, deleted, ownerId };
  });
}

export function getDailyActivity(
  entries: readonly HealthEntry[],
  sessions: readonly GymSession[],
  date: string,
): DailyActivity {
  return {
    date,
    ...getMetricValues(entries.filter((entry) => entry.date === date)),
    gymMinutes: sumBy(sessions, (session) => (session.date === date ? session.minutes : 0)),
  };
}

/** The seven dates that contain `selectedDate`, oldest first, counted back from `today` in whole weeks. */
export function listWeekDates(selectedDate: string, today: string): string[] {
  const weekCount = Math.floor(countDaysBetween(selectedDate, today) / WEEK_DAYS) + 1;
  return Array.from({ length: WEEK_DAYS }, (_, index) => addToDate(today, index + 1 - weekCount * WEEK_DAYS, 'days'));
}

/** The mean of the progress on water and on steps, each capped at 1. */
export function calculateHealthProgress(
  activity: DailyActivity,
  targets: Pick<Settings, 'waterTarget' | 'stepsTarget'>,
): number {
  return (
    (Math.min(1, activity.waterGlasses / targets.waterTarget) + Math.min(1, activity.steps / targets.stepsTarget)) / 2
  );
}
