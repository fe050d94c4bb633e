import type { BrokerPlan } from '../marketData/schema';
import type { Contract, Trade } from './schema';

import { formatAmountInput } from '../currency/format';
import { findBrokerPlan } from '../marketData/brokers';
import { estimateCharges, sumCharges } from '../marketData/charges';

export type TradeCharges = Pick<Trade, 'charges' | 'chargesSource' | 'chargeBreakdown'>;

type Execution = Contract & Pick<Trade, 'fills' | 'broker'>;

const NO_CHARGES: TradeCharges = { charges: 0, chargesSource: null, chargeBreakdown: null };

function serializeChargeInputs({ underlying, instrumentType, fills }: Execution): string {
  return JSON.stringify([underlying, instrumentType, fills.map(({ side, value, at }) => [side, value, at])]);
}

/** An imported value always stands. An estimate stands until the execution changes, whatever the rate tables do. */
function canKeepCharges(previous: Trade, execution: Execution): boolean {
  if (previous.chargesSource === 'typed') return false;
  return previous.chargesSource === 'imported' || serializeChargeInputs(previous) === serializeChargeInputs(execution);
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
  if (!plan) return NO_CHARGES;
  const chargeBreakdown = estimateCharges(execution, execution.fills, plan);
  return { charges: sumCharges(chargeBreakdown), chargesSource: 'estimated', chargeBreakdown };
}

/** The Charges field is blank unless the user typed its value. */
export function formatChargesInput({ charges, chargesSource }: TradeCharges): string {
  return chargesSource === 'typed' ? formatAmountInput(charges) : '';
}
