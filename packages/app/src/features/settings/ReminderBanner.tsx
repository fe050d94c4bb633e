import type { ReactNode } from 'react';
import type { ReminderProblem } from '../../state/reminder';

import { useAtomValue, useSetAtom } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';

import { useRunAction } from '../../state/actions';
import { reminderProblemAtom, requestReminderPermissionAtom } from '../../state/reminder';
import { useServices } from '../../state/store';
import { Banner } from '../../ui/Banner';

const BANNER_TEXTS: Record<ReminderProblem, { message: string; actionLabel: string }> = {
  denied: {
    message: 'Notifications are off for Niyam, so your daily reminder can’t appear.',
    actionLabel: 'Open phone settings',
  },
  undetermined: {
    message: 'Niyam needs your permission to show the daily reminder.',
    actionLabel: 'Allow notifications',
  },
  failed: { message: 'Your daily reminder couldn’t be updated on this phone.', actionLabel: 'Try again' },
};

export function ReminderBanner(): ReactNode {
  const { notifications } = useServices();
  const problem = useAtomValue(reminderProblemAtom);
  const requestPermission = useSetAtom(requestReminderPermissionAtom);
  const runAction = useRunAction();
  if (problem === null) return null;

  const { message, actionLabel } = BANNER_TEXTS[problem];
  const resolveProblem = problem === 'denied' ? notifications.openSystemSettings : requestPermission;
  return (
    <Banner
      icon={BellOff}
      message={message}
      action={{ label: actionLabel, onPress: () => runAction(resolveProblem) }}
    />
  );
}
