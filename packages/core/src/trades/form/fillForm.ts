import type { Fill, Trade } from '../schema';

import { z } from 'zod';

import { createDependentSchema } from '../../forms/dependentSchema';
import { amountField } from '../../forms/fields';
import { createSettlementFill, upsertFill } from '../actions';
import { calculateAveragePrice, calculateOpenQuantity } from '../fills';
import {
  createManualFill,
  ENTRY_SIDES,
  EXIT_SIDES,
  findFillError,
  getSettlementTimeMs,
  isSameMinute,
} from '../manualFills';
import { isExpiredOpenTrade } from '../openPositions';
import { formatChargesInput } from '../tradeCharges';
import { chargesField, createPriceField, quantityField } from './tradeFields';
import { createTradeTimeField, formatTradeTimeInput } from './tradeTime';

export type NewFillKind = 'close' | 'closePart' | 'add' | 'settle';

/** The kind of fill to add, or the fill to edit. */
export type FillFormSubject = NewFillKind | Fill;

export interface FillFormInput {
  qty: string;
  price: string;
  date: string;
  time: string;
  isExpiredWorthless: boolean;
  typedCharges: string;
}

export interface FillFormValues {
  fill: Fill;
  typedCharges: number | null;
}

const priceField = createPriceField('Enter the price');

function suggestQuantity(kind: NewFillKind, openQty: number, lotSize: number): number {
  if (kind === 'add') return lotSize;
  if (kind === 'closePart') return Math.min(openQty, Math.max(1, Math.floor(openQty / lotSize / 2)) * lotSize);
  return openQty;
}

/** Now, but neither before the last fill of `trade` nor after its expiry. */
export function suggestFillTime(trade: Trade, nowMs: number): number {
  const lastFillTimeMs = trade.fills.at(-1)?.at ?? trade.entryAt;
  if (trade.expiry && isExpiredOpenTrade(trade, nowMs)) return getSettlementTimeMs(trade.expiry, lastFillTimeMs);
  return Math.max(nowMs, lastFillTimeMs);
}

export function createFillInput(
  trade: Trade,
  subject: FillFormSubject,
  lotSize: number | null,
  nowMs: number,
): FillFormInput {
  const commonInput = { isExpiredWorthless: false, typedCharges: formatChargesInput(trade) };
  if (typeof subject !== 'string') {
    const price = calculateAveragePrice(subject.value, subject.qty).toFixed(2);
    return { qty: String(subject.qty), price, ...formatTradeTimeInput(subject.at), ...commonInput };
  }
  const qty = suggestQuantity(subject, calculateOpenQuantity(trade.fills), lotSize ?? 1);
  return { qty: String(qty), price: '', ...formatTradeTimeInput(suggestFillTime(trade, nowMs)), ...commonInput };
}

export function createFill(
  trade: Trade,
  subject: FillFormSubject,
  qty: number,
  pricePaise: number,
  typedTimeMs: number,
): Fill {
  if (typeof subject !== 'string')
    return createManualFill({ side: subject.side, qty, pricePaise, at: typedTimeMs }, subject);
  if (subject === 'settle') return createSettlementFill(trade, pricePaise);
  // Imported fills have seconds and typed times do not, so a fill typed in the same minute goes after the last one.
  const lastFillTimeMs = trade.fills.at(-1)?.at ?? 0;
  const at = isSameMinute(typedTimeMs, lastFillTimeMs) ? lastFillTimeMs : typedTimeMs;
  return createManualFill({ side: (subject === 'add' ? ENTRY_SIDES : EXIT_SIDES)[trade.side], qty, pricePaise, at });
}

export function createFillFormSchema(trade: Trade, subject: FillFormSubject): z.ZodType<FillFormValues, FillFormInput> {
  const allowsZeroPrice = typeof subject !== 'string' && subject.value === 0;
  return createDependentSchema((input: FillFormInput): z.ZodType<FillFormValues> => {
    if (input.isExpiredWorthless) {
      return z
        .object({ typedCharges: chargesField })
        .transform(({ typedCharges }) => ({ fill: createSettlementFill(trade, 0), typedCharges }));
    }
    return z
      .object({
        qty: quantityField,
        price: allowsZeroPrice ? amountField : priceField,
        time: createTradeTimeField(input.date),
        typedCharges: chargesField,
      })
      .transform(({ qty, price, time, typedCharges }, context) => {
        const fill = createFill(trade, subject, qty, price, time);
        const error = findFillError(upsertFill(trade.fills, fill), trade.side);
        // The settlement form shows only the price field.
        if (error)
          context.addIssue({
            code: 'custom',
            path: [subject === 'settle' ? 'price' : error.field],
            message: error.message,
          });
        return { fill, typedCharges };
      });
  });
}
