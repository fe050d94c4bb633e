import type { ReactNode } from 'react';
import type { ImportReceipt } from '@niyam/core/tradebook/applyImport';

import { useAtomValue } from 'jotai';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { canUndoImport, undoImport } from '@niyam/core/tradebook/applyImport';

import { useRunAction } from '../../state/actions';
import { tradesAtom } from '../../state/collections';
import { useConfirmation, useToast } from '../../state/feedback';
import { useRecordStore } from '../../state/store';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { lastReceiptAtom } from './lastReceipt';

const UNDO_CONFIRMATION = {
  title: 'Undo this import?',
  message: 'Your trades go back to how they were before it.',
  confirmLabel: 'Undo import',
  isDestructive: true,
};

export function UndoImportCard({ onUndone }: { onUndone?: () => void }): ReactNode {
  const store = useRecordStore();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const trades = useAtomValue(tradesAtom);
  const lastReceipt = useAtomValue(lastReceiptAtom);

  async function confirmUndo(receipt: ImportReceipt): Promise<void> {
    if (!(await requestConfirmation(UNDO_CONFIRMATION))) return;
    await store.runTransaction((transaction) => undoImport(transaction, receipt));
    showToast({ message: 'Import undone' });
    onUndone?.();
  }

  if (!lastReceipt || !canUndoImport(trades, lastReceipt)) return null;
  return (
    <ListCard>
      <ListRow
        icon={Undo2}
        iconColor="warning"
        title="Undo the last import"
        subtitle="Until a trade changes or Niyam restarts"
        hasChevron
        onPress={() => runAction(() => confirmUndo(lastReceipt))}
      />
    </ListCard>
  );
}
