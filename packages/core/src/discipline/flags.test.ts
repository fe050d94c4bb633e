import type { Trade } from '../trades/schema';
import type { DisciplineRules } from './schema';

import { describe, expect, it } from 'vitest';

import { buildRules, indexTrades } from '../testing/ruleBuilders';
import { openTestStore } from '../testing/testStore';
import { parseIstTime } from '../testing/time';
import { buildFill, buildTrade } from '../testing/tradeBuilders';
import { buildPositionIndex } from '../trades/positionIndex';
import { calculateFlagCosts } from './flagCosts';
import { formatFlagExplanation } from './flagText';
import { getLimitStatus } from './limitStatus';
import { DEFAULT_LIMITS, saveRules } from './rules';

const LOSS_AT_TEN = buildTrade({ pnlRupees: -100, entryTime: '09:30', exitTime: '10:00' });

function listFlagIds(trades: Trade[], rules?: readonly DisciplineRules[]) {
  return indexTrades(trades, rules).flags.map((flag) => flag.id);
}

describe('overtrading', () => {
  it('flags every position past the limit, open ones included', () => {
    const trades = [1, 2, 3, 4, 5, 6, 7].map((number) =>
      buildTrade({ id: `t${number}`, entryTime: `10:0${number}`, exitPrice: null }),
    );

    expect(listFlagIds(trades)).toEqual(['t6_overtrading', 't7_overtrading']);
  });

  it('orders equal entry times by creation', () => {
    const trades = [buildTrade({ id: 'a', createdAt: 2 }), buildTrade({ id: 'b', createdAt: 1 })];

    expect(listFlagIds(trades, [buildRules({ dailyTradeLimit: 1 })])).toEqual(['a_overtrading']);
  });

  it('counts two four-leg spreads as two trades', () => {
    expect(listFlagIds([...'aaaabbbb'].map((spreadId) => buildTrade({ spreadId })))).toEqual([]);
  });
});

describe('revenge', () => {
  it.each([
    ['09:59', []],
    ['10:00', ['next_revenge']],
    ['10:15', ['next_revenge']],
    ['10:16', []],
  ])('gives an entry at %s the flags %j after a loss at 10:00', (entryTime, expected) => {
    expect(listFlagIds([LOSS_AT_TEN, buildTrade({ id: 'next', entryTime })])).toEqual(expected);
  });

  it('is not triggered by a trade’s own exit', () => {
    expect(listFlagIds([buildTrade({ pnlRupees: -100, entryTime: '10:00', exitTime: '10:00' })])).toEqual([]);
  });

  it('is not triggered by an expiry settlement', () => {
    const settled = buildTrade({
      fills: [buildFill('buy', 75, 12), buildFill('sell', 75, 0, '15:30', { source: 'settlement' })],
    });

    expect(listFlagIds([settled, buildTrade({ entryTime: '15:35' })])).toEqual([]);
  });

  it('ignores an entry without a time of day', () => {
    expect(
      listFlagIds([LOSS_AT_TEN, buildTrade({ fills: [buildFill('buy', 1, 100, '10:05', { hasTime: false })] })]),
    ).toEqual([]);
  });

  it('reports the minutes left in the window', () => {
    expect(
      getLimitStatus(buildPositionIndex([LOSS_AT_TEN]), DEFAULT_LIMITS, parseIstTime('10:06')).revengeMinutesLeft,
    ).toBe(9);
  });
});

describe('stop-loss', () => {
  it.each([
    ['long', 89, 1],
    ['long', 90, 0],
    ['short', 91, 1],
    ['short', 90, 0],
  ] as const)('gives a %s exit at %i with a stop at 90 %i flags', (side, exitPrice, expected) => {
    expect(listFlagIds([buildTrade({ side, exitPrice, stopLoss: 90 })])).toHaveLength(expected);
  });

  it('states the rupees lost beyond the stop', () => {
    const { flags } = indexTrades([buildTrade({ qty: 130, entryPrice: 96, exitPrice: 81, stopLoss: 86 })]);

    expect(flags.map(formatFlagExplanation)).toEqual([
      'You sold 5.00 below your stop-loss. That cost ₹650 more than planned.',
    ]);
  });
});

describe('daily loss limit', () => {
  it.each([
    [100_00, ['next_dailyloss']],
    [100_01, []],
  ])('with a limit of %i paise, gives a trade after a ₹100 loss the flags %j', (dailyLossLimit, expected) => {
    expect(
      listFlagIds([LOSS_AT_TEN, buildTrade({ id: 'next', entryTime: '11:00' })], [buildRules({ dailyLossLimit })]),
    ).toEqual(expected);
  });
});

describe('saveRules', () => {
  const trades = [
    buildTrade({ entryTime: '2027-01-18 10:00' }),
    buildTrade({ id: 'yesterday', entryTime: '2027-01-18 11:00' }),
    buildTrade({ entryTime: '10:00' }),
    buildTrade({ id: 'today', entryTime: '11:00' }),
  ];

  it.each([
    [false, ['today_overtrading']],
    [true, ['yesterday_overtrading', 'today_overtrading']],
  ])('with appliesToPastDays %s, a lower limit flags %j', async (appliesToPastDays, expected) => {
    const { store } = await openTestStore();
    await store.runTransaction((transaction) => {
      transaction.putRecord('disciplineRules', buildRules({ id: '2027-01-10', dailyTradeLimit: 9 }));
      saveRules(transaction, { ...DEFAULT_LIMITS, dailyTradeLimit: 1 }, appliesToPastDays);
    });

    expect(listFlagIds(trades, store.getRecords('disciplineRules'))).toEqual(expected);
  });
});

describe('calculateFlagCosts', () => {
  const { flags, positionIndex } = indexTrades([
    LOSS_AT_TEN,
    buildTrade({ entryTime: '10:05', exitPrice: 80, stopLoss: 90 }),
  ]);
  const costs = calculateFlagCosts(positionIndex.closedPositions, flags);

  it('counts a position with two flags once in the total', () => {
    expect(costs).toMatchObject({ flaggedCount: 1, flaggedPnl: -2000, byType: [{ pnl: -2000 }, { pnl: -2000 }] });
  });

  it('leaves flagged positions out of the comparison curve', () => {
    expect(costs).toMatchObject({ days: [{ equity: -12000 }], unflaggedDays: [{ equity: -10000 }] });
  });
});
