import type { UnzipFile } from 'fflate';
import type { ProgressReporter } from '../progress';

import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';

import { UserFacingError } from '../../errors';
import { checkDeclaredRowCount, checkSheetRowCount } from './sheetRowLimit';
import { createFileTypeError, createLimitError, MEGABYTE } from './table';

const MAX_UNZIPPED_MEGABYTES = 100;
/** Deflate expands at most about 1,000 times, so one chunk yields at most 8 MB. */
const CHUNK_BYTES = 2 ** 13;
export const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/i;

/** Each entry's content by path, with one character for each byte. */
export type ZipEntries = Map<string, string>;

export function checkUnzippedSize(byteCount: number): void {
  if (byteCount > MAX_UNZIPPED_MEGABYTES * MEGABYTE) throw createLimitError(`${MAX_UNZIPPED_MEGABYTES} MB unzipped`);
}

function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  let totalSize = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      totalSize += originalSize;
      checkUnzippedSize(totalSize);
      sizesByPath.set(name, originalSize);
      return false;
    },
  });
  return sizesByPath;
}

/** A declared size can be false, so inflation stops as soon as it is exceeded. */
function inflateEntry(file: UnzipFile, declaredSize: number, entries: ZipEntries): void {
  const content = new Uint8Array(declaredSize);
  let size = 0;
  file.ondata = (error, bytes, isFinal): void => {
    if (error) throw error;
    size += bytes.length;
    if (size > declaredSize || (isFinal && size < declaredSize)) throw createFileTypeError();
    content.set(bytes, size - bytes.length);
    if (size === bytes.length) checkDeclaredRowCount(bytes);
    if (!isFinal) return;
    if (SHEET_PATH_PATTERN.test(file.name)) checkSheetRowCount(content);
    entries.set(file.name, strFromU8(content, true));
  };
  file.start();
}

function convertZipErrors<Result>(readZip: () => Result): Result {
  try {
    return readZip();
  } catch (error) {
    throw error instanceof UserFacingError ? error : createFileTypeError();
  }
}

/** Unzips a workbook in a stream, because SheetJS inflates in one call and without a bound. */
export async function readZipEntries(bytes: Uint8Array, reportProgress: ProgressReporter): Promise<ZipEntries> {
  const declaredSizes = convertZipErrors(() => readDeclaredSizes(bytes));
  const entries: ZipEntries = new Map();
  const unzip = new Unzip((file) => {
    if (entries.has(file.name)) throw createFileTypeError();
    inflateEntry(file, declaredSizes.get(file.name) ?? 0, entries);
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await reportProgress(offset / bytes.length);
    const endOffset = offset + CHUNK_BYTES;
    convertZipErrors(() => unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length));
  }
  if ([...declaredSizes].some(([path, size]) => size > 0 && !entries.has(path))) throw createFileTypeError();
  return entries;
}
