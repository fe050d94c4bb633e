import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { hasAccountMismatch } from '@niyam/core/sync/session';

import { deviceStateAtom } from '../../state/collections';
import { useServices } from '../../state/store';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { AccountMismatchView } from './AccountMismatchView';
import { SessionEndedView } from './SessionEndedView';
import { SignedInView } from './SignedInView';
import { SignedOutView } from './SignedOutView';

export function SyncScreen(): ReactNode {
  const { cloud } = useServices();
  const deviceState = useAtomValue(deviceStateAtom);
  const { account, sessionEndReason } = deviceState;

  if (!cloud) {
    return (
      <Screen title="Sync">
        <EmptyState
          icon={CloudOff}
          iconColor="textMuted"
          title="Sync is unavailable"
          hint="This version of Niyam keeps everything on your phone. To move to another one, export a backup from Settings."
        />
      </Screen>
    );
  }
  if (sessionEndReason) return <SessionEndedView reason={sessionEndReason} />;
  if (!account) return <SignedOutView />;
  if (hasAccountMismatch(deviceState)) return <AccountMismatchView email={account.email} />;
  return <SignedInView email={account.email} />;
}
