import type { PrimitiveAtom } from 'jotai';
import type { RecordStore } from '@niyam/core/storage/recordStore';
import type { Services } from '../services/services';

import { atom, useAtomValue } from 'jotai';

/** An atom that start-up sets once, before any component reads it. */
function createDependencyAtom<Value>(): PrimitiveAtom<Value> {
  return atom(undefined as Value);
}

export const servicesAtom = createDependencyAtom<Services>();
export const recordStoreAtom = createDependencyAtom<RecordStore>();

/** Incremented after each commit, which makes the collection atoms read the store again. */
export const commitCountAtom = atom(0);

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}

export function useRecordStore(): RecordStore {
  return useAtomValue(recordStoreAtom);
}
