import { buildDate, MONTH_CODES } from '../../time/dateParts';
import { convertDayNumberToDate } from '../../time/ist';

/** The ways to read a date that has only numbers and ends with its year. */
export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const DAY_SECONDS = 86_400;
/** The spreadsheet serial number of 1970-01-01. */
const EPOCH_SERIAL = 25_569;
const SERIAL_OF_1904 = 1_462;
const MAX_CELL_LENGTH = 60;

const SERIAL_PATTERN = /^(?:([3-6]\d{4})|0)(\.\d+)?$/;
const TIME_START_PATTERN = /(?:^|[T,\s]+)(?=\d\d?:\d\d)/i;
const TIME_PATTERN = /^(\d\d?):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s*(?:([ap])m)?\s*(?:IST|\+05:?30)?$/i;
const WEEKDAY_PATTERN = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*,? /;
const COMPACT_DATE_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;

/** Either part can be empty. */
export function splitDateTime(text: string, usesDate1904 = false): { dateText: string; timeText: string } {
  const serial = SERIAL_PATTERN.exec(text);
  if (serial) {
    const dateText = serial[1] ? String(Number(serial[1]) + (usesDate1904 ? SERIAL_OF_1904 : 0)) : '';
    return { dateText, timeText: serial[2] ?? '' };
  }
  const separator = text.length > MAX_CELL_LENGTH ? null : TIME_START_PATTERN.exec(text);
  if (!separator) return { dateText: text, timeText: '' };
  return { dateText: text.slice(0, separator.index), timeText: text.slice(separator.index + separator[0].length) };
}

function parseMonth(token: string): number {
  return MONTH_CODES.indexOf(token.slice(0, 3)) + 1 || Number(token);
}

/** Reads 2026-08-25, 20260825, 25/08/26, 25-Aug-26, August 25, 2026 and a spreadsheet's serial number. */
export function parseDate(dateText: string, order: DateOrder): string | null {
  if (SERIAL_PATTERN.test(dateText)) return convertDayNumberToDate(Number(dateText) - EPOCH_SERIAL);
  if (dateText.length > MAX_CELL_LENGTH) return null;
  const text = dateText.toUpperCase().replace(WEEKDAY_PATTERN, '').replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const [first, second, third, ...otherTokens] = text.match(/\d+|[A-Z]+/g) ?? [];
  if (!first || !second || !third || otherTokens.length > 0) return null;

  if (/^\d{4}$/.test(first)) return buildDate(Number(first), parseMonth(second), Number(third));
  const isMonthFirst = /^[A-Z]/.test(first) || (order === 'monthFirst' && /^\d/.test(second));
  const [day, month] = isMonthFirst ? [second, first] : [first, second];
  return third.length === 1 ? null : buildDate(Number(third), parseMonth(month), Number(day));
}

/** Reads 14:05, 02:05:09 PM or a spreadsheet's fraction of a day. Empty text is 0. */
export function parseSecondOfDay(timeText: string): number | null {
  if (timeText === '' || timeText.startsWith('.')) return Math.round(Number(timeText) * DAY_SECONDS) % DAY_SECONDS;
  const match = TIME_PATTERN.exec(timeText);
  if (!match) return null;
  const hour = Number(match[1]);
  const meridiem = match[4]?.toLowerCase();
  if (hour > (meridiem ? 12 : 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return hourOfDay * 3_600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}
