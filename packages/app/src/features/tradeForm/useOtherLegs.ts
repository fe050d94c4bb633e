import type { Trade } from '@niyam/core/trades/schema';

import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { tradesAtom } from '../../state/collections';

/** The other trades of the spread that `trade` belongs to. */
export function useOtherLegs(trade: Trade | undefined): Trade[] {
  const trades = useAtomValue(tradesAtom);
  return useMemo(
    () => (trade?.spreadId ? trades.filter(({ id, spreadId }) => spreadId === trade.spreadId && id !== trade.id) : []),
    [trade, trades],
  );
}
