import type { BrokerPlan } from '../marketData/schema';
import type { Allocation, Contract, Trade } from './schema';

import { getDayNumber } from '../time/ist';
import { calculateTradeFigures } from './fills';
import { resolveCharges } from './tradeCharges';

/** The fields of a trade that the user sets. */
export interface TradeEdit extends Contract, Pick<Trade, 'id' | 'fills' | 'stopLoss' | 'tags' | 'notes' | 'spreadId'> {
  typedCharges: number | null;
}

export interface TradeEditContext {
  nowMs: number;
  brokerPlan: BrokerPlan | null;
  /** The active goals' percentages, which a trade stores when it first closes. */
  allocations: Allocation[];
}

/** Derives the figures, charges and allocations of a new trade, or of `previous` after `edit`. */
export function applyTradeEdit(
  previous: Trade | undefined,
  { typedCharges, ...edit }: TradeEdit,
  context: TradeEditContext,
): Trade {
  const base = previous ?? {
    createdAt: context.nowMs,
    updatedAt: context.nowMs,
    deleted: false as const,
    ownerId: null,
    broker: null,
    allocations: null,
  };
  const charges = resolveCharges({ ...edit, broker: base.broker }, typedCharges, previous, context.brokerPlan);
  const figures = calculateTradeFigures(edit.fills, charges.charges);
  const allocations = base.allocations ?? (figures.status === 'closed' ? context.allocations : null);
  return { ...base, ...edit, ...charges, ...figures, allocations };
}

/**
 * Closed legs that are logged together share the first one's allocations. Alone, a winning first leg can achieve a goal
 * that the whole spread does not, and that goal would then be missing from the next leg's allocations.
 */
export function createLegContext(context: TradeEditContext, legOf: Trade | undefined): TradeEditContext {
  if (!legOf?.allocations || getDayNumber(legOf.createdAt) !== getDayNumber(context.nowMs)) return context;
  return { ...context, allocations: legOf.allocations };
}
