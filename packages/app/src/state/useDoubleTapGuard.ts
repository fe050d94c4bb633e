import { atom, useSetAtom } from 'jotai';

const DOUBLE_TAP_TIMEOUT_MS = 500;

const isBlockedAtom = atom(false);

const runGuardedAtom = atom(null, (get, set, action: () => void): void => {
  if (get(isBlockedAtom)) return;
  set(isBlockedAtom, true);
  setTimeout(() => set(isBlockedAtom, false), DOUBLE_TAP_TIMEOUT_MS);
  action();
});

/** For a button that removes its own row: the second tap of a double tap lands on the next row's button. */
export function useDoubleTapGuard(): (action: () => void) => void {
  return useSetAtom(runGuardedAtom);
}
