/** Values that the trade form fills in when another field changes. */
import type { StockLotSizes } from '../lotSize';
import type { InstrumentType } from '../schema';
import type { TradeFormInput } from './tradeFormSchema';

import { listUpcomingExpiries } from '../../marketData/expiries';
import { isIndex } from '../../marketData/indices';
import { parseSymbol } from '../../marketData/symbols';
import { getIstDate } from '../../time/ist';
import { isFuture, isOption } from '../contract';
import { findLotSize } from '../lotSize';
import { normalizeUnderlying } from './tradeFields';
import { findNearestExpiry } from './tradeFormInput';
import { createTradeTimeField, formatTradeTimeInput } from './tradeTime';

type Suggestions = Partial<TradeFormInput>;

const LISTED_EXPIRY_COUNT = 15;

/** The instrument for a new `underlying`. A future or option that the user chose stays a future or option. */
export function suggestInstrumentType(
  underlying: string,
  { chosenType, lastTradedType }: { chosenType?: InstrumentType; lastTradedType?: InstrumentType },
): InstrumentType {
  const kind = isIndex(underlying) ? 'index' : 'stock';
  if (chosenType && isFuture(chosenType)) return `${kind}_future`;
  if (chosenType && isOption(chosenType)) return `${kind}_option`;
  if (kind === 'index') return lastTradedType ?? 'index_option';
  return chosenType ?? lastTradedType ?? 'stock';
}

/** `chosenExpiry` if the contract in `input` has it, and otherwise that contract's nearest expiry. */
export function suggestExpiry(input: TradeFormInput, chosenExpiry?: string | null): string | null {
  const expiries = listUpcomingExpiries(input, input.entryDate, LISTED_EXPIRY_COUNT);
  return expiries.find((expiry) => expiry === chosenExpiry) ?? expiries[0] ?? null;
}

/** "RELIANCE FUT" is a whole symbol, but the user may still be typing "FUTURES". */
export function isSymbolPrefix(text: string): boolean {
  return / FUT(URE)?$/i.test(text);
}

/** The contract fields that `text` names, if it is an option or futures symbol. */
export function suggestFromSymbol(text: string, entryDate: string): Suggestions | null {
  const contract = parseSymbol(normalizeUnderlying(text), entryDate);
  if (!contract || contract.instrumentType === 'stock') return null;
  return {
    underlying: contract.underlying,
    instrumentType: contract.instrumentType,
    optionType: contract.optionType ?? 'CE',
    strike: String(contract.strike ?? ''),
    expiry: contract.expiry ?? findNearestExpiry(contract, entryDate),
  };
}

/** The contract's lot size, and one lot unless the quantity is already a whole number of them. */
export function suggestSize(input: TradeFormInput, stockLotSizes: StockLotSizes): Suggestions {
  const lotSize = findLotSize(input, stockLotSizes);
  const isWholeLots = lotSize !== null && Number(input.qty) > 0 && Number(input.qty) % lotSize === 0;
  return { lotSize: String(lotSize ?? ''), qty: isWholeLots ? input.qty : String(lotSize ?? '') };
}

/**
 * Now, but never before the entry. A trade that is being logged for an earlier day exits at its entry time, and a new
 * leg at `linkedExitAt`, the exit of the leg before it.
 */
export function suggestExitTime(
  input: TradeFormInput,
  nowMs: number,
  isNewTrade: boolean,
  linkedExitAt: number | null = null,
): Suggestions {
  const entryAt = createTradeTimeField(input.entryDate).safeParse(input.entryTime).data;
  if (entryAt === undefined) return {};
  const isBackdated = isNewTrade && input.entryDate < getIstDate(nowMs);
  const { date, time } = formatTradeTimeInput(Math.max(entryAt, linkedExitAt ?? (isBackdated ? entryAt : nowMs)));
  const isExitDateChosen = input.exitDate !== input.entryDate;
  return { exitDate: isExitDateChosen ? input.exitDate : date, exitTime: time };
}
