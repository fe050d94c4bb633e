import type { Holding, HoldingClass } from './holdings';

import { z } from 'zod';

import { formatAmountInput } from '../currency/format';
import { amountField, createNameField } from '../forms/fields';
import { dateSchema } from '../records/fields';
import { assetSchema } from './schema';

export const holdingFormSchema = z.object({
  class: z.enum([...assetSchema.shape.class.options, 'loan']),
  name: createNameField('Give it a name'),
  value: amountField,
  asOf: dateSchema,
});

type HoldingFields = z.input<typeof holdingFormSchema>;
export type HoldingValues = z.output<typeof holdingFormSchema>;

export function createHoldingFields(holdingClass: HoldingClass, today: string): HoldingFields {
  return { class: holdingClass, name: '', value: '', asOf: today };
}

export function convertToHoldingFields(holding: Holding): HoldingFields {
  return { class: holding.class, name: holding.name, value: formatAmountInput(holding.value), asOf: holding.asOf };
}
