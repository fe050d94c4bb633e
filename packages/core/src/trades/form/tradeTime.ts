import { z } from 'zod';

import { formatIstTime } from '../../time/format';
import { getIstDate, getIstTimeMs } from '../../time/ist';
import { parseTimeOfDay } from '../../time/timeOfDay';

/** A bare hour from 1 to 8, such as "205", is read as pm, because the market is closed at 2:05 am. "0205" is am. */
export function parseTradeTime(text: string): number | null {
  const minuteOfDay = parseTimeOfDay(text);
  const isBareHour = /^[1-8][^ap]*$/i.test(text.trim());
  return minuteOfDay !== null && minuteOfDay < 9 * 60 && isBareHour ? minuteOfDay + 12 * 60 : minuteOfDay;
}

/** Parses a time of day on `date` into epoch milliseconds. */
export function createTradeTimeField(date: string): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseTradeTime)
    .pipe(z.number('Enter a time like 9:30 am'))
    .transform((minuteOfDay) => getIstTimeMs(date, minuteOfDay));
}

export function formatTradeTimeInput(timeMs: number): { date: string; time: string } {
  return { date: getIstDate(timeMs), time: formatIstTime(timeMs) };
}
