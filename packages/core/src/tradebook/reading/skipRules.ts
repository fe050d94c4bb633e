import type { SkipReason, TextRow } from '../formats/format';

import { groupBy } from '../../collections/arrays';
import { SKIP_REASON_LABELS } from '../formats/format';
import { parseNumber, parseSide } from './cellValues';
import { parseDate, splitDateTime } from './dateCells';

const COMMODITY_NAMES =
  'CRUDEOILM?|NATURALGAS|NATGASMINI|GOLD(M|TEN|PETAL|GUINEA)?|SILVER(M|MIC)?|COPPER|NICKEL|(ZINC|LEAD)(MINI)?|ALUMINI(UM)?|MENTHAOIL|MCXBULLDEX';
const CURRENCY_NAMES = '(USD|EUR|GBP|JPY)(INR|USD|JPY)';
const CONTRACT_SUFFIX = '(?=\\d\\d| ).{0,30}(\\d ?(CE|PE|CALL|PUT)|FUT)$';
const UNEXECUTED_STATUS_PATTERN = /reject|cancel|fail|expire|pending|open/i;

/** `marketPattern` tests the exchange and the segment. `symbolPattern` serves the reports that have neither. */
const UNSUPPORTED_MARKETS = [
  {
    reason: 'commodity',
    marketPattern: /\b(MCX|NCDEX|NCO|COM)/i,
    symbolPattern: new RegExp(`^(MCX:|FUTCOM|OPTFUT|(${COMMODITY_NAMES})${CONTRACT_SUFFIX})`, 'i'),
  },
  {
    reason: 'currency',
    marketPattern: /\b(CD|BCD)|CUR/i,
    symbolPattern: new RegExp(`^((FUT|OPT)CUR|(NSE:)?${CURRENCY_NAMES}${CONTRACT_SUFFIX})`, 'i'),
  },
  { reason: 'mutualFund', marketPattern: /\b(B?MF|MUTUAL)/i, symbolPattern: null },
] as const;

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
}

/** A damaged trade row must fail to parse rather than be skipped, so any one sign of a trade is enough. */
export function isTradeRow({ side, date, qty, symbol }: TextRow): boolean {
  if (parseSide(side)) return true;
  if (parseNumber(qty) !== null) return /\d/.test(date) || (symbol !== '' && !/total/i.test(`${date} ${symbol}`));
  return symbol !== '' && parseDate(splitDateTime(date).dateText, 'dayFirst') !== null && qty !== '';
}

export function findSkipReason({ exchange, segment, symbol, status }: TextRow): SkipReason | null {
  const market = `${exchange} ${segment}`;
  for (const { reason, marketPattern, symbolPattern } of UNSUPPORTED_MARKETS) {
    if (marketPattern.test(market) || symbolPattern?.test(symbol)) return reason;
  }
  return UNEXECUTED_STATUS_PATTERN.test(status) ? 'notExecuted' : null;
}

export function groupSkippedRows(rows: readonly SkippedRow[]): { label: string; rowNumbers: number[] }[] {
  return Array.from(
    groupBy(rows, (row) => row.reason),
    ([reason, reasonRows]) => ({
      label: SKIP_REASON_LABELS[reason],
      rowNumbers: reasonRows.map((row) => row.rowNumber),
    }),
  );
}
