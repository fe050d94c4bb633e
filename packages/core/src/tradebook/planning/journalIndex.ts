import type { JournalReader } from '../../storage/snapshot';
import type { Trade } from '../../trades/schema';

import { groupBy } from '../../collections/arrays';
import { getContractDayKey, getContractKey } from '../fillIds';

/** The stored trades, arranged for an import's lookups. */
export interface JournalIndex {
  /** The key null holds the hand-entered trades. */
  tradesByContractKey: ReadonlyMap<string | null, readonly Trade[]>;
  deletedFillIdsByDayKey: ReadonlyMap<string, readonly string[]>;
}

/** The key comes from a fill's id, so it holds even if the user renames the trade's contract. */
export function groupByContractKey(trades: readonly Trade[]): Map<string | null, [Trade, ...Trade[]]> {
  return groupBy(trades, (trade) => {
    const importedFill = trade.fills.find((fill) => fill.origin);
    return importedFill ? getContractKey(importedFill.id) : null;
  });
}

export function buildJournalIndex(reader: JournalReader): JournalIndex {
  const deletedFillIds = reader.getStoredRecords('trades').flatMap((record) => (record.deleted ? record.fillIds : []));
  return {
    tradesByContractKey: groupByContractKey(reader.getRecords('trades')),
    deletedFillIdsByDayKey: groupBy(deletedFillIds, getContractDayKey),
  };
}
