import { UserFacingError } from '../errors';

/** The stored journal was written by a later release. It is left intact. */
export class NewerFormatError extends Error {
  override name = 'NewerFormatError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored format version ${storedVersion} is newer than supported version ${supportedVersion}`);
  }
}

/** The values under `keys` are missing or do not parse. */
export class CorruptStorageError extends Error {
  override name = 'CorruptStorageError';
  readonly keys: string[];

  constructor(keys: string[]) {
    super(`Stored values are missing or malformed: ${keys.join(', ')}`);
    this.keys = keys;
  }
}

export class StorageWriteError extends UserFacingError {
  override name = 'StorageWriteError';

  constructor(cause: unknown) {
    super('Couldn’t save, so nothing was changed. Free up some space on your phone and try again.', { cause });
  }
}
