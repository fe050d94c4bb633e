import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';

import { useCommitAction } from '../../state/actions';
import { deviceStateAtom } from '../../state/collections';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { DeletionBanner } from './DeletionBanner';
import { RecordCountsCard } from './RecordCountsCard';
import { SyncStatusCard } from './SyncStatusCard';

export function SignedInView({ email }: { email: string }): ReactNode {
  const navigation = useNavigation();
  const commitAction = useCommitAction();
  const { syncEnabled } = useAtomValue(deviceStateAtom);
  return (
    <Screen title="Sync">
      <ScreenContent>
        <DeletionBanner />
        <SyncStatusCard />
        <ListCard>
          <SwitchRow
            icon={RefreshCw}
            iconColor="long"
            title="Sync this phone"
            subtitle="Turn off to pause without signing out"
            value={syncEnabled}
            onChange={(value) => commitAction((transaction) => transaction.updateDeviceState({ syncEnabled: value }))}
          />
          <ListRow
            icon={UserRound}
            iconColor="chartTertiary"
            title="Account"
            subtitle={email}
            hasChevron
            onPress={() => navigation.navigate('Account')}
          />
        </ListCard>
        <RecordCountsCard />
        <Text variant="caption">
          Niyam syncs each time you open it: trades, rules, goals, money, health and briefings. Your theme, app lock and
          AI consent stay on this phone.
        </Text>
      </ScreenContent>
    </Screen>
  );
}
