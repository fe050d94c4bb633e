import type { DailyReminder, NotificationPermission, Notifications } from '@niyam/app/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  scheduledReminder: DailyReminder | null;
  systemSettingsOpenCount: number;
}

/** A permission request is granted unless `permission` is already 'denied'. */
export function createFakeNotifications(): FakeNotifications {
  const fake: FakeNotifications = {
    permission: 'undetermined',
    scheduledReminder: null,
    systemSettingsOpenCount: 0,
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return Promise.resolve(fake.permission);
    },
    scheduleDailyReminder(reminder) {
      fake.scheduledReminder = reminder;
      return Promise.resolve();
    },
    cancelDailyReminder() {
      fake.scheduledReminder = null;
      return Promise.resolve();
    },
    openSystemSettings() {
      fake.systemSettingsOpenCount++;
      return Promise.resolve();
    },
  };
  return fake;
}
