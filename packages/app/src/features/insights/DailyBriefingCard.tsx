import type { ReactNode } from 'react';
import type { FallbackReason } from './atoms';

import { useAtomValue, useSetAtom } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { DAILY_BRIEFING_LIMIT } from '@niyam/core/insights/briefingProtocol';
import { createLocalBriefing } from '@niyam/core/insights/localBriefing';

import { useRunAction } from '../../state/actions';
import { todayReviewAtom } from '../../state/analysis';
import { isOnlineAtom } from '../../state/connectivity';
import { useConfirmation } from '../../state/feedback';
import { useRecordStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { generateBriefingAtom, generationsLeftAtom, latestAiBriefingAtom } from './atoms';
import { BriefingText } from './BriefingText';

const CONSENT_CONFIRMATION = {
  title: 'Send these totals to the AI service?',
  message: [
    '•  Today’s date and stats: trades, wins, losses, net P&L, charges, and the average win and loss',
    '•  How many flags of each type you had today',
    '•  Your overall win rate',
    '•  Your five most used tags, each with its trade count and win rate',
    '•  A random id, used only for the daily limit',
    '\nYour notes, contracts, goals, expenses, assets and health are never sent. You need no account, and can withdraw consent in Settings.',
  ].join('\n'),
  confirmLabel: 'Allow',
  cancelLabel: 'Not now',
};

const FALLBACK_CAUSES: Record<FallbackReason, string> = {
  offline: 'There is no connection',
  timeout: 'The AI service didn’t answer in 20 seconds',
  refused: 'The AI service turned down the request',
  invalidReply: 'The AI service’s answer couldn’t be read',
  dailyLimit: `You’ve used today’s ${DAILY_BRIEFING_LIMIT} AI briefings`,
  unavailable: 'AI isn’t available in this version of Niyam',
};

export function DailyBriefingCard(): ReactNode {
  const store = useRecordStore();
  const review = useAtomValue(todayReviewAtom);
  const aiBriefing = useAtomValue(latestAiBriefingAtom);
  const generationsLeft = useAtomValue(generationsLeftAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const generateBriefing = useSetAtom(generateBriefingAtom);
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const [isGenerating, setIsGenerating] = useState(false);
  const [fallbackReason, setFallbackReason] = useState<FallbackReason | null>(null);
  const hasAiBriefingToday = aiBriefing?.date === review.date;
  const showsAiBriefing = aiBriefing && !fallbackReason && (hasAiBriefingToday || !isOnline);

  async function generateWithConsent(): Promise<void> {
    if (!store.getDeviceState().aiConsent) {
      if (!(await requestConfirmation(CONSENT_CONFIRMATION))) return;
      await store.runTransaction((transaction) => transaction.updateDeviceState({ aiConsent: true }));
    }
    setIsGenerating(true);
    setFallbackReason(await generateBriefing().finally(() => setIsGenerating(false)));
  }

  return (
    <Card gap={10}>
      <BriefingText briefing={showsAiBriefing ? aiBriefing : createLocalBriefing(review)} />
      {fallbackReason && (
        <Banner
          icon={CloudOff}
          color="long"
          message={`${FALLBACK_CAUSES[fallbackReason]}, so this briefing was written on your phone.`}
          action={
            hasAiBriefingToday
              ? { label: 'Show today’s AI briefing', onPress: () => setFallbackReason(null) }
              : undefined
          }
        />
      )}
      {showsAiBriefing && !isOnline && (
        <Banner icon={CloudOff} color="long" message="You’re offline. This is your last saved briefing." />
      )}
      <Button
        label={isGenerating ? 'Writing your briefing' : `Generate · ${generationsLeft} left today`}
        icon={Sparkles}
        variant="secondary"
        isLoading={isGenerating}
        onPress={() => runAction(generateWithConsent)}
      />
    </Card>
  );
}
