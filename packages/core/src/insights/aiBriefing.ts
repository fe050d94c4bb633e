import type { FlagIndex } from '../discipline/flagIndex';
import type { DeviceState } from '../storage/deviceState';
import type { Transaction } from '../storage/transaction';
import type { BriefingRequest, BriefingResponse } from './briefingProtocol';

import { calculateBreakdown } from './breakdown';
import { DAILY_BRIEFING_LIMIT, MAX_TOP_TAG_COUNT } from './briefingProtocol';
import { createDayReview } from './dayReview';
import { listObservations } from './observations';
import { summarizeSample } from './sampleSummary';

/** Aggregates only: no note, contract, price, expense, asset or health entry. */
export function createBriefingRequest(flagIndex: FlagIndex, date: string, installationId: string): BriefingRequest {
  const { statistics, flags } = createDayReview(flagIndex, date);
  const { positionCount, winCount, lossCount, netPnl, charges, averageWin, averageLoss } = statistics;
  const flagCounts = { overtrading: 0, revenge: 0, stoploss: 0, dailyloss: 0 };
  for (const flag of flags) flagCounts[flag.type]++;

  const observations = listObservations(flagIndex.positionIndex, null);
  const total = summarizeSample(observations);
  const topTags = calculateBreakdown(observations, 'tag')
    .sort((left, right) => right.positionCount - left.positionCount)
    .slice(0, MAX_TOP_TAG_COUNT)
    .map((segment) => ({
      tag: String(segment.key),
      tradeCount: segment.positionCount,
      winRate: segment.winCount / segment.positionCount,
    }));

  return {
    installationId,
    date,
    dailyStats: { tradeCount: positionCount, winCount, lossCount, netPnl, charges, averageWin, averageLoss },
    flagCounts,
    winRate: total.positionCount === 0 ? null : total.winCount / total.positionCount,
    topTags,
  };
}

/** A response that arrives after the journal was erased is discarded: erasing changes the installation id. */
export function saveAiBriefing(
  transaction: Transaction,
  { date, installationId }: BriefingRequest,
  { remainingCount, ...content }: BriefingResponse,
): void {
  if (transaction.getDeviceState().installationId !== installationId) return;
  transaction.putRecord('briefings', { ...content, id: date, date, source: 'ai' });
  transaction.updateDeviceState({ aiQuota: { date, remainingCount } });
}

export function countGenerationsLeft({ aiQuota }: DeviceState, today: string): number {
  return aiQuota?.date === today ? aiQuota.remainingCount : DAILY_BRIEFING_LIMIT;
}
