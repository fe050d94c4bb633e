import moment from 'moment';

/** JAN to DEC. */
export const MONTH_CODES = moment.monthsShort().map((name) => name.toUpperCase());

/** `month` is 1 to 12, and a two-digit `year` is in the 2000s. Null unless it is a real date from 1990 to 2099. */
export function buildDate(year: number, month: number, day: number): string | null {
  const fullYear = year < 100 ? 2000 + year : year;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const isValid = fullYear >= 1990 && fullYear < 2100 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}
