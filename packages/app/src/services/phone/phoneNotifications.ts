import type { NotificationSettings } from '@notifee/react-native';
import type { DailyReminder, NotificationPermission, Notifications } from '../notifications';

import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency, TriggerType } from '@notifee/react-native';
import { Linking } from 'react-native';

const REMINDER_ID = 'daily-reminder';

function convertToPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function scheduleDailyReminder({ firstTimeMs, title, body }: DailyReminder): Promise<void> {
  const channelId = await notifee.createChannel({ id: REMINDER_ID, name: 'Daily reminder' });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title,
      body,
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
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
  getPermission: () => notifee.getNotificationSettings().then(convertToPermission),
  requestPermission: () => notifee.requestPermission().then(convertToPermission),
  scheduleDailyReminder,
  cancelDailyReminder: () => notifee.cancelNotification(REMINDER_ID),
  openSystemSettings: () => Linking.openSettings(),
};
