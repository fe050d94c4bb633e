import type { ProgressReporter } from '../progress';
import type { Table } from './table';

import { UserFacingError } from '../../errors';
import { parseCsvTable } from './csvTable';
import { createFileTypeError, createLimitError, MEGABYTE } from './table';

const MAX_FILE_MEGABYTES = 25;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** Starts an XLS file and an encrypted XLSX file. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const PDF_SIGNATURE = '%PDF';

export interface TradebookFile {
  sizeBytes: number;
  readText: () => Promise<string>;
  readBytes: () => Promise<Uint8Array>;
}

/** The type comes from the content, because a file picked on Android may have no name. */
export async function readTables(file: TradebookFile, reportProgress: ProgressReporter): Promise<Table[]> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * MEGABYTE) throw createLimitError(`${MAX_FILE_MEGABYTES} MB`);
  if (file.sizeBytes === 0) throw new UserFacingError('This file is empty. Download your tradebook again.');
  const bytes = await file.readBytes();
  const signature = String.fromCharCode(...bytes.subarray(0, 4));

  if (signature === ZIP_SIGNATURE || signature === COMPOUND_FILE_SIGNATURE) {
    // SheetJS is large, so it loads on first use.
    const { parseXlsTables, parseXlsxTables } = await import('./workbookTables');
    return signature === ZIP_SIGNATURE ? parseXlsxTables(bytes, reportProgress) : parseXlsTables(bytes);
  }

  const text = await file.readText().catch(() => Promise.reject(createFileTypeError()));
  if (signature === PDF_SIGNATURE || text.includes('\0')) throw createFileTypeError();
  return [await parseCsvTable(text, reportProgress)];
}
