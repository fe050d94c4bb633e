import type { Observation } from './observations';

import { errorFunction } from 'simple-statistics';

import { formatCount, formatPercent } from '../currency/format';

export interface SampleSummary {
  positionCount: number;
  winCount: number;
  netPnl: number;
  squaredPnlSum: number;
}

export function summarizeSample(observations: readonly Pick<Observation, 'pnl' | 'isWin'>[]): SampleSummary {
  const positionCount = observations.length;
  let winCount = 0;
  let netPnl = 0;
  let squaredPnlSum = 0;
  // An indexed loop: it runs once a position for each dimension, and an interpreter pays for every iterator step.
  for (let index = 0; index < positionCount; index++) {
    const { pnl, isWin } = observations[index]!;
    if (isWin) winCount++;
    netPnl += pnl;
    squaredPnlSum += pnl * pnl;
  }
  return { positionCount, winCount, netPnl, squaredPnlSum };
}

export function subtractSample(total: SampleSummary, part: SampleSummary): SampleSummary {
  return {
    positionCount: total.positionCount - part.positionCount,
    winCount: total.winCount - part.winCount,
    netPnl: total.netPnl - part.netPnl,
    squaredPnlSum: total.squaredPnlSum - part.squaredPnlSum,
  };
}

export function calculateMeanPnl({ netPnl, positionCount }: SampleSummary): number {
  return netPnl / positionCount;
}

function calculateVarianceOfMean({ positionCount, netPnl, squaredPnlSum }: SampleSummary): number {
  // At least 1 paisa squared, so that two samples of identical results still give a finite statistic.
  return Math.max(1, (squaredPnlSum - netPnl ** 2 / positionCount) / (positionCount - 1) / positionCount);
}

/** The two-sided p-value of Welch's t-test on mean P&L. Each sample needs at least 2 positions. */
export function calculateWelchPValue(left: SampleSummary, right: SampleSummary): number {
  const leftVariance = calculateVarianceOfMean(left);
  const rightVariance = calculateVarianceOfMean(right);
  const variance = leftVariance + rightVariance;
  const tSquared = (calculateMeanPnl(left) - calculateMeanPnl(right)) ** 2 / variance;
  const degreesOfFreedom =
    variance ** 2 / (leftVariance ** 2 / (left.positionCount - 1) + rightVariance ** 2 / (right.positionCount - 1));
  // simple-statistics has no t distribution, so t is converted to a normal score with Wallace's approximation.
  const correction = (8 * degreesOfFreedom + 1) / (8 * degreesOfFreedom + 3);
  const zScore = correction * Math.sqrt(degreesOfFreedom * Math.log1p(tSquared / degreesOfFreedom));
  return 1 - errorFunction(zScore / Math.SQRT2);
}

export function formatWinRate({ winCount, positionCount }: Pick<SampleSummary, 'winCount' | 'positionCount'>): string {
  return formatPercent(winCount / positionCount, 0);
}

/** "31 trades · 29% won". */
export function formatSample(sample: Pick<SampleSummary, 'winCount' | 'positionCount'>): string {
  return `${formatCount(sample.positionCount, 'trade')} · ${formatWinRate(sample)} won`;
}
