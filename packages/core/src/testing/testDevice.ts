import type { Settings } from '../settings/schema';
import type { SyncCloud } from '../sync/protocol';
import type { SyncActivity } from '../sync/syncController';
import type { MemoryStorage } from './memoryStorage';

import { DEFAULT_LIMITS } from '../discipline/rules';
import { completeOnboarding } from '../settings/actions';
import { createSyncController } from '../sync/syncController';
import { createFaultyCloud } from './faultyCloud';
import { createMemoryCloud } from './memoryCloud';
import { openTestStore } from './testStore';
import { TEST_DATE } from './time';

export const CREDENTIALS = { email: 'first@example.com', password: 'first-password' };
export const OTHER_CREDENTIALS = { email: 'second@example.com', password: 'second-password' };

const EXPENSE_FIELDS = { categoryId: 'fuel', date: TEST_DATE, note: '', recurring: false, seriesId: null };

/** A store and a sync controller. Passing the `storage` of an earlier device simulates its restart. */
export async function openTestDevice(server: SyncCloud, storage?: MemoryStorage) {
  const { store, ...testStore } = await openTestStore(storage);
  const cloud = createFaultyCloud(server);
  const controller = createSyncController(store, cloud);
  const activities: SyncActivity[] = [];
  controller.subscribe(() => activities.push(controller.getActivity()));

  function saveExpenses(amountsById: Record<string, number>) {
    return store.runTransaction((transaction) => {
      for (const [id, amount] of Object.entries(amountsById)) {
        transaction.putRecord('expenses', { ...EXPENSE_FIELDS, id, amount });
      }
    });
  }

  return {
    ...testStore,
    ...controller,
    store,
    cloud,
    activities,
    saveExpenses,
    saveManyExpenses: (count: number, idPrefix = 'bulk') =>
      saveExpenses(Object.fromEntries(Array.from({ length: count }, (_, index) => [`${idPrefix}${index}`, 100]))),
    deleteExpense: (id: string) => store.runTransaction((transaction) => transaction.deleteRecord('expenses', id)),
    getExpenseAmounts: () => Object.fromEntries(store.getRecords('expenses').map(({ id, amount }) => [id, amount])),
    completeOnboarding: (settings: Partial<Settings> = {}) =>
      store.runTransaction((transaction) => completeOnboarding(transaction, DEFAULT_LIMITS, settings)),
  };
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

/** Two devices signed in to one new account on a server in memory. Neither has synced. */
export async function openDevicePair() {
  const server = createMemoryCloud();
  const deviceA = await openTestDevice(server);
  const deviceB = await openTestDevice(server);
  await deviceA.createAccount(CREDENTIALS);
  await deviceB.signIn(CREDENTIALS);
  return { server, deviceA, deviceB, getCloudData: () => server.getUserData(CREDENTIALS.email) };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.syncNow();
}
