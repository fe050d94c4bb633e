import { atom } from 'jotai';

import { createDayReview } from '@niyam/core/insights/dayReview';
import { listObservations } from '@niyam/core/insights/observations';
import { calculateStatistics } from '@niyam/core/stats/statistics';

import { todayAtom } from './clock';
import { gymSessionsAtom, healthEntriesAtom, settingsAtom } from './collections';
import { flagIndexAtom } from './flags';
import { periodPositionsAtom, resolvedPeriodAtom } from './period';
import { positionIndexAtom } from './positions';

export const todayReviewAtom = atom((get) => createDayReview(get(flagIndexAtom), get(todayAtom)));

export const periodStatisticsAtom = atom((get) => calculateStatistics(get(periodPositionsAtom)));

/** It depends on health entries, so read it only from a focused screen: a tap on water must not recompute it. */
export const periodObservationsAtom = atom((get) =>
  listObservations(get(positionIndexAtom), get(resolvedPeriodAtom).range, {
    gymSessions: get(gymSessionsAtom),
    healthEntries: get(healthEntriesAtom),
    waterTarget: get(settingsAtom).waterTarget,
  }),
);
