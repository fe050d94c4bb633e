import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';

import { handleAppStateAtom, isLockedAtom, isLockEnabledAtom, unlockAppAtom } from '../../state/appLock';
import { useServices } from '../../state/store';

/** Prompts at start-up, and locks the app again after it has been in the background. */
export function useAppLock(): void {
  const { deviceAuthentication } = useServices();
  const isLockEnabled = useAtomValue(isLockEnabledAtom);
  const isLocked = useAtomValue(isLockedAtom);
  const unlockApp = useSetAtom(unlockAppAtom);
  const handleAppState = useSetAtom(handleAppStateAtom);

  useEffect(() => deviceAuthentication.setWindowSecure(isLockEnabled), [deviceAuthentication, isLockEnabled]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    void unlockApp();
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [handleAppState, unlockApp]);
}
