/** Refuses an oversized sheet from its XML bytes, because decoding and parsing them takes many times longer. */
import { strFromU8 } from 'fflate';

import { createRowLimitError, EXCEL_ROW_COUNT, MAX_ROW_COUNT, MAX_TABLE_ROW_COUNT } from './table';

const LAST_ROW_PATTERN = /<dimension ref="[A-Z]+\d+:[A-Z]+(\d+)"/;
const QUOTE = '"'.charCodeAt(0);
const SLASH = '/'.charCodeAt(0);
const LETTER_E = 'E'.charCodeAt(0);
const DIGIT_9 = '9'.charCodeAt(0);
const TAG_END = '>'.charCodeAt(0);
const MAX_TAG_LENGTH = 100;
const SHEET_HEADER_BYTES = 2 ** 13;

export function checkDeclaredRowCount(firstChunk: Uint8Array): void {
  const rowCount = Number(LAST_ROW_PATTERN.exec(strFromU8(firstChunk.subarray(0, SHEET_HEADER_BYTES), true))?.[1]);
  if (rowCount > MAX_TABLE_ROW_COUNT && rowCount !== EXCEL_ROW_COUNT) throw createRowLimitError();
}

/** Matches `<c r="E12">` around the E at `index`, and not an empty `<c r="E12"/>`. */
function isFilledCellReference(xml: Uint8Array, index: number): boolean {
  if (xml[index - 1] !== QUOTE || xml[index + 1]! > DIGIT_9) return false;
  const tag = xml.subarray(index, index + MAX_TAG_LENGTH);
  return tag[tag.indexOf(TAG_END) - 1] !== SLASH;
}

/** Counts the cells of column E, because a row of trades has at least five cells and a title has fewer. */
export function checkSheetRowCount(xml: Uint8Array): void {
  // The header row is not counted.
  let rowCount = -1;
  for (let index = xml.indexOf(LETTER_E); index >= 0; index = xml.indexOf(LETTER_E, index + 1)) {
    if (isFilledCellReference(xml, index) && ++rowCount > MAX_ROW_COUNT) throw createRowLimitError();
  }
}
