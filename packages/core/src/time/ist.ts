/**
 * IST conversions by offset arithmetic, for use once a record. IST has no daylight saving time, and moment is 20 to
 * 30 times slower on Hermes. A date is `YYYY-MM-DD`, a month is `YYYY-MM`, and a day number counts IST days since
 * 1970-01-01.
 */
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const IST_OFFSET_MS = 330 * MINUTE_MS;

export function getDayNumber(timeMs: number): number {
  return Math.floor((timeMs + IST_OFFSET_MS) / DAY_MS);
}

export function getDayStartMs(dayNumber: number): number {
  return dayNumber * DAY_MS - IST_OFFSET_MS;
}

export function convertDateToDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function convertDayNumberToDate(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function getIstDate(timeMs: number): string {
  return convertDayNumberToDate(getDayNumber(timeMs));
}

export function getMinuteOfDay(timeMs: number): number {
  return Math.floor(((timeMs + IST_OFFSET_MS) % DAY_MS) / MINUTE_MS);
}

/** 0 is Monday and 6 is Sunday. Day number 0 was a Thursday. */
export function getWeekdayIndex(dayNumber: number): number {
  return (dayNumber + 3) % 7;
}

/** Epoch milliseconds of `minuteOfDay` on `date` in IST. */
export function getIstTimeMs(date: string, minuteOfDay = 0): number {
  return Date.parse(date) - IST_OFFSET_MS + minuteOfDay * MINUTE_MS;
}
