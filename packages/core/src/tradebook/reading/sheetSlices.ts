/**
 * SheetJS parses a workbook in one call, which would block a phone for up to a minute. So each sheet is cut between
 * rows, and SheetJS parses every slice as a small workbook of its own.
 */
import type { ZipEntries } from './zipEntries';

import { utils, write } from '@e965/xlsx';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createFileTypeError } from './table';
import { checkUnzippedSize, SHEET_PATH_PATTERN } from './zipEntries';

const SLICE_LENGTH = 2 ** 17;
// An element's name can have a namespace prefix, as in <x:row>.
const ROW_START_PATTERN = /<(\w+:)?row[\s>]/;
const SHARED_STRING_PATTERN = /<(?:\w+:)?si(?:\s*\/)?>/;
const SHARED_STRING_END_PATTERN = /<\/(?:\w+:)?(?:si|sst)>/;
const SHARED_CELL_PATTERN = / t="s"([^<>]{0,100}[^<>/]|)>\s*<(?:\w+:)?v>(\d+)<\/(?:\w+:)?v>/g;

/** Each slice is the XML of whole rows. */
function sliceRows(sheetXml: string): string[] {
  const firstRow = ROW_START_PATTERN.exec(sheetXml);
  if (!firstRow) return [];
  const endTag = `</${firstRow[1] ?? ''}row>`;
  const lastEndTagIndex = sheetXml.lastIndexOf(endTag);
  const slices: string[] = [];
  let offset = firstRow.index;
  while (offset <= lastEndTagIndex) {
    const endOffset = sheetXml.indexOf(endTag, Math.min(offset + SLICE_LENGTH, lastEndTagIndex)) + endTag.length;
    slices.push(sheetXml.slice(offset, endOffset));
    offset = endOffset;
  }
  return slices;
}

export function listSlicesBySheet(entries: ZipEntries): string[][] {
  const sheetPaths = [...entries.keys()].filter((path) => SHEET_PATH_PATTERN.test(path)).sort();
  if (sheetPaths.length === 0) throw createFileTypeError();
  return sheetPaths.map((path) => sliceRows(entries.get(path)!));
}

/** Returns a function that wraps a slice in an uncompressed XLSX file, with its shared strings copied into the cells. */
export function createSlicePacker(entries: ZipEntries): (slice: string) => Uint8Array {
  const sharedStrings = (entries.get('xl/sharedStrings.xml') ?? '').split(SHARED_STRING_PATTERN).slice(1);
  const emptyWorkbook = write(utils.book_new(utils.sheet_new()), { type: 'array', bookType: 'xlsx' }) as ArrayBuffer;
  const templateFiles = unzipSync(new Uint8Array(emptyWorkbook));
  let inlinedSize = 0;

  function inlineString(_cell: string, attributes: string, index: string): string {
    const content = sharedStrings[Number(index)]?.split(SHARED_STRING_END_PATTERN, 1)[0];
    if (content === undefined) throw createFileTypeError();
    inlinedSize += content.length;
    checkUnzippedSize(inlinedSize);
    return ` t="inlineStr"${attributes}><is>${content}</is>`;
  }

  return (slice) => {
    const sheetXml = `<worksheet><sheetData>${slice.replace(SHARED_CELL_PATTERN, inlineString)}</sheetData></worksheet>`;
    return zipSync({ ...templateFiles, 'xl/worksheets/sheet1.xml': strToU8(sheetXml, true) }, { level: 0 });
  };
}
