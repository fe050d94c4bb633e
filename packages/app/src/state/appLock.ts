import type { AppStateStatus } from 'react-native';

import { atom } from 'jotai';

import { UserFacingError } from '@niyam/core/errors';

import { deviceStateAtom } from './collections';
import { toastAtom } from './feedback';
import { recordStoreAtom, servicesAtom } from './store';

/** A trader switches to the broker's app for a price and back, which should not need a fingerprint each time. */
const GRACE_PERIOD_MS = 60_000;

const isOwnerVerifiedAtom = atom(false);
const isAuthenticatingAtom = atom(false);
const isAppActiveAtom = atom(true);
const backgroundStartMsAtom = atom<number | null>(null);

/** The recovery screen's dialogs read this before the record store has opened. */
export const isLockEnabledAtom = atom((get) => Boolean(get(recordStoreAtom)) && get(deviceStateAtom).appLockEnabled);
export const isLockedAtom = atom((get) => get(isLockEnabledAtom) && !get(isOwnerVerifiedAtom));

/** Whether the lock screen hides the journal: while locked, and in the task switcher. */
export const isContentCoveredAtom = atom(
  (get) => get(isLockedAtom) || (get(isLockEnabledAtom) && !get(isAppActiveAtom)),
);

/** A device that cannot verify anyone unlocks the app, so that the owner never loses access to the journal. */
export const unlockAppAtom = atom(null, async (get, set): Promise<void> => {
  if (!get(isLockedAtom) || get(isAuthenticatingAtom)) return;
  set(isAuthenticatingAtom, true);
  const result = await get(servicesAtom).deviceAuthentication.authenticateOwner();
  set(isAuthenticatingAtom, false);
  set(isOwnerVerifiedAtom, result !== 'rejected');
  if (result === 'unavailable') {
    set(toastAtom, {
      message: 'Niyam opened without app lock, because this phone’s screen lock isn’t available.',
      isError: true,
    });
  }
});

/** Turning the lock on proves first that the owner can unlock it. */
export const setLockEnabledAtom = atom(null, async (get, set, appLockEnabled: boolean): Promise<void> => {
  const result = await get(servicesAtom).deviceAuthentication.authenticateOwner();
  if (result === 'rejected') return;
  if (result === 'unavailable' && appLockEnabled) {
    throw new UserFacingError('App lock needs a screen lock on this phone and, on Android, version 11 or later.');
  }
  set(isOwnerVerifiedAtom, true);
  await get(recordStoreAtom).runTransaction((transaction) => transaction.updateDeviceState({ appLockEnabled }));
});

export const handleAppStateAtom = atom(null, (get, set, status: AppStateStatus): void => {
  const nowMs = get(servicesAtom).clock.getTime();
  const backgroundStartMs = get(backgroundStartMsAtom);
  // Android's passcode prompt sends the app to the background; counting that would prompt again without end.
  if (status === 'background' && !get(isAuthenticatingAtom)) set(backgroundStartMsAtom, backgroundStartMs ?? nowMs);

  if (status === 'active' && backgroundStartMs !== null) {
    const isWithinGracePeriod = nowMs >= backgroundStartMs && nowMs < backgroundStartMs + GRACE_PERIOD_MS;
    if (!isWithinGracePeriod) set(isOwnerVerifiedAtom, false);
    set(backgroundStartMsAtom, null);
    void set(unlockAppAtom);
  }
  set(isAppActiveAtom, status === 'active');
});
