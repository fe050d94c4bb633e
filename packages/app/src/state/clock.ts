import { atom, useAtomValue } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';

import { getIstDate, MINUTE_MS } from '@niyam/core/time/ist';

import { servicesAtom } from './store';

const POLL_INTERVAL_MS = 1_000;

/** The start of the current minute, in epoch milliseconds. */
export const currentMinuteAtom = atomWithRefresh(
  (get) => Math.floor(get(servicesAtom).clock.getTime() / MINUTE_MS) * MINUTE_MS,
);

currentMinuteAtom.onMount = (refresh) => {
  refresh();
  const interval = setInterval(() => refresh(), POLL_INTERVAL_MS);
  return () => clearInterval(interval);
};

/** Changes at midnight IST while the app is open. */
export const todayAtom = atom((get) => getIstDate(get(currentMinuteAtom)));

export function useToday(): string {
  return useAtomValue(todayAtom);
}
