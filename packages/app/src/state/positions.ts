import type { PositionIndex } from '@niyam/core/trades/positionIndex';
import type { Trade } from '@niyam/core/trades/schema';

import { selectAtom } from 'jotai/utils';

import { buildPositionIndex } from '@niyam/core/trades/positionIndex';

import { tradesAtom } from './collections';

/** `selectAtom` passes the previous index, so a save rebuilds only the positions that it changed. */
export const positionIndexAtom = selectAtom<readonly Trade[], PositionIndex>(tradesAtom, buildPositionIndex);
