import type { CollectionName, LiveRecord } from '@niyam/core/records/collections';
import type { Draft } from '@niyam/core/records/fields';
import type { DeviceState } from '@niyam/core/storage/deviceState';
import type { KeyValueStorage, StorageEntries } from '@niyam/core/storage/keyValueStorage';
import type { Clock } from '@niyam/core/time/clock';
import type { ScenarioName } from './scenarios';

import { COLLECTION_NAMES } from '@niyam/core/records/collections';
import { openRecordStore } from '@niyam/core/storage/recordStore';

import { SCENARIOS } from './scenarios';

/** The initial contents of storage. It is plain data, so a browser test can pass it to the page. */
export interface StorageSeed {
  /** Defaults to 'empty'. */
  scenario?: ScenarioName;
  records?: { [Name in CollectionName]?: readonly Draft<LiveRecord<Name>>[] };
  deviceState?: Partial<DeviceState>;
  /** Written last and unchecked, to simulate damaged storage. */
  rawEntries?: StorageEntries;
}

/** Replaces everything in `storage`. */
export async function seedStorage(storage: KeyValueStorage, clock: Clock, seed: StorageSeed): Promise<void> {
  await storage.clear();
  const store = await openRecordStore(storage, clock);
  await store.runTransaction((transaction) => {
    SCENARIOS[seed.scenario ?? 'empty'](transaction);
    for (const collection of COLLECTION_NAMES) {
      for (const record of seed.records?.[collection] ?? []) transaction.putRecord(collection, record);
    }
    if (seed.deviceState) transaction.updateDeviceState(seed.deviceState);
  });
  if (seed.rawEntries) await storage.setMany(seed.rawEntries);
}
