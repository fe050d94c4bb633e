import type { ReactNode } from 'react';
import type { ListRowProps } from '../../ui/ListRow';

import { useNavigation } from '@react-navigation/native';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/Screen';
import { SyncHeader } from './SyncHeader';

const BENEFIT_ROWS: ListRowProps[] = [
  {
    icon: TabletSmartphone,
    iconColor: 'long',
    title: 'Safe if you change phones',
    subtitle: 'Sign in, and your whole journal is there.',
  },
  {
    icon: WifiOff,
    iconColor: 'warning',
    title: 'Still works offline',
    subtitle: 'Changes wait until you’re connected.',
  },
  {
    icon: ShieldCheck,
    iconColor: 'chartTertiary',
    title: 'Yours to delete',
    subtitle: 'Encrypted in transit, and gone when you delete your account.',
  },
];

export function SignedOutView(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Sync"
      footer={
        <ScreenFooter>
          <Button label="Create an account" onPress={() => navigation.navigate('CreateAccount')} />
          <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        </ScreenFooter>
      }
    >
      <ScreenContent>
        <SyncHeader
          icon={CloudSync}
          color="accent"
          title="One journal on every device"
          message="You’re not signed in. Sync is free and optional."
        />
        <ListCard>
          {BENEFIT_ROWS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
