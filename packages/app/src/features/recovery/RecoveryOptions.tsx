import type { ReactNode } from 'react';

import { useSetAtom } from 'jotai';
import DatabaseZap from 'lucide-react-native/icons/database-zap';

import { CorruptStorageError, NewerFormatError } from '@niyam/core/storage/errors';
import { quarantineEntries } from '@niyam/core/storage/recovery';

import { useRunAction } from '../../state/actions';
import { useConfirmation } from '../../state/feedback';
import { useServices } from '../../state/store';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ExportRawDataButton } from './ExportRawDataButton';
import { loadJournalAtom } from './loadJournal';

function describeLoadError(error: unknown): { title: string; hint: string } {
  if (error instanceof NewerFormatError) {
    return {
      title: 'Update Niyam to open this journal',
      hint: 'It was saved by a newer version of the app. Nothing in it has been changed.',
    };
  }
  if (error instanceof CorruptStorageError) {
    return {
      title: 'Part of your journal can’t be read',
      hint: 'Nothing has been changed or deleted. Export a copy first, then try again or open the rest.',
    };
  }
  return {
    title: 'Your journal didn’t open',
    hint: 'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
  };
}

export function RecoveryOptions({ error }: { error: unknown }): ReactNode {
  const { storage, clock } = useServices();
  const loadJournal = useSetAtom(loadJournalAtom);
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();

  async function loadWithoutKeys(corruptKeys: string[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Open the rest of your journal?',
      message:
        'The damaged part is set aside on this phone, and its entries will be missing. Sync or a backup can bring them back.',
      confirmLabel: 'Continue',
    });
    if (!isConfirmed) return;
    await quarantineEntries(storage, corruptKeys, clock.getTime());
    await loadJournal();
  }

  return (
    <EmptyState icon={DatabaseZap} iconColor="warning" {...describeLoadError(error)}>
      <Button label="Try again" onPress={() => runAction(loadJournal)} />
      <ExportRawDataButton />
      {error instanceof CorruptStorageError && (
        <Button
          label="Open the rest"
          variant="secondary"
          onPress={() => runAction(() => loadWithoutKeys(error.keys))}
        />
      )}
    </EmptyState>
  );
}
