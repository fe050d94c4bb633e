import type { DimensionName } from './dimensions';
import type { HabitLog } from './observations';

import { describe, expect, it } from 'vitest';

import { buildFill, buildTrade } from '../testing/tradeBuilders';
import { buildPositionIndex } from '../trades/positionIndex';
import { calculateBreakdown } from './breakdown';
import { listObservations } from './observations';

const RECORD = { id: 'a', date: '2027-01-18', updatedAt: 0, deleted: false, ownerId: null } as const;
const HABITS: HabitLog = {
  waterTarget: 8,
  gymSessions: [{ ...RECORD, workout: 'Run', minutes: 30, notes: '' }],
  healthEntries: [{ ...RECORD, date: '2027-01-19', metric: 'water', value: 8 }],
};
const INDEX = buildPositionIndex([
  buildTrade({ pnlRupees: 4, entryTime: '2027-01-18 14:00', exitTime: '09:20', tags: ['Swing', 'Gap'] }),
  buildTrade({ pnlRupees: -2, entryTime: '09:30', exitTime: '09:32', optionType: 'PE', tags: ['Gap'] }),
  buildTrade({
    side: 'short',
    exitPrice: 99,
    entryTime: '10:00',
    exitTime: '11:00',
    underlying: 'TCS',
    instrumentType: 'stock',
    optionType: null,
    expiry: null,
  }),
]);

describe('calculateBreakdown', () => {
  it.each<[DimensionName, Record<string, number>]>([
    ['underlying', { NIFTY: 200, TCS: 100 }],
    ['instrument', { 'Index options': 200, Stocks: 100 }],
    ['side', { 'Long trades': 200, 'Short trades': 100 }],
    ['optionType', { 'Calls (CE)': 400, 'Puts (PE)': -200 }],
    ['tag', { 'Tagged Swing': 400, 'Tagged Gap': 200 }],
    ['weekday', { Mondays: 400, Tuesdays: -100 }],
    [
      'entryHour',
      { 'Entries from 9 am to 10 am': -200, 'Entries from 10 am to 11 am': 100, 'Entries from 2 pm to 3 pm': 400 },
    ],
    ['holdingTime', { 'Held under 5 min': -200, 'Held 30 min to 2 hours': 100, 'Held overnight': 400 }],
    ['expiryDay', { 'Entries before expiry day': 400, 'Entries on expiry day': -200 }],
    ['tradeNumber', { 'First trade of the day': 200, 'Second trade of the day': 100 }],
    ['previousResult', { 'Trades after a loss': 100, 'Trades after a win': -200 }],
    ['gym', { 'Days with a workout': 400, 'Days without a workout': -100 }],
    ['water', { 'Days you met your water target': -100 }],
  ])('sums P&L by %s', (dimension, expected) => {
    const segments = calculateBreakdown(listObservations(INDEX, null, HABITS), dimension);

    expect(segments.map(({ label, netPnl }) => [label, netPnl])).toEqual(Object.entries(expected));
  });

  it('counts positions and wins', () => {
    expect(calculateBreakdown(listObservations(INDEX, null), 'underlying')[0]).toMatchObject({
      positionCount: 2,
      winCount: 1,
    });
  });

  it('leaves a trade without a time of day out of the entry hours', () => {
    const fills = [
      buildFill('buy', 1, 10, '09:15', { hasTime: false }),
      buildFill('sell', 1, 11, '09:15', { hasTime: false }),
    ];

    expect(
      calculateBreakdown(listObservations(buildPositionIndex([buildTrade({ fills })]), null), 'entryHour'),
    ).toEqual([]);
  });

  it('selects a period by exit date', () => {
    expect(listObservations(INDEX, { startDate: '2027-01-01', endDate: '2027-01-18' })).toEqual([]);
  });
});
