import { atom } from 'jotai';

import { toastAtom } from './feedback';
import { chosenPeriodAtom } from './period';
import { recordStoreAtom, servicesAtom } from './store';

/** Leaves a fresh install, which opens Onboarding. Rejects, with the journal intact, if storage cannot be cleared. */
export const eraseLocalDataAtom = atom(null, async (get, set): Promise<void> => {
  const { notifications, files } = get(servicesAtom);
  // Before the store, so that a failure is reported while the user can still retry.
  await files.deleteTemporaryFiles();
  await get(recordStoreAtom).eraseAll();
  // An Undo toast holds a deleted record, and would write it into the erased store.
  set(toastAtom, null);
  set(chosenPeriodAtom, null);
  // The journal is already erased, and the next start cancels the reminder again.
  await Promise.allSettled([notifications.cancelDailyReminder()]);
});
