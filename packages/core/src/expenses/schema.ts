import { z } from 'zod';

import { baseRecordSchema, dateSchema, idSchema, nameSchema, notesSchema, paiseSchema } from '../records/fields';

export const expenseCategorySchema = baseRecordSchema.extend({
  name: nameSchema,
  icon: nameSchema,
});

export const expenseSchema = baseRecordSchema.extend({
  categoryId: idSchema,
  amount: paiseSchema.positive(),
  date: dateSchema,
  note: notesSchema,
  recurring: z.boolean(),
  /** Shared by every month's occurrence of a recurring bill. */
  seriesId: idSchema.nullable(),
});

export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;
export type Expense = z.infer<typeof expenseSchema>;
