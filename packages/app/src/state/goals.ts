import type { AllocationTotals } from '@niyam/core/goals/allocationTotals';

import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { listActiveAllocations } from '@niyam/core/goals/allocation';
import { buildAllocationTotals } from '@niyam/core/goals/allocationTotals';
import { deriveGoals } from '@niyam/core/goals/goals';

import { manualContributionsAtom, storedGoalsAtom } from './collections';
import { positionIndexAtom } from './positions';

/** `selectAtom` passes the previous totals, so a save visits only the positions that it changed. */
const allocationTotalsAtom = selectAtom(positionIndexAtom, ({ closedPositions }, previous?: AllocationTotals) =>
  buildAllocationTotals(closedPositions, previous),
);

/** Every goal, archived ones included, with its derived `saved` and `status`. */
export const goalsAtom = atom((get) =>
  deriveGoals(get(storedGoalsAtom), get(manualContributionsAtom), get(allocationTotalsAtom)),
);

/** What a trade that closes now stores in its `allocations`. */
export const activeAllocationsAtom = atom((get) => listActiveAllocations(get(goalsAtom)));
