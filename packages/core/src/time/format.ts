import type { DateRange } from './calendar';

import moment from 'moment';

import { formatCount } from '../currency/format';
import { countDaysBetween } from './calendar';
import { DAY_MS, getMinuteOfDay, MINUTE_MS } from './ist';

/** Formats a date or a month with a moment `pattern`. */
export function formatDate(date: string, pattern = 'D MMM YYYY'): string {
  return moment.utc(date).format(pattern);
}

/** "19 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday" or "Mon, 18 Jan". */
export function formatDayLabel(date: string, today: string): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return `${formatDate(date, 'ddd')}, ${formatShortDate(date, today)}`;
}

export function formatDateRange({ startDate, endDate }: DateRange, today: string): string {
  if (startDate === endDate) return formatShortDate(startDate, today);
  return `${formatShortDate(startDate, today)} to ${formatShortDate(endDate, today)}`;
}

/** "9:34 am". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return moment.utc(minuteOfDay * MINUTE_MS).format('h:mm a');
}

export function formatIstTime(timeMs: number): string {
  return formatMinuteOfDay(getMinuteOfDay(timeMs));
}

/** "FY 2026–27". */
export function formatFinancialYear(financialYear: number): string {
  return `FY ${financialYear}–${String(financialYear + 1).slice(2)}`;
}

/** "24 min", "2 h 5 min" or "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) return formatCount(Math.round(durationMs / DAY_MS), 'day');
  const minutes = Math.floor(durationMs / MINUTE_MS);
  if (minutes === 0) return 'under a minute';
  if (minutes < 60) return `${minutes} min`;
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
