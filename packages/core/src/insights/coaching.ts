/** Tips from the user's own figures. They concern habits and rules, and never what to buy or sell. */
import type { DisciplineLimits } from '../discipline/schema';
import type { Statistics } from '../stats/statistics';
import type { Observation } from './observations';

import { groupBy, sumBy } from '../collections/arrays';
import { formatAmount, formatCount, formatPercent, formatPnl } from '../currency/format';
import { roundToRupee } from '../currency/paise';
import { formatDuration } from '../time/format';
import { MINUTE_MS } from '../time/ist';
import { OVERNIGHT_KEY } from './observations';
import { MIN_PATTERN_POSITION_COUNT } from './patterns';
import { calculateMeanPnl, formatWinRate, subtractSample, summarizeSample } from './sampleSummary';

const MIN_HOLDING_RATIO = 1.25;
const MIN_SIZE_INCREASE_GAP = 0.15;
const SUGGESTED_REVENGE_WINDOW_MIN = 30;

export interface CoachingTip {
  title: string;
  text: string;
  /** Present when the tip is a rule that one tap applies. */
  rule?: { label: string; limits: Partial<DisciplineLimits> };
}

function createBreakEvenTip({ averageWin, averageLoss, winRate }: Statistics): CoachingTip | null {
  if (!averageWin || !averageLoss) return null;
  const breakEvenRate = -averageLoss / (averageWin - averageLoss);
  return {
    title: winRate > breakEvenRate ? 'You win often enough for your payoff' : 'Your wins don’t cover your losses yet',
    text:
      `Your average win is ${formatAmount(roundToRupee(averageWin))} and your average loss ${formatAmount(roundToRupee(-averageLoss))}, ` +
      `so you break even at a ${formatPercent(breakEvenRate)} win rate. Yours is ${formatPercent(winRate)}.`,
  };
}

/** Finds the trade number after which the day's later trades lose the most. */
function createTradeLimitTip(timedObservations: readonly Observation[], limits: DisciplineLimits): CoachingTip | null {
  const total = summarizeSample(timedObservations);
  const groups = [...groupBy(timedObservations, (observation) => observation.entryNumber)].sort(
    ([left], [right]) => left - right,
  );
  let later = total;
  const cutoffs = groups.map(([dailyTradeLimit, group]) => {
    later = subtractSample(later, summarizeSample(group));
    return { dailyTradeLimit, later };
  });
  const [best] = cutoffs
    .filter(
      (cutoff) =>
        cutoff.later.positionCount >= MIN_PATTERN_POSITION_COUNT &&
        calculateMeanPnl(cutoff.later) < Math.min(0, calculateMeanPnl(total)),
    )
    .sort((left, right) => left.later.netPnl - right.later.netPnl);
  if (!best) return null;

  const { dailyTradeLimit } = best;
  const isStricter = dailyTradeLimit < limits.dailyTradeLimit;
  return {
    title: `Stop at ${formatCount(dailyTradeLimit, 'trade')} a day`,
    text:
      `Up to trade ${dailyTradeLimit} of a day you win ${formatWinRate(subtractSample(total, best.later))} of the time. ` +
      `Later trades win ${formatWinRate(best.later)} and have lost ${formatAmount(-best.later.netPnl)}.`,
    rule: isStricter ? { label: `Set my daily limit to ${dailyTradeLimit}`, limits: { dailyTradeLimit } } : undefined,
  };
}

function createRevengeWindowTip(
  afterLoss: readonly Observation[],
  { revengeWindowMin }: DisciplineLimits,
): CoachingTip | null {
  const unflagged = summarizeSample(
    afterLoss.filter(({ position, previous }) => {
      const minutesAfterLoss = (position.entryAt - (previous?.exitAt ?? 0)) / MINUTE_MS;
      return minutesAfterLoss > revengeWindowMin && minutesAfterLoss <= SUGGESTED_REVENGE_WINDOW_MIN;
    }),
  );
  if (unflagged.positionCount < MIN_PATTERN_POSITION_COUNT || unflagged.netPnl >= 0) return null;
  return {
    title: 'Take a longer break after a loss',
    text:
      `Your ${formatCount(unflagged.positionCount, 'trade')} entered ${revengeWindowMin} to ${SUGGESTED_REVENGE_WINDOW_MIN} minutes after a loss ` +
      `have lost ${formatAmount(-unflagged.netPnl)}.`,
    rule: {
      label: `Set my revenge window to ${SUGGESTED_REVENGE_WINDOW_MIN} minutes`,
      limits: { revengeWindowMin: SUGGESTED_REVENGE_WINDOW_MIN },
    },
  };
}

function calculateMeanHoldingMs(observations: readonly Observation[]): number {
  return sumBy(observations, ({ position }) => position.exitAt - position.entryAt) / observations.length;
}

/** Compares intraday positions only, as one overnight position would outweigh them all. */
function createHoldingTimeTip(timedObservations: readonly Observation[]): CoachingTip | null {
  const intraday = timedObservations.filter((observation) => observation.holdingTime !== OVERNIGHT_KEY);
  const winners = intraday.filter((observation) => observation.isWin);
  const losers = intraday.filter((observation) => !observation.isWin);
  if (Math.min(winners.length, losers.length) < MIN_PATTERN_POSITION_COUNT / 2) return null;
  const winnerMs = calculateMeanHoldingMs(winners);
  const loserMs = calculateMeanHoldingMs(losers);
  if (loserMs < MIN_HOLDING_RATIO * winnerMs + MINUTE_MS) return null;
  return {
    title: 'You hold losers longer than winners',
    text: `Your intraday losers stay open for ${formatDuration(loserMs)} on average, and your winners for ${formatDuration(winnerMs)}. Decide your exit before you enter.`,
  };
}

/** Sizes are comparable only within one underlying and instrument. */
function findSizeIncreases(observations: readonly Observation[]): { increases: Observation[]; share: number } {
  const comparable = observations.filter(
    ({ underlying, instrument, previous }) =>
      underlying === previous?.firstTrade.underlying && instrument === previous.firstTrade.instrumentType,
  );
  const increases = comparable.filter(
    ({ position, previous }) => previous && position.firstTrade.qty > previous.firstTrade.qty,
  );
  return { increases, share: increases.length / Math.max(1, comparable.length) };
}

function createSizeTip(afterLoss: readonly Observation[], afterWin: readonly Observation[]): CoachingTip | null {
  const { increases, share } = findSizeIncreases(afterLoss);
  const shareAfterWin = findSizeIncreases(afterWin).share;
  if (increases.length < MIN_PATTERN_POSITION_COUNT / 2 || share < shareAfterWin + MIN_SIZE_INCREASE_GAP) return null;
  return {
    title: 'You raise your size after a loss',
    text:
      `You went bigger after ${formatPercent(share, 0)} of losses and ${formatPercent(shareAfterWin, 0)} of wins. ` +
      `Those ${formatCount(increases.length, 'trade')} after a loss came to ${formatPnl(summarizeSample(increases).netPnl)}. Fix your size before the day starts.`,
  };
}

/** `statistics` and `observations` cover the same period. */
export function listCoachingTips(
  statistics: Statistics,
  observations: readonly Observation[],
  limits: DisciplineLimits,
): CoachingTip[] {
  const timedObservations = observations.filter((observation) => observation.entryHour !== null);
  const afterWin = observations.filter(({ previousResult }) => previousResult === true);
  const afterLoss = observations.filter(({ previousResult }) => previousResult === false);
  return [
    createTradeLimitTip(timedObservations, limits),
    createRevengeWindowTip(afterLoss, limits),
    createSizeTip(afterLoss, afterWin),
    createHoldingTimeTip(timedObservations),
    createBreakEvenTip(statistics),
  ].filter((tip) => tip !== null);
}
