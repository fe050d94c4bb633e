import type { StoredRecord } from '../records/collections';
import type { RecordStore } from '../storage/recordStore';
import type { Transaction } from '../storage/transaction';
import type { Trade } from '../trades/schema';
import type { ImportPlan } from './planning/planImport';

import { buildFlagIndex } from '../discipline/flagIndex';
import { UserFacingError } from '../errors';
import { getDayNumber } from '../time/ist';
import { buildPositionIndex } from '../trades/positionIndex';

/** What `undoImport` needs. */
export interface ImportReceipt {
  /** The previous version of each written trade, by id; undefined for a new trade. */
  previousRecords: ReadonlyMap<string, StoredRecord<'trades'> | undefined>;
  acknowledgedFlagIds: readonly string[];
  /** The live trades right after the import. */
  resultTrades: readonly Trade[];
}

/** Acknowledges the flags from before today on the trades in `tradeIds`, and returns their ids. */
function acknowledgeOldFlags(transaction: Transaction, tradeIds: ReadonlySet<string>): string[] {
  const positionIndex = buildPositionIndex(transaction.getRecords('trades'));
  const todayNumber = getDayNumber(transaction.nowMs);
  const flagIds = buildFlagIndex(positionIndex, transaction.getRecords('disciplineRules'))
    .flags.filter((flag) => flag.dayNumber < todayNumber && tradeIds.has(flag.trade.id))
    .map((flag) => flag.id)
    .filter((id) => !transaction.getRecord('flagAcknowledgements', id));
  for (const id of flagIds) transaction.putRecord('flagAcknowledgements', { id });
  return flagIds;
}

function writePlan(transaction: Transaction, plan: ImportPlan): Omit<ImportReceipt, 'resultTrades'> {
  if (transaction.getRecords('trades') !== plan.baseTrades) {
    throw new UserFacingError(
      'Your journal changed just now, so nothing was imported. Check the figures and try again.',
    );
  }
  const savedIds = new Set(plan.savedTrades.map((trade) => trade.id));
  const removedIds = plan.replacedTrades.map((trade) => trade.id).filter((id) => !savedIds.has(id));
  const previousRecords = new Map(
    [...savedIds, ...removedIds].map((id) => [id, transaction.getStoredRecord('trades', id)]),
  );

  for (const id of removedIds) transaction.deleteRecord('trades', id);
  for (const trade of plan.savedTrades) transaction.putRecord('trades', trade);
  const acknowledgedFlagIds = plan.choices.acknowledgesOldFlags ? acknowledgeOldFlags(transaction, savedIds) : [];
  return { previousRecords, acknowledgedFlagIds };
}

/** Stores `plan` in one atomic write. */
export async function applyImport(store: RecordStore, plan: ImportPlan): Promise<ImportReceipt> {
  // Queued together, so that no other write can come between the import and the read of its result.
  const [receipt, resultTrades] = await Promise.all([
    store.runTransaction((transaction) => writePlan(transaction, plan)),
    store.runTransaction((transaction) => transaction.getRecords('trades')),
  ]);
  return { ...receipt, resultTrades };
}

/** True until any trade changes. */
export function canUndoImport(liveTrades: readonly Trade[], receipt: ImportReceipt): boolean {
  return liveTrades === receipt.resultTrades;
}

/** A new trade's tombstone lists no fills, so the file can be imported again. */
export function undoImport(transaction: Transaction, receipt: ImportReceipt): void {
  if (!canUndoImport(transaction.getRecords('trades'), receipt)) {
    throw new UserFacingError('Your trades have changed since this import, so it can’t be undone.');
  }
  for (const [id, record] of receipt.previousRecords) {
    if (record && !record.deleted) transaction.putRecord('trades', record);
    else transaction.deleteRecord('trades', id, record?.fillIds);
  }
  for (const id of receipt.acknowledgedFlagIds) transaction.deleteRecord('flagAcknowledgements', id);
}
