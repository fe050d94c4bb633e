import type { Transaction } from '@niyam/core/storage/transaction';

import { saveGymSession, saveHealthEntry } from '@niyam/core/health/actions';
import { createRandom } from '@niyam/core/testing/random';
import { DAY_MS, getIstDate } from '@niyam/core/time/ist';

/** One entry for each day of a week, counted back from today. Null is a rest day. */
const WEEKLY_WORKOUTS = [
  { workout: 'Push day', minutes: 45, notes: '' },
  null,
  { workout: 'Run', minutes: 32, notes: '5 km, easy pace' },
  null,
  { workout: 'Legs', minutes: 50, notes: '' },
  null,
  null,
];

export function addSampleHealth(transaction: Transaction): void {
  const getRandom = createRandom(8);
  for (let ageDays = 0; ageDays < 365; ageDays++) {
    const date = getIstDate(transaction.nowMs - ageDays * DAY_MS);
    saveHealthEntry(transaction, date, 'water', ageDays === 0 ? 5 : 4 + Math.floor(6 * getRandom()));
    saveHealthEntry(transaction, date, 'steps', ageDays === 0 ? 6_240 : 3_500 + Math.floor(7_500 * getRandom()));
    const workout = WEEKLY_WORKOUTS[ageDays % WEEKLY_WORKOUTS.length];
    if (workout) saveGymSession(transaction, { ...workout, date });
  }
}
