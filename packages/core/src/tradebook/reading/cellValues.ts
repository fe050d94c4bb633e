import type { Fill } from '../../trades/schema';

import { UserFacingError } from '../../errors';

const MAX_QUOTED_LENGTH = 40;
const MAX_ID_LENGTH = 24;
const NUMBER_PATTERN =
  /^(?:₹|rs\.?|inr)?\s*\+?((?:\d+|\d{1,3}(?:[,\s]\d{2,3})*[,\s]\d{3})(?:\.\d*)?|\.\d+)(?:e([+-]?\d\d?))?$/i;
/** Excludes an id that a spreadsheet has rounded to scientific notation, such as 2.2E+15. */
const ID_PATTERN = /^(?:'|=")?0*([a-z0-9][\w-]*)(?:\.0+|")?$/i;

const SIDES_BY_TEXT = new Map<string, Fill['side']>([
  ['buy', 'buy'],
  ['b', 'buy'],
  ['bought', 'buy'],
  ['sell', 'sell'],
  ['s', 'sell'],
  ['sold', 'sell'],
]);

/** `expected` completes the sentence: "a quantity". */
export function throwCellError(rowNumber: number, text: string, expected: string): never {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  const actual = text === '' ? 'an empty cell' : `“${excerpt.replace(/\s/g, ' ')}”`;
  throw new UserFacingError(
    `Row ${rowNumber} has ${actual} where ${expected} should be. Correct it, or download the file again.`,
  );
}

/** Parses an unsigned decimal with optional digit grouping, and shifts its point right by `exponent` places. */
export function parseNumber(text: string, exponent = 0): number | null {
  const match = NUMBER_PATTERN.exec(text);
  return match && Number(`${match[1]!.replace(/[,\s]/g, '')}e${exponent + Number(match[2] ?? 0)}`);
}

/** Rounds half up. Shifting the point in the text avoids the error of multiplying by 100. */
export function parsePaise(text: string): number | null {
  const paise = parseNumber(text, 2);
  return paise === null ? null : Math.round(paise);
}

export function parseSide(text: string): Fill['side'] | null {
  return SIDES_BY_TEXT.get(text.toLowerCase()) ?? null;
}

/** Drops leading zeros, as a spreadsheet does. Null for a missing or destroyed id. */
export function parseId(text: string): string | null {
  return text.length > MAX_ID_LENGTH ? null : (ID_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null);
}

export function parseExchange(text: string): Fill['exchange'] {
  if (/^(NSE|NFO|FON)/i.test(text)) return 'NSE';
  return /^(BSE|BFO|FOB)/i.test(text) ? 'BSE' : null;
}
