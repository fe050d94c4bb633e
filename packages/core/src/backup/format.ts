import { UserFacingError } from '../errors';

/** The value of a backup's first key, `app`. It identifies a backup even when the rest of the file is cut off. */
export const BACKUP_APP_ID = 'niyam';
export const MAX_BACKUP_MEGABYTES = 120;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 2 ** 20;

/** A file that cannot be restored. `reason` is a sentence for the user. */
export class BackupError extends UserFacingError {
  override name = 'BackupError';

  constructor(reason: string) {
    super(`${reason} Nothing was changed.`);
  }
}
