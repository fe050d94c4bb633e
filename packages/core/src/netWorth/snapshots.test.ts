import type { HoldingClass } from './holdings';

import { describe, expect, it } from 'vitest';

import { openTestStore } from '../testing/testStore';
import { parseIstTime, TEST_DATE } from '../testing/time';
import { deleteHolding, saveHolding } from './actions';
import { refreshTodaySnapshot } from './snapshots';

async function openJournal() {
  const { store, clock, storage } = await openTestStore();
  return {
    store,
    clock,
    storage,
    saveValue: (id: string, value: number, holdingClass: HoldingClass = 'bank') =>
      store.runTransaction((transaction) =>
        saveHolding(transaction, { class: holdingClass, name: id, value, asOf: TEST_DATE }, id),
      ),
    listSnapshots: () => store.getRecords('netWorthSnapshots').map(({ date, total }) => [date, total]),
  };
}

describe('net worth snapshots', () => {
  it('keeps the last total of each IST day', async () => {
    const { clock, saveValue, listSnapshots } = await openJournal();
    await saveValue('savings', 100);
    await saveValue('savings', 200);
    clock.setTime(parseIstTime('2027-01-20 00:15'));
    await saveValue('savings', 300);

    expect(listSnapshots()).toEqual([
      ['2027-01-19', 200],
      ['2027-01-20', 300],
    ]);
  });

  it('subtracts loans', async () => {
    const { saveValue, listSnapshots } = await openJournal();
    await saveValue('savings', 100);
    await saveValue('mortgage', 250, 'loan');

    expect(listSnapshots()).toEqual([['2027-01-19', -150]]);
  });

  it('counts an asset changed into a loan only as a loan', async () => {
    const { saveValue, listSnapshots } = await openJournal();
    await saveValue('overdraft', 100);
    await saveValue('overdraft', 100, 'loan');

    expect(listSnapshots()).toEqual([['2027-01-19', -100]]);
  });

  it('records 0 when the last asset is deleted', async () => {
    const { store, saveValue, listSnapshots } = await openJournal();
    await saveValue('savings', 100);
    await store.runTransaction((transaction) => deleteHolding(transaction, 'savings'));

    expect(listSnapshots()).toEqual([['2027-01-19', 0]]);
  });

  it('writes nothing when the total has not changed', async () => {
    const { store, clock, storage, saveValue } = await openJournal();
    await saveValue('savings', 100);
    clock.setTime(parseIstTime('2027-01-25 10:00'));
    await store.runTransaction(refreshTodaySnapshot);

    expect(storage.writtenKeys).toHaveLength(1);
  });
});
