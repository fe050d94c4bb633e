import type { Answer } from './planning/questions';

import { describe, expect, it } from 'vitest';

import { openImportedJournal } from '../testing/importTradebook';
import { buildZerodhaCsv, buildZerodhaRow } from '../testing/tradebookFixtures';
import { repairImportedTrades } from './repair';

const BUY_ROW = buildZerodhaRow('buy', 75, 100, '08 09:30');
const SELL_ROW = buildZerodhaRow('sell', 75, 110, '11 10:00');

/** Two devices each import their rows, and then the first receives the second's trades. */
async function mergeDevices(firstRows: string[], secondRows: string[], secondAnswer?: Answer) {
  const firstDevice = await openImportedJournal(buildZerodhaCsv(...firstRows));
  const secondDevice = await openImportedJournal();
  await secondDevice.importFile(buildZerodhaCsv(...secondRows), { answer: secondAnswer });
  for (const trade of secondDevice.getTrades()) await firstDevice.saveTrade(trade);
  await firstDevice.store.runTransaction(repairImportedTrades);
  return firstDevice;
}

describe('Imports on two devices', () => {
  it('give one trade for the same file', async () => {
    expect((await mergeDevices([BUY_ROW, SELL_ROW], [BUY_ROW, SELL_ROW])).describeTrades()).toEqual(['long 75: 750']);
  });

  it('join an entry from one device with its exit from the other', async () => {
    expect((await mergeDevices([BUY_ROW], [SELL_ROW])).describeTrades()).toEqual(['long 75: 750']);
  });

  it('count a fill once when the devices put it into different trades', async () => {
    expect((await mergeDevices([BUY_ROW, SELL_ROW], [SELL_ROW])).describeTrades()).toEqual(['long 75: 750']);
  });

  it('drop an opening answer whose real fill the other device imported', async () => {
    const answer: Answer = { type: 'openedEarlier', pricePaise: 90_00, date: '2027-01-07' };

    expect((await mergeDevices([BUY_ROW, SELL_ROW], [SELL_ROW], answer)).describeTrades()).toEqual(['long 75: 750']);
  });

  it('need no further write once repaired', async () => {
    const { store, storage } = await mergeDevices([BUY_ROW], [buildZerodhaRow('sell', 150, 110, '11 10:00')]);
    const writeCount = storage.writtenKeys.length;
    await store.runTransaction(repairImportedTrades);

    expect(storage.writtenKeys).toHaveLength(writeCount);
  });
});
