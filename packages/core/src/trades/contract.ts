import type { Contract, InstrumentType, Side } from './schema';

import { MONTH_CODES } from '../time/dateParts';

export const INSTRUMENT_LABELS: Record<InstrumentType, string> = {
  index_option: 'Index option',
  index_future: 'Index future',
  stock_option: 'Stock option',
  stock_future: 'Stock future',
  stock: 'Stock',
};

export const SIDE_LABELS: Record<Side, string> = { long: 'Long', short: 'Short' };

export function isOption(instrumentType: InstrumentType): boolean {
  return instrumentType === 'index_option' || instrumentType === 'stock_option';
}

export function isFuture(instrumentType: InstrumentType): boolean {
  return instrumentType === 'index_future' || instrumentType === 'stock_future';
}

/** "NIFTY 26300 CE", "BANKNIFTY JAN FUT" or "RELIANCE". */
export function formatContract({ underlying, instrumentType, optionType, strike, expiry }: Contract): string {
  if (isOption(instrumentType)) return `${underlying} ${strike} ${optionType}`;
  if (!isFuture(instrumentType)) return underlying;
  return expiry ? `${underlying} ${MONTH_CODES[Number(expiry.slice(5, 7)) - 1]} FUT` : `${underlying} FUT`;
}
