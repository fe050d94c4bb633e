import { atom } from 'jotai';

import { getLimitStatus } from '@niyam/core/discipline/limitStatus';
import { sumAutoContributions } from '@niyam/core/goals/contributions';
import { convertDateToDayNumber } from '@niyam/core/time/ist';
import { listExpiredLegs } from '@niyam/core/trades/openPositions';
import { getPositionsClosedOn } from '@niyam/core/trades/positionIndex';

import { currentMinuteAtom, todayAtom } from '../../state/clock';
import { acknowledgedFlagIdsAtom, currentLimitsAtom, flagIndexAtom } from '../../state/flags';
import { goalsAtom } from '../../state/goals';
import { positionIndexAtom } from '../../state/positions';

export const openFlagCountAtom = atom((get) => {
  const acknowledgedIds = get(acknowledgedFlagIdsAtom);
  return get(flagIndexAtom).flags.filter((flag) => !acknowledgedIds.has(flag.id)).length;
});

export const limitStatusAtom = atom((get) =>
  getLimitStatus(get(positionIndexAtom), get(currentLimitsAtom), get(currentMinuteAtom)),
);

export const expiredPositionsAtom = atom((get) =>
  get(positionIndexAtom)
    .openPositions.map((position) => ({ position, legs: listExpiredLegs(position, get(currentMinuteAtom)) }))
    .filter(({ legs }) => legs.length > 0),
);

export const allocatedTodayAtom = atom((get) =>
  sumAutoContributions(
    get(goalsAtom),
    getPositionsClosedOn(get(positionIndexAtom), convertDateToDayNumber(get(todayAtom))),
  ),
);
