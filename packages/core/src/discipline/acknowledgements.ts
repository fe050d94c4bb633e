import type { Transaction } from '../storage/transaction';
import type { Flag } from './flags';

export function acknowledgeFlags(transaction: Transaction, flags: readonly Flag[]): void {
  for (const { id } of flags) transaction.putRecord('flagAcknowledgements', { id });
}

export function reopenFlags(transaction: Transaction, flags: readonly Flag[]): void {
  for (const { id } of flags) transaction.deleteRecord('flagAcknowledgements', id);
}
