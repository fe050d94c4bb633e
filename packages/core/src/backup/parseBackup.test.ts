import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { openTestStore } from '../testing/testStore';
import backupV1 from './fixtures/backupV1.json';
import { BackupError } from './format';
import { assertBackupSize, parseBackup } from './parseBackup';
import { restoreBackup } from './restore';
import { serializeBackup } from './serializeBackup';

const BACKUP_JSON = JSON.stringify(backupV1);

function editBackup(changes: object) {
  return JSON.stringify({ ...backupV1, ...changes });
}

describe('parseBackup', () => {
  it.each([
    ['an empty file', ' ', 'This file is empty.'],
    ['a CSV file', 'symbol,quantity\nNIFTY,75', 'isn’t a Niyam backup'],
    ['the JSON of another app', '{"app":"other","formatVersion":1}', 'isn’t a Niyam backup'],
    ['a truncated backup', BACKUP_JSON.slice(0, 500), 'is incomplete'],
    ['a newer format', '{"app":"niyam","formatVersion":99}', 'newer version of Niyam'],
    ['a missing collection', editBackup({ trades: undefined }), '“Trades” is missing'],
    [
      'a negative expense',
      editBackup({ expenses: [{ ...backupV1.expenses[0], amount: -1 }] }),
      '“Expenses” has an entry that can’t be read',
    ],
    [
      'a note that is too long',
      editBackup({ expenses: [{ ...backupV1.expenses[0], note: 'a'.repeat(2001) }] }),
      'over the limit of 2,000 characters',
    ],
    [
      'an amount that is too large',
      editBackup({ expenses: [{ ...backupV1.expenses[0], amount: 10 ** 12 + 1 }] }),
      'over the limit of 1,000 crore rupees',
    ],
    ['a repeated id', editBackup({ loans: [...backupV1.loans, ...backupV1.loans] }), '“Loans” lists an entry twice'],
  ])('names the cause for %s', (_description, text, expectedMessage) => {
    expect(() => parseBackup(text)).toThrow(expectedMessage);
  });

  it('accepts a byte order mark', () => {
    expect(parseBackup(`\uFEFF${BACKUP_JSON}`)).toEqual(parseBackup(BACKUP_JSON));
  });

  it('ignores edits to derived values', () => {
    const editedJson = editBackup({
      trades: backupV1.trades.map((trade) => ({ ...trade, pnl: 1 })),
      goals: backupV1.goals.map((goal) => ({ ...goal, saved: 1 })),
      disciplineFlags: null,
    });

    expect(parseBackup(editedJson)).toEqual(parseBackup(BACKUP_JSON));
  });
});

describe('assertBackupSize', () => {
  it('refuses one byte above 120 MB', () => {
    expect(() => assertBackupSize(120 * 2 ** 20 + 1)).toThrow('larger than the 120 MB limit');
  });
});

describe('a mutated backup', () => {
  const valueMatches = [...BACKUP_JSON.matchAll(/(?<=":)("[^"]*"|[\w.-]+)/g)];
  const textMutations = fc.tuple(fc.nat(BACKUP_JSON.length), fc.nat(40), fc.string({ maxLength: 5 }));
  const valueMutations = fc
    .tuple(
      fc.constantFrom(...valueMatches),
      fc.oneof(
        fc.json({ maxDepth: 1 }),
        fc.maxSafeInteger().map(String),
        fc.constantFrom(...valueMatches.map(([text]) => text)),
      ),
    )
    .map(([match, text]) => [match.index, match[0].length, text] as const);

  async function restoreAndExport(json: string) {
    const backup = parseBackup(json);
    const { store } = await openTestStore();
    await store.runTransaction((transaction) => restoreBackup(transaction, backup));
    serializeBackup(store, 0);
  }

  it('either restores a journal that exports again, or fails with a BackupError', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(textMutations, valueMutations), ([index, length, text]) =>
        restoreAndExport(BACKUP_JSON.slice(0, index) + text + BACKUP_JSON.slice(index + length)).catch(
          (error: unknown) => {
            expect(error).toBeInstanceOf(BackupError);
          },
        ),
      ),
      { seed: 8, numRuns: 2_000 },
    ));
});
