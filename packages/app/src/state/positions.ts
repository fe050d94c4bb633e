import type { PositionIndex } from '@niyam/core/trades/positionIndex';
import type { Trade } from '@niyam/core/trades/schema';

import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { buildPositionIndex } from '@niyam/core/trades/positionIndex';
import { listRecentValues } from '@niyam/core/trades/recentValues';

import { tradesAtom } from './collections';

/** `selectAtom` passes the previous index, so a save rebuilds only the positions that it changed. */
export const positionIndexAtom = selectAtom<readonly Trade[], PositionIndex>(tradesAtom, buildPositionIndex);

/** Every tag in use, most recently used first. */
export const recentTagsAtom = atom((get) => listRecentValues(get(positionIndexAtom).positions, (trade) => trade.tags));
