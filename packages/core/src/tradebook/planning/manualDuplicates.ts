import type { Contract, Fill, Trade } from '../../trades/schema';
import type { Successor } from './successors';

import { groupBy } from '../../collections/arrays';
import { getDayNumber } from '../../time/ist';
import { calculateTradeFigures } from '../../trades/fills';
import { findNearestGroup } from './successors';

/** Returns the hand-entered trade that each of one contract's `successors` duplicates, if any. */
export type DuplicateFinder = (contract: Contract, successors: readonly Successor[]) => Map<Successor, Trade>;

/** Omits the expiry, which a hand-entered trade may lack. */
function createEntryKey({ underlying, instrumentType, strike, optionType }: Contract, firstFill: Fill): string {
  return `${underlying.toUpperCase()} ${instrumentType} ${strike} ${optionType} ${firstFill.side} ${getDayNumber(firstFill.at)}`;
}

function isDuplicate(trade: Trade, contract: Contract, { fills }: Successor): boolean {
  const { qty, status } = calculateTradeFigures(fills, 0);
  // An open trade never replaces a closed one, whose exit would be lost.
  const keepsExit = status === 'closed' || trade.status === 'open';
  return qty === trade.qty && keepsExit && (trade.expiry === null || trade.expiry === contract.expiry);
}

/** A duplicate has the same contract, side, entry day and quantity. The finder returns each of `manualTrades` once. */
export function createDuplicateFinder(manualTrades: readonly Trade[]): DuplicateFinder {
  const tradesByEntryKey = groupBy(manualTrades, (trade) => createEntryKey(trade, trade.fills[0]!));
  const matchedTrades = new Set<Trade>();

  return (contract, successors) => {
    const duplicates = new Map<Successor, Trade>();
    if (manualTrades.length === 0) return duplicates;

    for (const [entryKey, daySuccessors] of groupBy(successors, ({ fills }) => createEntryKey(contract, fills[0]))) {
      const unmatchedTrades = (tradesByEntryKey.get(entryKey) ?? []).filter((trade) => !matchedTrades.has(trade));
      for (const trade of unmatchedTrades) {
        const candidates = daySuccessors.filter(
          (other) => !duplicates.has(other) && isDuplicate(trade, contract, other),
        );
        const nearestFills = findNearestGroup(
          trade,
          candidates.map(({ fills }) => fills),
        );
        const successor = candidates.find(({ fills }) => fills === nearestFills);
        if (!successor) continue;
        duplicates.set(successor, trade);
        matchedTrades.add(trade);
      }
    }
    return duplicates;
  };
}
