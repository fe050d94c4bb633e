import type { BrokerPlan } from '../marketData/schema';
import type { Allocation, Contract, Trade } from './schema';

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
