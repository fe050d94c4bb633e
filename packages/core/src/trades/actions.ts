import type { Transaction } from '../storage/transaction';
import type { TradeEditContext } from './applyTradeEdit';
import type { TradeFormValues } from './form/tradeFormSchema';
import type { Fill, Trade } from './schema';

import { UserFacingError } from '../errors';
import { createId } from '../records/fields';
import { applyTradeEdit, createLegContext } from './applyTradeEdit';
import { calculateOpenQuantity } from './fills';
import { saveStockLotSize } from './lotSize';
import { createManualFill, EXIT_SIDES, findFillError, getSettlementTimeMs } from './manualFills';
import { getOrCreateSpreadId } from './spreads';

/** The trades as they were when the form opened. With neither, the form adds a trade of its own. */
interface TradeFormTarget {
  editedTrade?: Trade;
  legOf?: Trade;
}

export function saveTradeForm(
  transaction: Transaction,
  { editedTrade, legOf }: TradeFormTarget,
  { lotSize, ...values }: TradeFormValues,
  context: TradeEditContext,
): Trade {
  const id = editedTrade?.id ?? createId();
  const previous = transaction.getRecord('trades', id);
  const spreadId = legOf ? getOrCreateSpreadId(transaction, legOf.id) : (previous?.spreadId ?? null);
  // A sync can add a fill while the form is open, so fills that the user did not edit are taken from the store.
  const areFillsUnchanged = JSON.stringify(values.fills) === JSON.stringify(editedTrade?.fills);
  const fills = previous && areFillsUnchanged ? previous.fills : values.fills;
  if (lotSize !== null) saveStockLotSize(transaction, values.underlying, lotSize);
  const trade = applyTradeEdit(previous, { ...values, id, spreadId, fills }, createLegContext(context, legOf));
  return transaction.putRecord('trades', trade);
}

/** Adds `fill`, or replaces the fill that has its id, keeping execution order. */
export function upsertFill(fills: readonly Fill[], fill: Fill): Fill[] {
  const fillsById = new Map([...fills, fill].map((item) => [item.id, item]));
  return [...fillsById.values()].sort((left, right) => left.at - right.at);
}

export function getTypedCharges({ charges, chargesSource }: Trade): number | null {
  return chargesSource === 'typed' ? charges : null;
}

interface FillChange {
  tradeId: string;
  /** Receives the stored trade, which a sync may have changed since the screen read it. */
  updateFills: (trade: Trade) => Fill[];
  /** Omitted, it keeps a value that was typed before. */
  typedCharges?: number | null;
}

function changeFills(transaction: Transaction, change: FillChange, context: TradeEditContext): Trade {
  const trade = transaction.getRecord('trades', change.tradeId);
  if (!trade) throw new UserFacingError('This trade has been deleted.');
  const fills = change.updateFills(trade);
  const error = findFillError(fills, trade.side);
  if (error) throw new UserFacingError(`${error.message}.`);
  const { typedCharges = getTypedCharges(trade) } = change;
  return transaction.putRecord('trades', applyTradeEdit(trade, { ...trade, fills, typedCharges }, context));
}

export function saveFill(
  transaction: Transaction,
  tradeId: string,
  { fill, typedCharges }: { fill: Fill; typedCharges?: number | null },
  context: TradeEditContext,
): Trade {
  return changeFills(
    transaction,
    { tradeId, typedCharges, updateFills: (trade) => upsertFill(trade.fills, fill) },
    context,
  );
}

export function deleteFill(
  transaction: Transaction,
  tradeId: string,
  fillId: string,
  context: TradeEditContext,
): Trade {
  return changeFills(
    transaction,
    { tradeId, updateFills: (trade) => trade.fills.filter((fill) => fill.id !== fillId) },
    context,
  );
}

/** The fill that closes the open quantity of `trade` at its expiry. */
export function createSettlementFill({ side, fills, expiry, entryAt }: Trade, pricePaise: number): Fill {
  if (expiry === null) throw new UserFacingError('Add the expiry date to this trade first.');
  const at = getSettlementTimeMs(expiry, fills.at(-1)?.at ?? entryAt);
  return {
    ...createManualFill({ side: EXIT_SIDES[side], qty: calculateOpenQuantity(fills), pricePaise, at }),
    source: 'settlement',
  };
}

/** A closed trade is left as it is, so a second tap adds no fill. */
export function expireWorthless(transaction: Transaction, tradeId: string, context: TradeEditContext): Trade {
  const updateFills = (trade: Trade): Fill[] =>
    trade.status === 'open' ? [...trade.fills, createSettlementFill(trade, 0)] : trade.fills;
  return changeFills(transaction, { tradeId, updateFills }, context);
}

/** The tombstone lists the imported fills, so that importing their file again does not bring the trade back. */
export function deleteTrade(transaction: Transaction, trade: Trade): void {
  const importedFillIds = trade.fills.filter((fill) => fill.source === 'import').map((fill) => fill.id);
  transaction.deleteRecord('trades', trade.id, importedFillIds);
}
