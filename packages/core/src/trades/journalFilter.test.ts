import type { JournalFilter } from './journalFilter';

import { describe, expect, it } from 'vitest';

import { buildTrade } from '../testing/tradeBuilders';
import { listJournalDays } from './journalDays';
import { createPositionMatcher, EMPTY_FILTER } from './journalFilter';
import { buildPositionIndex } from './positionIndex';

const { positions, closedPositions } = buildPositionIndex([
  buildTrade({ id: 'win', entryTime: '2027-01-18 10:00', tags: ['Breakout'], notes: 'Waited for the retest' }),
  buildTrade({ id: 'flat', entryTime: '10:00', pnlRupees: 0, underlying: 'RELIANCE', instrumentType: 'stock' }),
  buildTrade({ id: 'loss', entryTime: '11:00', pnlRupees: -5, optionType: 'PE' }),
  buildTrade({ id: 'open', entryTime: '12:00', exitPrice: null }),
]);

describe('createPositionMatcher', () => {
  it.each<[Partial<JournalFilter>, string[]]>([
    [{ instrumentType: 'stock' }, ['flat']],
    [{ result: 'loss' }, ['flat', 'loss']],
    [{ result: 'open' }, ['open']],
    [{ tag: 'Breakout' }, ['win']],
    [{ query: 'pe nifty' }, ['loss']],
    [{ query: 'RETEST' }, ['win']],
    [{ query: '.*' }, []],
  ])('selects by %j', (filter, expected) => {
    expect(positions.filter(createPositionMatcher({ ...EMPTY_FILTER, ...filter })).map(({ id }) => id)).toEqual(
      expected,
    );
  });
});

describe('listJournalDays', () => {
  it('ends a page at a day boundary', () => {
    expect(listJournalDays(closedPositions, () => true, 1)).toMatchObject([
      { pnl: -500, positions: [{ id: 'loss' }, { id: 'flat' }] },
    ]);
  });
});
