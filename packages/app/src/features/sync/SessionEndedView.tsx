import type { ReactNode } from 'react';
import type { SessionEndReason } from '@niyam/core/sync/session';

import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { CLOUD_ERROR_MESSAGES } from '@niyam/core/sync/cloudError';

import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LocalJournalOptions } from './LocalJournalOptions';
import { SyncHeader } from './SyncHeader';

export function SessionEndedView({ reason }: { reason: SessionEndReason }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title="Sync">
      <ScreenContent>
        <SyncHeader
          icon={CloudOff}
          color="warning"
          title="Sync has stopped"
          message={`${CLOUD_ERROR_MESSAGES[reason]} The journal on this phone is untouched.`}
        />
        {reason === 'sessionExpired' && <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />}
        <LocalJournalOptions />
        <Text variant="caption">
          To sync this journal with a new account, export it, erase it, and restore the backup on the welcome screen.
        </Text>
      </ScreenContent>
    </Screen>
  );
}
