import type { GoalValues } from './forms';
import type { Goal } from './goals';

import { describe, expect, it } from 'vitest';

import { openTestStore } from '../testing/testStore';
import { buildGoal, buildStoredGoal } from '../testing/wealthBuilders';
import { addContribution, deleteGoal, saveGoal, withdrawFromGoal } from './actions';

async function saveCarGoal(goals: Goal[], allocPct: number) {
  const { store } = await openTestStore();
  const values: GoalValues = { type: 'car', name: 'New car', target: 1_000_00, targetDate: null, allocPct };
  await store.runTransaction((transaction) => saveGoal(transaction, goals, values, 'car'));
  return store.getRecord('goals', 'car');
}

async function withdrawAmount(saved: number, amount: number) {
  const { store } = await openTestStore();
  await store.runTransaction((transaction) => withdrawFromGoal(transaction, buildGoal({ saved }), amount));
  return store.getRecords('goalContributions');
}

describe('saveGoal', () => {
  it('accepts a total of exactly 100%', async () => {
    const goals = [buildGoal({ allocPct: 0.2 }), buildGoal({ allocPct: 83.9 })];

    await expect(saveCarGoal(goals, 15.9)).resolves.toMatchObject({ allocPct: 15.9 });
  });

  it('refuses a total above 100% and says how much is free', async () => {
    await expect(saveCarGoal([buildGoal({ allocPct: 70 })], 30.01)).rejects.toThrow('take 70%, so 30% is free');
  });

  it('does not count an achieved goal towards the cap', async () => {
    await expect(saveCarGoal([buildGoal({ allocPct: 70, status: 'achieved' })], 40)).resolves.toMatchObject({
      allocPct: 40,
    });
  });

  it('accepts an edit that lowers a total that stays above 100%', async () => {
    const goals = [buildGoal({ allocPct: 80 }), buildGoal({ id: 'car', allocPct: 60 })];

    await expect(saveCarGoal(goals, 50)).resolves.toMatchObject({ allocPct: 50 });
  });

  it('refuses a higher target that reopens a goal whose share is taken', async () => {
    const goals = [buildGoal({ allocPct: 100 }), buildGoal({ id: 'car', status: 'achieved', target: 100, saved: 100 })];

    await expect(saveCarGoal(goals, 10)).rejects.toThrow('so 0% is free');
  });
});

describe('withdrawFromGoal', () => {
  it('stores a withdrawal of the whole balance as a negative contribution', async () => {
    await expect(withdrawAmount(100_00, 100_00)).resolves.toMatchObject([{ amount: -100_00, source: 'manual' }]);
  });

  it('refuses more than is saved', async () => {
    await expect(withdrawAmount(100_00, 100_01)).rejects.toThrow('You can withdraw up to ₹100 from this goal.');
  });
});

describe('deleteGoal', () => {
  it('deletes the contributions of that goal only', async () => {
    const { store } = await openTestStore();
    await store.runTransaction((transaction) => {
      addContribution(transaction, 'car', 100);
      addContribution(transaction, 'travel', 200);
      deleteGoal(transaction, buildStoredGoal({ id: 'car' }));
    });

    expect(store.getRecords('goalContributions')).toMatchObject([{ goalId: 'travel' }]);
  });
});
