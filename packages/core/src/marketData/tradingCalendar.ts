import type { DatedTable } from './datedTable';

import { convertDateToDayNumber, getWeekdayIndex } from '../time/ist';
import { findDatedRow } from './datedTable';

/** Weekday holidays as MM-DD. The market also opens on a few weekends and holidays, so any date can hold trades. */
const HOLIDAYS_BY_YEAR: Record<string, string> = {
  2024: '01-22 01-26 03-08 03-25 03-29 04-11 04-17 05-01 05-20 06-17 07-17 08-15 10-02 11-01 11-15 11-20 12-25',
  2025: '02-26 03-14 03-31 04-10 04-14 04-18 05-01 08-15 08-27 10-02 10-21 10-22 11-05 12-25',
  2026: '01-15 01-26 03-03 03-26 03-31 04-03 04-14 05-01 05-28 06-26 09-14 10-02 10-20 11-10 11-24 12-25',
  2027: '01-26 03-10 03-22 03-26 04-14 04-15 04-19 05-17 06-16 10-29',
};

export const MARKET_OPEN_MINUTE = 9 * 60 + 15;
/** The equity close, which is also the time given to expiry settlements. */
export const SETTLEMENT_MINUTE = 15 * 60 + 30;

const DERIVATIVES_CLOSE: DatedTable<{ minuteOfDay: number }> = [
  { from: '2023-01-01', minuteOfDay: 15 * 60 + 30 },
  { from: '2026-08-03', minuteOfDay: 15 * 60 + 40 },
  { from: '2026-12-07', minuteOfDay: 15 * 60 + 45 },
];

export function isTradingDay(date: string): boolean {
  const isWeekday = getWeekdayIndex(convertDateToDayNumber(date)) < 5;
  return isWeekday && !HOLIDAYS_BY_YEAR[date.slice(0, 4)]?.includes(date.slice(5));
}

export function getDerivativesCloseMinute(date: string): number {
  return findDatedRow(DERIVATIVES_CLOSE, date).minuteOfDay;
}
