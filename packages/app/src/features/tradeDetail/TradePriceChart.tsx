import type { ReactNode } from 'react';
import type { Trade } from '@niyam/core/trades/schema';

import { formatIstTime } from '@niyam/core/time/format';
import { getDayNumber } from '@niyam/core/time/ist';
import { isWin } from '@niyam/core/trades/positions';

import { PriceLines } from '../../charts/render/PriceLines';
import { useToday } from '../../state/clock';
import { formatFillAction, formatFillTime } from './fillText';

export function TradePriceChart({ trade, isStopLossMissed }: { trade: Trade; isStopLossMissed: boolean }): ReactNode {
  const today = useToday();
  const { fills, qty, entryPrice, exitPrice, stopLoss, pnl } = trade;
  const firstFill = fills[0]!;
  const lastFill = fills.at(-1)!;
  const isIntraday = lastFill.hasTime && getDayNumber(lastFill.at) === getDayNumber(firstFill.at);
  const exitTimeLabel = isIntraday ? formatIstTime(lastFill.at) : formatFillTime(lastFill, today);
  const exitColor = isWin(pnl ?? 0) ? 'profit' : 'loss';

  return (
    <PriceLines
      entry={{
        label: formatFillAction(firstFill.side, qty),
        price: entryPrice,
        color: trade.side,
        timeLabel: formatFillTime(firstFill, today),
      }}
      stopLoss={stopLoss === null ? undefined : { label: 'Stop-loss', price: stopLoss, color: 'stopLoss' }}
      exit={
        exitPrice === null
          ? undefined
          : {
              label: formatFillAction(lastFill.side, qty),
              price: exitPrice,
              color: exitColor,
              timeLabel: exitTimeLabel,
            }
      }
      isStopLossMissed={isStopLossMissed}
    />
  );
}
