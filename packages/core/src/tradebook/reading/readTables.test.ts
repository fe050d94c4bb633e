import type { FileContent } from '../../testing/importTradebook';

import { CFB, utils, write } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { createTradebookFile, readTradebook } from '../../testing/importTradebook';
import { buildKiteCsv, convertCsvToXlsx, generateZerodhaCsv } from '../../testing/tradebookFixtures';
import { createProgressReporter, ignoreProgress } from '../progress';
import { readTables } from './readTables';
import { MEGABYTE } from './table';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const KITE_ROW = '2027-01-11 10:00,BUY,TCS,CNC,1/1,3000,COMPLETE\n';

interface CompoundFileApi {
  utils: { cfb_new: () => object; cfb_add: (file: object, path: string, content: number[]) => void };
  write: (file: object, options: { type: 'buffer' }) => Uint8Array;
}

function readContent(content: FileContent) {
  return readTables(createTradebookFile(content), ignoreProgress);
}

/** Overwrites the uncompressed size of the only entry of `zip`, in its local header and in the central directory. */
function declareSize(zip: Uint8Array, size: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, 22);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('Workbooks', () => {
  it('gives the fills of the same CSV file, across many slices', async () => {
    const csv = generateZerodhaCsv(1, 1_500);

    expect(await readTradebook(convertCsvToXlsx(csv))).toEqual(await readTradebook(csv));
  });

  it('resolves shared strings with namespace prefixes, rich text, entities and non-ASCII text', async () => {
    const zip = zipSync({
      'xl/sharedStrings.xml': strToU8(
        '<x:sst><x:si/><x:si><x:t>M&amp;M ₹</x:t></x:si><x:si><x:r><x:t>B</x:t></x:r><x:r><x:t>uy</x:t></x:r></x:si></x:sst>',
      ),
      [SHEET_PATH]: strToU8(
        '<x:row r="7"><x:c r="B7" t="s" s="3"><x:v>1</x:v></x:c><x:c r="C7" t="s"><x:v>2</x:v></x:c><x:c r="D7" t="s"><x:v>0</x:v></x:c></x:row>',
      ),
    });

    expect(await readContent(zip)).toMatchObject([[{ rowNumber: 7, cells: ['', 'M&M ₹', 'Buy', ''] }]]);
  });

  it.each([
    ['xlsx', false, 46_398.5],
    ['xlsx', true, 44_936.5],
    ['xls', false, 46_398.5],
  ] as const)('reads the date cells of an %s file with date1904 %s', async (bookType, date1904, serial) => {
    const sheet = utils.aoa_to_sheet([
      buildKiteCsv().split(','),
      [serial, 'BUY', 'TCS', 'CNC', '1/1', 3000, 'COMPLETE'],
    ]);
    const workbook = { ...utils.book_new(sheet), Workbook: { WBProps: { date1904 } } };
    const { contracts } = await readTradebook(write(workbook, { type: 'buffer', bookType }) as Uint8Array);

    expect(contracts[0]?.fills[0]?.at).toBe(Date.parse('2027-01-11T12:00+05:30'));
  });

  it('refuses an encrypted workbook', async () => {
    const compoundFiles = CFB as CompoundFileApi;
    const file = compoundFiles.utils.cfb_new();
    compoundFiles.utils.cfb_add(file, '/EncryptedPackage', [0]);

    await expect(readContent(compoundFiles.write(file, { type: 'buffer' }))).rejects.toThrow(
      'This workbook has a password',
    );
  });

  it.each([
    ['a truncated workbook', convertCsvToXlsx(KITE_ROW).slice(0, 2_000)],
    ['a zip file without sheets', zipSync({ 'tradebook.csv': strToU8(KITE_ROW) })],
    ['a PDF file', '%PDF-1.7'],
    ['one endless line', ','.repeat(MEGABYTE)],
  ])('refuses %s', async (_name, content) => {
    await expect(readContent(content)).rejects.toThrow('isn’t a CSV (UTF-8) or Excel file');
  });
});

describe('Limits', () => {
  it('refuses a file above 25 MB without reading it', async () => {
    const file = { sizeBytes: 25 * MEGABYTE + 1, readText: vi.fn(), readBytes: vi.fn() };

    await expect(readTables(file, ignoreProgress)).rejects.toThrow('over the limit of 25 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('reads 1,00,000 rows', async () => {
    expect((await readTradebook(buildKiteCsv(KITE_ROW.repeat(100_000)))).fillCount).toBe(100_000);
  });

  it('refuses 1,00,001 rows', async () => {
    await expect(readTradebook(buildKiteCsv(KITE_ROW.repeat(100_001)))).rejects.toThrow('limit of 1,00,000 rows');
  });

  it('refuses a sheet by its declared row count', async () => {
    const zip = zipSync({ [SHEET_PATH]: strToU8('<worksheet><dimension ref="A1:N150000"/></worksheet>') });

    await expect(readContent(zip)).rejects.toThrow('limit of 1,00,000 rows');
  });

  it('refuses a workbook that declares more than 100 MB unzipped', async () => {
    const zip = declareSize(zipSync({ [SHEET_PATH]: new Uint8Array(10) }, { level: 0 }), 100 * MEGABYTE + 1);

    await expect(readContent(zip)).rejects.toThrow('limit of 100 MB unzipped');
  });

  it('refuses an entry that inflates past its declared size', async () => {
    const zip = declareSize(zipSync({ [SHEET_PATH]: new Uint8Array(MEGABYTE) }), 1_000);

    await expect(readContent(zip)).rejects.toThrow('This file is damaged');
  });

  it('refuses cells that repeat a shared string past 100 MB', async () => {
    const zip = zipSync({
      'xl/sharedStrings.xml': strToU8(`<sst><si><t>${'a'.repeat(MEGABYTE)}</t></si></sst>`),
      [SHEET_PATH]: strToU8('<row><c t="s"><v>0</v></c></row>'.repeat(101)),
    });

    await expect(readContent(zip)).rejects.toThrow('limit of 100 MB unzipped');
  });
});

describe('Cancellation', () => {
  it('stops reading at the next chunk', async () => {
    const abortController = new AbortController();
    const reportProgress = createProgressReporter(abortController.signal, () => undefined);
    const progressValues: number[] = [];

    const reading = readTables(createTradebookFile(KITE_ROW.repeat(10_000)), (progress) => {
      if (progressValues.push(progress) === 2) abortController.abort();
      return reportProgress(progress);
    });

    await expect(reading).rejects.toThrow('signal was aborted');
    expect(progressValues).toHaveLength(2);
  });
});
