import type { FlagIndex } from '@niyam/core/discipline/flagIndex';

import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { buildFlagIndex } from '@niyam/core/discipline/flagIndex';
import { createLimitsLookup } from '@niyam/core/discipline/rules';
import { convertDateToDayNumber } from '@niyam/core/time/ist';

import { todayAtom } from './clock';
import { disciplineRulesAtom, flagAcknowledgementsAtom } from './collections';
import { positionIndexAtom } from './positions';

const flagInputsAtom = atom((get) => ({ positionIndex: get(positionIndexAtom), rules: get(disciplineRulesAtom) }));

/** `selectAtom` passes the previous index, so a save recomputes the flags of the affected days only. */
export const flagIndexAtom = selectAtom(flagInputsAtom, ({ positionIndex, rules }, previous?: FlagIndex) =>
  buildFlagIndex(positionIndex, rules, previous),
);

export const acknowledgedFlagIdsAtom = atom((get) => new Set(get(flagAcknowledgementsAtom).map((record) => record.id)));

export const currentLimitsAtom = atom((get) =>
  createLimitsLookup(get(disciplineRulesAtom))(convertDateToDayNumber(get(todayAtom))),
);
