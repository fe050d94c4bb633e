import type { Settings } from '../settings/schema';
import type { Transaction } from '../storage/transaction';
import type { Contract, InstrumentType } from './schema';

import { formatCount } from '../currency/format';
import { getIndexLotSize } from '../marketData/indices';
import { getSettings, updateSettings } from '../settings/actions';

export type StockLotSizes = Settings['stockLotSizes'];

/** Null for shares, and for a stock derivative whose lot size the user has not typed yet. */
export function findLotSize(
  { underlying, instrumentType, expiry }: Pick<Contract, 'underlying' | 'instrumentType' | 'expiry'>,
  stockLotSizes: StockLotSizes,
): number | null {
  if (instrumentType === 'stock') return null;
  // A contract without an expiry takes the latest size.
  const indexLotSize = getIndexLotSize(underlying, expiry ?? '9999-12-31');
  return indexLotSize ?? stockLotSizes.find((entry) => entry.underlying === underlying)?.lotSize ?? null;
}

export function saveStockLotSize(transaction: Transaction, underlying: string, lotSize: number): void {
  const { stockLotSizes } = getSettings(transaction);
  if (stockLotSizes.some((entry) => entry.underlying === underlying && entry.lotSize === lotSize)) return;
  const otherEntries = stockLotSizes.filter((entry) => entry.underlying !== underlying);
  updateSettings(transaction, { stockLotSizes: [...otherEntries, { underlying, lotSize }] });
}

/** Moves `qty` to the next or previous whole lot, and never below one lot. */
export function stepQuantity(qty: number, lotSize: number, step: -1 | 1): number {
  const lotCount = step > 0 ? Math.floor(qty / lotSize) + 1 : Math.ceil(qty / lotSize) - 1;
  return Math.max(1, lotCount) * lotSize;
}

/** "2 lots", "40 shares" or "50 units". */
export function formatQuantity(qty: number, instrumentType: InstrumentType, lotSize: number | null): string {
  if (lotSize !== null && qty % lotSize === 0) return formatCount(qty / lotSize, 'lot');
  return formatCount(qty, instrumentType === 'stock' ? 'share' : 'unit');
}
