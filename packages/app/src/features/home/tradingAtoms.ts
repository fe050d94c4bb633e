import { atom } from 'jotai';

import { getLimitStatus } from '@niyam/core/discipline/limitStatus';
import { listExpiredTrades } from '@niyam/core/trades/openPositions';

import { currentMinuteAtom } from '../../state/clock';
import { acknowledgedFlagIdsAtom, currentLimitsAtom, flagIndexAtom } from '../../state/flags';
import { positionIndexAtom } from '../../state/positions';

export const openFlagCountAtom = atom((get) => {
  const acknowledgedIds = get(acknowledgedFlagIdsAtom);
  return get(flagIndexAtom).flags.filter((flag) => !acknowledgedIds.has(flag.id)).length;
});

export const limitStatusAtom = atom((get) =>
  getLimitStatus(get(positionIndexAtom), get(currentLimitsAtom), get(currentMinuteAtom)),
);

export const expiredTradesAtom = atom((get) =>
  listExpiredTrades(get(positionIndexAtom).openPositions, get(currentMinuteAtom)),
);
