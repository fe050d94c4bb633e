import type { DatedTable } from './datedTable';
import type { Exchange } from './schema';

import { findDatedRow } from './datedTable';

/** Lot sizes apply by the contract's expiry date. A size change sometimes left one monthly contract at the old size. */
const INDEX_LOT_SIZES = new Map<string, DatedTable<{ lotSize: number }>>([
  [
    'NIFTY',
    [
      { from: '2023-01-01', lotSize: 50 },
      { from: '2024-05-02', lotSize: 25 },
      { from: '2025-01-02', lotSize: 75 },
      { from: '2025-01-30', lotSize: 25 },
      { from: '2025-01-31', lotSize: 75 },
      { from: '2026-01-01', lotSize: 65 },
    ],
  ],
  [
    'SENSEX',
    [
      { from: '2023-01-01', lotSize: 15 },
      { from: '2023-05-15', lotSize: 10 },
      { from: '2025-01-07', lotSize: 20 },
      { from: '2025-01-28', lotSize: 10 },
      { from: '2025-01-29', lotSize: 20 },
      { from: '2027-01-01', lotSize: 25 },
    ],
  ],
  [
    'BANKNIFTY',
    [
      { from: '2023-01-01', lotSize: 25 },
      { from: '2023-07-27', lotSize: 15 },
      { from: '2025-02-01', lotSize: 30 },
      { from: '2025-07-31', lotSize: 35 },
      { from: '2026-01-01', lotSize: 30 },
    ],
  ],
  [
    'FINNIFTY',
    [
      { from: '2023-01-01', lotSize: 40 },
      { from: '2024-07-30', lotSize: 25 },
      { from: '2025-02-01', lotSize: 65 },
      { from: '2026-01-01', lotSize: 60 },
    ],
  ],
  [
    'MIDCPNIFTY',
    [
      { from: '2023-01-01', lotSize: 75 },
      { from: '2024-07-29', lotSize: 50 },
      { from: '2025-02-01', lotSize: 120 },
      { from: '2025-07-31', lotSize: 140 },
      { from: '2026-01-01', lotSize: 120 },
    ],
  ],
  [
    'BANKEX',
    [
      { from: '2023-01-01', lotSize: 20 },
      { from: '2023-05-15', lotSize: 15 },
      { from: '2025-02-01', lotSize: 30 },
    ],
  ],
  [
    'NIFTYNXT50',
    [
      { from: '2023-01-01', lotSize: 10 },
      { from: '2025-02-01', lotSize: 25 },
    ],
  ],
]);

export const INDEX_NAMES = [...INDEX_LOT_SIZES.keys()];

export function isIndex(underlying: string): boolean {
  return INDEX_LOT_SIZES.has(underlying);
}

export function getDefaultExchange(underlying: string): Exchange {
  return underlying === 'SENSEX' || underlying === 'BANKEX' ? 'BSE' : 'NSE';
}

/** Null when `underlying` is not an index. */
export function getIndexLotSize(underlying: string, expiry: string): number | null {
  const table = INDEX_LOT_SIZES.get(underlying);
  return table ? findDatedRow(table, expiry).lotSize : null;
}
