import type { Flag, FlagType } from './flags';

import { formatAmount, formatCount, formatPrice } from '../currency/format';

export const FLAG_TITLES: Record<FlagType, string> = {
  revenge: 'Revenge trade',
  stoploss: 'Stop-loss missed',
  overtrading: 'Overtrading',
  dailyloss: 'Past the loss limit',
};

export const FLAG_SHORT_TITLES: Record<FlagType, string> = {
  revenge: 'Revenge',
  stoploss: 'Stop missed',
  overtrading: 'Overtrading',
  dailyloss: 'Loss limit',
};

/** A few words, for a list row. */
export function formatFlagDetail(flag: Flag): string {
  switch (flag.type) {
    case 'overtrading':
      return `trade ${flag.tradeNumber} of a ${flag.dailyTradeLimit}-trade limit`;
    case 'revenge':
      return flag.minutesAfterLoss === 0 ? 'right after a loss' : `${flag.minutesAfterLoss} min after a loss`;
    case 'stoploss':
      return `${formatAmount(flag.lossBeyondStop)} past your stop`;
    case 'dailyloss':
      return `after losing ${formatAmount(flag.dayLoss)} that day`;
  }
}

/** Whole sentences, for the trade form and the trade detail. */
export function formatFlagExplanation(flag: Flag): string {
  switch (flag.type) {
    case 'overtrading':
      return `This is trade ${flag.tradeNumber} of the day. Your limit is ${flag.dailyTradeLimit}.`;
    case 'revenge': {
      const delay = flag.minutesAfterLoss === 0 ? 'under a minute' : formatCount(flag.minutesAfterLoss, 'minute');
      const loss =
        flag.previousLoss === 0
          ? 'a break-even trade, which counts as a loss'
          : `a ${formatAmount(flag.previousLoss)} loss`;
      return `This entry is ${delay} after ${loss}. Your rule is to wait ${formatCount(flag.revengeWindowMin, 'minute')}.`;
    }
    case 'stoploss': {
      const { side, exitPrice, stopLoss } = flag.trade;
      const distance = formatPrice(Math.abs((exitPrice ?? 0) - (stopLoss ?? 0)));
      const exit = side === 'long' ? `sold ${distance} below` : `bought back ${distance} above`;
      return `You ${exit} your stop-loss. That cost ${formatAmount(flag.lossBeyondStop)} more than planned.`;
    }
    case 'dailyloss':
      return `You had been down ${formatAmount(flag.dayLoss)} on the day before this entry. Your loss limit is ${formatAmount(flag.dailyLossLimit)}.`;
  }
}
