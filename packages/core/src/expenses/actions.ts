import type { Transaction } from '../storage/transaction';
import type { DueBill } from './dueBills';
import type { ExpenseValues } from './forms';

import { createId } from '../records/fields';

/** An expense that stops recurring keeps its series, so that its month still counts as logged. */
export function saveExpense(transaction: Transaction, values: ExpenseValues, id = createId()): void {
  const seriesId = transaction.getRecord('expenses', id)?.seriesId ?? (values.recurring ? id : null);
  transaction.putRecord('expenses', { id, ...values, seriesId });
}

/** `values` replace the previous month's, as for a bill whose amount varies. */
export function logDueBill(transaction: Transaction, { expense }: DueBill, values?: ExpenseValues): void {
  transaction.putRecord('expenses', { ...expense, ...values });
}

export function endBillSeries(transaction: Transaction, { previousExpense }: DueBill): void {
  transaction.putRecord('expenses', { ...previousExpense, recurring: false });
}
