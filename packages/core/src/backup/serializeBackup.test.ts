import type { RecordStore } from '../storage/recordStore';
import type { Transaction } from '../storage/transaction';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEFAULT_LIMITS, saveRules } from '../discipline/rules';
import { addContribution } from '../goals/actions';
import { saveHealthEntry } from '../health/actions';
import { deleteHolding, saveHolding } from '../netWorth/actions';
import { COLLECTION_NAMES } from '../records/collections';
import { completeOnboarding, updateSettings } from '../settings/actions';
import { createMemoryStorage } from '../testing/memoryStorage';
import { openTestStore } from '../testing/testStore';
import { TEST_DATE } from '../testing/time';
import { buildTrade } from '../testing/tradeBuilders';
import { buildExpense, buildGymSession, buildStoredGoal } from '../testing/wealthBuilders';
import storageV1 from './fixtures/storageV1.json';
import { parseBackup } from './parseBackup';
import { restoreBackup } from './restore';
import { serializeBackup } from './serializeBackup';

const DATA_MODEL = {
  settings: 'dailyTradeLimit revengeWindowMin defaultAllocPct reminderTime aiConsent syncEnabled lastSyncAt',
  trades:
    'id underlying instrumentType optionType strike expiry side qty entryPrice exitPrice entryAt exitAt stopLoss charges pnl status tags notes',
  disciplineFlags: 'id tradeId type date detail acknowledged',
  goals: 'id type name target targetDate allocPct saved status',
  goalContributions: 'id goalId tradeId amount at source',
  expenseCategories: 'id name icon',
  expenses: 'id categoryId amount date note recurring',
  assets: 'id class name value asOf',
  netWorthSnapshots: 'id date total',
  healthDays: 'date waterGlasses steps',
  gymSessions: 'id date workout minutes notes',
  briefings: 'date summary strengths leaks tips source',
};

async function exportFixture(maxBytes?: number) {
  const { store, clock } = await openTestStore(createMemoryStorage(storageV1));
  return serializeBackup(store, clock.getTime(), maxBytes);
}

describe('serializeBackup', () => {
  it.each(Object.entries(DATA_MODEL))('exports %s with the fields of the data model', async (name, fields) => {
    const contents = JSON.parse((await exportFixture()).json) as Record<string, [object]>;

    expect(Object.keys(contents[name]![0])).toEqual(
      expect.arrayContaining([...fields.split(' '), 'updatedAt', 'deleted', 'ownerId']),
    );
  });

  it('leaves out the installation id', async () => {
    expect((await exportFixture()).json).not.toContain('installationId');
  });

  it('drops only derived records to stay within the size limit', async () => {
    const fullJson = (await exportFixture()).json;
    const maxBytes = new TextEncoder().encode(fullJson).length - 1;
    const { json } = await exportFixture(maxBytes);

    expect(new TextEncoder().encode(json).length).toBeLessThanOrEqual(maxBytes);
    expect(parseBackup(json)).toEqual(parseBackup(fullJson));
  });

  it('reports a journal whose stored records exceed the size limit', async () => {
    expect((await exportFixture(1_000)).isRestorable).toBe(false);
  });
});

describe('export, erase and restore', () => {
  const inputArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    text: fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }),
    amount: fc.integer({ min: 1, max: 1_000_000 }),
  });

  const ACTIONS: ((transaction: Transaction, input: { id: string; text: string; amount: number }) => unknown)[] = [
    (transaction, { id, text, amount }) =>
      transaction.putRecord(
        'trades',
        buildTrade({ id, notes: text, pnlRupees: amount - 300_000, allocations: [{ goalId: id, allocPct: 12.5 }] }),
      ),
    (transaction, { id, text }) => transaction.deleteRecord('trades', id, [text]),
    (transaction, { id }) => transaction.putRecord('flagAcknowledgements', { id: `${id}_revenge` }),
    (transaction, { id, text, amount }) =>
      transaction.putRecord('goals', buildStoredGoal({ id, name: text, target: amount })),
    (transaction, { id }) => transaction.deleteRecord('goals', id),
    (transaction, { id, amount }) => addContribution(transaction, id, amount),
    (transaction, { id, text, amount }) => transaction.putRecord('expenses', buildExpense({ id, note: text, amount })),
    (transaction, { id }) => transaction.deleteRecord('expenses', id),
    (transaction) => transaction.deleteRecord('expenseCategories', 'fuel'),
    (transaction, { id, text, amount }) =>
      saveHolding(transaction, { class: amount % 2 ? 'loan' : 'gold', name: text, value: amount, asOf: TEST_DATE }, id),
    (transaction, { id }) => deleteHolding(transaction, id),
    (transaction, { amount }) => saveHealthEntry(transaction, TEST_DATE, 'water', amount % 31),
    (transaction, { id, text }) => transaction.putRecord('gymSessions', buildGymSession({ id, workout: text })),
    (transaction, { amount }) => updateSettings(transaction, { defaultAllocPct: amount % 101 }),
    (transaction, { amount }) => saveRules(transaction, { ...DEFAULT_LIMITS, dailyLossLimit: amount }),
  ];

  function readJournal(store: RecordStore) {
    return COLLECTION_NAMES.map((name) => new Map(store.getStoredRecords(name).map((record) => [record.id, record])));
  }

  it('returns the same journal after any series of actions', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.constantFrom(...ACTIONS), inputArbitrary), { maxLength: 40, size: 'max' }),
        async (steps) => {
          const { store, clock, reopenStore } = await openTestStore();
          await store.runTransaction((transaction) => completeOnboarding(transaction, DEFAULT_LIMITS, {}));
          for (const [runAction, input] of steps)
            await store.runTransaction((transaction) => runAction(transaction, input));
          const expectedJournal = readJournal(store);

          const { json } = serializeBackup(store, clock.getTime());
          await store.eraseAll();
          await store.runTransaction((transaction) => restoreBackup(transaction, parseBackup(json)));

          expect(readJournal(await reopenStore())).toEqual(expectedJournal);
        },
      ),
      { seed: 3 },
    ));
});
