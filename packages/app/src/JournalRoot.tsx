import type { ReactNode } from 'react';

import { atom, useAtomValue } from 'jotai';

import { useAppLock } from './features/privacy/useAppLock';
import { useReminderSchedule } from './features/settings/useReminderSchedule';
import { useAutoSync } from './features/sync/useAutoSync';
import { RootNavigator } from './navigation/RootNavigator';
import { deviceStateAtom } from './state/collections';
import { useConnectivitySubscription } from './state/connectivity';
import { ThemeProvider } from './theme/ThemeProvider';
import { AmountsHiddenContext } from './ui/amountMask';
import { ConfirmationHost } from './ui/dialog/ConfirmationHost';
import { LockCover } from './ui/LockCover';
import { ToastHost } from './ui/ToastHost';

const themePreferenceAtom = atom((get) => get(deviceStateAtom).theme);
const amountsHiddenAtom = atom((get) => get(deviceStateAtom).amountsHidden);

/** A separate component, so that a change in these hooks' state renders no screen. */
function BackgroundTasks(): ReactNode {
  useConnectivitySubscription();
  useReminderSchedule();
  useAutoSync();
  useAppLock();
  return null;
}

/** The app once its journal has loaded. */
export function JournalRoot(): ReactNode {
  const themePreference = useAtomValue(themePreferenceAtom);
  const areAmountsHidden = useAtomValue(amountsHiddenAtom);
  return (
    <ThemeProvider preference={themePreference}>
      <AmountsHiddenContext value={areAmountsHidden}>
        <BackgroundTasks />
        <LockCover>
          <RootNavigator />
          <ToastHost />
        </LockCover>
        <ConfirmationHost />
      </AmountsHiddenContext>
    </ThemeProvider>
  );
}
