import { describe, expect, it } from 'vitest';

import { openImportedJournal, readTradebook } from '../testing/importTradebook';
import { buildZerodhaCsv, buildZerodhaRow, generateZerodhaCsv } from '../testing/tradebookFixtures';
import { buildTrade } from '../testing/tradeBuilders';
import { applyImport, undoImport } from './applyImport';
import { DEFAULT_CHOICES } from './planning/choices';
import { planImport } from './planning/planImport';
import { ignoreProgress } from './progress';

/** A loss, and an entry five minutes after it, on `day` of January. */
function buildRevengeCsv(day: string) {
  return buildZerodhaCsv(
    buildZerodhaRow('buy', 75, 100, `${day} 09:30`),
    buildZerodhaRow('sell', 75, 90, `${day} 10:00`),
    buildZerodhaRow('buy', 75, 95, `${day} 10:05`),
  );
}

const CSV = buildRevengeCsv('11');

describe('applyImport', () => {
  it('stores several chunks of trades in one write', async () => {
    const { storage } = await openImportedJournal(generateZerodhaCsv(1, 1_000));

    expect(storage.writtenKeys).toHaveLength(1);
  });

  it('stores nothing when the write fails', async () => {
    const { storage, importFile, reopenStore } = await openImportedJournal();
    storage.failNextWrite();

    await expect(importFile(CSV)).rejects.toThrow();
    expect((await reopenStore()).getRecords('trades')).toEqual([]);
  });

  it('refuses a plan made before a trade changed', async () => {
    const { store, saveTrade } = await openImportedJournal();
    const plan = await planImport(store, await readTradebook(CSV), DEFAULT_CHOICES, ignoreProgress);
    await saveTrade(buildTrade());

    await expect(applyImport(store, plan)).rejects.toThrow('Your journal changed just now');
  });

  it.each([
    ['acknowledges an old flag by default', '11', {}, 1],
    ['leaves today’s flag open', '19', {}, 0],
    ['leaves an old flag open on request', '11', { acknowledgesOldFlags: false }, 0],
  ])('%s', async (_title, day, options, expectedCount) => {
    const { store, importFile } = await openImportedJournal();
    await importFile(buildRevengeCsv(day), options);

    expect(store.getRecords('flagAcknowledgements')).toHaveLength(expectedCount);
  });
});

describe('undoImport', () => {
  async function importAndUndo(journal: Awaited<ReturnType<typeof openImportedJournal>>, options = {}) {
    const { receipt } = await journal.importFile(CSV, options);
    await journal.store.runTransaction((transaction) => undoImport(transaction, receipt));
  }

  it('removes the new trades and their acknowledgements', async () => {
    const journal = await openImportedJournal();
    await importAndUndo(journal);

    expect([...journal.getTrades(), ...journal.store.getRecords('flagAcknowledgements')]).toEqual([]);
  });

  it('brings back a hand-entered trade that the import replaced', async () => {
    const journal = await openImportedJournal();
    await journal.saveTrade(buildTrade({ id: 'manual', qty: 75, expiry: null, entryTime: '2027-01-11 09:30' }));
    await importAndUndo(journal);

    expect(journal.getTrades()).toMatchObject([{ id: 'manual' }]);
  });

  it('reopens a position that the import closed', async () => {
    const journal = await openImportedJournal(buildZerodhaCsv(buildZerodhaRow('buy', 75, 100, '11 09:30')));
    await importAndUndo(journal);

    expect(journal.describeTrades()).toEqual(['long 75: open']);
  });

  it('lets the file be imported again', async () => {
    const journal = await openImportedJournal();
    await importAndUndo(journal);
    await journal.importFile(CSV);

    expect(journal.describeTrades()).toEqual(['long 75: -750', 'long 75: open']);
  });

  it('keeps a trade deleted that the import had brought back', async () => {
    const journal = await openImportedJournal(CSV);
    await journal.deleteTrade(0);
    await importAndUndo(journal, { restoresDeletedTrades: true });
    await journal.importFile(CSV);

    expect(journal.describeTrades()).toEqual(['long 75: open']);
  });

  it('is refused once a trade has changed', async () => {
    const { store, importFile, saveTrade } = await openImportedJournal();
    const { receipt } = await importFile(CSV);
    await saveTrade(buildTrade());

    await expect(store.runTransaction((transaction) => undoImport(transaction, receipt))).rejects.toThrow(
      'can’t be undone',
    );
  });
});
