import type { DisciplineLimits } from '../discipline/schema';
import type { JournalReader } from '../storage/snapshot';
import type { Transaction } from '../storage/transaction';
import type { Settings } from './schema';

import { INITIAL_RULES_ID } from '../discipline/schema';
import { SEEDED_CATEGORIES } from '../expenses/seededCategories';
import { DEFAULT_SETTINGS, SETTINGS_ID } from './schema';

/** With `updatedAt` 0, any copy from the cloud or a backup wins the merge. */
const SEED_METADATA = { updatedAt: 0, deleted: false, ownerId: null } as const;

export function getSettings(reader: JournalReader): Settings {
  return reader.getRecord('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function updateSettings(transaction: Transaction, changes: Partial<Settings>): void {
  transaction.putRecord('settings', { ...getSettings(transaction), ...changes });
}

export function completeOnboarding(
  transaction: Transaction,
  limits: DisciplineLimits,
  settings: Partial<Settings>,
): void {
  transaction.putStoredRecord('settings', { ...DEFAULT_SETTINGS, ...settings, ...SEED_METADATA }, 'dirty');
  transaction.putStoredRecord('disciplineRules', { ...limits, id: INITIAL_RULES_ID, ...SEED_METADATA }, 'dirty');
  for (const category of SEEDED_CATEGORIES) {
    transaction.putStoredRecord('expenseCategories', { ...category, ...SEED_METADATA }, 'dirty');
  }
}
