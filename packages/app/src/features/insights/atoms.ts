import type { BriefingFailureReason } from '@niyam/core/insights/briefingProtocol';

import { atom } from 'jotai';

import { compareStrings } from '@niyam/core/collections/arrays';
import { countGenerationsLeft, createBriefingRequest, saveAiBriefing } from '@niyam/core/insights/aiBriefing';
import { BriefingError } from '@niyam/core/insights/briefingProtocol';
import { listCoachingTips } from '@niyam/core/insights/coaching';
import { calculateFindings } from '@niyam/core/insights/findings';

import { periodObservationsAtom, periodStatisticsAtom } from '../../state/analysis';
import { todayAtom } from '../../state/clock';
import { aiBriefingsAtom, deviceStateAtom } from '../../state/collections';
import { isOnlineAtom } from '../../state/connectivity';
import { currentLimitsAtom, flagIndexAtom } from '../../state/flags';
import { recordStoreAtom, servicesAtom } from '../../state/store';

export type FallbackReason = BriefingFailureReason | 'unavailable';

export const findingsAtom = atom((get) => calculateFindings(get(periodObservationsAtom), get(flagIndexAtom).flags));

export const coachingTipsAtom = atom((get) =>
  listCoachingTips(get(periodStatisticsAtom), get(periodObservationsAtom), get(currentLimitsAtom)),
);

export const latestAiBriefingAtom = atom((get) =>
  [...get(aiBriefingsAtom)].sort((left, right) => compareStrings(left.date, right.date)).at(-1),
);

export const generationsLeftAtom = atom((get) => countGenerationsLeft(get(deviceStateAtom), get(todayAtom)));

/** Resolves to null once today's AI briefing is stored, or to the reason for showing the local one. */
export const generateBriefingAtom = atom(null, async (get): Promise<FallbackReason | null> => {
  const { cloud } = get(servicesAtom);
  const store = get(recordStoreAtom);
  if (!cloud) return 'unavailable';
  if (!get(isOnlineAtom)) return 'offline';
  if (get(generationsLeftAtom) === 0) return 'dailyLimit';

  const request = createBriefingRequest(get(flagIndexAtom), get(todayAtom), get(deviceStateAtom).installationId);
  try {
    const response = await cloud.generateBriefing(request);
    await store.runTransaction((transaction) => saveAiBriefing(transaction, request, response));
    return null;
  } catch (error) {
    if (!(error instanceof BriefingError)) throw error;
    if (error.reason === 'dailyLimit') {
      await store.runTransaction((transaction) =>
        transaction.updateDeviceState({ aiQuota: { date: request.date, remainingCount: 0 } }),
      );
    }
    return error.reason;
  }
});
