import type { Contract } from '../trades/schema';

import { MAX_NAME_LENGTH } from '../limits';
import { buildDate, MONTH_CODES } from '../time/dateParts';
import { getMonthlyExpiry } from './expiries';
import { isIndex } from './indices';

type SymbolParts = Partial<Record<'underlying' | 'year' | 'month' | 'day' | 'strike' | 'optionType', string>>;

const MAX_SYMBOL_LENGTH = 2 * MAX_NAME_LENGTH;
/** The month of a weekly symbol is one character. */
const WEEKLY_MONTH_CODES = '123456789OND';

const UNDERLYING = '(?<underlying>[A-Z0-9][A-Z0-9&-]*?)';
const SHORT_YEAR = '(?<year>[1-4]\\d)';
const YEAR = '(?<year>20\\d\\d)';
const MONTH = `(?<month>${MONTH_CODES.join('|')})`;
const DAY = '(?<day>\\d\\d?)';
const STRIKE = '(?<strike>\\d{1,7}(?:\\.\\d{1,2})?)';
const OPTION_TYPE = '(?<optionType>CE|PE|CALL|PUT)';
const OPTION = `${STRIKE} ?${OPTION_TYPE}`;
const OPTION_OR_FUTURE = `(?:${OPTION}|FUT(?:URES?)?)`;
/** The lookahead keeps an option that lacks its strike from being read as a future. */
const INSTRUMENT_PREFIX = '(?:BSX|BKX)?(?:FUT|OPT(?=.*\\d ?[CP]E))(?:IDX|STK)?';

const DERIVATIVE_PATTERNS = [
  // BANKNIFTY25OCT56500CE, RELIANCE20AUGFUT
  `${UNDERLYING}${SHORT_YEAR}${MONTH}${OPTION_OR_FUTURE}`,
  // NIFTY2590224550PE
  `${UNDERLYING}${SHORT_YEAR}(?<month>[${WEEKLY_MONTH_CODES}])(?<day>[0-3]\\d)(?=\\d{3})${OPTION}`,
  // OPT NIFTY 18 AUG 2026 24250 CE, FUT WIPRO 28 APR 2026
  `${INSTRUMENT_PREFIX} ${UNDERLYING} ${DAY} ${MONTH} ${YEAR}(?: ${OPTION})?`,
  // OPTIDX NIFTY AUG 25 2026 24150.00 PE (BT)
  `${INSTRUMENT_PREFIX} ${UNDERLYING} ${MONTH} ${DAY} ${YEAR}(?: ${OPTION})?(?: \\(\\w+\\))?`,
  // OPTIDXBANKNIFTY 30SEP2025CE 56000.00, FUTSTKBAJAJ-AUTO27JAN2026
  `${INSTRUMENT_PREFIX}${UNDERLYING} ?(?<day>\\d\\d)${MONTH}${YEAR}(?:${OPTION_TYPE} ?${STRIKE})?`,
  // NIFTY 22 SEP 23300 PUT, BANKNIFTY JAN FUT
  `${UNDERLYING} (?:${DAY} ?)?${MONTH}(?: ?${YEAR})? ${OPTION_OR_FUTURE}`,
  // NIFTY 26300 CE, RELIANCE FUT
  `${UNDERLYING} ${OPTION_OR_FUTURE}`,
  // NIFTY26300CE
  `(?<underlying>[A-Z][A-Z&-]*)${OPTION}`,
].map((source) => new RegExp(`^${source}$`));

const DERIVATIVE_MARKER_PATTERN = /\d ?(CE|PE|CALL|PUT)\b|(\b|\d[A-Z]{3})FUT\b|^(OPT|FUT)(IDX|STK|\b)/;
const STOCK_SYMBOL_PATTERN = /^\d*[A-Z][A-Z0-9&-]*$/;

/** Upper-case NFC with single spaces, without an exchange prefix (`NSE:`) or a series suffix (`-EQ`). */
export function normalizeSymbol(text: string): string {
  return text
    .normalize()
    .trim()
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/^(NSE|BSE|NFO|BFO):|-(EQ|BE)$/g, '');
}

export function hasDerivativeMarker(normalizedSymbol: string): boolean {
  return DERIVATIVE_MARKER_PATTERN.test(normalizedSymbol);
}

export function createStockContract(underlying: string): Contract {
  return { underlying, instrumentType: 'stock', optionType: null, strike: null, expiry: null };
}

/** A future when `option` is null. */
export function createDerivativeContract(
  underlying: string,
  expiry: string | null,
  option: { strike: number; optionType: 'CE' | 'PE' } | null,
): Contract {
  // Minor indices such as SENSEX50 have no lot size table.
  const kind = isIndex(underlying) || /^(NIFTY|SENSEX)/.test(underlying) ? 'index' : 'stock';
  if (option) return { underlying, instrumentType: `${kind}_option`, ...option, expiry };
  return { underlying, instrumentType: `${kind}_future`, optionType: null, strike: null, expiry };
}

/** Null when the parts name no real date. */
function resolveExpiry({ underlying = '', year, month = '', day }: SymbolParts, referenceDate: string): string | null {
  const monthNumber = (month.length === 1 ? WEEKLY_MONTH_CODES : MONTH_CODES).indexOf(month) + 1;
  const upcomingYear = Number(referenceDate.slice(0, 4)) + (monthNumber < Number(referenceDate.slice(5, 7)) ? 1 : 0);
  const date = buildDate(Number(year ?? upcomingYear), monthNumber, Number(day ?? 1));
  if (day || !date) return date;
  // SENSEX50 expires with SENSEX.
  return getMonthlyExpiry(underlying.replace(/^SENSEX50$/, 'SENSEX'), date.slice(0, 7));
}

function buildDerivative(parts: SymbolParts, referenceDate: string): Contract | null {
  const { underlying = '', month, strike, optionType } = parts;
  const expiry = month ? resolveExpiry(parts, referenceDate) : null;
  if ((month && !expiry) || underlying.length > MAX_NAME_LENGTH || Number(strike) === 0) return null;
  if (!optionType) return createDerivativeContract(underlying, expiry, null);
  return createDerivativeContract(underlying, expiry, {
    strike: Number(strike),
    optionType: optionType.startsWith('C') ? 'CE' : 'PE',
  });
}

function matchDerivative(normalizedSymbol: string): SymbolParts | undefined {
  return DERIVATIVE_PATTERNS.find((pattern) => pattern.test(normalizedSymbol))?.exec(normalizedSymbol)?.groups;
}

/** True for a symbol that names its expiry's month but no day. */
export function isMonthlySymbol(text: string): boolean {
  const parts = matchDerivative(normalizeSymbol(text));
  return parts?.month !== undefined && parts.day === undefined;
}

/**
 * Reads an exchange symbol, a broker's contract name or typed text, in any letter case. A month without a year is the
 * first such month from `referenceDate` on, and a month without a day is its monthly expiry. A single word that is not
 * an index is a stock.
 */
export function parseSymbol(text: string, referenceDate: string): Contract | null {
  if (text.length > MAX_SYMBOL_LENGTH) return null;
  const symbol = normalizeSymbol(text);
  const parts = matchDerivative(symbol);
  if (parts) return buildDerivative(parts, referenceDate);
  const isStock = STOCK_SYMBOL_PATTERN.test(symbol) && !hasDerivativeMarker(symbol) && !isIndex(symbol);
  return isStock && symbol.length <= MAX_NAME_LENGTH ? createStockContract(symbol) : null;
}
