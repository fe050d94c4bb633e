import type { StoredRecord } from '../records/collections';
import type { Transaction } from '../storage/transaction';
import type { Fill, Trade } from '../trades/schema';

import { groupBy } from '../collections/arrays';
import { getContractKey } from './fillIds';
import { groupByContractKey } from './planning/journalIndex';
import { repairContract } from './repair';

/** The fields that an import leaves empty and the user fills in. */
const USER_FIELDS = ['notes', 'tags', 'stopLoss', 'spreadId', 'allocations'] as const;

function isEmpty(value: Trade[(typeof USER_FIELDS)[number]]): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

function copyUserFields(transaction: Transaction, stored: Trade, other: Trade): void {
  const entries = USER_FIELDS.filter((name) => isEmpty(stored[name]) && !isEmpty(other[name])).map(
    (name) => [name, other[name]] as const,
  );
  if (entries.length > 0) transaction.putRecord('trades', { ...stored, ...Object.fromEntries(entries) });
}

/**
 * Two devices derive the same id for an imported trade, and a merge keeps only the later version. That version may come
 * from a shorter file, or lack the user's notes. This gives each stored trade what only its other `versions` have.
 */
export function combineImportedVersions(transaction: Transaction, versions: readonly StoredRecord<'trades'>[]): void {
  const missingFills: Fill[] = [];
  for (const version of versions) {
    const stored = transaction.getRecord('trades', version.id);
    if (!stored || version.deleted || !version.fills.some((fill) => fill.origin)) continue;
    const storedFillIds = new Set(stored.fills.map((fill) => fill.id));
    missingFills.push(...version.fills.filter((fill) => fill.origin && !storedFillIds.has(fill.id)));
    copyUserFields(transaction, stored, version);
  }
  if (missingFills.length === 0) return;

  const tradesByContractKey = groupByContractKey(transaction.getRecords('trades'));
  for (const [contractKey, fills] of groupBy(missingFills, (fill) => getContractKey(fill.id))) {
    const trades = tradesByContractKey.get(contractKey);
    if (trades) repairContract(transaction, trades, fills);
  }
}
