import type { RecordStore } from '../storage/recordStore';

import { describe, expect, it } from 'vitest';

import { DEFAULT_LIMITS } from '../discipline/rules';
import { completeOnboarding, getSettings } from '../settings/actions';
import { openTestStore } from '../testing/testStore';
import { parseIstTime } from '../testing/time';
import { buildAsset, buildExpense } from '../testing/wealthBuilders';
import { parseBackup } from './parseBackup';
import { planRestore, restoreBackup } from './restore';
import { serializeBackup } from './serializeBackup';

type Action = Parameters<RecordStore['runTransaction']>[0];

function putExpense(note: string, updatedAt: number, ownerId: string | null = null): Action {
  return (transaction) =>
    transaction.putStoredRecord('expenses', buildExpense({ id: 'expense', note, updatedAt, ownerId }), 'clean');
}

function putTombstone(updatedAt: number): Action {
  return (transaction) =>
    transaction.putStoredRecord(
      'expenses',
      { id: 'expense', updatedAt, deleted: true, ownerId: null, fillIds: [] },
      'clean',
    );
}

/** Backs up a journal built by `buildBackup`, and opens another built by `buildLocal`. */
async function prepareRestore(buildBackup: Action, buildLocal: Action = () => undefined) {
  const [source, target] = await Promise.all([openTestStore(), openTestStore()]);
  await source.store.runTransaction(buildBackup);
  await target.store.runTransaction(buildLocal);
  const backup = parseBackup(serializeBackup(source.store, source.clock.getTime()).json);
  const applyBackup = (options = {}) =>
    target.store.runTransaction((transaction) => restoreBackup(transaction, backup, options));
  return { ...target, backup, applyBackup };
}

async function restoreJournal(buildBackup: Action, buildLocal?: Action, options = {}) {
  const { store, applyBackup } = await prepareRestore(buildBackup, buildLocal);
  await applyBackup(options);
  return store;
}

describe('restoreBackup', () => {
  it.each([
    ['replaces an older local record', 99, 'backup'],
    ['lets the backup win a tie', 100, 'backup'],
    ['keeps a newer local record', 101, 'local'],
  ])('%s', async (_title, localUpdatedAt, expectedNote) => {
    const store = await restoreJournal(putExpense('backup', 100), putExpense('local', localUpdatedAt));

    expect(store.getRecords('expenses')).toMatchObject([{ note: expectedNote }]);
  });

  it('keeps the updatedAt of the backup, so that a newer cloud copy still wins', async () => {
    const store = await restoreJournal(putExpense('backup', 100));

    expect(store.getRecords('expenses')).toMatchObject([{ updatedAt: 100 }]);
  });

  it('marks a restored record for the next sync', async () => {
    const store = await restoreJournal(putExpense('backup', 100));

    expect(store.countDirtyRecords()).toBe(1);
  });

  it('gives a restored record the owner of this journal', async () => {
    const store = await restoreJournal(putExpense('backup', 100, 'previous-user'), (transaction) =>
      transaction.updateDeviceState({ ownerId: 'current-user' }),
    );

    expect(store.getRecords('expenses')).toMatchObject([{ ownerId: 'current-user' }]);
  });

  it('leaves a record deleted since the backup deleted', async () => {
    const store = await restoreJournal(putExpense('backup', 100), putTombstone(200));

    expect(store.getRecords('expenses')).toEqual([]);
  });

  it('revives a deleted record as a new edit when asked', async () => {
    const store = await restoreJournal(putExpense('backup', 100), putTombstone(200), { revivesDeleted: true });

    expect(store.getRecords('expenses')).toMatchObject([{ updatedAt: parseIstTime('15:00') }]);
  });

  it('removes no record, even for a newer tombstone in the backup', async () => {
    const store = await restoreJournal(putTombstone(200), putExpense('local', 100));

    expect(store.getRecords('expenses')).toMatchObject([{ note: 'local' }]);
  });

  it('replaces the settings that onboarding seeded', async () => {
    const store = await restoreJournal(
      (transaction) => completeOnboarding(transaction, DEFAULT_LIMITS, { defaultAllocPct: 25 }),
      (transaction) => completeOnboarding(transaction, DEFAULT_LIMITS, {}),
    );

    expect(getSettings(store).defaultAllocPct).toBe(25);
  });

  it('restores no device-only setting', async () => {
    const store = await restoreJournal((transaction) => {
      completeOnboarding(transaction, DEFAULT_LIMITS, {});
      transaction.updateDeviceState({ aiConsent: true, syncEnabled: true });
    });

    expect(store.getDeviceState()).toMatchObject({ aiConsent: false, syncEnabled: false });
  });

  it('records the merged net worth in the snapshot of today', async () => {
    const store = await restoreJournal(
      (transaction) => transaction.putRecord('assets', buildAsset({ value: 100 })),
      (transaction) => transaction.putRecord('assets', buildAsset({ value: 20 })),
    );

    expect(store.getRecords('netWorthSnapshots')).toMatchObject([{ date: '2027-01-19', total: 120 }]);
  });

  it('changes nothing when the write fails', async () => {
    const { storage, applyBackup, reopenStore } = await prepareRestore(
      putExpense('backup', 200),
      putExpense('local', 100),
    );
    storage.failNextWrite();

    await expect(applyBackup()).rejects.toThrow('nothing was changed');
    expect((await reopenStore()).getRecords('expenses')).toMatchObject([{ note: 'local' }]);
  });
});

describe('planRestore', () => {
  it('counts a record that differs only in its owner as unchanged', async () => {
    const { store, backup } = await prepareRestore(putExpense('lunch', 100), putExpense('lunch', 100, 'user'));

    expect(planRestore(store, backup).find((plan) => plan.collection === 'expenses')).toMatchObject({
      updated: [],
      unchangedCount: 1,
    });
  });
});
