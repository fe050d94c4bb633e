import type { ReactNode } from 'react';

import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { useRunAction } from '../../state/actions';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { LocalJournalOptions } from './LocalJournalOptions';
import { SyncHeader } from './SyncHeader';
import { useSyncController } from './syncState';

export function AccountMismatchView({ email }: { email: string }): ReactNode {
  const { signOut } = useSyncController();
  const runAction = useRunAction();
  return (
    <Screen title="Sync">
      <ScreenContent>
        <SyncHeader
          icon={UserRoundX}
          color="warning"
          title="This journal belongs to another account"
          message={`Nothing was sent to ${email}. To use that account on this phone, export and erase the journal, then sign in again.`}
        />
        <LocalJournalOptions />
        <Button label="Cancel and sign out" variant="secondary" onPress={() => runAction(signOut)} />
      </ScreenContent>
    </Screen>
  );
}
