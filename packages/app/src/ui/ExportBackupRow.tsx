import type { ReactNode } from 'react';
import type { ListRowProps } from './ListRow';

import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { useRunAction } from '../state/actions';
import { exportBackupAtom } from '../state/backup';
import { waitForPaint } from '../state/waitForPaint';
import { ListRow } from './ListRow';

/** A row that exports the journal, and says so in place of its subtitle meanwhile. */
export function ExportBackupRow({ subtitle, ...rowProps }: ListRowProps): ReactNode {
  const exportBackup = useSetAtom(exportBackupAtom);
  const runAction = useRunAction();
  const [isExporting, setIsExporting] = useState(false);

  async function exportWithProgress(): Promise<void> {
    setIsExporting(true);
    await waitForPaint();
    await exportBackup().finally(() => setIsExporting(false));
  }

  return (
    <ListRow
      {...rowProps}
      subtitle={isExporting ? 'Preparing your backup…' : subtitle}
      disabled={isExporting}
      onPress={() => runAction(exportWithProgress)}
    />
  );
}
