import type { PositionIndex } from '../trades/positionIndex';
import type { TradingDay } from './statistics';

import { getMonthRange } from '../time/calendar';
import { getPositionsClosedIn } from '../trades/positionIndex';
import { isWin } from '../trades/positions';
import { calculateStatistics } from './statistics';

export interface CalendarMonth {
  netPnl: number;
  days: TradingDay[];
  greenDayCount: number;
  /** The earlier day wins a tie. Both are undefined in a month without closed trades. */
  bestDay: TradingDay | undefined;
  worstDay: TradingDay | undefined;
}

export function summarizeMonth(index: PositionIndex, month: string): CalendarMonth {
  const { days, netPnl } = calculateStatistics(getPositionsClosedIn(index, getMonthRange(month)));
  const pnls = days.map((day) => day.pnl);
  return {
    netPnl,
    days,
    greenDayCount: pnls.filter(isWin).length,
    bestDay: days[pnls.indexOf(Math.max(...pnls))],
    worstDay: days[pnls.indexOf(Math.min(...pnls))],
  };
}
