import type { TradingDay } from './statistics';

import { getMonth } from '../time/calendar';
import { convertDateToDayNumber, convertDayNumberToDate } from '../time/ist';

export interface MonthlyPnl {
  month: string;
  pnl: number;
}

/** Every month from the first of `days` to the last, months without trades included. */
export function calculateMonthlyPnl(days: readonly TradingDay[]): MonthlyPnl[] {
  const months: MonthlyPnl[] = [];
  let nextMonthDayNumber = days[0]?.dayNumber ?? 0;
  for (const day of days) {
    while (day.dayNumber >= nextMonthDayNumber) {
      const month = getMonth(convertDayNumberToDate(nextMonthDayNumber));
      months.push({ month, pnl: 0 });
      // 31 days after a month's first day is always in the next month.
      const nextMonth = getMonth(convertDayNumberToDate(convertDateToDayNumber(`${month}-01`) + 31));
      nextMonthDayNumber = convertDateToDayNumber(`${nextMonth}-01`);
    }
    months[months.length - 1]!.pnl += day.pnl;
  }
  return months;
}

/** Cumulative P&L (`y`) by day number (`x`), starting from 0 on the day before the first trade. */
export function createEquityCurve(days: readonly TradingDay[]): { x: number; y: number }[] {
  if (!days[0]) return [];
  return [{ x: days[0].dayNumber - 1, y: 0 }].concat(days.map((day) => ({ x: day.dayNumber, y: day.equity })));
}
