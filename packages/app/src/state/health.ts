import { atom } from 'jotai';

import { getDailyActivity } from '@niyam/core/health/healthDays';

import { gymSessionsAtom, healthEntriesAtom } from './collections';

/** A function from a date to its water, steps and gym minutes. */
export const activityLookupAtom = atom((get) => {
  const entries = get(healthEntriesAtom);
  const sessions = get(gymSessionsAtom);
  return (date: string) => getDailyActivity(entries, sessions, date);
});
