import type { Contract } from '../trades/schema';
import type { DatedTable } from './datedTable';

import { addToDate, addToMonth, getMonth, getMonthRange } from '../time/calendar';
import { convertDateToDayNumber, getWeekdayIndex } from '../time/ist';
import { isOption } from '../trades/contract';
import { findDatedRow } from './datedTable';
import { isTradingDay } from './tradingCalendar';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [0, 1, 2, 3, 4] as const;

type WeekdayTable = DatedTable<{ weekday: number }>;

const NSE_WEEKDAYS: WeekdayTable = [
  { from: '2025-01-01', weekday: THURSDAY },
  { from: '2025-09-01', weekday: TUESDAY },
];
const BSE_WEEKDAYS: WeekdayTable = [
  { from: '2025-01-01', weekday: TUESDAY },
  { from: '2025-09-01', weekday: THURSDAY },
];

/** NIFTY and stocks follow NSE_WEEKDAYS. */
const WEEKDAYS_BY_UNDERLYING = new Map<string, WeekdayTable>([
  [
    'BANKNIFTY',
    [{ from: '2023-01-01', weekday: THURSDAY }, { from: '2024-03-01', weekday: WEDNESDAY }, ...NSE_WEEKDAYS],
  ],
  ['FINNIFTY', [{ from: '2023-01-01', weekday: TUESDAY }, ...NSE_WEEKDAYS]],
  ['MIDCPNIFTY', [{ from: '2023-08-21', weekday: MONDAY }, ...NSE_WEEKDAYS]],
  ['NIFTYNXT50', [{ from: '2023-01-01', weekday: FRIDAY }, ...NSE_WEEKDAYS]],
  ['SENSEX', [{ from: '2023-01-01', weekday: FRIDAY }, ...BSE_WEEKDAYS]],
  ['BANKEX', [{ from: '2023-10-16', weekday: MONDAY }, ...BSE_WEEKDAYS]],
]);

const WEEKLY_OPTION_UNDERLYINGS = ['NIFTY', 'SENSEX'];

/** The last expiry weekday on or before `date`, moved to the previous trading day if it is a holiday. */
function findExpiryOnOrBefore(underlying: string, date: string): string {
  const { weekday } = findDatedRow(WEEKDAYS_BY_UNDERLYING.get(underlying) ?? NSE_WEEKDAYS, date);
  const daysSinceWeekday = (getWeekdayIndex(convertDateToDayNumber(date)) - weekday + 7) % 7;
  let expiry = addToDate(date, -daysSinceWeekday, 'days');
  while (!isTradingDay(expiry)) expiry = addToDate(expiry, -1, 'days');
  return expiry;
}

export function getMonthlyExpiry(underlying: string, month: string): string {
  return findExpiryOnOrBefore(underlying, getMonthRange(month).endDate);
}

/** The next `count` expiries on or after `date`. */
export function listUpcomingExpiries(
  { underlying, instrumentType }: Pick<Contract, 'underlying' | 'instrumentType'>,
  date: string,
  count: number,
): string[] {
  const isWeekly = isOption(instrumentType) && WEEKLY_OPTION_UNDERLYINGS.includes(underlying);
  // One extra candidate, because the current week's or month's expiry may have passed.
  const candidates = Array.from({ length: count + 1 }, (_, index) =>
    isWeekly
      ? findExpiryOnOrBefore(underlying, addToDate(date, 7 * index + 6, 'days'))
      : getMonthlyExpiry(underlying, addToMonth(getMonth(date), index)),
  );
  return candidates.filter((expiry) => expiry >= date).slice(0, count);
}
