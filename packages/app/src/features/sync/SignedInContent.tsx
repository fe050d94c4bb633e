import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';

import { useCommitAction } from '../../state/actions';
import { deviceStateAtom } from '../../state/collections';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { PendingDeletionBanner } from './PendingDeletionBanner';
import { SyncStatusCard } from './SyncStatusCard';

export function SignedInContent({ email }: { email: string }): ReactNode {
  const navigation = useNavigation();
  const commitAction = useCommitAction();
  const { syncEnabled } = useAtomValue(deviceStateAtom);
  return (
    <ScreenContent>
      <PendingDeletionBanner />
      <SyncStatusCard />
      <ListCard>
        <SwitchRow
          icon={RefreshCw}
          title="Sync this phone"
          subtitle="Turn off to pause without signing out"
          value={syncEnabled}
          onChange={(value) => commitAction((transaction) => transaction.updateDeviceState({ syncEnabled: value }))}
        />
        <ListRow
          icon={UserRound}
          title="Account"
          subtitle={email}
          hasChevron
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
      <Text variant="caption">
        Niyam syncs each time you open it: trades, rules, goals, money, health and briefings. Your theme, app lock and
        AI consent stay on this phone.
      </Text>
    </ScreenContent>
  );
}
