import type { TestDevice } from '../testing/testDevice';

import { describe, expect, it } from 'vitest';

import { createMemoryCloud } from '../testing/memoryCloud';
import { createMemoryStorage } from '../testing/memoryStorage';
import { createRandom } from '../testing/random';
import { CREDENTIALS, openTestDevice, syncInOrder } from '../testing/testDevice';
import { parseIstTime } from '../testing/time';
import { MINUTE_MS } from '../time/ist';
import { CloudError } from './cloudError';

const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);
const STEP_COUNT = 400;
const FAILURE_RATE = 0.1;
const RECORD_IDS = Array.from({ length: 25 }, (_, index) => `expense${index}`);
const CLOCK_SKEWS_MS = [-60 * MINUTE_MS, 0, 60 * MINUTE_MS];

interface Version {
  updatedAt: number;
  /** Null for a tombstone. */
  amount: number | null;
}

function getVersion(device: TestDevice, id: string): Version | undefined {
  const record = device.store.getStoredRecord('expenses', id);
  return record && { updatedAt: record.updatedAt, amount: record.deleted ? null : record.amount };
}

/** Delivers requests and responses in random order. A failed request may still reach the server afterwards. */
function createUnreliableNetwork(getRandom: () => number) {
  const pendingDeliveries: (() => void)[] = [];
  const waitForDelivery = () => new Promise<void>((resolve) => pendingDeliveries.push(resolve));

  function connectDevice(device: TestDevice) {
    device.cloud.interceptRequests(async (name, send) => {
      // A pull needs all 14 of its pages, so each fails less often than another request.
      const hasFailed = getRandom() < (name === 'readPage' ? FAILURE_RATE / 5 : FAILURE_RATE * 2);
      if (hasFailed) {
        if (getRandom() < 0.5) void Promise.allSettled([waitForDelivery().then(send)]);
        await waitForDelivery();
        throw new CloudError('timeout');
      }
      return waitForDelivery().then(send).finally(waitForDelivery);
    });
  }

  async function deliverMessages(maxCount: number) {
    for (let count = 0; count < maxCount; count++) {
      await new Promise((resolve) => setImmediate(resolve));
      const [deliver] = pendingDeliveries.splice(Math.floor(getRandom() * pendingDeliveries.length), 1);
      if (!deliver) return;
      deliver();
    }
  }

  return { connectDevice, deliverMessages };
}

/** Returns the three devices after the faults have ended and each has synced, with every version ever saved. */
async function runSimulation(seed: number) {
  const getRandom = createRandom(seed);
  const pickItem = <Item>(items: Item[]) => items[Math.floor(getRandom() * items.length)]!;
  const server = createMemoryCloud();
  const network = createUnreliableNetwork(getRandom);
  const versionsById = new Map(RECORD_IDS.map((id) => [id, [] as Version[]]));
  const devices = await Promise.all([0, 1, 2].map(() => openTestDevice(server)));
  await server.createAccount(CREDENTIALS);
  for (const device of devices) await device.signIn(CREDENTIALS);
  devices.forEach(network.connectDevice);

  async function editRecord(device: TestDevice, stepIndex: number) {
    const id = pickItem(RECORD_IDS);
    // The clock advances every tenth step, so that some edits tie.
    device.clock.setTime(
      parseIstTime('12:00') + Math.floor(stepIndex / 10) * 10 * MINUTE_MS + pickItem(CLOCK_SKEWS_MS),
    );
    await Promise.allSettled([getRandom() < 0.3 ? device.deleteExpense(id) : device.saveExpenses({ [id]: stepIndex })]);
    const version = getVersion(device, id);
    if (version) versionsById.get(id)!.push(version);
  }

  /** The old instance keeps its requests in flight, but can send no new one and writes to a discarded storage. */
  async function restartDevice(device: TestDevice) {
    device.cloud.interceptRequests(() => Promise.reject(new CloudError('offline')));
    const storage = createMemoryStorage(Object.fromEntries(device.storage.entries));
    const restartedDevice = await openTestDevice(server, storage);
    network.connectDevice(restartedDevice);
    devices[devices.indexOf(device)] = restartedDevice;
  }

  for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex++) {
    if (getRandom() < 0.3) await editRecord(pickItem(devices), stepIndex);
    if (getRandom() < 0.3) void pickItem(devices).syncNow();
    if (getRandom() < FAILURE_RATE / 2) pickItem(devices).storage.failNextWrite();
    if (getRandom() < FAILURE_RATE / 2) await restartDevice(pickItem(devices));
    await network.deliverMessages(Math.floor(getRandom() * 16));
  }

  await network.deliverMessages(Infinity);
  for (const device of devices) device.cloud.clearFaults();
  // One round can meet a leftover write failure, one pushes everything, and one pulls everything.
  await syncInOrder(...devices, ...devices, ...devices);
  return { devices, versionsById };
}

describe('three devices with random edits, deletes, clock skew, restarts and failures', () => {
  it.each(SEEDS)('converge on the last writer with seed %i', async (seed) => {
    const { devices, versionsById } = await runSimulation(seed);

    for (const [id, versions] of versionsById) {
      const lastUpdatedAt = Math.max(...versions.map((version) => version.updatedAt));
      const lastVersions = versions.filter((version) => version.updatedAt === lastUpdatedAt);
      const [first, ...others] = devices.map((device) => getVersion(device, id));
      expect(others).toEqual([first, first]);
      expect(versions.length > 0 ? lastVersions : [undefined]).toContainEqual(first);
    }
  });
});
