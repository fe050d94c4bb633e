import type { Transaction } from '../storage/transaction';
import type { Fill, Trade } from '../trades/schema';

import { sumBy } from '../collections/arrays';
import { compareByEntry } from '../trades/positions';
import { calculateNetQuantity, matchFills, mergeFillParts } from './matchFills';
import { groupByContractKey } from './planning/journalIndex';
import { removeExcess, replaceProvisionalFills } from './planning/provisionalFills';
import { isOpeningAnswerFill } from './planning/questions';
import { listSuccessors } from './planning/successors';
import { buildTradeDraft, createDraftContext, findExceededLimit } from './planning/tradeDraft';

function sumQuantity(fills: readonly Fill[]): number {
  return sumBy(fills, (fill) => fill.qty);
}

/** Matches one contract's `trades` again if they are inconsistent, or to add the imported `missingFills`. */
export function repairContract(
  transaction: Transaction,
  trades: readonly [Trade, ...Trade[]],
  missingFills: readonly Fill[] = [],
): void {
  const fillParts = trades
    .flatMap((trade) => trade.fills)
    .filter((fill) => fill.origin)
    .concat(missingFills);
  const importedFills = mergeFillParts(fillParts);
  const hasCopies = sumQuantity(importedFills) < sumQuantity(fillParts);
  const hasTwoOpenTrades = trades.filter((trade) => trade.status === 'open').length > 1;
  if (!hasCopies && !hasTwoOpenTrades && missingFills.length === 0) return;

  const provisionalFills = replaceProvisionalFills(trades, missingFills, []);
  const netQty = calculateNetQuantity([...importedFills, ...provisionalFills]);
  const keptFills = removeExcess(
    provisionalFills,
    netQty,
    (fill) => fill.source === 'settlement' || isOpeningAnswerFill(fill),
  );
  const successors = listSuccessors(trades, matchFills([...importedFills, ...keptFills]));

  const context = createDraftContext(transaction, trades[0].broker, []);
  const drafts = successors.map((successor) => buildTradeDraft(trades[0], successor, context));
  // A record past a limit would fail validation on every other device.
  if (drafts.some(findExceededLimit)) return;
  for (const { id } of successors.flatMap((successor) => successor.predecessors))
    transaction.deleteRecord('trades', id);
  for (const draft of drafts) transaction.putRecord('trades', draft);
}

/**
 * Two devices that import different files while offline each match only their own fills. After their records merge, this
 * matches each contract again that has a fill in two trades or more than one open trade.
 */
export function repairImportedTrades(transaction: Transaction): void {
  for (const [contractKey, trades] of groupByContractKey(transaction.getRecords('trades'))) {
    if (contractKey !== null && trades.length > 1) repairContract(transaction, trades.sort(compareByEntry));
  }
}
