import type { Period } from '@niyam/core/stats/periods';

import { atom } from 'jotai';

import { resolvePeriod } from '@niyam/core/stats/periods';
import { getPositionsClosedIn } from '@niyam/core/trades/positionIndex';

import { todayAtom } from './clock';
import { positionIndexAtom } from './positions';

export const chosenPeriodAtom = atom<Period | null>(null);

const defaultPeriodAtom = atom((get): Period => {
  const { range } = resolvePeriod('financialYear', get(todayAtom));
  return getPositionsClosedIn(get(positionIndexAtom), range).length > 0 ? 'financialYear' : 'all';
});

/** The period that Stats, Discipline and Insights share. It starts as this financial year, unless that is empty. */
export const periodAtom = atom(
  (get) => get(chosenPeriodAtom) ?? get(defaultPeriodAtom),
  (_get, set, period: Period) => set(chosenPeriodAtom, period),
);

export const resolvedPeriodAtom = atom((get) => resolvePeriod(get(periodAtom), get(todayAtom)));

export const periodPositionsAtom = atom((get) =>
  getPositionsClosedIn(get(positionIndexAtom), get(resolvedPeriodAtom).range),
);
