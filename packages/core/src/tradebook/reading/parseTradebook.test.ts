import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { UserFacingError } from '../../errors';
import { openImportedJournal, readTradebook } from '../../testing/importTradebook';
import {
  buildKiteCsv,
  buildZerodhaCsv,
  buildZerodhaRow,
  convertCsvToXlsx,
  generateZerodhaCsv,
  ZERODHA_HEADER,
} from '../../testing/tradebookFixtures';
import { tradeSchema } from '../../trades/schema';

const CLEAN_CSV = buildZerodhaCsv(
  buildZerodhaRow('buy', 1300, '100.50', '11 09:30:15', { expiry: '2027-01-12' }),
  buildZerodhaRow('sell', 1300, '110.25', '11 14:00:45', { expiry: '2027-01-12' }),
);

function replaceDates(replacement: string) {
  return CLEAN_CSV.replace(/2027-01-(\d\d)(?!T)/g, replacement);
}

describe('A file as people save it', () => {
  it.each([
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs under a title with commas', `Tradebook, F&O, January\n${CLEAN_CSV.replaceAll(',', '\t')}`],
    ['a byte order mark and quoted cells', `\uFEFF${CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')}`],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['upper case', CLEAN_CSV.toUpperCase()],
    ['lower case', CLEAN_CSV.toLowerCase()],
    ['padded cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
    ['an extra first column', CLEAN_CSV.replace(/^/gm, 'note,')],
    ['a repeated header', `${CLEAN_CSV}\n${ZERODHA_HEADER}`],
    ['a total row', `${CLEAN_CSV}\nTotal,,,,,,,,2600,,,,,`],
    ['grouped digits and a rupee sign', CLEAN_CSV.replaceAll(',1300,', ',"1,300",₹')],
    ['scientific notation', CLEAN_CSV.replaceAll(',1300,', ',1.3E+03,')],
    ['day-first dates', replaceDates('$1-01-2027')],
    ['month-first dates', replaceDates('1/$1/27')],
    ['month names', replaceDates('$1-Jan-27')],
    ['a workbook', convertCsvToXlsx(CLEAN_CSV)],
    ['a workbook with a cover sheet', convertCsvToXlsx('Client,AB1234', CLEAN_CSV)],
  ])('gives the same fills with %s', async (_name, content) => {
    expect((await readTradebook(content)).contracts).toEqual((await readTradebook(CLEAN_CSV)).contracts);
  });

  it('reads quoted line breaks throughout a long file', async () => {
    const csv = generateZerodhaCsv(1, 3_000).replace(/$/gm, ',"first line\nsecond line"');

    expect(await readTradebook(csv)).toMatchObject({ fillCount: 3_000, skippedRows: [] });
  });
});

describe('Dates that have only numbers', () => {
  const buildCsv = (...dates: string[]) =>
    buildKiteCsv(...dates.map((date) => `${date} 10:00,BUY,TCS,CNC,1/1,3000,COMPLETE`));

  it('names both readings when the file does not decide', async () => {
    await expect(readTradebook(buildCsv('05/01/2027'))).rejects.toThrow(
      'The date “05/01/2027” in row 2 could be 5 Jan 2027 or 1 May 2027.',
    );
  });

  it('follows the user’s choice', async () => {
    expect((await readTradebook(buildCsv('01/05/2027'), { dateOrder: 'monthFirst' })).dateRange.startDate).toBe(
      '2027-01-05',
    );
  });

  it('takes the order from any date that has one reading', async () => {
    expect((await readTradebook(buildCsv('01/05/2027', '01/13/2027'))).dateRange.startDate).toBe('2027-01-05');
  });

  it('reads expiries that a spreadsheet left day-first beside month-first trade dates', async () => {
    const csv = buildZerodhaCsv('TCS26SEPFUT,,8/28/2026,NSE,FO,,buy,false,175,3000,1,1,09:30:00,01-09-2026');

    expect((await readTradebook(csv)).contracts[0]?.contract.expiry).toBe('2026-09-01');
  });

  it('asks about a day-first report when only month-first gives trading days', async () => {
    const csv = 'Symbol,Type,Quantity,Value,Execution date and time\nTCS,BUY,1,3000,01-05-2027 10:00 AM';

    await expect(readTradebook(csv)).rejects.toThrow('could be 1 May 2027 or 5 Jan 2027');
  });
});

describe('A file that cannot be read exactly', () => {
  it.each([
    ['Row 2 has “hold” where Buy or Sell should be', CLEAN_CSV.replace('buy', 'hold')],
    ['Row 2 has “1300.5” where a whole quantity should be', CLEAN_CSV.replace(',1300,', ',1300.5,')],
    ['Row 2 has “100,50” where a price like 1234.50 should be', CLEAN_CSV.replace('100.50', '"100,50"')],
    ['Row 3 has an empty cell where a price', CLEAN_CSV.replace('110.25', '')],
    ['Row 2 has “2027-02-30” where a date should be', CLEAN_CSV.replace('2027-01-11', '2027-02-30')],
    ['Row 2 has “04:00:15Z” where an Indian time', CLEAN_CSV.replace('09:30:15', '04:00:15Z')],
    [
      'Row 2 has “NIFTY 26300 CE” where a full contract name',
      buildKiteCsv('2027-01-11,BUY,NIFTY 26300 CE,MIS,65/65,9,COMPLETE'),
    ],
    ['Row 2 has 15 cells, but the file has 14 columns', CLEAN_CSV.replace(',1300,', ',1,300,')],
    ['Row 3 has 10 cells, but the file has 14 columns', CLEAN_CSV.slice(0, CLEAN_CSV.indexOf('0.25'))],
    ['Row 2 has a stray quotation mark', CLEAN_CSV.replace('buy', '"buy')],
    ['Row 2 has a quantity over the limit of 1 crore', CLEAN_CSV.replace(',1300,', ',10000001,')],
    ['Row 2 has an amount over the limit of 1,000 crore rupees', CLEAN_CSV.replace('100.50', '9000000')],
    ['it has no “Price” column', CLEAN_CSV.replace('price', 'cost')],
    [
      'a spreadsheet has shifted its columns',
      'Time;Type;Instrument;Product;Qty.;Avg.;price;Status\n13/01/2027;09:30;BUY;TCS;CNC;1/1;3000;COMPLETE',
    ],
    ['This is a P&L statement', 'Symbol,Quantity,Buy Value,Realized P&L,Open Quantity Type\nTCS,1,3000,50,buy'],
    ['no table of buys and sells', 'Date,Narration,Amount\n2027-01-11,Rent,20000'],
    ['no row of column names', CLEAN_CSV.replace(ZERODHA_HEADER, '')],
    ['no stock or F&O trades', ZERODHA_HEADER],
    ['It has only commodity trades', CLEAN_CSV.replaceAll('NSE', 'MCX')],
  ])('is refused with "%s"', async (message, csv) => {
    await expect(readTradebook(csv)).rejects.toThrow(message);
  });
});

describe('A mutated file', () => {
  async function expectValidTradesOrRefusal(content: string | Uint8Array) {
    await openImportedJournal(content).then(
      (journal) => tradeSchema.array().parse(journal.getTrades()),
      (error: unknown) => expect(error).toBeInstanceOf(UserFacingError),
    );
  }

  it('gives valid trades or a UserFacingError as CSV', async () => {
    const insertions = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.stringMatching(/^[\d",\n./:|eE -]{0,12}$/),
    );

    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(CLEAN_CSV.length)), fc.nat(8), insertions, (index, deletedCount, insertion) =>
        expectValidTradesOrRefusal(CLEAN_CSV.slice(0, index) + insertion + CLEAN_CSV.slice(index + deletedCount)),
      ),
      { seed: 7, numRuns: 1_000 },
    );
  });

  it('gives valid trades or a UserFacingError as XLSX', async () => {
    const bytes = convertCsvToXlsx(CLEAN_CSV);

    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255), (mutatedIndex, value) =>
        expectValidTradesOrRefusal(bytes.map((byte, index) => (index === mutatedIndex ? value : byte))),
      ),
      { seed: 7, numRuns: 100 },
    );
  });
});
