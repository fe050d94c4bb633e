import type { Atom } from 'jotai';
import type { RecordStore } from '@niyam/core/storage/recordStore';

import { atom } from 'jotai';

import { getSettings } from '@niyam/core/settings/actions';

import { commitCountAtom, recordStoreAtom } from './store';

/** `select` runs after every commit; dependents recompute only when its result changes identity. */
export function createStoreAtom<Value>(select: (store: RecordStore) => Value): Atom<Value> {
  return atom((get) => {
    get(commitCountAtom);
    return select(get(recordStoreAtom));
  });
}

export const deviceStateAtom = createStoreAtom((store) => store.getDeviceState());
export const settingsAtom = createStoreAtom(getSettings);
export const isOnboardedAtom = createStoreAtom((store) => store.getRecords('settings').length > 0);

export const tradesAtom = createStoreAtom((store) => store.getRecords('trades'));
export const disciplineRulesAtom = createStoreAtom((store) => store.getRecords('disciplineRules'));
export const flagAcknowledgementsAtom = createStoreAtom((store) => store.getRecords('flagAcknowledgements'));
export const storedGoalsAtom = createStoreAtom((store) => store.getRecords('goals'));
export const manualContributionsAtom = createStoreAtom((store) => store.getRecords('goalContributions'));
export const expenseCategoriesAtom = createStoreAtom((store) => store.getRecords('expenseCategories'));
export const expensesAtom = createStoreAtom((store) => store.getRecords('expenses'));
export const assetsAtom = createStoreAtom((store) => store.getRecords('assets'));
export const loansAtom = createStoreAtom((store) => store.getRecords('loans'));
export const netWorthSnapshotsAtom = createStoreAtom((store) => store.getRecords('netWorthSnapshots'));
export const healthEntriesAtom = createStoreAtom((store) => store.getRecords('healthEntries'));
export const gymSessionsAtom = createStoreAtom((store) => store.getRecords('gymSessions'));
export const aiBriefingsAtom = createStoreAtom((store) => store.getRecords('briefings'));
