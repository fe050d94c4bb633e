import type { Contract } from '../../trades/schema';
import type { TextRow } from '../formats/format';

import { convertToRupees } from '../../currency/paise';
import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH } from '../../limits';
import { isIndex } from '../../marketData/indices';
import {
  createDerivativeContract,
  createStockContract,
  hasDerivativeMarker,
  normalizeSymbol,
  parseSymbol,
} from '../../marketData/symbols';
import { parsePaise } from './cellValues';

const DERIVATIVE_MARKET_PATTERN = /\b([NB]?FO|F ?[&N] ?O|FUT|OPT)|DERI?V/i;

function parseOptionType(text: string): Contract['optionType'] {
  if (/\b(CE?|CALL)\b/i.test(text)) return 'CE';
  return /\b(PE?|PUT)\b/i.test(text) ? 'PE' : null;
}

function readContractColumns(underlying: string, row: TextRow, expiry: string): Contract | null {
  const optionType = parseOptionType(row.optionType);
  const strikePaise = parsePaise(row.strike);
  if (!optionType && !strikePaise) return createDerivativeContract(underlying, expiry, null);
  if (!optionType || !strikePaise || strikePaise > MAX_AMOUNT_PAISE) return null;
  return createDerivativeContract(underlying, expiry, { strike: convertToRupees(strikePaise), optionType });
}

/**
 * Reads the contract from the symbol, or else from separate columns. The `expiry` column wins over the symbol, because a
 * monthly symbol has no day. Null unless the contract is complete: two expiries must never match each other.
 */
export function readContract(row: TextRow, date: string, expiry: string | null): Contract | null {
  const contract = parseSymbol(row.symbol, date);
  if (contract && contract.instrumentType !== 'stock') {
    return (expiry ?? contract.expiry) ? { ...contract, expiry: expiry ?? contract.expiry } : null;
  }

  const name = normalizeSymbol(row.symbol);
  if (name.length > MAX_NAME_LENGTH || !/[A-Z]/.test(name) || hasDerivativeMarker(name)) return null;
  // A company name can be an underlying only in a file that also says what kind of contract the row is.
  if (expiry) return contract || isIndex(name) || row.optionType ? readContractColumns(name, row, expiry) : null;
  const isDerivative =
    isIndex(name) ||
    DERIVATIVE_MARKET_PATTERN.test(`${row.exchange} ${row.segment}`) ||
    parseOptionType(row.optionType);
  return isDerivative ? null : createStockContract(name);
}
