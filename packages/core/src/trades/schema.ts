import { z } from 'zod';

import { MAX_FILL_COUNT, MAX_QUANTITY, MAX_TAG_COUNT } from '../limits';
import { chargeBreakdownSchema, exchangeSchema } from '../marketData/schema';
import {
  baseRecordSchema,
  dateSchema,
  idSchema,
  nameSchema,
  notesSchema,
  paiseSchema,
  percentSchema,
  timeMsSchema,
} from '../records/fields';
import { fillOriginSchema } from '../tradebook/schema';

export const instrumentTypeSchema = z.enum(['index_option', 'index_future', 'stock_option', 'stock_future', 'stock']);
export const optionTypeSchema = z.enum(['CE', 'PE']);
const sideSchema = z.enum(['long', 'short']);

/** Rupees with at most two decimals. Convert to paise before any arithmetic. */
const priceSchema = z.number().min(0);

const fillSchema = z.object({
  id: z.string().min(1).max(200),
  side: z.enum(['buy', 'sell']),
  qty: z.int().min(1).max(MAX_QUANTITY),
  /** Quantity × price, in paise. */
  value: paiseSchema,
  at: timeMsSchema,
  /** False when the source file gives only the date. */
  hasTime: z.boolean(),
  orderId: z.string().max(60).nullable(),
  exchange: exchangeSchema.nullable(),
  source: z.enum(['manual', 'import', 'settlement']),
  origin: fillOriginSchema.nullable(),
});

const allocationSchema = z.object({ goalId: idSchema, allocPct: percentSchema });

export const tradeSchema = baseRecordSchema.extend({
  underlying: nameSchema,
  instrumentType: instrumentTypeSchema,
  optionType: optionTypeSchema.nullable(),
  strike: priceSchema.nullable(),
  expiry: dateSchema.nullable(),
  side: sideSchema,
  qty: z.int().min(1),
  entryPrice: priceSchema,
  exitPrice: priceSchema.nullable(),
  entryAt: timeMsSchema,
  exitAt: timeMsSchema.nullable(),
  stopLoss: priceSchema.nullable(),
  charges: paiseSchema,
  pnl: z.int().nullable(),
  status: z.enum(['open', 'closed']),
  tags: z.array(nameSchema).max(MAX_TAG_COUNT),
  notes: notesSchema,
  /** In execution order. The position is zero before the first fill and, once closed, after the last. */
  fills: z.array(fillSchema).min(1).max(MAX_FILL_COUNT),
  createdAt: timeMsSchema,
  spreadId: idSchema.nullable(),
  /** Null until the trade first closes, and constant from then on. */
  allocations: z.array(allocationSchema).nullable(),
  broker: nameSchema.nullable(),
  /** Null when no charges were typed and no broker was chosen. */
  chargesSource: z.enum(['typed', 'estimated', 'imported']).nullable(),
  chargeBreakdown: chargeBreakdownSchema.nullable(),
});

export type Trade = z.infer<typeof tradeSchema>;
export type Fill = z.infer<typeof fillSchema>;
export type Allocation = z.infer<typeof allocationSchema>;
export type InstrumentType = z.infer<typeof instrumentTypeSchema>;
export type Side = z.infer<typeof sideSchema>;
export type Contract = Pick<Trade, 'underlying' | 'instrumentType' | 'optionType' | 'strike' | 'expiry'>;
