import type { BrokerPlan } from '../marketData/schema';
import type { Contract, Fill, Trade } from './schema';

import { sumBy } from '../collections/arrays';
import { formatAmountInput } from '../currency/format';
import { findBrokerPlan } from '../marketData/brokers';
import { estimateCharges, sumCharges } from '../marketData/charges';

export type TradeCharges = Pick<Trade, 'charges' | 'chargesSource' | 'chargeBreakdown'>;

type Execution = Contract & Pick<Trade, 'fills' | 'broker'>;

/** The imported fills' own charges, plus an estimate for the fills that have none. */
export function calculateCharges(contract: Contract, fills: readonly Fill[], plan: BrokerPlan | null): TradeCharges {
  const fileCharges = sumBy(fills, (fill) => fill.origin?.charges ?? 0);
  const unchargedFills = fills.filter((fill) => typeof fill.origin?.charges !== 'number');
  const hasFileCharges = unchargedFills.length < fills.length;
  if (!plan || (hasFileCharges && unchargedFills.every((fill) => fill.value === 0))) {
    return { charges: fileCharges, chargesSource: hasFileCharges ? 'imported' : null, chargeBreakdown: null };
  }
  const estimate = estimateCharges(contract, unchargedFills, plan);
  return {
    charges: fileCharges + sumCharges(estimate),
    chargesSource: 'estimated',
    chargeBreakdown: hasFileCharges ? null : estimate,
  };
}

function serializeChargeInputs({ underlying, instrumentType, fills }: Execution): string {
  return JSON.stringify([underlying, instrumentType, fills.map(({ side, value, at }) => [side, value, at])]);
}

/** Stored charges stand until the execution changes, whatever the rate tables do. */
function canKeepCharges(previous: Trade, execution: Execution): boolean {
  return previous.chargesSource !== 'typed' && serializeChargeInputs(previous) === serializeChargeInputs(execution);
}

export function resolveCharges(
  execution: Execution,
  typedCharges: number | null,
  previous: Trade | undefined,
  defaultPlan: BrokerPlan | null,
): TradeCharges {
  if (typedCharges !== null) return { charges: typedCharges, chargesSource: 'typed', chargeBreakdown: null };
  if (previous && canKeepCharges(previous, execution)) {
    return {
      charges: previous.charges,
      chargesSource: previous.chargesSource,
      chargeBreakdown: previous.chargeBreakdown,
    };
  }
  // An imported trade is priced at its own broker's tariff.
  const plan = findBrokerPlan(execution.broker) ?? defaultPlan;
  return calculateCharges(execution, execution.fills, plan);
}

/** The Charges field is blank unless the user typed its value. */
export function formatChargesInput({ charges, chargesSource }: TradeCharges): string {
  return chargesSource === 'typed' ? formatAmountInput(charges) : '';
}
