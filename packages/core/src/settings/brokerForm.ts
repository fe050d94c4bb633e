import type { BrokerPlan } from '../marketData/schema';

import { z } from 'zod';

import { formatAmountInput } from '../currency/format';
import { createDependentSchema, unusedField } from '../forms/dependentSchema';
import { amountField } from '../forms/fields';
import { BROKER_LABELS } from '../marketData/brokers';
import { brokerPlanSchema } from '../marketData/schema';

export const BROKER_CHOICE_LABELS = { none: 'No broker', ...BROKER_LABELS };

export interface BrokerFormInput {
  broker: keyof typeof BROKER_CHOICE_LABELS;
  brokeragePerOrder: string;
  dpCharge: string;
}

const DEFAULT_CUSTOM_PLAN = { brokeragePerOrder: 20_00, dpCharge: 15_00 };
const feeField = amountField.refine((paise) => paise <= 1_00_000_00, 'The limit is 1 lakh rupees');

export const brokerFormSchema = createDependentSchema(({ broker }: BrokerFormInput): z.ZodType<BrokerPlan | null> => {
  if (broker === 'custom')
    return z.object({ broker: z.literal(broker), brokeragePerOrder: feeField, dpCharge: feeField });
  return broker === 'none' ? unusedField : brokerPlanSchema;
}).transform((brokerPlan) => ({ brokerPlan }));

export function createBrokerInput(plan: BrokerPlan | null): BrokerFormInput {
  const { brokeragePerOrder, dpCharge } = plan?.broker === 'custom' ? plan : DEFAULT_CUSTOM_PLAN;
  return {
    broker: plan?.broker ?? 'none',
    brokeragePerOrder: formatAmountInput(brokeragePerOrder),
    dpCharge: formatAmountInput(dpCharge),
  };
}
