import type { Trade } from '../trades/schema';
import type { Goal } from './goals';
import type { ManualContribution } from './schema';

import { describe, expect, it } from 'vitest';

import { parseIstTime, TEST_DATE } from '../testing/time';
import { buildTrade } from '../testing/tradeBuilders';
import { buildContribution, buildGoal } from '../testing/wealthBuilders';
import { buildPositionIndex } from '../trades/positionIndex';
import { formatProjection, projectGoal } from './projection';

/** The goal is a year old and has ₹12,000 to go. */
function projectCarGoal(fields: Partial<Goal>, manualContributions: ManualContribution[] = [], trades: Trade[] = []) {
  const goal = buildGoal({
    id: 'car',
    target: 21_000_00,
    saved: 9_000_00,
    createdAt: parseIstTime('2026-01-19 09:00'),
    ...fields,
  });
  return projectGoal(goal, { positionIndex: buildPositionIndex(trades), manualContributions, today: TEST_DATE });
}

describe('projectGoal', () => {
  it('divides the remainder by the months to the target date', () => {
    expect(projectCarGoal({ targetDate: '2027-07-19' }).requiredMonthlyAmount).toBe(2_000_00);
  });

  it('asks for no more than the remainder in the last month', () => {
    expect(projectCarGoal({ targetDate: TEST_DATE }).requiredMonthlyAmount).toBe(12_000_00);
  });

  it('has no monthly amount after the target date', () => {
    expect(projectCarGoal({ targetDate: '2027-01-18' }).requiredMonthlyAmount).toBeNull();
  });

  it('projects 120 more days from ₹9,000 in the last 90', () => {
    const trade = buildTrade({ pnlRupees: 90_000, allocations: [{ goalId: 'car', allocPct: 10 }] });

    expect(projectCarGoal({}, [], [trade]).projectedDate).toBe('2027-05-19');
  });

  it('spreads the pace of a day-old goal over 30 days', () => {
    const createdAt = parseIstTime('2027-01-18 09:00');

    expect(projectCarGoal({ createdAt }, [buildContribution('car', 9_000_00)]).projectedDate).toBe('2027-02-28');
  });

  it('ignores contributions older than 90 days', () => {
    const contribution = buildContribution('car', 9_000_00, parseIstTime('2026-10-21 23:59'));

    expect(projectCarGoal({}, [contribution]).projectedDate).toBeNull();
  });

  it('does not read an opening deposit as a pace', () => {
    expect(
      projectCarGoal({ createdAt: parseIstTime('08:00') }, [buildContribution('car', 9_000_00)]).projectedDate,
    ).toBeNull();
  });

  it('gives no date that is more than 50 years away', () => {
    expect(projectCarGoal({}, [buildContribution('car', 1)]).projectedDate).toBeNull();
  });
});

describe('formatProjection', () => {
  it.each([
    ['On track for Aug 2027', '2027-08-31', 2_000_00, '2027-08-31'],
    ['Needs ₹2,000 a month', '2027-08-31', 2_000_00, '2027-09-01'],
    ['Target date has passed', '2027-01-01', null, '2027-09-01'],
    ['Sep 2027 at this pace', null, null, '2027-09-01'],
    ['No target date', null, null, null],
  ])('reads "%s"', (expected, targetDate, requiredMonthlyAmount, projectedDate) => {
    expect(formatProjection(buildGoal({ targetDate }), { requiredMonthlyAmount, projectedDate })).toBe(expected);
  });
});
