import { atom } from 'jotai';

import { MAX_BACKUP_MEGABYTES } from '@niyam/core/backup/format';
import { serializeBackup } from '@niyam/core/backup/serializeBackup';
import { UserFacingError } from '@niyam/core/errors';
import { getIstDate } from '@niyam/core/time/ist';

import { toastAtom } from './feedback';
import { recordStoreAtom, servicesAtom } from './store';

function throwExportError(cause: unknown): never {
  throw new UserFacingError('Couldn’t create the backup. Free up some space on your phone and try again.', { cause });
}

/** Opens the share sheet with the whole journal as JSON. A dismissed sheet does not count as an export. */
export const exportBackupAtom = atom(null, async (get, set): Promise<void> => {
  const { files, clock } = get(servicesAtom);
  const store = get(recordStoreAtom);
  const nowMs = clock.getTime();
  const { json, isRestorable } = serializeBackup(store, nowMs);
  const file = { name: `niyam-backup-${getIstDate(nowMs)}.json`, mimeType: 'application/json', content: json };
  if (!(await files.shareFile(file).catch(throwExportError))) return;
  if (!isRestorable) {
    throw new UserFacingError(
      `Your data was exported, but Niyam can’t restore a file over ${MAX_BACKUP_MEGABYTES} MB.`,
    );
  }
  await store.runTransaction((transaction) => transaction.updateDeviceState({ lastExportAt: nowMs }));
  set(toastAtom, { message: 'Backup exported' });
});
