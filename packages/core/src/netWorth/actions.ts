import type { Transaction } from '../storage/transaction';
import type { HoldingValues } from './forms';

import { createId } from '../records/fields';
import { refreshTodaySnapshot } from './snapshots';

/** A change of class between an asset and a loan moves the record to the other collection. */
export function saveHolding(transaction: Transaction, values: HoldingValues, id = createId()): void {
  const { class: holdingClass, ...fields } = values;
  if (holdingClass === 'loan') {
    transaction.deleteRecord('assets', id);
    transaction.putRecord('loans', { id, ...fields });
  } else {
    transaction.deleteRecord('loans', id);
    transaction.putRecord('assets', { id, class: holdingClass, ...fields });
  }
  refreshTodaySnapshot(transaction);
}

export function deleteHolding(transaction: Transaction, id: string): void {
  transaction.deleteRecord('assets', id);
  transaction.deleteRecord('loans', id);
  refreshTodaySnapshot(transaction);
}
