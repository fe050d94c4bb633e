/** Values that the trade form fills in when another field changes. */
import type { StockLotSizes } from '../lotSize';
import type { InstrumentType } from '../schema';
import type { TradeFormInput } from './tradeFormSchema';

import { isIndex } from '../../marketData/indices';
import { parseSymbol } from '../../marketData/symbols';
import { getIstDate } from '../../time/ist';
import { isFuture } from '../contract';
import { findLotSize } from '../lotSize';
import { findNearestExpiry } from './tradeFormInput';
import { createTradeTimeField, formatTradeTimeInput } from './tradeTime';

type Suggestions = Partial<TradeFormInput>;

export function suggestInstrumentType(underlying: string, currentType: InstrumentType): InstrumentType {
  if (isIndex(underlying)) return isFuture(currentType) ? 'index_future' : 'index_option';
  return currentType.startsWith('index') ? 'stock' : currentType;
}

/** The contract fields that `text` names, if it is an option or futures symbol. */
export function suggestFromSymbol(text: string, entryDate: string): Suggestions | null {
  const contract = parseSymbol(text, entryDate);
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

/** Now, but never before the entry. A trade that is being logged for an earlier day exits at its entry time. */
export function suggestExitTime(input: TradeFormInput, nowMs: number, isNewTrade: boolean): Suggestions {
  const entryAt = createTradeTimeField(input.entryDate).safeParse(input.entryTime).data ?? nowMs;
  const isBackdated = isNewTrade && input.entryDate < getIstDate(nowMs);
  const { date, time } = formatTradeTimeInput(isBackdated ? entryAt : Math.max(entryAt, nowMs));
  const isExitDateChosen = input.exitDate !== input.entryDate;
  return { exitDate: isExitDateChosen ? input.exitDate : date, exitTime: time };
}
