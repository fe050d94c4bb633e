import type { ReactNode } from 'react';
import type { Backup } from '@niyam/core/backup/parseBackup';

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { BackupError } from '@niyam/core/backup/format';
import { assertBackupSize, parseBackup } from '@niyam/core/backup/parseBackup';

import { useServices } from '../../state/store';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { RestorePreview } from './RestorePreview';

const READ_ERROR_MESSAGE = 'This file couldn’t be opened. Save it to this phone and try again. Nothing was changed.';

type FileState =
  { status: 'idle' | 'reading' } | { status: 'failed'; message: string } | { status: 'parsed'; backup: Backup };

export function RestoreScreen(): ReactNode {
  const { files } = useServices();
  const [state, setState] = useState<FileState>({ status: 'idle' });

  async function readBackup(): Promise<FileState> {
    try {
      const file = await files.pickFile();
      if (!file) return state;
      assertBackupSize(file.sizeBytes);
      return { status: 'parsed', backup: parseBackup(await file.readText()) };
    } catch (error) {
      return { status: 'failed', message: error instanceof BackupError ? error.message : READ_ERROR_MESSAGE };
    }
  }

  function chooseFile(): void {
    setState({ status: 'reading' });
    void readBackup().then(setState);
  }

  if (state.status === 'parsed') return <RestorePreview backup={state.backup} onChooseFile={chooseFile} />;
  return (
    <Screen title="Restore a backup">
      {state.status === 'reading' && <LoadingState message="Reading your backup" />}
      {state.status === 'idle' && (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring your journal back"
          hint="Choose a file that Niyam exported. You’ll see what it adds first, and nothing on this phone is removed."
        >
          <Button label="Choose backup file" onPress={chooseFile} />
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <EmptyState icon={FileX} iconColor="loss" title="Can’t restore this file" hint={state.message}>
          <Button label="Choose another file" onPress={chooseFile} />
        </EmptyState>
      )}
    </Screen>
  );
}
