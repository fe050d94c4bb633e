import type { ReactNode } from 'react';

import { useSetAtom } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { eraseLocalDataAtom } from '../../state/erase';
import { ListCard } from '../../ui/Card';
import { TypedConfirmationDialog } from '../../ui/dialog/TypedConfirmationDialog';
import { ExportBackupRow } from '../../ui/ExportBackupRow';
import { ListRow } from '../../ui/ListRow';

/** Export and erase, for a journal that can no longer sync with its account. */
export function LocalJournalOptions(): ReactNode {
  const eraseLocalData = useSetAtom(eraseLocalDataAtom);
  const [isEraseDialogOpen, setIsEraseDialogOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ExportBackupRow
          icon={Download}
          iconColor="long"
          title="Export this journal"
          subtitle="Restore it later, into any account"
          hasChevron
        />
        <ListRow
          icon={Trash}
          iconColor="loss"
          title="Erase this journal"
          titleColor="loss"
          subtitle="Start afresh on this phone"
          hasChevron
          onPress={() => setIsEraseDialogOpen(true)}
        />
      </ListCard>
      <TypedConfirmationDialog
        title="Erase this journal?"
        isOpen={isEraseDialogOpen}
        onClose={() => setIsEraseDialogOpen(false)}
        message="Every trade, goal, expense and setting is removed from this phone. Whatever you haven’t exported or synced is gone for good."
        confirmLabel="Erase everything"
        onConfirm={eraseLocalData}
      />
    </>
  );
}
