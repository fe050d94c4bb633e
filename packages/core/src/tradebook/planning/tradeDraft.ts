import type { BrokerPlan } from '../../marketData/schema';
import type { Draft } from '../../records/fields';
import type { JournalReader } from '../../storage/snapshot';
import type { Allocation, Contract, Trade } from '../../trades/schema';
import type { Successor } from './successors';

import { formatInteger } from '../../currency/format';
import { MAX_AMOUNT_PAISE, MAX_FILL_COUNT, MAX_NOTES_LENGTH, MAX_TAG_COUNT } from '../../limits';
import { findBrokerPlan } from '../../marketData/brokers';
import { getSettings } from '../../settings/actions';
import { calculateTradeFigures } from '../../trades/fills';
import { calculateCharges } from '../../trades/tradeCharges';

export type TradeDraft = Draft<Trade>;

interface DraftContext {
  broker: Trade['broker'];
  brokerPlan: BrokerPlan | null;
  /** For a trade that closes for the first time. */
  allocations: Allocation[];
}

/** A broker without a known tariff is priced at the user's own plan. */
export function createDraftContext(
  reader: JournalReader,
  broker: Trade['broker'],
  allocations: Allocation[],
): DraftContext {
  return { broker, brokerPlan: findBrokerPlan(broker) ?? getSettings(reader).brokerPlan, allocations };
}

function resolveAllocations(
  predecessors: readonly Trade[],
  isClosed: boolean,
  context: DraftContext,
): Trade['allocations'] {
  const keptAllocations = predecessors.find((trade) => trade.allocations?.length)?.allocations;
  if (keptAllocations || !isClosed) return keptAllocations ?? null;
  return predecessors.some((trade) => trade.allocations) ? [] : context.allocations;
}

/** Names the limit that the trade exceeds, for the user. */
export function findExceededLimit({ fills, notes, tags, charges }: TradeDraft): string | null {
  if (fills.length > MAX_FILL_COUNT) return `${formatInteger(MAX_FILL_COUNT)} fills`;
  if (notes.length > MAX_NOTES_LENGTH) return `${formatInteger(MAX_NOTES_LENGTH)} characters of notes`;
  if (tags.length > MAX_TAG_COUNT) return `${MAX_TAG_COUNT} tags`;
  return charges > MAX_AMOUNT_PAISE ? '1,000 crore rupees of charges' : null;
}

/** Builds the trade of `fills`, with everything that the user entered on its `predecessors`. */
export function buildTradeDraft(
  fileContract: Contract,
  { fills, predecessors }: Successor,
  context: DraftContext,
): TradeDraft {
  const [firstFill] = fills;
  const storedTrade = predecessors.find((trade) => trade.id === firstFill.id);
  const contract = storedTrade ?? fileContract;
  const { charges, chargesSource, chargeBreakdown } =
    storedTrade?.chargesSource === 'typed' ? storedTrade : calculateCharges(contract, fills, context.brokerPlan);
  const figures = calculateTradeFigures(fills, charges);
  return {
    id: firstFill.id,
    underlying: contract.underlying,
    instrumentType: contract.instrumentType,
    optionType: contract.optionType,
    strike: contract.strike,
    expiry: contract.expiry,
    charges,
    chargesSource,
    chargeBreakdown,
    fills,
    broker: context.broker,
    // It orders trades that have equal times, so it must be the same on every device.
    createdAt: firstFill.at + (firstFill.origin?.sequence ?? 0),
    notes: [...new Set(predecessors.map((trade) => trade.notes))].filter(Boolean).join('\n\n'),
    tags: [...new Set(predecessors.flatMap((trade) => trade.tags))],
    stopLoss: predecessors.find((trade) => trade.stopLoss !== null)?.stopLoss ?? null,
    spreadId: predecessors.find((trade) => trade.spreadId !== null)?.spreadId ?? null,
    allocations: resolveAllocations(predecessors, figures.status === 'closed', context),
    ...figures,
  };
}
