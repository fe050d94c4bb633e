import { z } from 'zod';

import { paiseSchema } from '../records/fields';

export const exchangeSchema = z.enum(['NSE', 'BSE']);

export const brokerPlanSchema = z.union([
  z.object({ broker: z.enum(['zerodha', 'groww', 'angelone', 'upstox', 'dhan', 'fyers']) }),
  z.object({ broker: z.literal('custom'), brokeragePerOrder: paiseSchema, dpCharge: paiseSchema }),
]);

export const chargeBreakdownSchema = z.object({
  brokerage: paiseSchema,
  stt: paiseSchema,
  /** Includes IPFT. */
  exchangeCharge: paiseSchema,
  sebiFee: paiseSchema,
  stampDuty: paiseSchema,
  gst: paiseSchema,
  dpCharge: paiseSchema,
});

export type Exchange = z.infer<typeof exchangeSchema>;
export type BrokerPlan = z.infer<typeof brokerPlanSchema>;
export type ChargeBreakdown = z.infer<typeof chargeBreakdownSchema>;
