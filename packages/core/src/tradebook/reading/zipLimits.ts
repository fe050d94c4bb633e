import type { UnzipFile } from 'fflate';
import type { ProgressReporter } from '../progress';

import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';

import { UserFacingError } from '../../errors';
import {
  createFileTypeError,
  createLimitError,
  createRowLimitError,
  EXCEL_ROW_COUNT,
  MAX_TABLE_ROW_COUNT,
  MEGABYTE,
} from './table';

const MAX_UNZIPPED_MEGABYTES = 100;
/** Deflate expands at most about 1,000 times, so one chunk yields at most 16 MB. */
const CHUNK_BYTES = 2 ** 14;
const SHEET_PREFIX_BYTES = 2_000;
const LAST_ROW_PATTERN = /<dimension ref="[A-Z]+\d+:[A-Z]+(\d+)"/;

function checkUnzippedSize(byteCount: number): void {
  if (byteCount > MAX_UNZIPPED_MEGABYTES * MEGABYTE) throw createLimitError(`${MAX_UNZIPPED_MEGABYTES} MB unzipped`);
}

function checkDeclaredRowCount(firstChunk: Uint8Array): void {
  const rowCount = Number(LAST_ROW_PATTERN.exec(strFromU8(firstChunk.subarray(0, SHEET_PREFIX_BYTES), true))?.[1]);
  if (rowCount > MAX_TABLE_ROW_COUNT && rowCount !== EXCEL_ROW_COUNT) throw createRowLimitError();
}

function checkDeclaredSize(bytes: Uint8Array): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      checkUnzippedSize((byteCount += originalSize));
      return false;
    },
  });
}

function createMeasuringUnzip(): Unzip {
  let byteCount = 0;

  function measureEntry(entry: UnzipFile): void {
    const entryStartByteCount = byteCount;
    entry.ondata = (error, chunk): void => {
      if (error) throw error;
      if (byteCount === entryStartByteCount) checkDeclaredRowCount(chunk);
      checkUnzippedSize((byteCount += chunk.length));
      if (byteCount - entryStartByteCount > (entry.originalSize ?? Infinity)) throw createFileTypeError();
    };
    checkUnzippedSize(byteCount + (entry.originalSize ?? 0));
    entry.start();
  }

  const unzip = new Unzip(measureEntry);
  unzip.register(UnzipInflate);
  return unzip;
}

function runZipStep(step: () => void): void {
  try {
    step();
  } catch (error) {
    throw error instanceof UserFacingError ? error : createFileTypeError();
  }
}

/** SheetJS inflates without a bound and the declared sizes can be false, so the entries are first measured in a stream. */
export async function checkZipLimits(bytes: Uint8Array, reportProgress: ProgressReporter): Promise<void> {
  runZipStep(() => checkDeclaredSize(bytes));
  const unzip = createMeasuringUnzip();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await reportProgress(offset / bytes.length);
    const endOffset = offset + CHUNK_BYTES;
    runZipStep(() => unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length));
  }
}
