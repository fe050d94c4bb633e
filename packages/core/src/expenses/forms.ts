import { z } from 'zod';

import { formatAmountInput } from '../currency/format';
import { createNameField, notesField, positiveAmountField } from '../forms/fields';
import { expenseCategorySchema, expenseSchema } from './schema';

export const expenseFormSchema = expenseSchema.pick({ date: true, recurring: true }).extend({
  amount: positiveAmountField,
  categoryId: z.string().min(1, 'Choose a category'),
  note: notesField,
});

export const categoryFormSchema = expenseCategorySchema
  .pick({ icon: true })
  .extend({ name: createNameField('Give the category a name') });

type ExpenseFields = z.input<typeof expenseFormSchema>;
export type ExpenseValues = z.output<typeof expenseFormSchema>;
export type CategoryValues = z.output<typeof categoryFormSchema>;

export function createExpenseFields(date: string): ExpenseFields {
  return { amount: '', categoryId: '', date, note: '', recurring: false };
}

export function convertToExpenseFields({ amount, categoryId, date, note, recurring }: ExpenseValues): ExpenseFields {
  return { amount: formatAmountInput(amount), categoryId, date, note, recurring };
}
