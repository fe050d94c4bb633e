import type { ReactNode } from 'react';

import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { ConfirmationHost } from '../../ui/dialog/ConfirmationHost';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ToastHost } from '../../ui/ToastHost';
import { loadJournalAtom, loadStateAtom } from './loadJournal';
import { RecoveryOptions } from './RecoveryOptions';

/** Renders `children` once the record store is open. */
export function JournalLoader({ children }: { children: ReactNode }): ReactNode {
  const loadState = useAtomValue(loadStateAtom);
  const loadJournal = useSetAtom(loadJournalAtom);

  useEffect(() => void loadJournal(), [loadJournal]);

  if (loadState.status === 'loaded') return children;
  return (
    <ThemeProvider preference="dark">
      <Screen kind="root">
        {loadState.status === 'failed' ? (
          <RecoveryOptions error={loadState.error} />
        ) : (
          <LoadingState message="Opening your journal" />
        )}
      </Screen>
      <ToastHost />
      <ConfirmationHost />
    </ThemeProvider>
  );
}
