export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DailyReminder {
  /** The first delivery, which must be in the future. It repeats daily at the same device time. */
  firstTimeMs: number;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces the reminder scheduled before. */
  scheduleDailyReminder: (reminder: DailyReminder) => Promise<void>;
  cancelDailyReminder: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
