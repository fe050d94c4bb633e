import type { ReactNode } from 'react';

import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { useAppLock } from './features/privacy/useAppLock';
import { useReminderSchedule } from './features/settings/useReminderSchedule';
import { useAutoSync } from './features/sync/useAutoSync';
import { RootNavigator } from './navigation/RootNavigator';
import { deviceStateAtom } from './state/collections';
import { useConnectivitySubscription } from './state/connectivity';
import { useServices } from './state/store';
import { ThemeProvider } from './theme/ThemeProvider';
import { AmountsHiddenContext } from './ui/amountMask';
import { ConfirmationHost } from './ui/dialog/ConfirmationHost';
import { LockCover } from './ui/LockCover';
import { ToastHost } from './ui/ToastHost';

const themePreferenceAtom = atom((get) => get(deviceStateAtom).theme);
const amountsHiddenAtom = atom((get) => get(deviceStateAtom).amountsHidden);

function useSystemUiTheme(): void {
  const { systemUi } = useServices();
  const themePreference = useAtomValue(themePreferenceAtom);
  useEffect(() => systemUi.setTheme(themePreference), [systemUi, themePreference]);
}

/** A separate component, so that a change in these hooks' state renders no screen. */
function BackgroundTasks(): ReactNode {
  useConnectivitySubscription();
  useReminderSchedule();
  useAutoSync();
  useAppLock();
  useSystemUiTheme();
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
