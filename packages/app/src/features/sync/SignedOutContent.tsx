import type { ReactNode } from 'react';
import type { DeviceState } from '@niyam/core/storage/deviceState';
import type { ListRowProps } from '../../ui/ListRow';

import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { CLOUD_ERROR_MESSAGES } from '@niyam/core/sync/cloudError';

import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent, ScreenFooter } from '../../ui/Screen';
import { LocalJournalOptions } from './LocalJournalOptions';
import { SyncHeader } from './SyncHeader';

const BENEFIT_ROWS: ListRowProps[] = [
  {
    icon: TabletSmartphone,
    iconColor: 'long',
    title: 'Safe if you change phones',
    subtitle: 'Sign in, and your trades, goals and money are there.',
  },
  {
    icon: WifiOff,
    iconColor: 'warning',
    title: 'Still works offline',
    subtitle: 'Changes wait on your phone until you’re connected.',
  },
  {
    icon: ShieldCheck,
    iconColor: 'chartTertiary',
    title: 'Yours to delete',
    subtitle: 'Encrypted in transit, and gone when you delete your account.',
  },
];

export function SignedOutContent({ sessionEndReason }: Pick<DeviceState, 'sessionEndReason'>): ReactNode {
  if (sessionEndReason) {
    return (
      <ScreenContent>
        <SyncHeader
          icon={CloudOff}
          color="warning"
          title="Sync has stopped"
          message={`${CLOUD_ERROR_MESSAGES[sessionEndReason]} The journal on this phone is untouched.`}
        />
        <LocalJournalOptions />
      </ScreenContent>
    );
  }
  return (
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
  );
}

export function SignedOutFooter(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFooter>
      <Button label="Create an account" onPress={() => navigation.navigate('CreateAccount')} />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </ScreenFooter>
  );
}
