import { describe, expect, it } from 'vitest';

import { DEFAULT_SETTINGS } from '../settings/schema';
import { openTestStore } from '../testing/testStore';
import { TEST_DATE } from '../testing/time';
import { buildGymSession, buildHealthEntry } from '../testing/wealthBuilders';
import { adjustWater, saveHealthEntry } from './actions';
import { stepsFormSchema } from './forms';
import { calculateHealthProgress, getDailyActivity, listHealthDays, listWeekDates } from './healthDays';

async function applyWaterSteps(initialCount: number, steps: (1 | -1)[]) {
  const { store } = await openTestStore();
  await store.runTransaction((transaction) => saveHealthEntry(transaction, TEST_DATE, 'water', initialCount));
  await Promise.all(
    steps.map((step) => store.runTransaction((transaction) => adjustWater(transaction, TEST_DATE, step))),
  );
  return store.getRecord('healthEntries', '2027-01-19_water')?.value;
}

describe('adjustWater', () => {
  it('counts every tap that arrives before the first is stored', async () => {
    await expect(applyWaterSteps(0, [1, 1, 1])).resolves.toBe(3);
  });

  it('stops at 0', async () => {
    await expect(applyWaterSteps(1, [-1, -1])).resolves.toBe(0);
  });

  it('refuses a 31st glass', async () => {
    await expect(applyWaterSteps(30, [1])).rejects.toThrow('The limit is 30 glasses a day.');
  });
});

describe('stepsFormSchema', () => {
  it('accepts 1,00,000', () => {
    expect(stepsFormSchema.parse({ steps: '1,00,000' })).toEqual({ steps: 100_000 });
  });

  it.each(['100001', '-1', '1.5', ''])('refuses "%s" and names the limit', (steps) => {
    expect(stepsFormSchema.safeParse({ steps }).error?.issues[0]?.message).toBe(
      'Enter a whole number from 0 to 1,00,000',
    );
  });
});

describe('health days', () => {
  it('joins the water and steps entries of a date', () => {
    expect(listHealthDays([buildHealthEntry('water', 5), buildHealthEntry('steps', 6_240)])).toMatchObject([
      { date: '2027-01-19', waterGlasses: 5, steps: 6_240 },
    ]);
  });

  it('adds the minutes of the workouts of a date', () => {
    const sessions = [
      buildGymSession({ minutes: 45 }),
      buildGymSession({ minutes: 20 }),
      buildGymSession({ date: '2027-01-18' }),
    ];

    expect(getDailyActivity([], sessions, TEST_DATE).gymMinutes).toBe(65);
  });

  it('does not let extra water make up for missing steps in the ring', () => {
    const activity = { date: TEST_DATE, waterGlasses: 16, steps: 4_000, gymMinutes: 0 };

    expect(calculateHealthProgress(activity, DEFAULT_SETTINGS)).toBe(0.75);
  });

  it.each([
    ['2027-01-19', '2027-01-13', '2027-01-19'],
    ['2027-01-13', '2027-01-13', '2027-01-19'],
    ['2027-01-12', '2027-01-06', '2027-01-12'],
  ])('charts %s in the week from %s to %s', (selectedDate, firstDate, lastDate) => {
    const dates = listWeekDates(selectedDate, TEST_DATE);

    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  });
});
