import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState } from 'react';

import { formatCount } from '@niyam/core/currency/format';

import { useRunAction } from '../../state/actions';
import { deviceStateAtom } from '../../state/collections';
import { eraseLocalDataAtom } from '../../state/erase';
import { useConfirmation, useToast } from '../../state/feedback';
import { ListCard } from '../../ui/Card';
import { TypedConfirmationDialog } from '../../ui/dialog/TypedConfirmationDialog';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent } from '../../ui/Screen';
import { DeletionBanner } from './DeletionBanner';
import { SyncHeader } from './SyncHeader';
import { unsentCountAtom, useSyncActivity, useSyncController } from './syncState';

function SignOutRow(): ReactNode {
  const { signOut } = useSyncController();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const unsentCount = useAtomValue(unsentCountAtom);

  async function confirmSignOut(): Promise<void> {
    const message =
      unsentCount > 0
        ? `Your journal stays on this phone. ${formatCount(unsentCount, 'change')} won’t reach your other devices until you sign in again.`
        : 'Your journal stays on this phone and in the cloud.';
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await signOut();
  }

  return (
    <ListRow
      icon={LogOut}
      iconColor="warning"
      title="Sign out"
      subtitle="Your journal stays on this phone"
      hasChevron
      onPress={() => runAction(confirmSignOut)}
    />
  );
}

function AccountDeletion(): ReactNode {
  const controller = useSyncController();
  const eraseLocalData = useSetAtom(eraseLocalDataAtom);
  const showToast = useToast();
  const { phase } = useSyncActivity();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteAccount(): Promise<void> {
    await controller.deleteAccount(eraseLocalData);
    showToast({ message: 'Your account and data are deleted' });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={Trash}
          iconColor="loss"
          title="Delete account"
          titleColor="loss"
          subtitle="From the cloud and this phone"
          hasChevron
          disabled={phase === 'deleting'}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListCard>
      <TypedConfirmationDialog
        title="Delete account?"
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        message="Your account and your whole journal are deleted at once, from the cloud and from this phone. This can’t be undone. To keep a copy, export a backup from Settings first."
        confirmLabel="Delete my account"
        onConfirm={deleteAccount}
      />
    </>
  );
}

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { account } = useAtomValue(deviceStateAtom);

  // The Sync screen explains why a session ended.
  useEffect(() => {
    if (!account) navigation.navigate('Sync', undefined, { pop: true });
  }, [account, navigation]);

  return (
    <Screen title="Account">
      {account && (
        <ScreenContent>
          <DeletionBanner />
          <SyncHeader icon={UserRound} color="accent" title="Signed in" message={account.email} />
          <ListCard>
            <ListRow
              icon={KeyRound}
              iconColor="long"
              title="Reset password"
              subtitle="Get a link by email"
              hasChevron
              onPress={() => navigation.navigate('ResetPassword', { email: account.email })}
            />
            <SignOutRow />
          </ListCard>
          <AccountDeletion />
        </ScreenContent>
      )}
    </Screen>
  );
}
