import type { PositionIndex } from '../trades/positionIndex';
import type { Goal } from './goals';
import type { ManualContribution } from './schema';

import moment from 'moment';

import { sumBy } from '../collections/arrays';
import { formatAmount } from '../currency/format';
import { formatDate } from '../time/format';
import { convertDateToDayNumber, convertDayNumberToDate, getDayNumber } from '../time/ist';
import { getPositionsClosedOn } from '../trades/positionIndex';
import { listContributions } from './contributions';

const MAX_PACE_WINDOW_DAYS = 90;
/** Keeps one win in a new goal's first week from being read as a daily rate. */
const MIN_PACE_WINDOW_DAYS = 30;
const MAX_PROJECTION_DAYS = 50 * 365;

export interface GoalProjection {
  /** Whole rupees, in paise. Null when the goal has no target date or that date has passed. */
  requiredMonthlyAmount: number | null;
  /** Null when the recent pace does not reach the target within MAX_PROJECTION_DAYS. */
  projectedDate: string | null;
}

export interface ProjectionInputs {
  positionIndex: PositionIndex;
  manualContributions: readonly ManualContribution[];
  today: string;
}

function calculateRequiredMonthlyAmount({ target, saved, targetDate }: Goal, today: string): number | null {
  if (targetDate === null || targetDate < today) return null;
  const monthCount = Math.max(1, moment.utc(targetDate).diff(moment.utc(today), 'months', true));
  return Math.ceil((target - saved) / monthCount / 100) * 100;
}

function calculateProjectedDate(
  goal: Goal,
  { positionIndex, manualContributions, today }: ProjectionInputs,
): string | null {
  const lastDay = convertDateToDayNumber(today);
  const creationDay = getDayNumber(goal.createdAt);
  const windowDays = Math.min(MAX_PACE_WINDOW_DAYS, Math.max(MIN_PACE_WINDOW_DAYS, lastDay - creationDay + 1));
  const firstDay = lastDay - windowDays + 1;
  const recentContributions = listContributions(
    [goal],
    getPositionsClosedOn(positionIndex, firstDay, lastDay),
    // A deposit on the creation day is an opening balance, not part of the pace.
    manualContributions.filter(({ at }) => getDayNumber(at) >= Math.max(firstDay, creationDay + 1)),
  );
  const recentAmount = sumBy(recentContributions, (contribution) => contribution.amount);
  if (recentAmount <= 0) return null;
  const remainingDays = Math.ceil(((goal.target - goal.saved) * windowDays) / recentAmount);
  return remainingDays > MAX_PROJECTION_DAYS ? null : convertDayNumberToDate(lastDay + remainingDays);
}

export function projectGoal(goal: Goal, inputs: ProjectionInputs): GoalProjection {
  if (goal.status !== 'active') return { requiredMonthlyAmount: null, projectedDate: null };
  return {
    requiredMonthlyAmount: calculateRequiredMonthlyAmount(goal, inputs.today),
    projectedDate: calculateProjectedDate(goal, inputs),
  };
}

/** A few words, for a goal's card. */
export function formatProjection(goal: Goal, { requiredMonthlyAmount, projectedDate }: GoalProjection): string {
  if (goal.status !== 'active') return 'Wins no longer go here';
  if (goal.saved < 0) return 'Below zero after a reversal';
  const projectedMonth = projectedDate && formatDate(projectedDate, 'MMM YYYY');
  if (goal.targetDate === null) return projectedMonth ? `${projectedMonth} at this pace` : 'No target date';
  if (requiredMonthlyAmount === null) return 'Target date has passed';
  if (projectedDate !== null && projectedDate <= goal.targetDate) return `On track for ${projectedMonth}`;
  return `Needs ${formatAmount(requiredMonthlyAmount)} a month`;
}
