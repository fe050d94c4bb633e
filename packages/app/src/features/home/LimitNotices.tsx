import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { formatAmount, formatCount } from '@niyam/core/currency/format';

import { currentLimitsAtom } from '../../state/flags';
import { Banner } from '../../ui/Banner';
import { FLAG_STYLES } from '../../ui/trades/flagStyles';
import { limitStatusAtom } from './tradingAtoms';

export function LimitNotices(): ReactNode {
  const { dailyTradeLimit, dailyLossLimit } = useAtomValue(currentLimitsAtom);
  const { isTradeLimitReached, isLossLimitReached, revengeMinutesLeft } = useAtomValue(limitStatusAtom);
  return (
    <>
      {isLossLimitReached && (
        <Banner
          {...FLAG_STYLES.dailyloss}
          message={`You’ve reached your ${formatAmount(dailyLossLimit ?? 0)} loss limit for today.`}
        />
      )}
      {isTradeLimitReached && (
        <Banner
          {...FLAG_STYLES.overtrading}
          message={`You’ve reached your limit of ${formatCount(dailyTradeLimit, 'trade')} for today.`}
        />
      )}
      {revengeMinutesLeft !== null && (
        <Banner
          {...FLAG_STYLES.revenge}
          message={`Take a break after that loss: ${revengeMinutesLeft > 0 ? formatCount(revengeMinutesLeft, 'minute') : 'under a minute'} left in your revenge window.`}
        />
      )}
    </>
  );
}
