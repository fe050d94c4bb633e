import type { TradeEdit } from '../applyTradeEdit';
import type { Contract, Fill, InstrumentType, Side, Trade } from '../schema';

import { z } from 'zod';

import { createDependentSchema, unusedField } from '../../forms/dependentSchema';
import { createNameField, createOptionalField, notesField } from '../../forms/fields';
import { MAX_TAG_COUNT } from '../../limits';
import { isIndex } from '../../marketData/indices';
import { isOption } from '../contract';
import { createManualFill, ENTRY_SIDES, EXIT_SIDES, findFillError, getSettlementTimeMs } from '../manualFills';
import { instrumentTypeSchema, optionTypeSchema } from '../schema';
import {
  chargesField,
  createPriceField,
  normalizeUnderlying,
  quantityField,
  stopLossField,
  strikeField,
  tagField,
} from './tradeFields';
import { createTradeTimeField } from './tradeTime';

export interface TradeFormInput {
  underlying: string;
  instrumentType: InstrumentType;
  optionType: 'CE' | 'PE';
  strike: string;
  expiry: string | null;
  lotSize: string;
  side: Side;
  qty: string;
  entryPrice: string;
  entryDate: string;
  entryTime: string;
  exitPrice: string;
  exitDate: string;
  exitTime: string;
  isExpiredWorthless: boolean;
  stopLoss: string;
  typedCharges: string;
  tags: string[];
  notes: string;
}

export interface TradeFormValues extends Omit<TradeEdit, 'id' | 'spreadId'> {
  lotSize: number | null;
}

export function isWorthlessExpiry(fill: Fill | undefined): boolean {
  return fill?.source === 'settlement' && fill.value === 0;
}

/** Whether the form's one entry and one exit can represent `trade`. Other trades' fills are edited one by one. */
export function hasSimpleFills({ fills, status }: Trade): boolean {
  return (
    fills.length === (status === 'open' ? 1 : 2) &&
    fills.every((fill) => fill.source === 'manual' || isWorthlessExpiry(fill))
  );
}

/** Index lot sizes ship with the app; the user types a stock derivative's. */
export function needsTypedLotSize({
  underlying,
  instrumentType,
}: Pick<Contract, 'underlying' | 'instrumentType'>): boolean {
  return instrumentType !== 'stock' && !instrumentType.startsWith('index') && !isIndex(normalizeUnderlying(underlying));
}

function createContractSchema(input: TradeFormInput): z.ZodType<Contract & Pick<TradeFormValues, 'lotSize'>> {
  const schema = z.object({
    underlying: z.string().transform(normalizeUnderlying).pipe(createNameField('Enter the index or stock')),
    instrumentType: instrumentTypeSchema,
    optionType: unusedField,
    strike: unusedField,
    expiry: input.instrumentType === 'stock' ? unusedField : z.string().nullable(),
    lotSize: needsTypedLotSize(input) ? createOptionalField(quantityField) : unusedField,
  });
  if (!isOption(input.instrumentType)) return schema;
  return schema.extend({
    optionType: optionTypeSchema,
    strike: strikeField,
    expiry: z.string('Choose the expiry'),
  });
}

export function createExecutionSchema(
  input: TradeFormInput,
  originalFills: readonly Fill[],
): z.ZodType<{ fills: Fill[] }> {
  const { side, expiry } = input;
  const isWorthless = input.isExpiredWorthless && isOption(input.instrumentType);
  const hasTypedExit = !isWorthless && (input.exitPrice + input.exitTime).trim() !== '';

  function createExitFill(qty: number, pricePaise: number, at: number): Fill {
    return {
      ...createManualFill({ side: EXIT_SIDES[side], qty, pricePaise, at }, originalFills[1]),
      source: isWorthless ? 'settlement' : 'manual',
    };
  }

  return z
    .object({
      qty: quantityField,
      entryPrice: createPriceField('Enter the entry price'),
      entryTime: createTradeTimeField(input.entryDate),
      exitPrice: hasTypedExit ? createPriceField('Enter the exit price, or clear the exit time') : unusedField,
      exitTime: hasTypedExit ? createTradeTimeField(input.exitDate) : unusedField,
    })
    .transform(({ qty, entryPrice, entryTime, exitPrice, exitTime }, context) => {
      const fills = [
        createManualFill({ side: ENTRY_SIDES[side], qty, pricePaise: entryPrice, at: entryTime }, originalFills[0]),
      ];
      if (isWorthless && expiry) fills.push(createExitFill(qty, 0, getSettlementTimeMs(expiry, entryTime)));
      if (exitPrice !== null && exitTime !== null) fills.push(createExitFill(qty, exitPrice, exitTime));

      const error = findFillError(
        fills.sort((left, right) => left.at - right.at),
        side,
      );
      if (error)
        context.addIssue({
          code: 'custom',
          path: [error.field === 'time' ? 'exitTime' : 'qty'],
          message: error.message,
        });
      return { fills };
    });
}

const annotationSchema = z.object({
  stopLoss: stopLossField,
  typedCharges: chargesField,
  tags: z.array(tagField).max(MAX_TAG_COUNT, `The limit is ${MAX_TAG_COUNT} tags`),
  notes: notesField,
});

/** `trade` is the trade being edited, if any. */
export function createTradeFormSchema(trade?: Trade): z.ZodType<TradeFormValues, TradeFormInput> {
  return createDependentSchema((input: TradeFormInput) => {
    const executionSchema =
      trade && !hasSimpleFills(trade)
        ? z.unknown().transform(() => ({ fills: trade.fills }))
        : createExecutionSchema(input, trade?.fills ?? []);
    return createContractSchema(input).and(executionSchema).and(annotationSchema);
  });
}
