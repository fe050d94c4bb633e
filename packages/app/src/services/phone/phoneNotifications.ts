import type { NotificationSettings } from '@notifee/react-native';
import type { DailyReminder, NotificationPermission, Notifications } from '../notifications';

import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency, TriggerType } from '@notifee/react-native';
import { Linking } from 'react-native';

const REMINDER_ID = 'daily-reminder';

async function resolvePermission({ authorizationStatus }: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  // Android lets the user block one channel while the app stays authorized.
  return (await notifee.isChannelBlocked(REMINDER_ID)) ? 'denied' : 'granted';
}

async function scheduleDailyReminder({ firstTimeMs, title, body }: DailyReminder): Promise<void> {
  const channelId = await notifee.createChannel({ id: REMINDER_ID, name: 'Daily reminder', sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstTimeMs,
      repeatFrequency: RepeatFrequency.DAILY,
      // The default exact alarm needs a permission on Android 14, and without it schedules nothing and reports no error.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export const phoneNotifications: Notifications = {
  getPermission: () => notifee.getNotificationSettings().then(resolvePermission),
  requestPermission: () => notifee.requestPermission().then(resolvePermission),
  scheduleDailyReminder,
  cancelDailyReminder: () => notifee.cancelNotification(REMINDER_ID),
  openSystemSettings: () => Linking.openSettings(),
};
