import type { CollectionName, LiveRecord } from '@niyam/core/records/collections';
import type { Transaction } from '@niyam/core/storage/transaction';

import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { getErrorMessage, toastAtom, useConfirmation, useToast } from './feedback';
import { recordStoreAtom, useRecordStore } from './store';

const runActionAtom = atom(null, (_get, set, action: () => Promise<unknown>): void => {
  action().catch((error: unknown) => set(toastAtom, { message: getErrorMessage(error), isError: true }));
});

const commitActionAtom = atom(null, (get, set, action: (transaction: Transaction) => void): void => {
  set(runActionAtom, () => get(recordStoreAtom).runTransaction(action));
});

/** Starts asynchronous work from an event handler, and shows its failure in a toast. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  return useSetAtom(runActionAtom);
}

/** Runs one transaction from an event handler, and shows its failure in a toast. */
export function useCommitAction(): (action: (transaction: Transaction) => void) => void {
  return useSetAtom(commitActionAtom);
}

interface DeleteRequest<Name extends CollectionName> {
  collection: Name;
  records: readonly LiveRecord<Name>[];
  title: string;
  message: string;
  toastMessage: string;
  /** Defaults to a plain tombstone. */
  deleteRecord?: (transaction: Transaction, record: LiveRecord<Name>) => void;
  /** Defaults to saving the record as it was. */
  restoreRecord?: (transaction: Transaction, record: LiveRecord<Name>) => void;
  onDeleted?: () => void;
}

/** Asks for confirmation, deletes the records in one write, and offers Undo in a toast. */
export function useDeleteWithUndo(): <Name extends CollectionName>(request: DeleteRequest<Name>) => void {
  const store = useRecordStore();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runAction = useRunAction();
  const commitAction = useCommitAction();

  return useCallback(
    ({
      collection,
      records,
      title,
      message,
      toastMessage,
      deleteRecord = (transaction, record): void => transaction.deleteRecord(collection, record.id),
      restoreRecord = (transaction, record): void => void transaction.putRecord(collection, record),
      onDeleted,
    }) => {
      function undoDelete(): void {
        commitAction((transaction) => records.forEach((record) => restoreRecord(transaction, record)));
      }

      runAction(async () => {
        if (!(await requestConfirmation({ title, message, confirmLabel: 'Delete', isDestructive: true }))) return;
        await store.runTransaction((transaction) => records.forEach((record) => deleteRecord(transaction, record)));
        onDeleted?.();
        showToast({ message: toastMessage, action: { label: 'Undo', onPress: undoDelete } });
      });
    },
    [commitAction, requestConfirmation, runAction, showToast, store],
  );
}
