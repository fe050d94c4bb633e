import { describe, expect, it } from 'vitest';

import { getSettings } from '../../settings/actions';
import { openImportedJournal, readTradebook } from '../../testing/importTradebook';
import { UnknownLayoutError } from '../reading/unknownLayout';
import { mappingFormSchema, saveColumnMapping, suggestMapping } from './columnMapping';

const CSV = [
  'Trade register',
  'Txn Date,Scrip,Expiry,Strike,CE/PE,B/S,Units,Rate,Fees',
  '2027-01-11,NIFTY,2027-01-12,26300,CE,B,65,100,20',
  '2027-01-11,NIFTY,2027-01-12,26300,CE,S,-65,110,25',
].join('\n');

async function readColumns() {
  return ((await readTradebook(CSV).catch((error: unknown) => error)) as UnknownLayoutError).columns;
}

async function openMappedJournal(broker: string, changedColumns = {}) {
  const journal = await openImportedJournal();
  const tableColumns = await readColumns();
  const columns = { ...suggestMapping(tableColumns, []).columns, ...changedColumns };
  await journal.store.runTransaction((transaction) =>
    saveColumnMapping(transaction, tableColumns, { broker, columns }),
  );
  return { ...journal, columnMappings: getSettings(journal.store).columnMappings };
}

describe('Column mapping', () => {
  it('offers the columns of an unknown table with a sample of each', async () => {
    expect(await readColumns()).toContainEqual({ header: 'Rate', sample: '100' });
  });

  it('suggests columns from their headers', async () => {
    expect(suggestMapping(await readColumns(), []).columns).toMatchObject({
      date: 'Txn Date',
      side: 'B/S',
      qty: 'Units',
      price: 'Rate',
      time: '',
    });
  });

  it('imports the table with its saved mapping', async () => {
    const { importFile, getTrades, columnMappings } = await openMappedJournal('Paytm Money');
    await importFile(CSV, { columnMappings });

    expect(getTrades()).toMatchObject([{ broker: 'Paytm Money', strike: 26300, optionType: 'CE', pnl: 605_00 }]);
  });

  it('recognises a known broker however it is typed', async () => {
    expect((await openMappedJournal('angelone')).columnMappings).toMatchObject([{ broker: 'Angel One' }]);
  });

  it('offers the columns again when a saved mapping is wrong', async () => {
    const { columnMappings } = await openMappedJournal('Paytm Money', { price: 'Scrip' });

    await expect(readTradebook(CSV, { columnMappings })).rejects.toThrow(UnknownLayoutError);
  });

  it.each([
    ['', 'Choose a column'],
    ['Units', 'Already used for Quantity in units'],
  ])('refuses "%s" as the price column', async (price, message) => {
    const columns = { ...suggestMapping(await readColumns(), []).columns, price };

    expect(mappingFormSchema.safeParse({ broker: 'Paytm Money', columns }).error?.issues).toMatchObject([
      { path: ['columns', 'price'], message },
    ]);
  });
});
