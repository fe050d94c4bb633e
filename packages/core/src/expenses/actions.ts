import type { Transaction } from '../storage/transaction';
import type { ExpenseValues } from './forms';

import { createId } from '../records/fields';

/** An expense that stops recurring keeps its series, so that its month still counts as logged. */
export function saveExpense(transaction: Transaction, values: ExpenseValues, id = createId()): void {
  const seriesId = transaction.getRecord('expenses', id)?.seriesId ?? (values.recurring ? id : null);
  transaction.putRecord('expenses', { id, ...values, seriesId });
}
