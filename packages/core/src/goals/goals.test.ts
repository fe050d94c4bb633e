import type { Trade } from '../trades/schema';
import type { ManualContribution } from './schema';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumBy } from '../collections/arrays';
import { openTestStore } from '../testing/testStore';
import { buildTrade } from '../testing/tradeBuilders';
import { buildContribution, buildGoal, buildStoredGoal } from '../testing/wealthBuilders';
import { buildPositionIndex } from '../trades/positionIndex';
import { buildAllocationTotals } from './allocationTotals';
import { calculateDailyBalances, listContributions } from './contributions';
import { calculateProgress, deriveGoals, selectTopGoals } from './goals';

const allocations = [{ goalId: 'car', allocPct: 10 }];

function deriveCarGoal(trades: Trade[], contributions: ManualContribution[] = []) {
  const totals = buildAllocationTotals(buildPositionIndex(trades).closedPositions);
  return deriveGoals([buildStoredGoal({ id: 'car', target: 500_00 })], contributions, totals)[0]!;
}

describe('deriveGoals', () => {
  it('adds automatic and manual contributions', () => {
    expect(
      deriveCarGoal([buildTrade({ pnlRupees: 1_000, allocations })], [buildContribution('car', 50_00)]).saved,
    ).toBe(150_00);
  });

  it('gives ₹100 for linked legs of +₹3,000 and −₹2,000', () => {
    const legs = [3_000, -2_000].map((pnlRupees) => buildTrade({ pnlRupees, allocations, spreadId: 'spread' }));

    expect(deriveCarGoal(legs).saved).toBe(100_00);
  });

  it('marks a goal achieved at exactly its target', () => {
    expect(deriveCarGoal([], [buildContribution('car', 500_00)]).status).toBe('achieved');
  });

  it('lets the last contribution overshoot the target', () => {
    expect(deriveCarGoal([buildTrade({ pnlRupees: 9_000, allocations })]).saved).toBe(900_00);
  });

  it('goes below zero when a withdrawn win becomes a loss', () => {
    expect(deriveCarGoal([buildTrade({ pnlRupees: -1, allocations })], [buildContribution('car', -100_00)]).saved).toBe(
      -100_00,
    );
  });
});

describe('calculateProgress', () => {
  it.each([
    [-100, 0],
    [290, 0.29],
    [999, 0.99],
    [1_500, 1],
  ])('turns %i of 1,000 into %f', (saved, expected) => {
    expect(calculateProgress(buildGoal({ saved, target: 1_000 }))).toBe(expected);
  });
});

describe('selectTopGoals', () => {
  it('takes three active goals by nearest target date, then by progress', () => {
    const goals = [
      buildGoal({ id: 'undated' }),
      buildGoal({ id: 'undatedWithProgress', saved: 100 }),
      buildGoal({ id: 'achieved', status: 'achieved', targetDate: '2027-02-01' }),
      buildGoal({ id: 'june', targetDate: '2027-06-01' }),
      buildGoal({ id: 'march', targetDate: '2027-03-01' }),
    ];

    expect(selectTopGoals(goals).map((goal) => goal.id)).toEqual(['march', 'june', 'undatedWithProgress']);
  });
});

describe('calculateDailyBalances', () => {
  it('starts at 0 and keeps the last balance of each day', () => {
    const trade = buildTrade({ pnlRupees: 1_000, allocations, entryTime: '2027-01-15 10:00' });
    const manualContributions = [buildContribution('car', 50_00), buildContribution('car', -20_00)];
    const contributions = listContributions(
      [buildGoal({ id: 'car' })],
      buildPositionIndex([trade]).closedPositions,
      manualContributions,
    );

    expect([...calculateDailyBalances(contributions).values()]).toEqual([0, 100_00, 130_00]);
  });
});

describe('goal totals over random saves and deletes', () => {
  const GOAL_IDS = ['car', 'travel'];
  const tradesArbitrary = fc.array(
    fc
      .record({
        id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
        pnlRupees: fc.integer({ min: -5_000, max: 5_000 }),
        spreadId: fc.constantFrom(null, 'spread'),
        entryTime: fc.constantFrom('09:30', '11:00', '2027-01-18 14:00'),
        allocations: fc.subarray([
          { goalId: 'car', allocPct: 2.3 },
          { goalId: 'travel', allocPct: 33.33 },
        ]),
      })
      .map(buildTrade),
    { maxLength: 20, size: 'max' },
  );
  const contributionsArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom(...GOAL_IDS), fc.integer({ min: -9_999, max: 9_999 }))
      .map(([goalId, amount]) => buildContribution(goalId, amount)),
  );

  /** Saves each trade in its own commit, and updates the totals incrementally after every commit. */
  async function saveTrades(trades: Trade[]) {
    const { store } = await openTestStore();
    let positionIndex = buildPositionIndex([]);
    let totals = buildAllocationTotals([]);
    store.subscribe(() => {
      positionIndex = buildPositionIndex(store.getRecords('trades'), positionIndex);
      totals = buildAllocationTotals(positionIndex.closedPositions, totals);
    });
    for (const trade of trades) await store.runTransaction((transaction) => transaction.putRecord('trades', trade));
    const storedGoals = GOAL_IDS.map((id) => buildStoredGoal({ id }));
    return {
      store,
      getGoals: (contributions: ManualContribution[]) => deriveGoals(storedGoals, contributions, totals),
    };
  }

  it('equal the totals computed from scratch', () =>
    fc.assert(
      fc.asyncProperty(tradesArbitrary, async (trades) => {
        const { store, getGoals } = await saveTrades(trades);

        expect(getGoals([])[0]?.saved).toBe(deriveCarGoal([...store.getRecords('trades')]).saved);
      }),
      { seed: 3 },
    ));

  it('leave each goal with exactly its manual contributions once every trade is deleted', () =>
    fc.assert(
      fc.asyncProperty(tradesArbitrary, contributionsArbitrary, async (trades, contributions) => {
        const { store, getGoals } = await saveTrades(trades);
        for (const { id } of trades)
          await store.runTransaction((transaction) => transaction.deleteRecord('trades', id));

        expect(getGoals(contributions).map((goal) => goal.saved)).toEqual(
          GOAL_IDS.map((id) => sumBy(contributions, ({ goalId, amount }) => (goalId === id ? amount : 0))),
        );
      }),
      { seed: 3 },
    ));
});
