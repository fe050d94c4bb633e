import type { Fill } from '../trades/schema';

import { describe, expect, it } from 'vitest';

import { buildFill } from '../testing/tradeBuilders';
import { matchFills, mergeFillParts, splitFill } from './matchFills';

const IMPORTED_FILL = buildFill('sell', 3, 0, '10:00', {
  value: 1_000,
  origin: { report: 'test', sequence: 0, rowQty: 3, charges: 100 },
});

function describeGroups(fills: Fill[]) {
  return matchFills(fills).map((group) => group.map(({ side, qty }) => `${side} ${qty}`));
}

describe('matchFills', () => {
  it('starts a new trade each time the position is zero', () => {
    const fills = [
      buildFill('buy', 75, 10, '09:30'),
      buildFill('sell', 75, 11, '09:40'),
      buildFill('sell', 50, 12, '09:50'),
    ];

    expect(describeGroups(fills)).toEqual([['buy 75', 'sell 75'], ['sell 50']]);
  });

  it('splits a fill that crosses zero between two trades', () => {
    const fills = [buildFill('buy', 75, 10, '09:30'), buildFill('sell', 100, 11, '09:40')];

    expect(describeGroups(fills)).toEqual([['buy 75', 'sell 75'], ['sell 25']]);
  });
});

describe('splitFill', () => {
  it('divides the value and the charges without losing a paisa', () => {
    expect(splitFill(IMPORTED_FILL, 1)).toMatchObject([
      { qty: 1, value: 333, origin: { charges: 33 } },
      { qty: 2, value: 667, origin: { charges: 67 } },
    ]);
  });
});

describe('mergeFillParts', () => {
  it('restores a split fill', () => {
    expect(mergeFillParts(splitFill(IMPORTED_FILL, 1))).toEqual([IMPORTED_FILL]);
  });

  it('counts a fill once when a whole copy accompanies its parts', () => {
    expect(mergeFillParts([...splitFill(IMPORTED_FILL, 1), IMPORTED_FILL])).toEqual([IMPORTED_FILL]);
  });
});
