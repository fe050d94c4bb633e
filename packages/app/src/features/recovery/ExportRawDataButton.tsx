import type { ReactNode } from 'react';

import { exportRawEntries } from '@niyam/core/storage/recovery';

import { useRunAction } from '../../state/actions';
import { useServices } from '../../state/store';
import { Button } from '../../ui/Button';

export function ExportRawDataButton(): ReactNode {
  const { storage, files, deviceAuthentication } = useServices();
  const runAction = useRunAction();

  async function exportRawData(): Promise<void> {
    // The app lock setting may be unreadable here, so the export always asks for the phone's owner.
    if ((await deviceAuthentication.authenticateOwner()) === 'rejected') return;
    await files.shareFile({
      name: 'niyam-raw-data.json',
      mimeType: 'application/json',
      content: await exportRawEntries(storage),
    });
  }

  return <Button label="Export raw data" variant="secondary" onPress={() => runAction(exportRawData)} />;
}
