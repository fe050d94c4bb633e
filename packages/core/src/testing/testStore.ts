import { openRecordStore } from '../storage/recordStore';
import { createMemoryStorage } from './memoryStorage';
import { createFakeClock } from './time';

export async function openTestStore(storage = createMemoryStorage(), clock = createFakeClock()) {
  const reopenStore = () => openRecordStore(storage, clock);
  return { store: await reopenStore(), storage, clock, reopenStore };
}
